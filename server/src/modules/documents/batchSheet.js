import {sumDecimals} from '@aisleworks/domain/common/decimal.js';
import {assertStatus} from '@aisleworks/domain/common/errors.js';
import {formatDate, formatQty} from '@aisleworks/domain/common/format.js';
import {formatLineQty} from '@aisleworks/domain/common/packs.js';
import {listPlannedLines} from '@aisleworks/domain/features/batches/assignedStock.js';
import {OPEN_BATCH_STATUSES} from '@aisleworks/domain/features/batches/pickBatches.js';
import {loadRecordsById} from '../../records/references.js';
import {salesOrderRepository} from '../sales/orders/repository.js';
import {binRepository} from '../warehouses/bins/repository.js';
import {
  buildItemCell,
  createNumberColumn,
  formatWarehouseDate,
  ITEM_COLUMN,
} from './content.js';

const TOTE_COLUMN = {label: 'Tote', width: 28};
const ORDER_COLUMN = {label: 'Order', width: 90};

export async function buildBatchSheet(context, batch) {
  assertStatus(batch, OPEN_BATCH_STATUSES);
  const {db, warehouse} = context;
  const orderIds = batch.pendingOrders.map(({orderId}) => orderId);
  const ordersById = await loadRecordsById(db, salesOrderRepository, orderIds);
  const binsById = await loadRecordsById(
    db,
    binRepository,
    batch.stops.map(stop => stop.binId),
  );
  const formatTote = orderId => String(batch.orderIds.indexOf(orderId) + 1);

  const toteRows = orderIds.map(orderId => {
    const {number, customerName, note, dueDate} = ordersById[orderId];
    return [
      formatTote(orderId),
      number,
      [customerName, note],
      formatDate(dueDate),
    ];
  });
  // An item may have been taken off its order since the batch was planned.
  const stopRows = listPlannedLines(batch).flatMap(
    ({orderId, itemId, binId, qty}) => {
      const order = ordersById[orderId];
      const lines = order.lines.filter(line => line.itemId === itemId);
      const qtyOrdered = sumDecimals(lines, line => line.qtyOrdered);
      return lines
        .slice(0, 1)
        .map(line => [
          binsById[binId]?.code,
          buildItemCell(line),
          formatLineQty(Math.min(qty, qtyOrdered), line),
          formatTote(orderId),
          order.number,
          '________',
        ]);
    },
  );
  return {
    title: 'Pick batch',
    details: [
      ['Warehouse', warehouse.name],
      ['Printed', formatWarehouseDate(context, Date.now())],
      ['Picker', batch.pickerName ?? batch.assigneeName],
      [
        'Walk',
        batch.distance > 0 && `${formatQty(Math.round(batch.distance))} m`,
      ],
    ],
    tables: [
      {
        title: 'Totes',
        columns: [
          TOTE_COLUMN,
          ORDER_COLUMN,
          {label: 'Customer'},
          {label: 'Due date', width: 70},
        ],
        rows: toteRows,
      },
      {
        title: 'Stops',
        columns: [
          {label: 'Bin', width: 70},
          ITEM_COLUMN,
          createNumberColumn('To pick', 60),
          TOTE_COLUMN,
          ORDER_COLUMN,
          createNumberColumn('Picked', 44),
        ],
        rows: stopRows,
      },
    ],
    signatures: ['Picked by', 'Date'],
  };
}
