import {selectSheet} from '@aisleworks/domain/exchange/columnMapping.js';
import {MESSAGES} from '@aisleworks/domain/exchange/messages.js';
import {MAX_IMPORT_BYTES} from '@aisleworks/domain/limits.js';
import readWorkbook from 'read-excel-file/node';
import {Parse as ZipParser} from 'unzipper-esm';

// The child process of readXlsx.js. The first message carries the workbook and is answered with its
// sheets, every later one with the next rows. It exits when the workbook is too large.

const ROWS_PER_MESSAGE = 2000;

/** Counts the bytes that really inflate as well as the declared sizes, which the reader allocates. */
function limitExpandedSize(content) {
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
        entry.on('data', data => addBytes('inflated', data.length));
        entry.on('error', reject);
      })
      .on('error', reject)
      .on('close', resolve)
      .end(content);
  });
}

let rows;

async function openSheet({content, entity, sheetName}) {
  await limitExpandedSize(content);
  // A chart sheet has no data.
  const sheets = (await readWorkbook(content))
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
