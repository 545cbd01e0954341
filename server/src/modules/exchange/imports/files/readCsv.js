import {isUtf8} from 'node:buffer';
import {Readable} from 'node:stream';
import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import {
  HEADER_SEARCH_ROW_COUNT,
  scoreHeader,
} from '@aisleworks/domain/features/exchange/columnMapping.js';
import {
  createFileError,
  MESSAGES,
} from '@aisleworks/domain/features/exchange/messages.js';
import {maxBy} from 'es-toolkit';
import Papa from 'papaparse';

const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK_LENGTH = 128 * 1024;

const MAX_ROW_LENGTH = 1024 * 1024;

/** Returns the text between the names in the header, which decimal commas and titles cannot mislead. */
function findHeaderDelimiter(entity, text) {
  const candidates = text
    .split(/\r\n?|\n/, HEADER_SEARCH_ROW_COUNT)
    .map(line => {
      const delimiter = maxBy(DELIMITERS, value => line.split(value).length);
      const isPadded =
        line.split(`${delimiter} `).length === line.split(delimiter).length &&
        text.includes(`${delimiter} "`);
      return {
        delimiter: isPadded ? `${delimiter} ` : delimiter,
        score: scoreHeader(entity, line.split(delimiter)),
      };
    });
  return maxBy(candidates, candidate => candidate.score).delimiter;
}

/** The CR of a CRLF is trimmed with the last cell, so LF and CRLF can be mixed. */
function findNewline(content) {
  const text = content.toString('utf8', 0, CHUNK_LENGTH);
  return /^[^\r\n]*\r+[^\r\n]/.test(text) ? '\r' : '\n';
}

async function* generateChunks(content) {
  const decoder = new TextDecoder();
  for (let start = 0; start < content.length; start += CHUNK_LENGTH) {
    yield decoder.decode(content.subarray(start, start + CHUNK_LENGTH), {
      stream: true,
    });
    await yieldToEventLoop();
  }
}

/**
 * Passes all rows of the Buffer `content`, empty ones included, to the TableReader `reader`. Resolves to
 * the delimiter.
 */
export function readCsv(content, reader) {
  if (!isUtf8(content)) {
    throw createFileError(MESSAGES.notUtf8);
  }
  const source = Readable.from(generateChunks(content));
  let rowCount = 0;
  let pendingLength = 0;
  let delimiter = '';
  return new Promise((resolve, reject) => {
    Papa.parse(source, {
      newline: findNewline(content),
      delimiter: text => (delimiter = findHeaderDelimiter(reader.entity, text)),
      chunk({data, errors}) {
        // An error in the unfinished last row may only be an effect of the chunk boundary.
        const error = errors.find(({row}) => row < data.length);
        if (error) {
          throw createFileError(
            MESSAGES.unbalancedQuote,
            rowCount + error.row + 1,
          );
        }
        pendingLength = data.length > 0 ? 0 : pendingLength + CHUNK_LENGTH;
        if (pendingLength > MAX_ROW_LENGTH) {
          throw createFileError(MESSAGES.rowTooLong, rowCount + 1);
        }
        for (const cells of data) {
          rowCount += 1;
          reader.addRow(rowCount, cells);
        }
      },
      complete: () => resolve(delimiter),
      error: reject,
    });
  }).finally(() => source.destroy());
}
