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
import iconv from 'iconv-lite';
import Papa from 'papaparse';

const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK_LENGTH = 128 * 1024;

const MAX_ROW_LENGTH = 1024 * 1024;

/** Returns the text between the names in the header, which decimal commas and titles cannot mislead. */
function findHeaderDelimiter({entity, options: {headerRow}}, text) {
  const candidates = text
    .split(/\r\n?|\n/, headerRow ?? HEADER_SEARCH_ROW_COUNT)
    .slice(headerRow ? -1 : 0)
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
function findNewline(text) {
  return /^[^\r\n]*\r+[^\r\n]/.test(text.slice(0, CHUNK_LENGTH)) ? '\r' : '\n';
}

/** Node 20's TextDecoder reads windows-1252 as Latin-1, hence iconv-lite. */
function decodeContent(content, encoding) {
  // A single-byte encoding accepts most UTF-8, such as a file of refused rows, and garbles it.
  if (
    encoding !== 'utf-8' &&
    content.toString('utf8', 0, 3) === Papa.BYTE_ORDER_MARK
  ) {
    throw createFileError(MESSAGES.markedAsUtf8, null, {
      questions: ['encoding'],
    });
  }
  const text = iconv.decode(content, encoding);
  const hasInvalidBytes =
    encoding === 'utf-8' ? !isUtf8(content) : text.includes('\ufffd');
  // UTF-16 is valid in most other encodings, with a NUL beside each ASCII character.
  if (hasInvalidBytes || text.slice(0, 4).includes('\0')) {
    throw createFileError(MESSAGES.wrongEncoding(encoding), null, {
      questions: ['encoding'],
    });
  }
  return text;
}

async function* generateChunks(text) {
  for (let start = 0; start < text.length; start += CHUNK_LENGTH) {
    yield text.slice(start, start + CHUNK_LENGTH);
    await yieldToEventLoop();
  }
}

/**
 * Passes all rows of the Buffer `content`, empty ones included, to the TableReader `reader`. Resolves to
 * the delimiter.
 */
export function readCsv(content, reader) {
  const fileText = decodeContent(content, reader.options.encoding ?? 'utf-8');
  const source = Readable.from(generateChunks(fileText));
  let rowCount = 0;
  let pendingLength = 0;
  let delimiter = '';
  return new Promise((resolve, reject) => {
    Papa.parse(source, {
      newline: findNewline(fileText),
      delimiter: text => (delimiter = findHeaderDelimiter(reader, text)),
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
