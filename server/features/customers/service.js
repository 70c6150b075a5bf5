import { listCustomerJobs } from '../jobs/store.js';
import { searchCustomers } from './store.js';

export function createCustomersService({ db }) {
  async function withLastJob(customer) {
    const [lastJob = null] = await listCustomerJobs(db, customer.businessId, customer.id, 1);
    return { ...customer, lastJob };
  }

  return {
    search: async (business, typed) =>
      Promise.all((await searchCustomers(db, business.id, typed)).map(withLastJob)),
  };
}
