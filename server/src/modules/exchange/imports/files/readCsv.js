import {createReadStream} from 'node:fs';
import {Readable} from 'node:stream';
import {
  HEADER_SEARCH_ROW_COUNT,
  scoreHeader,
} from '@aisleworks/domain/features/exchange/columnMapping.js';
import {
  createFileError,
  MESSAGES,
} from '@aisleworks/domain/features/exchange/messages.js';
import {attempt, compact, maxBy} from 'es-toolkit';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import {yieldToDevices} from '../../../../yieldToDevices.js';

const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK_LENGTH = 16 * 1024;
/** The delimiter and the line ending are found in this many chunks. */
const LEADING_CHUNK_COUNT = 8;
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
  return /^[^\r\n]*\r+[^\r\n]/.test(text) ? '\r' : '\n';
}

/**
 * Returns `decodeChunk(bytes)`, which is called without `bytes` at the end, and returns null for invalid
 * ones. Node 20's TextDecoder reads windows-1252 as Latin-1, hence iconv-lite.
 */
function createDecoder(encoding) {
  if (encoding === 'utf-8') {
    const decoder = new TextDecoder(encoding, {fatal: true});
    return bytes =>
      attempt(() => decoder.decode(bytes, {stream: Boolean(bytes)}))[1];
  }
  const decoder = iconv.getDecoder(encoding);
  return bytes => {
    const text = (bytes ? decoder.write(bytes) : decoder.end()) ?? '';
    return text.includes('\ufffd') ? null : text;
  };
}

/** Resolves with the file's text in chunks. All of it is decoded first, so that a wrong encoding is the first error. */
async function decodeFile(path, encoding) {
  const createEncodingError = message =>
    createFileError(message, null, {questions: ['encoding']});
  const decodeChunk = createDecoder(encoding);
  const texts = [];
  for await (const bytes of createReadStream(path, {
    highWaterMark: CHUNK_LENGTH,
  })) {
    // A single-byte encoding accepts most UTF-8, such as a file of refused rows, and garbles it.
    if (
      texts.length === 0 &&
      encoding !== 'utf-8' &&
      bytes.toString('utf8', 0, 3) === Papa.BYTE_ORDER_MARK
    ) {
      throw createEncodingError(MESSAGES.markedAsUtf8);
    }
    texts.push(decodeChunk(bytes));
  }
  texts.push(decodeChunk());
  // UTF-16 is valid in most other encodings, with a NUL beside each ASCII character.
  if (texts.includes(null) || texts[0].slice(0, 4).includes('\0')) {
    throw createEncodingError(MESSAGES.wrongEncoding(encoding));
  }
  return compact(texts);
}

/** Empties `texts`, so that a chunk is freed unless a row refers to it. */
async function* generateChunks(texts) {
  while (texts.length > 0) {
    yield texts.shift();
    await yieldToDevices();
  }
}

/**
 * Passes all rows of the file at `path`, empty ones included, to the TableReader `reader`. Resolves to
 * the delimiter.
 */
export async function readCsv(path, reader) {
  const texts = await decodeFile(path, reader.options.encoding ?? 'utf-8');
  const leadingText = texts.slice(0, LEADING_CHUNK_COUNT).join('');
  const delimiter = findHeaderDelimiter(reader, leadingText);
  const source = Readable.from(generateChunks(texts));
  let rowCount = 0;
  let pendingLength = 0;
  return new Promise((resolve, reject) => {
    Papa.parse(source, {
      newline: findNewline(leadingText),
      delimiter,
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
