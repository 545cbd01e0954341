import {selectSheet} from '@aisleworks/domain/exchange/columnMapping.js';
import {MESSAGES} from '@aisleworks/domain/exchange/messages.js';
import {MAX_IMPORT_BYTES} from '@aisleworks/domain/limits.js';
import {zipSync} from 'fflate';
import readWorkbook from 'read-excel-file/node';
import {Parse as ZipParser} from 'unzipper-esm';

// The child process of readXlsx.js. The first message carries the workbook and is answered with its
// sheets, every later one with the next rows. It exits when the workbook is too large.

const ROWS_PER_MESSAGE = 2000;

/** Resolves with a Map of each entry's chunks. Both the declared and the inflated sizes are limited. */
function inflateEntries(content) {
  const chunksByPath = new Map();
  const byteCounts = {declared: 0, inflated: 0};
  function addBytes(kind, byteCount) {
    byteCounts[kind] += byteCount;
    if (byteCounts[kind] > MAX_IMPORT_BYTES) {
      process.exit(1);
    }
  }
  return new Promise((resolve, reject) => {
    new ZipParser()
      .on('entry', entry => {
        addBytes('declared', entry.vars.uncompressedSize);
        const chunks = [];
        chunksByPath.set(entry.path, chunks);
        entry.on('data', data => {
          addBytes('inflated', data.length);
          chunks.push(data);
        });
        entry.on('error', reject);
      })
      .on('error', reject)
      .on('close', () => resolve(chunksByPath))
      .end(content);
  });
}

/**
 * Returns the workbook with its error cells retyped as text. The reader returns an error such as
 * #N/A as an empty cell, which would silently clear a stored value.
 */
function retypeErrorCells(chunksByPath) {
  const entries = [...chunksByPath].map(([path, chunks]) => {
    const text = Buffer.concat(chunks)
      .toString('latin1')
      .replace(/(<(?:\w+:)?c\s[^<>]*\bt=)(["'])e\2/g, '$1"str"');
    return [path, Buffer.from(text, 'latin1')];
  });
  return Buffer.from(zipSync(Object.fromEntries(entries), {level: 0}).buffer);
}

let rows;

async function openSheet({content, entity, sheetName}) {
  const workbook = retypeErrorCells(await inflateEntries(content));
  // A chart sheet has no data.
  const sheets = (await readWorkbook(workbook))
    .filter(({data}) => data?.length > 0)
    .map(({sheet, data}) => ({name: sheet, rows: data}));
  const sheet = sheetName
    ? sheets.find(({name}) => name === sheetName)
    : selectSheet(entity, sheets);
  if (!sheet) {
    return {
      error: sheetName ? MESSAGES.missingSheet(sheetName) : MESSAGES.emptyFile,
    };
  }
  rows = sheet.rows;
  return {workbook: {sheet: sheet.name, sheets: sheets.map(({name}) => name)}};
}

process.on('message', async message => {
  try {
    process.send(
      message.content
        ? await openSheet(message)
        : {rows: rows.splice(0, ROWS_PER_MESSAGE)},
    );
  } catch {
    process.send({error: MESSAGES.unreadableWorkbook});
  }
});
