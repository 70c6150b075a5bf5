import { randomUUID } from 'node:crypto';
import { matchesSearch, searchTextOf } from '../../db/search.js';

const SEARCH_LIMIT = 10;

/** The id of the customer with this phone, added if new. Only `overwrite` changes a stored one. */
export async function customerIdFor(
  db,
  { businessId, name, phone, whatsappOptIn, now, overwrite },
) {
  const details = {
    name,
    whatsappOptIn: Number(whatsappOptIn),
    searchText: searchTextOf(phone, name),
  };
  const { id } = await db
    .insertInto('customers')
    .values({ id: randomUUID(), businessId, phone, ...details, createdAt: now })
    .onConflict((conflict) =>
      conflict.columns(['businessId', 'phone']).doUpdateSet(overwrite ? details : { phone }),
    )
    .returning('id')
    .executeTakeFirst();
  return id;
}

export const searchCustomers = (db, businessId, typed) =>
  db
    .selectFrom('customers')
    .selectAll()
    .where('businessId', '=', businessId)
    .where(matchesSearch(typed))
    .orderBy('name')
    .limit(SEARCH_LIMIT)
    .execute();

/** A customer is kept only for their jobs' sake. */
export const deleteCustomerIfUnused = (db, id) =>
  db
    .deleteFrom('customers')
    .where('id', '=', id)
    .where((eb) =>
      eb.not(eb.exists(eb.selectFrom('jobs').select('id').where('customerId', '=', id))),
    )
    .execute();
