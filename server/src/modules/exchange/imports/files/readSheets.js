import {isCodeFormat} from '@aisleworks/domain/features/exchange/numberFormats.js';
import {unescape} from 'es-toolkit';
import {zipSync} from 'fflate';
import readWorkbook from 'read-excel-file/node';

// read-excel-file reports neither error cells, number formats nor hidden sheets, so they are taken
// from the workbook's XML.

const ERROR_CELL_TYPE = /(<(?:\w+:)?c\s[^<>]*\bt=)(["'])e\2/g;
/** Matches a cell's start tag, any formula, and its value. */
const CELL_VALUE =
  /(<(?:\w+:)?c\s[^<>]*>)(?:[^<]*<\/?(?:\w+:)?f\b[^<>]*>)*\s*<(?:\w+:)?v>[^<]+/g;

function getAttribute(tag, name) {
  const [, , value = ''] = tag.match(`\\s${name}=(["'])(.*?)\\1`) ?? [];
  return value.replace(/&#(x?[\da-f]+);|&\w+;/gi, (entity, code) =>
    code ? String.fromCodePoint(`0${code}`) : unescape(entity),
  );
}

function listTags(xml, name) {
  return xml.match(new RegExp(`<(\\w+:)?${name}[\\s/>][^<]*`, 'g')) ?? [];
}

/** Returns the number format of each cell style, or undefined where it is not a code format. */
function listCodeFormats(stylesXml) {
  const [definitions, cellStyles = ''] = stylesXml.split(/[</:]cellXfs\b/);
  const formatsById = new Map(
    listTags(definitions, 'numFmt')
      .map(tag => [
        getAttribute(tag, 'numFmtId'),
        getAttribute(tag, 'formatCode'),
      ])
      .filter(([, format]) => isCodeFormat(format)),
  );
  return listTags(cellStyles, 'xf').map(tag =>
    formatsById.get(getAttribute(tag, 'numFmtId')),
  );
}

/**
 * Retypes error cells as text, since the reader's empty cell for #N/A would clear a stored value.
 * Appends `|styleIndex` to each number that has one of `formats`, for `parseNumber`.
 */
function rewriteCells(xml, formats) {
  const retypedXml = xml.replace(ERROR_CELL_TYPE, '$1"str"');
  if (!formats.some(Boolean)) {
    return retypedXml;
  }
  return retypedXml.replace(CELL_VALUE, (cell, tag) => {
    const styleIndex = Number(getAttribute(tag, 's'));
    return formats[styleIndex] && ['', 'n'].includes(getAttribute(tag, 't'))
      ? `${cell}|${styleIndex}`
      : cell;
  });
}

/**
 * Returns `[{name, rows, isHidden}]` for the sheets with data, given each ZIP entry's chunks. A
 * numeric cell with a code format is `{number, format}`.
 */
export async function readSheets(chunksByPath) {
  const readEntry = (path, encoding) =>
    Buffer.concat(chunksByPath.get(path) ?? []).toString(encoding);
  const formats = listCodeFormats(readEntry('xl/styles.xml'));
  const sheetTags = listTags(readEntry('xl/workbook.xml'), 'sheet');
  const entries = [...chunksByPath.keys()].map(path => [
    path,
    Buffer.from(rewriteCells(readEntry(path, 'latin1'), formats), 'latin1'),
  ]);
  const workbook = zipSync(Object.fromEntries(entries), {level: 0});
  const sheets = await readWorkbook(Buffer.from(workbook.buffer), {
    parseNumber(text) {
      const [number, styleIndex] = text.split('|').map(Number);
      if (Number.isNaN(number)) {
        throw new TypeError(`A numeric cell has the value ${text}`);
      }
      const format = formats[styleIndex];
      return format ? {number, format} : number;
    },
  });
  // A chart sheet has no `data`.
  return sheets
    .map(({sheet, data = []}, index) => ({
      name: sheet,
      rows: data,
      isHidden: /hidden/i.test(getAttribute(sheetTags[index], 'state')),
    }))
    .filter(({rows}) => rows.length > 0);
}
