import { Readable } from 'node:stream';
import { stringify } from 'csv-stringify';

/**
 * Rows as a CSV stream for a spreadsheet. The byte-order mark makes Excel read UTF-8, and a cell
 * that starts like a formula gets a leading apostrophe, which also keeps a phone's plus sign.
 */
export const toCsv = (rows, columns) =>
  Readable.from(rows)
    .map((row) => Object.values(columns).map((read) => read(row)))
    .compose(
      stringify({
        header: true,
        columns: Object.keys(columns),
        bom: true,
        escape_formulas: true,
        record_delimiter: 'windows',
        quoted_string: true,
        // A number is never a formula, though a longitude may start with a minus.
        cast: {
          number: (value) => ({
            value: String(value),
            escape_formulas: false,
            quoted_string: false,
          }),
        },
      }),
    );
