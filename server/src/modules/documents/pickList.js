import {getNaturalSortKey} from '@aisleworks/domain/common/codes.js';
import {getDateInZone} from '@aisleworks/domain/common/dates.js';
import {getRemainder, sumDecimals} from '@aisleworks/domain/common/decimal.js';
import {assertStatus} from '@aisleworks/domain/common/errors.js';
import {formatDate} from '@aisleworks/domain/common/format.js';
import {formatLineQty} from '@aisleworks/domain/common/packs.js';
import {PICK_LIST_STATUSES} from '@aisleworks/domain/features/documents/documents.js';
import {getQtyToPick} from '@aisleworks/domain/features/fulfilment/pick.js';
import {listUsableStock} from '@aisleworks/domain/ledger/availability.js';
import {
  distributeQty,
  mergeLines,
  sumQtyBy,
} from '@aisleworks/domain/ledger/lines.js';
import {sortBy} from 'es-toolkit';
import {loadPickableStock} from '../batches/loadPickableStock.js';
import {findReservations} from '../ledger/queries/reservations.js';
import {
  buildAddress,
  buildItemCell,
  createNumberColumn,
  ITEM_COLUMN,
} from './content.js';

const COLUMNS = [
  {label: 'Bin', width: 70},
  ITEM_COLUMN,
  {label: 'Lot or serial', width: 100},
  createNumberColumn('To pick', 60),
  createNumberColumn('Picked', 44),
];

/** Returns one step per balance to take from, and one without `bin` for what is not reserved for the order. */
function listLineSteps(state, line, reservedQty, today) {
  const {portions} = distributeQty(
    reservedQty,
    listUsableStock(state, line.itemId, today),
    balance => balance.qty,
  );
  const excessQty = getRemainder(line.qty, sumDecimals(portions));
  const steps = portions.map(({target, qty}) => ({...target, line, qty}));
  return excessQty > 0 ? [...steps, {line, qty: excessQty}] : steps;
}

export async function buildPickList({db, warehouse}, order) {
  assertStatus(order, PICK_LIST_STATUSES);
  const today = getDateInZone(Date.now(), warehouse.timeZone);
  const lines = mergeLines(
    order.lines.map(line => ({...line, qty: getQtyToPick(line)})),
    line => line.itemId,
  );
  const state = await loadPickableStock(
    db,
    warehouse.id,
    lines.map(line => line.itemId),
  );
  const reservedQtyByItemId = sumQtyBy(
    await findReservations(db, query => query.where({refId: order.id})),
    reservation => reservation.itemId,
  );
  const steps = sortBy(
    lines.flatMap(line =>
      listLineSteps(
        state,
        line,
        reservedQtyByItemId.get(line.itemId) ?? 0,
        today,
      ),
    ),
    [step => !step.bin, step => getNaturalSortKey(step.bin?.code ?? '')],
  );
  const rows = steps.map(({bin, line, lotOrSerial, expiryDate, qty}) => [
    bin?.code ?? 'Not in stock',
    buildItemCell(line),
    [lotOrSerial, expiryDate && `Expires ${formatDate(expiryDate)}`],
    formatLineQty(qty, line),
    '________',
  ]);
  return {
    title: 'Pick list',
    addresses: [buildAddress('Ship to', order.customerName, order.shipTo)],
    details: [
      ['Warehouse', warehouse.name],
      ['Printed', formatDate(today)],
      ['Due date', formatDate(order.dueDate)],
      ['Reference', order.customerReference],
    ],
    tables: [{columns: COLUMNS, rows}],
    note: order.note,
    signatures: ['Picked by', 'Date'],
  };
}
