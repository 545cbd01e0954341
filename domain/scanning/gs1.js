import {attempt, chunk} from 'es-toolkit';
import {parseBarcode} from 'gs1-barcode-parser-mod';
import {hasValidCheckDigit} from './gtin.js';

export const GROUP_SEPARATOR = '\x1d';

/** GS1 character set 82. */
const VALUE_PATTERN = /^[!"%-?A-Z_a-z]+$/;

const DIGITAL_LINK_PATTERN =
  /^https?:\/\/[^?#]+?\/(0[01]\/\d{8,18}(?:\/[^?#]*)?)(?:\?([^#]*))?(?:#.*)?$/i;

const isLotOrSerial = value => value.length <= 20;
const isCount = value => /^\d{1,8}$/.test(value);

/** Checks by application identifier (AI). The parser only splits the element string. */
const VALIDATORS = {
  '00': hasValidCheckDigit,
  '01': hasValidCheckDigit,
  '02': hasValidCheckDigit,
  10: isLotOrSerial,
  21: isLotOrSerial,
  30: isCount,
  37: isCount,
};

/** The unit of each net measure, by the first three digits of its AI. */
const MEASURE_UNITS = {
  310: 'KG',
  311: 'M',
  314: 'M2',
  315: 'L',
  316: 'M3',
  320: 'LB',
  321: 'IN',
  322: 'FT',
  323: 'YD',
  351: 'FT2',
  361: 'GAL',
};

function isValidElement({ai, raw, data, isoDate}) {
  if (isoDate) {
    // The parser rolls an invalid date over. Day 00 denotes the last day of the month.
    const digits = isoDate.replace(/-/g, '').slice(-raw.length);
    return raw === digits || raw === `${digits.slice(0, -2)}00`;
  }
  if (typeof data === 'number') {
    return /^\d+$/.test(raw);
  }
  return VALUE_PATTERN.test(raw) && (VALIDATORS[ai]?.(raw) ?? true);
}

/** Returns the element string of a Digital Link URI, or `text` when it is not one. */
function convertDigitalLink(text) {
  const [, path, query = ''] = DIGITAL_LINK_PATTERN.exec(text) ?? [];
  if (!path) {
    return text;
  }
  const attributes = query
    .split('&')
    .map(parameter => parameter.split('='))
    .filter(([name]) => /^\d{2,4}$/.test(name));
  return [...chunk(path.replace(/\/$/, '').split('/'), 2), ...attributes]
    .map(([ai, value = '']) =>
      ai === '01'
        ? ai + value.padStart(14, '0')
        : ai + decodeURIComponent(value),
    )
    .join(GROUP_SEPARATOR);
}

/**
 * Parses a GS1 element string, plain or bracketed, or a Digital Link URI. Returns null for invalid
 * data. `count` is a number of trade items (AI 37) or, with `isVariableCount`, of units in one (AI 30).
 * `isPalletContent` marks the part of a logistic label that states what the pallet holds.
 */
export function parseGs1(text) {
  const [, elements] = attempt(
    () => parseBarcode(convertDigitalLink(text)).parsedCodeItems,
  );
  if (!elements?.length || !elements.every(isValidElement)) {
    return null;
  }
  const byAi = Object.fromEntries(
    elements.map(element => [element.ai, element]),
  );
  if (elements.some(({ai, raw}) => byAi[ai].raw !== raw)) {
    return null;
  }
  const countElement = byAi[37] ?? byAi[30];
  return {
    gtin: (byAi['01'] ?? byAi['02'])?.raw,
    sscc: byAi['00']?.raw,
    ...((byAi['02'] ?? byAi[37]) && {isPalletContent: true}),
    lot: byAi[10]?.raw,
    serial: byAi[21]?.raw,
    expiryDate: (byAi[17] ?? byAi[15])?.isoDate,
    count: countElement && Number(countElement.raw),
    isVariableCount: countElement?.ai === '30',
    measures: elements
      .map(({ai, data}) => ({uom: MEASURE_UNITS[ai.slice(0, 3)], qty: data}))
      .filter(measure => measure.uom),
  };
}
