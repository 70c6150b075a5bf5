export const toBusiness = (row) => ({
  ...row,
  homeArea: JSON.parse(row.homeArea),
  emailAlerts: Boolean(row.emailAlerts),
  logoUrl: row.logoId && `/logos/${row.logoId}`,
});

const toRow = ({ homeArea, emailAlerts, ...columns }) => ({
  ...columns,
  ...(homeArea !== undefined && { homeArea: homeArea && JSON.stringify(homeArea) }),
  ...(emailAlerts !== undefined && { emailAlerts: Number(emailAlerts) }),
});

/** By one unique column: id, ownerUserId, formSlug, logoId or calendarToken. */
export async function findBusinessBy(db, column, value) {
  const row = await db
    .selectFrom('businesses')
    .selectAll()
    .where(column, '=', value)
    .executeTakeFirst();
  return row ? toBusiness(row) : null;
}

export const addBusiness = (db, business) =>
  db
    .insertInto('businesses')
    .values(toRow(business))
    .onConflict((conflict) => conflict.column('ownerUserId').doNothing())
    .execute();

export const updateBusiness = (db, id, changes) =>
  db
    .updateTable('businesses')
    .set(toRow({ ...changes, id }))
    .where('id', '=', id)
    .execute();
