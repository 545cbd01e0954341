import RecordStore from '@aisleworks/domain/common/RecordStore.js';
import {
  buildComponents,
  workOrderRecord,
} from '@aisleworks/domain/features/production/workOrders.js';
import {SYSTEM_BIN_CODES} from '@aisleworks/domain/ledger/bins.js';
import {
  evaluateStockTransaction,
  parseStockTransaction,
} from '@aisleworks/domain/transactions.js';
import {keyBy, mapValues} from 'es-toolkit';
import {buildReplicaItem} from './buildReplicaItem.js';
import ScanSession from './ScanSession.js';

/**
 * Returns a replica without a database: storage bins A, B and C, and an item per entry of
 * `itemFieldsBySku`. `items` and `bins` are keyed by code.
 */
export function createTestWarehouse(itemFieldsBySku) {
  const warehouseId = crypto.randomUUID();
  const buildRecord = fields => ({
    id: crypto.randomUUID(),
    warehouseId,
    ...fields,
  });
  const items = mapValues(itemFieldsBySku, (fields, sku) =>
    buildReplicaItem(sku, {sku, ...fields}),
  );
  const bins = [
    ...['A', 'B', 'C'].map(code => ['storage', code]),
    ...Object.entries(SYSTEM_BIN_CODES),
  ].map(([kind, code]) => buildRecord({kind, code, barcode: code}));
  const context = {
    state: RecordStore.from({
      warehouses: [{id: warehouseId, timeZone: 'UTC'}],
      items: Object.values(items),
      bins,
    }),
    user: buildRecord({role: 'manager', name: 'Manager'}),
    warehouseId,
    now: '2027-01-01T08:00:00.000Z',
    today: '2027-01-01',
  };

  function applyChanges(changes) {
    context.state = context.state.createOverlay();
    context.state.applyChanges(changes);
  }

  const warehouse = {
    context,
    items,
    bins: keyBy(bins, bin => bin.code),

    putRecord(collection, record) {
      applyChanges([{collection, id: record.id, record}]);
      return record;
    },

    postTransaction(input) {
      const transaction = parseStockTransaction({
        id: crypto.randomUUID(),
        warehouseId,
        ...input,
      });
      const {error, changes} = evaluateStockTransaction(
        context.state,
        transaction,
        context,
      );
      if (error) {
        throw error;
      }
      applyChanges(changes);
    },

    addStock: (sku, binCode, qty, lotOrSerial) =>
      warehouse.postTransaction({
        type: 'adjust',
        reason: 'Found',
        itemId: items[sku].id,
        toBinId: warehouse.bins[binCode].id,
        qty,
        lotOrSerial,
      }),

    /** Creates the open purchase or sales order `number`. */
    createOrder: (collection, number, qtyBySku) =>
      warehouse.putRecord(
        collection,
        buildRecord({
          number,
          status: 'open',
          lines: Object.entries(qtyBySku).map(([sku, qtyOrdered]) =>
            buildRecord({
              itemId: items[sku].id,
              qtyOrdered,
              qtyReceived: 0,
              qtyPicked: 0,
            }),
          ),
          pickedStock: [],
          cartons: [],
          returns: [],
          receivedStock: [],
        }),
      ),

    /** Creates the released work order WO-1 for 10 of `productSku`. */
    createWorkOrder: (productSku, qtyPerBySku) =>
      warehouse.putRecord(
        'workOrders',
        buildRecord({
          ...workOrderRecord.defaults,
          number: 'WO-1',
          status: 'released',
          itemId: items[productSku].id,
          qtyPlanned: 10,
          components: buildComponents(
            Object.entries(qtyPerBySku).map(([sku, qtyPer]) => ({
              componentItemId: items[sku].id,
              qtyPer,
            })),
            10,
          ),
        }),
      ),

    startTask: (task, order) =>
      new ScanSession(task, {...context, refId: order?.id}),
  };
  return warehouse;
}
