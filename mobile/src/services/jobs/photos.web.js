import { api } from '../api';

/** A browser's images cannot send the token, so the photo is fetched first. */
export async function loadPhotoSource(path) {
  const { data } = await api.get(path, { responseType: 'blob' });
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve({ uri: reader.result });
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(data);
  });
}
