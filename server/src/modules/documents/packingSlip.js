import {sumDecimals} from '@aisleworks/domain/common/decimal.js';
import {assertStatus} from '@aisleworks/domain/common/errors.js';
import {formatQty, joinDetails} from '@aisleworks/domain/common/format.js';
import {formatLineQty} from '@aisleworks/domain/common/packs.js';
import {PACKING_SLIP_STATUSES} from '@aisleworks/domain/features/documents/documents.js';
import {getQtyToPick} from '@aisleworks/domain/features/fulfilment/pick.js';
import {isStockLine} from '@aisleworks/domain/features/sales/services.js';
import {keyBy} from 'es-toolkit';
import {
  buildAddress,
  buildItemCell,
  createLineQtyColumn,
  formatWarehouseDate,
  ITEM_COLUMN,
  POSITION_COLUMN,
} from './content.js';

const formatWeight = weightKg => `${formatQty(weightKg)} kg`;

function buildLineTable(order, backorder) {
  return {
    columns: [
      POSITION_COLUMN,
      ITEM_COLUMN,
      ...['Ordered', 'Enclosed', backorder ? 'To follow' : 'Not enclosed'].map(
        label => createLineQtyColumn(label, order.lines),
      ),
    ],
    rows: order.lines
      .filter(isStockLine)
      .map((line, index) => [
        String(index + 1),
        buildItemCell(line),
        ...[line.qtyOrdered, line.qtyPicked, getQtyToPick(line)].map(qty =>
          qty > 0 ? formatLineQty(qty, line) : '–',
        ),
      ]),
  };
}

function buildCartonTables({lines, cartons}) {
  const linesByItemId = keyBy(lines, line => line.itemId);
  return cartons.map((carton, index) => ({
    title: joinDetails(
      `Carton ${index + 1} of ${cartons.length}`,
      carton.number,
      formatWeight(carton.weightKg),
      cartons.length > 1 && carton.trackingNo,
    ),
    columns: [
      ITEM_COLUMN,
      {label: 'Lot or serial', width: 152},
      createLineQtyColumn('Quantity', lines),
    ],
    rows: carton.lines.map(({itemId, lotOrSerial, qty}) => [
      buildItemCell(linesByItemId[itemId]),
      lotOrSerial,
      formatLineQty(qty, linesByItemId[itemId]),
    ]),
  }));
}

export async function buildPackingSlip(context, order) {
  assertStatus(order, PACKING_SLIP_STATUSES);
  const backorder = await context
    .db('sales_orders')
    .where({backorderOfId: order.id})
    .first('number');
  return {
    title: 'Packing slip',
    addresses: [buildAddress('Ship to', order.customerName, order.shipTo)],
    details: [
      ['Your reference', order.customerReference],
      ['Shipped', formatWarehouseDate(context, order.shippedAt)],
      ['Carrier', order.carrier],
      ['Tracking number', order.trackingNo],
      ['Cartons', String(order.cartons.length)],
      [
        'Total weight',
        formatWeight(sumDecimals(order.cartons, carton => carton.weightKg)),
      ],
      ['Backorder', backorder?.number],
    ],
    tables: [buildLineTable(order, backorder), ...buildCartonTables(order)],
  };
}
