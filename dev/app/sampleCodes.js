import {OPEN_PURCHASE_ORDER_STATUSES} from '@aisleworks/domain/features/purchasing/purchaseOrders.js';
import {UNSHIPPED_STATUSES} from '@aisleworks/domain/features/sales/salesOrders.js';
import {DEMO_GTINS, SCAN_SAMPLES} from '../demo/scanSamples.js';

const MAX_CODES_PER_GROUP = 40;

/** Returns codes of current records for the dev panel, as `{groupName: [{value, description}]}`. */
export async function listSampleCodes(db, warehouseId) {
  const selectCodes = (table, value, description) =>
    db(table)
      .select({value, description})
      .orderBy(value)
      .limit(MAX_CODES_PER_GROUP);
  const selectOrders = (table, statuses) =>
    selectCodes(table, 'number', 'status')
      .where({warehouseId})
      .whereIn('status', statuses);
  const demoBarcode = await db('item_barcodes')
    .whereIn('barcode', Object.values(DEMO_GTINS))
    .first();
  return {
    Orders: [
      ...(await selectOrders('purchase_orders', OPEN_PURCHASE_ORDER_STATUSES)),
      ...(await selectOrders('sales_orders', UNSHIPPED_STATUSES)),
      ...(await selectOrders('work_orders', ['released', 'in_progress'])),
    ],
    Items: await selectCodes('items', 'barcode', 'name').where({
      deleted: false,
    }),
    Bins: await selectCodes('bins', 'barcode', 'kind').where({
      warehouseId,
      deleted: false,
    }),
    'Lots and serials': await selectCodes(
      'stock_balances',
      'lotOrSerial',
      'items.name',
    )
      .distinct()
      .join('items', 'items.id', 'itemId')
      .whereNot({lotOrSerial: ''}),
    'GS1 and RFID': demoBarcode ? SCAN_SAMPLES : [],
  };
}
