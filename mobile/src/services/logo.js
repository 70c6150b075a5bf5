import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { api, serverUrl } from './api';
import { logoPart } from './logo-part';

const LONGEST_SIDE = 512;

export const logoUriOf = (business) => (business.logoUrl ? serverUrl + business.logoUrl : null);

/** Lets the owner choose a picture, and shrinks it for a poor connection. Null if they cancel. */
export async function pickLogo() {
  const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  if (canceled) return null;

  const [{ uri, width, height }] = assets;
  const picture = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE) {
    picture.resize(width >= height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  }
  const rendered = await picture.renderAsync();
  return (await rendered.saveAsync({ format: SaveFormat.PNG })).uri;
}

/** Uploads the picture, or removes the logo for null. Resolves to the business. */
export async function sendLogo(uri) {
  if (!uri) return (await api.delete('/business/logo')).data;
  const body = new FormData();
  body.append('logo', await logoPart(uri));
  return (await api.putForm('/business/logo', body, { timeout: 60_000 })).data;
}
