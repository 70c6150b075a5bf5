import { randomUUID } from 'node:crypto';
import { searchTextOf } from '#core/search.js';
import { pageAfter } from '../../db/pages.js';
import { matchesSearch } from '../../db/search.js';
import { usualFirst } from '../jobs/store.js';

const SEARCH_LIMIT = 10;

const customersOf = (db, businessId) =>
  db.selectFrom('customers').where('businessId', '=', businessId);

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
  customersOf(db, businessId)
    .selectAll()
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

export const findCustomer = (db, businessId, id) =>
  customersOf(db, businessId).selectAll().where('id', '=', id).executeTakeFirst();

export const findCustomerByPhone = (db, businessId, phones) =>
  customersOf(db, businessId).selectAll().where('phone', 'in', phones).executeTakeFirst();

export const listCustomersAfter = (db, businessId, last) =>
  pageAfter(
    customersOf(db, businessId).select((eb) =>
      usualFirst(
        eb.selectFrom('jobs').whereRef('jobs.customerId', '=', 'customers.id'),
        eb.ref('customers.name'),
      )
        .select('addressText')
        .as('addressText'),
    ),
    last,
  );

export const listErasureRequests = (db, businessId) =>
  customersOf(db, businessId)
    .selectAll()
    .where('erasureAskedAt', '>', 0)
    .orderBy('erasureAskedAt')
    .execute();

export const setErasureAskedAt = (db, id, erasureAskedAt) =>
  db.updateTable('customers').set({ erasureAskedAt }).where('id', '=', id).execute();
