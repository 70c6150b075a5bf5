import { serverUrl } from '../api';
import { readToken } from '../token-store';

/** The image source of a customer's photo, which only its business may see. */
export const loadPhotoSource = async (path) => ({
  uri: serverUrl + path,
  headers: { Authorization: `Bearer ${await readToken()}` },
});
