import {MAX_IMPORT_BYTES} from '@aisleworks/domain/common/limits.js';
import {selectSheet} from '@aisleworks/domain/features/exchange/columnMapping.js';
import {MESSAGES} from '@aisleworks/domain/features/exchange/messages.js';
import {Parse as ZipParser} from 'unzipper-esm';
import {readSheets} from './readSheets.js';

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

let rows;

async function openSheet({content, entity, sheetName}) {
  const sheets = await readSheets(await inflateEntries(content));
  const visibleSheets = sheets.filter(({isHidden}) => !isHidden);
  const sheet = sheetName
    ? sheets.find(({name}) => name === sheetName)
    : selectSheet(entity, visibleSheets);
  if (!sheet && sheetName) {
    return {error: MESSAGES.missingSheet(sheetName)};
  }
  if (!sheet) {
    return {
      error: sheets.length > 0 ? MESSAGES.hiddenSheets : MESSAGES.emptyFile,
    };
  }
  rows = sheet.rows;
  return {
    workbook: {
      sheet: sheet.name,
      sheets: sheets.map(({name}) => name),
      hiddenSheets: sheets
        .filter(({isHidden}) => isHidden)
        .map(({name}) => name),
    },
  };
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
