import {getBalanceId, getLotId} from '@aisleworks/domain/common/codes.js';
import Collection from '@aisleworks/domain/common/Collection.js';
import {sumDecimals} from '@aisleworks/domain/common/decimal.js';
import RecordStore from '@aisleworks/domain/common/RecordStore.js';
import {listBatchSteps} from '@aisleworks/domain/features/batches/picking/batchSteps.js';
import {batchTask} from '@aisleworks/domain/features/batches/picking/batchTask.js';
import {
  listPickSteps,
  pickTask,
} from '@aisleworks/domain/features/fulfilment/pickTask.js';
import {listMoveRows} from '@aisleworks/domain/features/inventory/binRows.js';
import {summarizeCount} from '@aisleworks/domain/features/inventory/countSummary.js';
import {countTask} from '@aisleworks/domain/features/inventory/countTask.js';
import {
  moveTask,
  suggestDestinationBins,
} from '@aisleworks/domain/features/inventory/moveTask.js';
import {
  issueTask,
  listComponentRows,
} from '@aisleworks/domain/features/production/issueTask.js';
import {
  listReceiveRows,
  receiveTask,
} from '@aisleworks/domain/features/purchasing/receiveTask.js';
import {
  listPutAwayRows,
  putAwayTask,
} from '@aisleworks/domain/features/putAway/putAwayTask.js';
import {checkOutTask} from '@aisleworks/domain/features/rentals/tasks.js';
import {getAvailableQty} from '@aisleworks/domain/ledger/availability.js';
import {
  listStockBalances,
  prepareSummaries,
} from '@aisleworks/domain/ledger/balanceSummaries.js';
import {resolveScan} from '@aisleworks/domain/scanning/resolveScan.js';
import {range} from 'es-toolkit';
import {createTestWarehouse} from '../createTestWarehouse.js';
import ScanSession from '../ScanSession.js';

const getSerial = index => `SN-${String(index).padStart(6, '0')}`;

/** Returns the number of records that `work` reads from any RecordStore. */
export function countVisitedRecords(work) {
  let recordCount = 0;
  const methods = [
    [RecordStore.prototype, 'get'],
    [RecordStore.prototype, 'list'],
    [Collection.prototype, 'find'],
  ].map(([owner, name]) => ({owner, name, method: owner[name]}));
  for (const {owner, name, method} of methods) {
    owner[name] = function countResults(...args) {
      const result = method.apply(this, args);
      recordCount += result?.length ?? 1;
      return result;
    };
  }
  try {
    work();
  } finally {
    methods.forEach(({owner, name, method}) => (owner[name] = method));
  }
  return recordCount;
}

/** Returns a test warehouse whose item METER has `serialCount` serials: the even ones in bin A, the odd ones in RECEIVING. */
function createSerialWarehouse(serialCount) {
  const warehouse = createTestWarehouse({
    METER: {tracking: 'serial'},
    PANEL: {},
  });
  const {context, items, bins} = warehouse;
  const itemId = items.METER.id;
  const stocks = range(serialCount).map(index => ({
    itemId,
    lotOrSerial: getSerial(index),
    binId: (index % 2 === 0 ? bins.A : bins.RECEIVING).id,
  }));
  const balances = stocks.map(stock => ({
    id: getBalanceId(stock),
    ...stock,
    palletCode: null,
    qty: 1,
  }));
  context.state.putAll({
    balances,
    lots: stocks.map(stock => ({
      id: getLotId(stock),
      itemId,
      lotOrSerial: stock.lotOrSerial,
      expiryDate: null,
      holdReason: null,
    })),
    customers: [{id: crypto.randomUUID(), name: 'Customer'}],
    rentalUnits: [
      {
        id: crypto.randomUUID(),
        itemId,
        serial: getSerial(0),
        warehouseId: context.warehouseId,
        state: 'available',
      },
    ],
  });
  prepareSummaries(context.state, balances);
  return warehouse;
}

/**
 * Returns, by task name, a function that scans one serial of an item that has `serialCount`, straight after a
 * sync, and returns the figures that the task's screen then shows.
 */
export function createSerialScans(serialCount) {
  const warehouse = createSerialWarehouse(serialCount);
  const {context, items, bins, createOrder} = warehouse;
  const itemId = items.METER.id;
  const {
    lines: [orderLine],
    ...header
  } = createOrder('purchaseOrders', 'PO-1', {METER: serialCount + 3});
  const purchase = warehouse.putRecord('purchaseOrders', {
    ...header,
    lines: [{...orderLine, qtyReceived: serialCount}],
    receivedStock: range(serialCount).map(index => ({
      refLineId: orderLine.id,
      itemId,
      lotOrSerial: getSerial(index),
      qty: 1,
    })),
  });
  const sale = createOrder('salesOrders', 'SO-1', {METER: 3});
  const workOrder = warehouse.createWorkOrder('PANEL', {METER: 1});
  const batch = warehouse.putRecord('pickBatches', {
    id: crypto.randomUUID(),
    number: 'B-1',
    orderIds: [sale.id],
    pendingOrders: [{orderId: sale.id}],
    stops: [{binId: bins.A.id, lines: [{orderId: sale.id, itemId, qty: 3}]}],
  });
  const serial = getSerial(2);
  // A new overlay has no memoized results.
  const scanCodes = (task, order, ...codes) =>
    new ScanSession(task, {
      ...context,
      state: context.state.createOverlay(),
      refId: order?.id,
    }).scanCodes(...codes).context;
  const describeStep = ([{lotOrSerial, remainingQty, binQty}]) => [
    lotOrSerial,
    remainingQty,
    binQty,
  ];

  return {
    'Look up'() {
      const state = context.state.createOverlay();
      const {item, lotOrSerial} = resolveScan(state, {
        source: 'sled',
        value: serial,
      });
      return [
        sumDecimals(listStockBalances(state, {itemId: item.id, lotOrSerial})),
        sumDecimals(listStockBalances(state, {itemId})),
        getAvailableQty(state, {itemId}, context.today),
      ];
    },
    Receive: () =>
      listReceiveRows(
        purchase,
        scanCodes(receiveTask, purchase, 'METER', 'NEW-1').draft,
      ).map(row => row.remainingQty),
    'Put away': () =>
      listPutAwayRows(
        scanCodes(putAwayTask, null, 'METER', getSerial(5)),
      ).flatMap(row => [row.lines.length, row.qty]),
    Pick: () =>
      describeStep(
        listPickSteps(scanCodes(pickTask, sale, 'A', 'METER', serial)),
      ),
    'Pick in a batch': () =>
      describeStep(
        listBatchSteps(scanCodes(batchTask, batch, 'METER', serial)),
      ),
    Issue: () =>
      describeStep(
        listComponentRows(
          scanCodes(issueTask, workOrder, 'A', serial),
          workOrder,
        )[0].steps,
      ),
    Move() {
      const moveContext = scanCodes(moveTask, null, 'A', 'METER', serial);
      return [
        suggestDestinationBins(moveContext).length,
        ...listMoveRows(moveContext).map(row => row.binQty),
      ];
    },
    Count: () =>
      Object.values(
        summarizeCount(scanCodes(countTask, null, 'A', serial)),
      ).map(stocks => sumDecimals(stocks)),
    'Check out': () =>
      scanCodes(checkOutTask, null, getSerial(0)).draft.lines.map(
        line => line.lotOrSerial,
      ),
  };
}
