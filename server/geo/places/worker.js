import { workerData } from 'piscina';
import { openAddressIndex } from './address-index.js';

const index = openAddressIndex(workerData);

export default ({ method, args }) => index[method](...args);
