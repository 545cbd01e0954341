import {calculateTotal} from '@aisleworks/domain/common/decimal.js';
import {dateField, decimalField} from '@aisleworks/domain/common/fields.js';
import {memoize} from 'es-toolkit';
import i18n from '../../locales/i18n.js';
import {listUnitSymbols} from '../../utils/fieldValues.js';
import {
  formatDate,
  formatMoney,
  formatQty,
  parseTypedDate,
  parseTypedNumber,
} from '../../utils/format.js';
import DateField from '../form/DateField.jsx';
import NumberField from '../form/NumberField.jsx';

// A document declares its lines as `{itemField, qtyField, columns, ...}`, optionally with:
// - `titleKey`: the i18next key of their heading.
// - `getDefaults(item, {today, previousLine})`: the other fields of a new line.
// - `getPricing(line)`: its `{qty, unitPrice}`, which adds the totals.
// - `fieldNames` (domain/features/pricing/linePrices.js): the lines have packs and derived prices.
// - `listField` and `maxLineCount`, when the list is not a document's `lines`.
// - `hasUniqueItems`: entering an item again goes to its line.
// - `reservesStock`: the stored document has reservations of its own.
//
// A column is `{name, labelKey, width, isNumeric, statuses}` and follows the SKU and the item's name. With
// `statuses`, only a document in one of them shows it, and with `isVisible(values, state)`, only while that is true.
// It has one of:
// - `input`, one of INPUTS, which edits the field `getField(line)` or `name`; with `emptyValue`,
//   `getHint(line, currency)` and `getCardLabel(line)` for cards, and the `headings` that select it in pasted rows.
// - `render(line, currency)`, which returns a string or an element. Cards omit it with `isGridOnly`.

const parseNumber = (text, {name, currency}) =>
  parseTypedNumber(text, listUnitSymbols(name, currency));

export const INPUTS = {
  number: {
    Field: NumberField,
    inputMode: 'decimal',
    parse: parseNumber,
    isValid: Number.isFinite,
    format: String,
  },
  money: {
    Field: NumberField,
    inputMode: 'decimal',
    parse: parseNumber,
    isValid: Number.isFinite,
    format: formatMoney,
  },
  date: {
    Field: DateField,
    parse: parseTypedDate,
    isValid: value => dateField.safeParse(value).success,
    format: formatDate,
  },
};

export const SKU_COLUMN = {name: 'sku', width: 150, isBold: true};
export const ITEM_NAME_COLUMN = {name: 'itemName', width: 260};
export const UNIT_COLUMN = {
  name: 'uom',
  labelKey: 'lists:unit',
  width: 64,
  isGridOnly: true,
  render: line => line.uom,
};

export const getColumnLabel = ({name, labelKey = `fields.${name}`}) =>
  i18n.t(labelKey);

export const getColumnField = (column, line) =>
  column.getField?.(line) ?? column.name;

export function createQtyColumn(name, overrides) {
  return {
    name,
    labelKey: 'fields.qty',
    width: 104,
    isNumeric: true,
    input: INPUTS.number,
    headings: [
      name,
      'quantity',
      'qty',
      'quantity ordered',
      'order qty',
      'ordered',
      'quantity per unit',
      'units',
      'pcs',
    ],
    ...overrides,
  };
}

export function createPriceColumn(name, overrides) {
  return {
    name,
    width: 124,
    isNumeric: true,
    input: INPUTS.money,
    headings: [name, 'unit price', 'price', 'rate'],
    ...overrides,
  };
}

/** Returns the read-only column of a quantity that the warehouse has handled. */
export function createProgressColumn(name, statuses) {
  return {
    name,
    statuses,
    width: 90,
    isNumeric: true,
    render: line => formatQty(line[name] ?? 0),
  };
}

/** Returns a `getPricing` for a declaration, which is null while a value of `readPricing(line)` is invalid. */
export function createPricingReader(readPricing) {
  return memoize(
    line => {
      const pricing = readPricing(line);
      return Object.values(pricing).every(
        value => decimalField.safeParse(value).success,
      )
        ? pricing
        : null;
    },
    {cache: new WeakMap()},
  );
}

export function createAmountColumn(getPricing) {
  return {
    name: 'amount',
    minWidth: 136,
    width: 120,
    isNumeric: true,
    render: (line, currency) =>
      getPricing(line) &&
      formatMoney(calculateTotal([getPricing(line)]), currency),
  };
}
