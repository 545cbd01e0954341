import Big from 'big.js';
import {lowerFirst} from 'es-toolkit';
import {addFields} from './addFields.js';
import {foldCase} from './codes.js';
import {prorateDecimal, subtractDecimals} from './decimal.js';
import {formatQty, formatQtyWithUnit} from './format.js';

/** An English noun, with optional words before it and an optional "of" phrase. Codes such as CS24 do not match. */
const NOUN_PATTERN = /^([A-Za-z][a-z]{2,}(?: [a-z]+)*?)( of .+)?$/;

export function findPack({packs = []}, name) {
  return packs.find(pack => foldCase(pack.name) === foldCase(name ?? ''));
}

/** Returns `qty` in packs of `packQty`, rounded to 4 digits, or null without a pack. */
export function getPackCount(qty, packQty) {
  return packQty ? prorateDecimal(qty, 1, packQty) : null;
}

export function addPackCount(line) {
  return addFields(line, {
    packCount: getPackCount(line.qtyOrdered ?? line.qty, line.packQty),
  });
}

/** Returns the whole packs in `qty`, and the units that remain. */
export function splitIntoPacks(qty, packQty) {
  const looseQty = Big(qty).mod(packQty).toNumber();
  return {
    packCount: getPackCount(subtractDecimals(qty, looseQty), packQty),
    looseQty,
  };
}

/** Returns the name as it is written inside a sentence. */
export function formatPackName(packName) {
  return NOUN_PATTERN.test(packName) ? lowerFirst(packName) : packName;
}

function pluralizeNoun(noun) {
  if (/(ss|x|ch|sh)$/.test(noun)) {
    return `${noun}es`;
  }
  return noun.replace(/([^aeiou])y$/, '$1ie').replace(/s?$/, 's');
}

function formatPackCount(packCount, packName) {
  const [, noun, phrase = ''] =
    NOUN_PATTERN.exec(formatPackName(packName)) ?? [];
  return noun
    ? `${formatQty(packCount)} ${packCount === 1 ? noun : pluralizeNoun(noun)}${phrase}`
    : `${formatQty(packCount)} × ${packName}`;
}

/** Returns "40 cases (960)" or "2 cases + 5 (53)", and without a whole pack "5 EA". */
export function formatLineQty(qty, {packName, packQty, uom}) {
  if (!packQty || qty < packQty) {
    return formatQtyWithUnit(qty, uom);
  }
  const {packCount, looseQty} = splitIntoPacks(qty, packQty);
  const remainder = looseQty > 0 ? ` + ${formatQty(looseQty)}` : '';
  return `${formatPackCount(packCount, packName)}${remainder} (${formatQty(qty)})`;
}

/** Returns what a pack's price is for: "case", or "24 EA" where `formatLineQty` names no pack. */
export function formatPriceUnit({qty, packName, packQty, uom}) {
  return qty < packQty
    ? formatLineQty(packQty, {uom})
    : formatPackName(packName);
}
