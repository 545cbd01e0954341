import {Readable} from 'node:stream';
import Papa from 'papaparse';
import {z} from 'zod';
import {generateRowChunks, runExport} from '../exportLimits.js';
import {
  EXECUTABLE_FORMULA_PATTERN,
  FORMULA_PATTERN,
} from './formulaEscaping.js';

/** The `schema.response` of a route that calls `sendCsv`. */
export const CSV_RESPONSE = {
  200: {
    description: 'CSV in UTF-8',
    content: {'text/csv': {schema: z.string()}},
  },
};

async function* generateChunks({
  columns,
  headings = columns,
  rows,
  hasByteOrderMark = true,
  hasExactNames,
}) {
  const escapeFormulae = hasExactNames
    ? EXECUTABLE_FORMULA_PATTERN
    : FORMULA_PATTERN;
  const formatLines = cells => `${Papa.unparse(cells, {escapeFormulae})}\r\n`;
  // Excel reads a CSV file as UTF-8 only when it starts with a byte order mark.
  let header =
    (hasByteOrderMark ? Papa.BYTE_ORDER_MARK : '') + formatLines([headings]);
  for await (const chunk of generateRowChunks(rows)) {
    yield (
      header + formatLines(chunk.map(row => columns.map(column => row[column])))
    );
    header = '';
  }
  yield header;
}

/**
 * Streams `rows`, a sync or async iterable of objects keyed by the names in `columns`, as the
 * attachment `fileName` (ASCII, not user input). Pass numbers as numbers: a string that starts with
 * a minus sign is escaped as text. `hasExactNames` leaves a name such as "@Home" unescaped.
 */
export function sendCsv(reply, {fileName, ...table}) {
  return runExport(reply, () =>
    sendCsvContent(
      reply,
      fileName,
      Readable.from(generateChunks(table), {objectMode: false}),
    ),
  );
}

/** Sends `content`, a string or stream that is already CSV, as the attachment `fileName`. */
export function sendCsvContent(reply, fileName, content) {
  return reply
    .type('text/csv; charset=utf-8')
    .header('Content-Disposition', `attachment; filename="${fileName}"`)
    .send(content);
}
