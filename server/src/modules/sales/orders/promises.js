import {addFields} from '@aisleworks/domain/common/addFields.js';
import {MAX_DATE} from '@aisleworks/domain/common/dates.js';
import {addDecimals, getRemainder} from '@aisleworks/domain/common/decimal.js';
import {dateField} from '@aisleworks/domain/common/fields.js';
import {getQtyToPick} from '@aisleworks/domain/features/fulfilment/pick.js';
import {listLinePromises} from '@aisleworks/domain/features/reservations/promises.js';
import {UNSHIPPED_STATUSES} from '@aisleworks/domain/features/sales/salesOrders.js';
import {isStockLine} from '@aisleworks/domain/features/sales/services.js';
import {zipWith} from 'es-toolkit';
import {z} from 'zod';
import {mapInSlices} from '../../../mapInSlices.js';
import {loadOrderOutlooks} from '../../reservations/outlook.js';

export const LINE_PROMISE_SHAPE = {
  qtyReserved: z.number().describe('Includes what is picked'),
  qtyWithdrawn: z
    .number()
    .describe('Was reserved, until stock was lost or went to another order'),
  availableDate: dateField
    .nullable()
    .describe('Null when no supply covers the line'),
};

export const ORDER_PROMISE_SHAPE = {
  shortLineCount: z.int(),
  availableDate: dateField.nullable(),
  isPromiseLate: z
    .boolean()
    .describe('Stock that it waits for is not expected by its due date'),
};

const isUnshipped = order => UNSHIPPED_STATUSES.includes(order.status);

function addLinePromises(order, getOutlook) {
  const promises = listLinePromises(
    order.lines.map(line => ({itemId: line.itemId, qty: getQtyToPick(line)})),
    itemId => getOutlook(order, itemId),
    getOutlook(order).today,
  );
  const withdrawnQtyByItemId = new Map();
  return zipWith(
    order.lines,
    promises,
    (line, {qtyNow, qtyLater, availableDate}) => {
      const withdrawnQty =
        withdrawnQtyByItemId.get(line.itemId) ??
        getOutlook(order, line.itemId).qtyWithdrawn;
      withdrawnQtyByItemId.set(
        line.itemId,
        getRemainder(withdrawnQty, qtyLater),
      );
      return addFields(line, {
        qtyReserved: addDecimals(line.qtyPicked, qtyNow),
        qtyWithdrawn: Math.min(withdrawnQty, qtyLater),
        availableDate,
      });
    },
  );
}

/** Adds the fields of ORDER_PROMISE_SHAPE to `orders`, and those of LINE_PROMISE_SHAPE to their lines. See `loadOrderOutlooks`. */
export async function addPromises(db, orders, reservations) {
  const getOutlook = await loadOrderOutlooks(
    db,
    orders.filter(isUnshipped),
    reservations,
  );
  return mapInSlices(orders, order => {
    const lines = isUnshipped(order)
      ? addLinePromises(order, getOutlook)
      : order.lines.map(line =>
          addFields(line, {
            qtyReserved: 0,
            qtyWithdrawn: 0,
            availableDate: null,
          }),
        );
    const shortLineCount = isUnshipped(order)
      ? lines.filter(
          line => isStockLine(line) && line.qtyReserved < line.qtyOrdered,
        ).length
      : 0;
    const lastDate = lines
      .map(line => line.availableDate ?? MAX_DATE)
      .sort()
      .at(-1);
    return addFields(order, {
      lines,
      shortLineCount,
      availableDate: lastDate === MAX_DATE ? null : lastDate,
      isPromiseLate:
        shortLineCount > 0 && lastDate > (order.dueDate ?? MAX_DATE),
    });
  });
}
