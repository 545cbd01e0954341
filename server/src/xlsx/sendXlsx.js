import {Piscina} from 'piscina';

const pool = new Piscina({
  filename: new URL('./worker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
});

/**
 * Sends `rows`, arrays in the order of `columns` (`[{label, type}]`), as the attachment `fileName`
 * (ASCII, not user input). A string is written as text, never as a formula.
 */
export async function sendXlsx(reply, {fileName, columns, rows}) {
  const workbook = await pool.run({columns, rows});
  return reply
    .type('application/vnd.openxmlformats-officedocument.spreadsheetml.sheet')
    .header('Content-Disposition', `attachment; filename="${fileName}"`)
    .send(Buffer.from(workbook));
}
