import {getNaturalSortKey} from '@aisleworks/domain/common/codes.js';
import {getDateInZone} from '@aisleworks/domain/common/dates.js';
import {assertStatus} from '@aisleworks/domain/common/errors.js';
import {formatDate} from '@aisleworks/domain/common/format.js';
import RecordStore from '@aisleworks/domain/common/RecordStore.js';
import {PICK_LIST_STATUSES} from '@aisleworks/domain/features/documents/documents.js';
import {getQtyToPick} from '@aisleworks/domain/features/fulfilment/pick.js';
import {listUsableStock} from '@aisleworks/domain/ledger/availability.js';
import {distributeQty, mergeLines} from '@aisleworks/domain/ledger/lines.js';
import {sortBy} from 'es-toolkit';
import {findBalances, findLots} from '../ledger/queries/balances.js';
import {rentalUnitRepository} from '../rentals/repository.js';
import {binRepository} from '../warehouses/bins/repository.js';
import {
  buildAddress,
  buildItemCell,
  createNumberColumn,
  formatLineQty,
  ITEM_COLUMN,
} from './content.js';

const COLUMNS = [
  {label: 'Bin', width: 70},
  ITEM_COLUMN,
  {label: 'Lot or serial', width: 100},
  createNumberColumn('To pick', 60),
  createNumberColumn('Picked', 44),
];

async function loadStock(db, warehouseId, itemIds) {
  const whereItem = query => query.whereIn('itemId', itemIds);
  const balances = await findBalances(db, query =>
    whereItem(query).where({warehouseId}),
  );
  return RecordStore.from({
    balances,
    bins: await binRepository.findByIds(
      db,
      balances.map(balance => balance.binId),
    ),
    // A lot with neither an expiry date nor a hold does not affect what is picked.
    lots: await findLots(db, query =>
      whereItem(query).whereRaw(
        '(expiryDate IS NOT NULL OR holdReason IS NOT NULL)',
      ),
    ),
    rentalUnits: await rentalUnitRepository.findWhere(db, whereItem),
  });
}

/** Returns one step per balance to take from, and one without `bin` for what no stock covers. */
function listLineSteps(state, line, today) {
  const {portions, excessQty} = distributeQty(
    line.qty,
    listUsableStock(state, line.itemId, today),
    balance => balance.qty,
  );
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
  const state = await loadStock(
    db,
    warehouse.id,
    lines.map(line => line.itemId),
  );
  const steps = sortBy(
    lines.flatMap(line => listLineSteps(state, line, today)),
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
