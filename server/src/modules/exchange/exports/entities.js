import {addFields} from '@aisleworks/domain/common/addFields.js';
import {addPackCount} from '@aisleworks/domain/common/packs.js';
import {
  formatBarcodeList,
  formatPackList,
} from '@aisleworks/domain/features/exchange/barcodeList.js';
import {matchesCorruptionPattern} from '@aisleworks/domain/features/exchange/CellParser.js';
import {
  ADDRESS_COLUMN_NAMES,
  ENTITY_COLUMNS,
} from '@aisleworks/domain/features/exchange/entities.js';
import {listTrackingNumbers} from '@aisleworks/domain/features/fulfilment/trackingNumber.js';
import {calculateTotals} from '@aisleworks/domain/features/sales/totals.js';
import {mapKeys} from 'es-toolkit';
import {LINE_ITEM_LOOKUPS} from '../../../records/rows.js';
import {itemRepository} from '../../items/repository.js';
import {BIN_STOCK_KEY_COLUMNS} from '../../ledger/queries/balances.js';
import {selectValuedBalances} from '../../ledger/queries/subqueries.js';
import {
  customerRepository,
  supplierRepository,
} from '../../partners/repository.js';
import {reorderRuleRepository} from '../../planning/reorderRules/repository.js';
import {priceListRepository} from '../../pricing/repository.js';
import {bomRepository} from '../../production/boms/repository.js';
import {purchaseOrderRepository} from '../../purchasing/repository.js';
import {rentalUnitRepository} from '../../rentals/repository.js';
import {opportunityRepository} from '../../sales/opportunities/repository.js';
import {salesOrderRepository} from '../../sales/orders/repository.js';
import {binRepository} from '../../warehouses/bins/repository.js';
import {generateQueryRows, generateRecordRows} from './pages.js';

const CUSTOMER_LOOKUPS = {
  customerExternalId: ['customerId', 'customers', 'externalId'],
};

function describeHeader(record) {
  const address = record.address ?? record.shipTo ?? {};
  return {
    customer: record.customerName,
    supplier: record.supplierName,
    taxCode: record.taxCodeName,
    priceList: record.priceListName,
    ...mapKeys(address, (value, field) => ADDRESS_COLUMN_NAMES[field]),
  };
}

/** Returns a row for each of `lines`, or one row without any. */
function buildRecordRows(record, lines = record.lines) {
  const header = [record, describeHeader(record)];
  return lines?.length > 0
    ? lines.map(line => [...header, addPackCount(line)])
    : [header];
}

/** By entity, the columns that follow those of its import. */
const COMPUTED_COLUMNS = {'sales-orders': ['qtyCharged', 'amountCharged']};

export function listExportColumns(entity) {
  return [
    ...Object.keys(ENTITY_COLUMNS[entity]),
    ...(COMPUTED_COLUMNS[entity] ?? []),
  ];
}

function buildSalesOrderRows(order) {
  const {lines} = calculateTotals(order);
  return buildRecordRows(order, lines).map((sources, index) => [
    ...sources,
    {qtyCharged: lines[index].qty, amountCharged: lines[index].netAmount},
  ]);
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
  const query = selectValuedBalances(db, warehouseId);
  return generateQueryRows(
    query,
    BIN_STOCK_KEY_COLUMNS.map(column => `balance.${column}`),
  );
}

/**
 * `(db, warehouseId) => rows` for each entity. A row is keyed by the columns of its import, or is a list of such
 * objects, of which the last with a column gives its value. Merging whole records would cost more than reading them.
 */
const ENTITY_EXPORTERS = {
  suppliers: createExporter(supplierRepository),
  customers: createExporter(customerRepository, {
    buildRows: customer => [
      [
        customer,
        describeHeader(customer),
        {isTaxExempt: customer.isTaxExempt ? 'yes' : 'no'},
      ],
    ],
  }),
  items: createExporter(itemRepository, {
    childFields: ['barcodes'],
    buildRows: item => [
      [
        item,
        {
          supplier: item.supplierName,
          extraBarcodes: formatBarcodeList(item.barcodes),
          packs: formatPackList(item.packs),
          taxCode: item.taxCodeName,
        },
      ],
    ],
  }),
  'price-lists': createExporter(priceListRepository, {
    childFields: ['prices'],
    buildRows: ({name, prices}) =>
      prices.map(price => [price, {priceList: name}]),
  }),
  bins: createExporter(binRepository),
  stock: generateStockRows,
  'reorder-points': createExporter(reorderRuleRepository, {
    lookups: {sku: LINE_ITEM_LOOKUPS.sku},
  }),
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
    buildRows: buildSalesOrderRows,
  }),
  opportunities: createExporter(opportunityRepository, {
    lookups: CUSTOMER_LOOKUPS,
    buildRows: opportunity =>
      buildRecordRows(addFields(opportunity, {groupKey: opportunity.id})),
  }),
  'rental-units': createExporter(rentalUnitRepository, {
    lookups: CUSTOMER_LOOKUPS,
  }),
  'tracking-numbers': createExporter(salesOrderRepository, {
    where: {status: 'shipped'},
    childFields: ['cartons'],
    buildRows: order =>
      listTrackingNumbers(order).map(trackingNo => [order, {trackingNo}]),
  }),
};

export async function* generateEntityRows(db, entity, warehouseId) {
  const columns = listExportColumns(entity);
  for await (const entry of ENTITY_EXPORTERS[entity](db, warehouseId)) {
    const sources = [entry].flat();
    const row = {};
    for (const column of columns) {
      const value = sources.findLast(source => column in source)?.[column];
      row[column] =
        typeof value === 'string' && matchesCorruptionPattern(value)
          ? `'${value}`
          : value;
    }
    yield row;
  }
}
