import { serverUrl } from '../api';
import { readToken } from '../token-store';

/** The image source of a customer's photo. Android sends the headers only of a source in a list. */
export const loadPhotoSource = async (path) => [
  { uri: serverUrl + path, headers: { Authorization: `Bearer ${await readToken()}` } },
];
