import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { onSignOut } from './session';

const folder = () => new Directory(Paths.cache, 'exports');

onSignOut(() => folder().exists && folder().delete());

/** Hands text or bytes to the share sheet as a file, from where it can be saved or sent. */
export async function saveFile({ name, mimeType, content }) {
  folder().create({ idempotent: true });
  const file = new File(folder(), name);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}
