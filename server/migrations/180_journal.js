import {createTables, ID, KEYWORD, TIMESTAMP} from '../src/database/ddl.js';

export {refuseRollback as down} from '../src/database/ddl.js';

const SUM = 'DECIMAL(24, 4) NOT NULL DEFAULT 0';
const ITEM_CATEGORY = 'VARCHAR(64)';

const STOCK_COLUMNS = `
  bookedOn DATE NOT NULL,
  location ${ID} NOT NULL,
  itemCategory ${ITEM_CATEGORY} NOT NULL,
  qtyChange ${SUM}, valueChange ${SUM},
  inQty ${SUM}, inValue ${SUM},
  outQty ${SUM}, outValue ${SUM},
  usedQty ${SUM}, usedValue ${SUM}`;

export async function up(db) {
  await createTables(db, {
    account_codes: `
      account ${KEYWORD} NOT NULL PRIMARY KEY,
      accountCode VARCHAR(128)`,
    closed_periods: `
      through DATE NOT NULL PRIMARY KEY,
      closingValue ${SUM},
      closedAt ${TIMESTAMP} NOT NULL,
      closedById ${ID} NOT NULL,
      FOREIGN KEY (closedById) REFERENCES users (id)`,
    rollup_unread_ranges: `
      firstId BIGINT NOT NULL PRIMARY KEY,
      lastId BIGINT NOT NULL,
      expiresAt ${TIMESTAMP}`,
    rollup_entries: `
      bookedOn DATE NOT NULL,
      entryId BIGINT NOT NULL,
      category ${KEYWORD} NOT NULL,
      hasVariance BOOLEAN NOT NULL,
      PRIMARY KEY (bookedOn, entryId)`,
    rollup_journal_days: `
      bookedOn DATE NOT NULL,
      category ${KEYWORD} NOT NULL,
      valueChange ${SUM},
      priceVariance ${SUM},
      entryCount INT NOT NULL,
      varianceCount INT NOT NULL,
      PRIMARY KEY (bookedOn, category)`,
    rollup_stock_days: `${STOCK_COLUMNS},
      PRIMARY KEY (bookedOn, location, itemCategory)`,
    rollup_item_days: `itemId ${ID} NOT NULL, ${STOCK_COLUMNS},
      PRIMARY KEY (itemId, bookedOn, location, itemCategory),
      INDEX (itemCategory, itemId),
      INDEX (location, itemId)`,
    rollup_items: `
      itemId ${ID} NOT NULL PRIMARY KEY,
      itemCategory ${ITEM_CATEGORY},
      staleFrom DATE,
      qty ${SUM},
      stockValue ${SUM},
      idleSince DATE,
      INDEX (staleFrom)`,
    rollup_stock_layers: `
      itemId ${ID} NOT NULL,
      arrivedOn DATE NOT NULL,
      qty ${SUM},
      stockValue ${SUM},
      PRIMARY KEY (itemId, arrivedOn),
      INDEX (arrivedOn, stockValue)`,
    rollup_deliveries: `
      refId ${ID} NOT NULL,
      deliveredOn DATE NOT NULL,
      deliveredQty ${SUM},
      PRIMARY KEY (refId, deliveredOn)`,
    rollup_revenue_documents: `documentId ${ID} NOT NULL PRIMARY KEY`,
    rollup_sales: `
      itemId ${ID} NOT NULL,
      bookedOn DATE NOT NULL,
      warehouseId ${ID} NOT NULL,
      customerId ${ID} NOT NULL,
      orderId ${ID} NOT NULL,
      itemCategory ${ITEM_CATEGORY} NOT NULL,
      qty ${SUM},
      revenue ${SUM},
      costOfSales ${SUM},
      PRIMARY KEY (itemId, bookedOn, warehouseId, customerId, orderId),
      INDEX rollup_sales_date (bookedOn, itemCategory, revenue, costOfSales),
      INDEX rollup_sales_customer (customerId, orderId, itemCategory, revenue, costOfSales)`,
  });
  await db.schema.dropTableIfExists('ledger_value_totals');
}
