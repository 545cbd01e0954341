import {MAX_IMPORT_BYTES} from '@aisleworks/domain/limits.js';
import {readSheet} from 'read-excel-file/node';
import {Parse as ZipParser} from 'unzipper-esm';

// The child process of readXlsx.js. The first message carries the workbook, and every message is
// answered with the next rows. It exits when the workbook is too large.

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

process.on('message', async ({content}) => {
  try {
    if (content) {
      await limitExpandedSize(content);
      rows = await readSheet(content);
    }
    process.send({rows: rows.splice(0, ROWS_PER_MESSAGE)});
  } catch {
    process.send({isUnreadable: true});
  }
});
