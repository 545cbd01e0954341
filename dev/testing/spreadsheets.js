import {
  CSV_MEDIA_TYPE,
  XLSX_MEDIA_TYPE,
} from '@aisleworks/domain/features/exchange/importOptions.js';
import {escape, uniq} from 'es-toolkit';
import {strToU8, zipSync} from 'fflate';
import Papa from 'papaparse';

const RELATIONSHIPS =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const UNIX_EPOCH_SERIAL_NUMBER = 25_569;
const FIRST_CUSTOM_FORMAT_ID = 164;

function buildCell(value, reference, formats) {
  if (value.format) {
    return `<c r="${reference}" s="${formats.indexOf(value.format) + 2}"><v>${value.number}</v></c>`;
  }
  if (value.error) {
    return `<c r="${reference}" t="e"><f>NA()</f><v>${value.error}</v></c>`;
  }
  if (value instanceof Date) {
    return `<c r="${reference}" s="1"><v>${value / 86_400_000 + UNIX_EPOCH_SERIAL_NUMBER}</v></c>`;
  }
  return typeof value === 'number'
    ? `<c r="${reference}"><v>${value}</v></c>`
    : `<c r="${reference}" t="inlineStr"><is><t>${escape(value)}</t></is></c>`;
}

function buildSheet(rows, formats) {
  const rowElements = rows.map((values, rowIndex) => {
    const cells = values.map((value, index) =>
      buildCell(
        value,
        String.fromCharCode(65 + index) + (rowIndex + 1),
        formats,
      ),
    );
    return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
  });
  return `<worksheet><sheetData>${rowElements.join('')}</sheetData></worksheet>`;
}

/** Style 0 is General, style 1 is a date, and the custom `formats` follow. */
function buildStyles(formats) {
  const ids = formats.map((format, index) => FIRST_CUSTOM_FORMAT_ID + index);
  const formatElements = formats.map(
    (format, index) =>
      `<numFmt numFmtId="${ids[index]}" formatCode="${escape(format)}"/>`,
  );
  const styleElements = [0, 14, ...ids].map(id => `<xf numFmtId="${id}"/>`);
  return `<styleSheet><numFmts>${formatElements.join('')}</numFmts><cellStyleXfs><xf numFmtId="0"/></cellStyleXfs><cellXfs>${styleElements.join('')}</cellXfs></styleSheet>`;
}

/**
 * Returns an XLSX file of `content`: rows, or an object of rows by sheet name. A row's at most 26 cells
 * are strings, numbers, Dates, a `{number, format}` or a failed formula's `{error}`.
 */
export function buildWorkbook(content, {statesBySheet = {}} = {}) {
  const sheets = Object.entries(
    Array.isArray(content) ? {Sheet1: content} : content,
  );
  const formats = uniq(
    sheets.flatMap(([, rows]) =>
      rows.flat().flatMap(cell => cell.format ?? []),
    ),
  );
  const sheetElements = sheets.map(
    ([name], index) =>
      `<sheet name="${escape(name)}" sheetId="${index + 1}" state="${statesBySheet[name] ?? 'visible'}" r:id="rId${index}"/>`,
  );
  const relationshipElements = sheets.map(
    (sheet, index) =>
      `<Relationship Id="rId${index}" Type="${RELATIONSHIPS}/worksheet" Target="sheet${index + 1}.xml"/>`,
  );
  return Buffer.from(
    zipSync({
      'xl/workbook.xml': strToU8(
        `<workbook xmlns:r="${RELATIONSHIPS}"><sheets>${sheetElements.join('')}</sheets></workbook>`,
      ),
      'xl/_rels/workbook.xml.rels': strToU8(
        `<Relationships>${relationshipElements.join('')}</Relationships>`,
      ),
      'xl/styles.xml': strToU8(buildStyles(formats)),
      ...Object.fromEntries(
        sheets.map(([, rows], index) => [
          `xl/sheet${index + 1}.xml`,
          strToU8(buildSheet(rows, formats)),
        ]),
      ),
    }),
  );
}

export function parseCsvRows(content) {
  return Papa.parse(String(content), {header: true, skipEmptyLines: true}).data;
}

/** Returns functions that import and export through the API `client`. An import returns `{status, ...body}`. */
export function createExchangeClient(client) {
  async function sendFile(mediaType, entity, content, query) {
    const {status, body} = await client.request(
      'POST',
      `/imports/${entity}?${new URLSearchParams(query)}`,
      content,
      {
        'content-type': mediaType,
      },
    );
    return {status, ...body};
  }
  const exportFile = (name, query) =>
    client.get(`/exports/${name}?${new URLSearchParams(query)}`);
  return {
    /** `content` is an array of lines, or a Buffer. */
    importCsv: (entity, content, query) =>
      sendFile(
        CSV_MEDIA_TYPE,
        entity,
        Array.isArray(content) ? content.join('\n') : content,
        query,
      ),
    importWorkbook: (entity, content, query) =>
      sendFile(XLSX_MEDIA_TYPE, entity, content, query),
    exportFile,
    exportRows: async (name, query) =>
      parseCsvRows(await exportFile(name, query)),
  };
}

/** Returns `[created, updated, unchanged]`, or the message of a refusal. */
export function getCounts(result) {
  return (
    result.error ?? [
      result.createdCount,
      result.updatedCount,
      result.unchangedCount,
    ]
  );
}

/** Returns the cell of each error as `row:column`. */
export function listErrorCells(result) {
  return result.details?.errors.map(({row, column}) => `${row}:${column}`);
}
