import { api } from './api';
import { saveFile } from './save-file';

/** `table` is 'customers' or 'jobs'. It is read as bytes, to keep the mark that spreadsheets need. */
export async function exportTable(table) {
  const name = `${table}.csv`;
  const { data } = await api.get(`/export/${name}`, {
    responseType: 'arraybuffer',
    timeout: 120_000,
  });
  await saveFile({ name, mimeType: 'text/csv', content: new Uint8Array(data) });
}
