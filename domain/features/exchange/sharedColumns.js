import {omit} from 'es-toolkit';
import {
  defineCode,
  defineCurrency,
  defineNumber,
  defineText,
  makeRequired,
} from '../../common/importColumns.js';
import {itemRecord} from '../items/items.js';

export const ADDRESS_COLUMNS = {
  addressName: defineText('recipient', 'attention'),
  addressLine1: defineText('address', 'address 1', 'line 1', 'street'),
  addressLine2: defineText('address 2', 'line 2'),
  city: defineText('town'),
  region: defineText('state', 'province', 'county'),
  postalCode: defineCode('postcode', 'zip', 'zip code'),
  country: defineText(),
};

export function getRecordColumns({fields}) {
  return Object.assign(
    {},
    ...Object.entries(fields).map(([name, {importColumn}]) =>
      importColumn?.type === 'address'
        ? ADDRESS_COLUMNS
        : importColumn && {[importColumn.name ?? name]: importColumn},
    ),
  );
}

export const addAliases = (column, ...aliases) => ({
  ...column,
  aliases: [...column.aliases, ...aliases],
});

export const ITEM_COLUMNS = getRecordColumns(itemRecord);

export const SKU_COLUMN = omit(ITEM_COLUMNS.sku, ['isRequired']);

export const UNIT_COST_COLUMN = ITEM_COLUMNS.unitCost;

export const UNIT_PRICE_COLUMN = ITEM_COLUMNS.unitPrice;

export const CUSTOMER_COLUMNS = {
  customer: makeRequired(defineText('customer name', 'account name')),
  customerExternalId: defineCode('customer id'),
};

/** The file's own total is compared with ours and never stored, so an unreadable one refuses no row. */
export const defineTotal = (...aliases) => ({
  ...defineNumber(...aliases),
  isComparedOnly: true,
});

export const CURRENCY_COLUMN = defineCurrency('currency code');
