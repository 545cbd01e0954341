import {
  addColumns,
  createTables,
  DECIMAL,
  ID,
  JSON_TEXT,
  KEYWORD,
  RECORD_COLUMNS,
} from '../src/database/ddl.js';

export {refuseRollback as down} from '../src/database/ddl.js';

const TAX_CODE_REFERENCE = `ADD taxCodeId ${ID}, ADD FOREIGN KEY (taxCodeId) REFERENCES tax_codes (id)`;
const TERMS_COLUMNS = `ADD freightAmount ${DECIMAL} NOT NULL DEFAULT 0, ADD paymentDays INT`;
// A document holds a copy of its tax codes, so it has no foreign key to them.
const SALES_COLUMNS = `${TERMS_COLUMNS}, ADD taxCodeId ${ID}, ADD taxRates ${JSON_TEXT}`;
const SALES_LINE_COLUMNS = `ADD grossPrice ${DECIMAL}, ADD lineDiscountPct ${DECIMAL},
  ADD isService BOOLEAN NOT NULL DEFAULT FALSE, ADD taxCodeId ${ID}`;

export async function up(db) {
  await createTables(db, {
    tax_codes: `${RECORD_COLUMNS},
      name VARCHAR(64) NOT NULL UNIQUE,
      ratePct ${DECIMAL} NOT NULL CHECK (ratePct BETWEEN 0 AND 100),
      accountingName VARCHAR(255)`,
    price_lists: `${RECORD_COLUMNS},
      name VARCHAR(255) NOT NULL,
      priceCount INT NOT NULL,
      INDEX (name)`,
    price_list_prices: `
      priceListId ${ID} NOT NULL,
      position INT NOT NULL,
      id ${ID} NOT NULL,
      itemId ${ID} NOT NULL,
      minQty ${DECIMAL} NOT NULL CHECK (minQty >= 0),
      unitPrice ${DECIMAL} NOT NULL CHECK (unitPrice >= 0),
      PRIMARY KEY (priceListId, position),
      FOREIGN KEY (priceListId) REFERENCES price_lists (id) ON DELETE CASCADE,
      FOREIGN KEY (itemId) REFERENCES items (id)`,
  });
  for (const [table, column, specification] of [
    [
      'items',
      'kind',
      `ADD kind ${KEYWORD} NOT NULL DEFAULT 'stock', ${TAX_CODE_REFERENCE}`,
    ],
    [
      'customers',
      'paymentDays',
      `ADD paymentDays INT, ${TAX_CODE_REFERENCE}, ADD isTaxExempt BOOLEAN NOT NULL DEFAULT FALSE,
        ADD priceListId ${ID}, ADD FOREIGN KEY (priceListId) REFERENCES price_lists (id)`,
    ],
    ['suppliers', 'paymentDays', 'ADD paymentDays INT'],
    ['purchase_orders', 'freightAmount', TERMS_COLUMNS],
    ['quotes', 'freightAmount', SALES_COLUMNS],
    [
      'sales_orders',
      'freightAmount',
      `${SALES_COLUMNS}, ADD priorTaxBases ${JSON_TEXT}`,
    ],
    ['quote_lines', 'isService', SALES_LINE_COLUMNS],
    ['sales_order_lines', 'isService', SALES_LINE_COLUMNS],
  ]) {
    await addColumns(db, table, column, specification);
  }
}
