import {unescapeFormula} from '../../../../csv/formulaEscaping.js';

/** Returns `cell` as CellParser takes it, or '' when it is empty. */
export function cleanCell(cell = '') {
  return typeof cell === 'string' ? unescapeFormula(cell.trim()) : cell;
}

export const isFilled = cell => cleanCell(cell) !== '';

/** Returns the text that gives the value of `cell` in a column of `type`. */
export function getCellText(cell, type = 'text') {
  if (cell?.format) {
    const isDisplayed = cell.isPercent
      ? type !== 'number'
      : ['text', 'code'].includes(type);
    return (isDisplayed && cell.text) || String(cell.number);
  }
  return String(
    cell instanceof Date ? cell.toJSON()?.slice(0, 10) : cleanCell(cell),
  );
}
