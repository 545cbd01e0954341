import {formatBarcodeList} from '@aisleworks/domain/exchange/barcodeList.js';
import {matchesCorruptionPattern} from '@aisleworks/domain/exchange/CellParser.js';
import {
  ADDRESS_COLUMN_NAMES,
  ENTITY_COLUMNS,
} from '@aisleworks/domain/exchange/entities.js';
import {extendRecord} from '@aisleworks/domain/extendRecord.js';
import {mapKeys} from 'es-toolkit';
import {bomRepository} from '../boms/repository.js';
import {binRepository} from '../bins/repository.js';
import {itemRepository} from '../items/repository.js';
import {BALANCE_KEY_COLUMNS} from '../ledger/balances.js';
import {opportunityRepository} from '../opportunities/repository.js';
import {
  customerRepository,
  supplierRepository,
} from '../partners/repository.js';
import {purchaseOrderRepository} from '../purchaseOrders/repository.js';
import {rentalUnitRepository} from '../rentals/repository.js';
import {salesOrderRepository} from '../salesOrders/repository.js';
import {generateQueryRows, generateRecordRows} from './pages.js';

const CUSTOMER_LOOKUPS = {
  customerExternalId: ['customerId', 'customers', 'externalId'],
};

function flattenRecord(record) {
  const address = record.address ?? record.shipTo ?? {};
  return extendRecord(
    record,
    mapKeys(address, (value, field) => ADDRESS_COLUMN_NAMES[field]),
    {customer: record.customerName, supplier: record.supplierName},
  );
}

/** Returns one row for each line of `record`, or one row when it has none. */
function buildRecordRows(record) {
  const row = flattenRecord(record);
  return record.lines?.length > 0
    ? record.lines.map(line => extendRecord(row, line))
    : [row];
}

function createExporter(repository, {where, ...options} = {}) {
  return (db, warehouseId) =>
    generateRecordRows(db, repository, {
      buildRows: buildRecordRows,
      ...options,
      where: {
        ...where,
        ...(repository.isWarehouseScoped && {warehouseId}),
        ...(repository.columns.includes('deleted') && {deleted: false}),
      },
    });
}

function generateStockRows(db, warehouseId) {
  const query = db('stock_balances as balance')
    .select(
      db.raw(
        `STRAIGHT_JOIN sku, bins.code AS bin, balance.qty, lotOrSerial, expiryDate,
         ROUND(stockValue / valuation.qty, 4) AS unitCost`,
      ),
    )
    .joinRaw('LEFT JOIN lots USING (itemId, lotOrSerial)')
    .join('items', 'items.id', 'balance.itemId')
    .join('bins', 'bins.id', 'binId')
    .join('item_valuations as valuation', 'valuation.id', 'balance.itemId')
    .where('balance.warehouseId', warehouseId);
  return generateQueryRows(
    query,
    BALANCE_KEY_COLUMNS.map(column => `balance.${column}`),
  );
}

/** `(db, warehouseId) => rows` for each entity, keyed by the columns of its import. */
const ENTITY_EXPORTERS = {
  suppliers: createExporter(supplierRepository),
  customers: createExporter(customerRepository),
  items: createExporter(itemRepository, {
    childFields: ['barcodes'],
    buildRows: item => [
      extendRecord(item, {
        supplier: item.supplierName,
        extraBarcodes: formatBarcodeList(item.barcodes),
      }),
    ],
  }),
  bins: createExporter(binRepository),
  stock: generateStockRows,
  boms: createExporter(bomRepository, {
    where: {status: 'released'},
    buildRows: bom =>
      bom.lines.map(({sku, qtyPer}) => ({
        parentSku: bom.sku,
        componentSku: sku,
        qtyPer,
      })),
  }),
  'purchase-orders': createExporter(purchaseOrderRepository, {
    lookups: {supplierExternalId: ['supplierId', 'suppliers', 'externalId']},
  }),
  'sales-orders': createExporter(salesOrderRepository, {
    lookups: CUSTOMER_LOOKUPS,
  }),
  opportunities: createExporter(opportunityRepository, {
    lookups: CUSTOMER_LOOKUPS,
    buildRows: opportunity =>
      buildRecordRows(extendRecord(opportunity, {groupKey: opportunity.id})),
  }),
  'rental-units': createExporter(rentalUnitRepository, {
    lookups: CUSTOMER_LOOKUPS,
  }),
  'tracking-numbers': createExporter(salesOrderRepository, {
    where: {status: 'shipped'},
    childFields: [],
    buildRows: order => (order.trackingNo ? [order] : []),
  }),
};

export async function* generateEntityRows(db, entity, warehouseId) {
  for await (const row of ENTITY_EXPORTERS[entity](db, warehouseId)) {
    for (const column in ENTITY_COLUMNS[entity]) {
      if (
        typeof row[column] === 'string' &&
        matchesCorruptionPattern(row[column])
      ) {
        row[column] = `'${row[column]}`;
      }
    }
    yield row;
  }
}
