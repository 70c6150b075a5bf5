import { Readable } from 'node:stream';
import { stringify } from 'csv-stringify/sync';

// A cell that starts like a formula gets a leading apostrophe, which also keeps a phone's plus sign.
const FOR_SPREADSHEETS = {
  escape_formulas: true,
  record_delimiter: 'windows',
  quoted_string: true,
};

async function* lines(pages, columns) {
  // The byte-order mark makes Excel read UTF-8.
  yield stringify([Object.keys(columns)], { ...FOR_SPREADSHEETS, bom: true });
  const readers = Object.values(columns);
  for await (const rows of pages)
    yield stringify(
      rows.map((row) => readers.map((read) => read(row))),
      FOR_SPREADSHEETS,
    );
}

/** Pages of rows as a CSV stream. `columns` maps each heading to how a row gives its cell. */
export const toCsv = (pages, columns) =>
  Readable.from(lines(pages, columns), { objectMode: false });
