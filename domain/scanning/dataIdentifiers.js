import {isUndefined, omitBy} from 'es-toolkit';
import {dateField} from '../common/fields.js';
import {listGtins} from './gtin.js';

/** Identifiers of a part number, in the order of matching: the customer's, then the supplier's. */
const ITEM_IDENTIFIERS = ['P', '1P', '30P', '25P', '9N'];

/** Returns the calendar date of `digits` (YYYYMMDD), or null when there is no such date. */
export function parseDateDigits(digits) {
  const date = digits.replace(/^(\d{4})(\d\d)/, '$1-$2-');
  return dateField.safeParse(date).success ? date : null;
}

/**
 * Reads `elements`, each an ANSI MH10.8.2 data identifier followed by its value. Returns the fields
 * of `parseGs1` plus `itemCodes`, or null for an invalid date, quantity or GTIN.
 */
export function parseDataIdentifiers(elements) {
  const values = Object.fromEntries(
    elements
      .map(element => /^(\d{0,3}[A-Z])(.+)$/.exec(element.trim())?.slice(1))
      .filter(Boolean),
  );
  const gtinText = values['8P'] ?? values['3P'];
  const [, measuredQty, uom] =
    /^(\d+(?:\.\d+)?)([A-Z]{2})$/.exec(values['7Q'] ?? '') ?? [];
  const fields = {
    gtin: gtinText && (listGtins(gtinText)[0] ?? null),
    itemCodes: ITEM_IDENTIFIERS.flatMap(identifier => values[identifier] ?? []),
    lot: values['1T'],
    serial: values.S,
    expiryDate: values['14D'] && parseDateDigits(values['14D']),
    count:
      values.Q && (/^\d{1,8}(\.0+)?$/.test(values.Q) ? Number(values.Q) : null),
    isVariableCount: true,
    measures: uom ? [{uom, qty: Number(measuredQty)}] : [],
  };
  return Object.values(fields).includes(null)
    ? null
    : omitBy(fields, isUndefined);
}
