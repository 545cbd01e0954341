import {isNil, isNotNil, maxBy, range, takeRightWhile} from 'es-toolkit';
import Papa from 'papaparse';
import {itemRecord} from './items.js';

const DELIMITERS = ['\t', ';', '|', ','];
const NUMBER_PATTERN =
  /^(?:[A-Z]{3}\s|[A-Z]{0,2}[$€£¥₹]\s?)?-?[.,]?\d[\d.,'\s]*(?:[$€£¥₹%]|\s[A-Z]{3})?$/;

/** In order of preference, for a table that has several of them. */
const CODE_HEADINGS = [
  ...['sku', 'barcode'].flatMap(name => [
    name,
    ...itemRecord.fields[name].importColumn.aliases,
  ]),
  'code',
  'item',
  'part',
  'product',
  'component',
];

const isNumberCell = cell => NUMBER_PATTERN.test(cell);
const isTextCell = cell => Boolean(cell) && !isNumberCell(cell);
const normalizeHeading = cell =>
  cell.toLowerCase().replace(/\(.*\)|[^a-z]/g, '');

/** A code can contain spaces, so it is the longest known prefix, or else the words before the first number. */
function splitBySpaces(line, isKnownCode) {
  const words = line.trim().split(/\s+/);
  const joinCode = count => words.slice(0, count).join(' ');
  const counts = range(1, words.length + 1);
  const wordCount =
    counts.findLast(count => isKnownCode(joinCode(count))) ??
    counts.find(count => isNumberCell(words[count])) ??
    words.length;
  return [
    joinCode(wordCount),
    ...takeRightWhile(words.slice(wordCount), isNumberCell),
  ];
}

function splitRows(text, isKnownCode) {
  const normalizedText = text.replace(/\r\n?/g, '\n');
  const [firstLine] = normalizedText
    .replace(/"[^"\t]*"/g, '_')
    .trim()
    .split('\n');
  const delimiter = [firstLine, text].flatMap(sample =>
    DELIMITERS.filter(candidate => sample.includes(candidate)),
  )[0];
  const rows = delimiter
    ? Papa.parse(normalizedText, {delimiter}).data
    : normalizedText.split('\n').map(line => splitBySpaces(line, isKnownCode));
  return rows
    .map(row => row.map(cell => cell.trim()))
    .filter(row => row.some(Boolean));
}

/** Returns `{codeIndexes, valueIndexes}` when `row` names at least one of `columns`, and otherwise null. */
function mapHeadings(row, columns) {
  const names = row.map(normalizeHeading);
  const findIndexes = headings =>
    headings
      .map(heading => names.indexOf(normalizeHeading(heading)))
      .filter(index => index >= 0);
  const codeIndexes = findIndexes(CODE_HEADINGS);
  const valueIndexes = columns.map(({headings}) => findIndexes(headings)[0]);
  return valueIndexes.some(isNotNil)
    ? {codeIndexes: codeIndexes.length > 0 ? codeIndexes : [0], valueIndexes}
    : null;
}

/** The code comes first. Columns of text, such as the item's name, are skipped. */
function mapPositions(rows) {
  const countCells = (index, isMatch) =>
    rows.filter(row => isMatch(row[index])).length;
  return {
    codeIndexes: [0],
    valueIndexes: range(1, maxBy(rows, row => row.length)?.length ?? 1).filter(
      index => countCells(index, isNumberCell) >= countCells(index, isTextCell),
    ),
  };
}

function isUnmappedHeading([firstRow, secondRow = []]) {
  return (
    CODE_HEADINGS.map(normalizeHeading).includes(
      normalizeHeading(firstRow[0]),
    ) ||
    (firstRow.length > 1 &&
      firstRow.every(cell => /^\D+$/.test(cell)) &&
      secondRow.slice(1).some(isNumberCell))
  );
}

/**
 * Reads rows copied from a spreadsheet or a message as `[{code, cells}]`. `cells` has the text of each of
 * `columns` (`[{name, headings}]`) that the table has: by its heading, or else in the order of `columns`.
 */
export function parsePastedRows(text, {columns, isKnownCode}) {
  const rows = splitRows(text, isKnownCode);
  const mayHaveHeading = rows.length > 0 && !rows[0].some(isKnownCode);
  const headingLayout = mayHaveHeading && mapHeadings(rows[0], columns);
  const dataRows =
    headingLayout || (mayHaveHeading && isUnmappedHeading(rows))
      ? rows.slice(1)
      : rows;
  const {codeIndexes, valueIndexes} = headingLayout || mapPositions(dataRows);
  return dataRows.map(row => ({
    code: codeIndexes.map(index => row[index]).find(Boolean) ?? '',
    cells: Object.fromEntries(
      columns.flatMap(({name}, index) =>
        isNil(valueIndexes[index])
          ? []
          : [[name, row[valueIndexes[index]] ?? '']],
      ),
    ),
  }));
}
