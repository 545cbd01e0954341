import {getLotId} from '@aisleworks/domain/common/codes.js';
import {sortBy, uniqBy} from 'es-toolkit';
import {insertRows, queryInChunks} from '../../database/bulk.js';
import {publishChanges} from '../../records/changeFeed.js';
import {requestAllocation} from '../ledger/queries/allocation.js';
import {getLotKey, LOT_KEY_COLUMNS} from '../ledger/queries/balances.js';
import {writeWithSerialTotals} from '../ledger/queries/serialTotals.js';
import {recordLotEvents} from './events.js';

// A lot can be held for several causes at once, such as two recalls. `lots.holds` lists them as
// `[{originId, holdReason, heldById, heldAt}]`, and the columns of those names repeat the oldest.
// Callers lock the lots' items first.

const HOLD_COLUMNS = ['holds', 'holdReason', 'heldById', 'heldAt'];

export async function findLotHolds(trx, stocks) {
  const rows = await queryInChunks(stocks.map(getLotKey), keys =>
    trx('lots')
      .select(...LOT_KEY_COLUMNS, 'holds')
      .whereIn(LOT_KEY_COLUMNS, keys),
  );
  return rows.map(row => ({...row, holds: JSON.parse(row.holds) ?? []}));
}

function buildLotRow({holds, ...key}) {
  const [{holdReason, heldById, heldAt} = {}] = holds;
  return {
    ...key,
    holds: JSON.stringify(holds),
    holdReason,
    heldById,
    heldAt: heldAt && new Date(heldAt),
  };
}

export function addHold(lots, hold) {
  return lots
    .filter(lot => lot.holds.every(({originId}) => originId !== hold.originId))
    .map(lot => ({...lot, holds: [...lot.holds, hold]}));
}

/** Removes the holds that `originId` caused, and those that it inherited from a component. */
export function removeHolds(lots, originId) {
  const originHolds = lots.find(lot => getLotId(lot) === originId)?.holds ?? [];
  const liftedIds = [originId, ...originHolds.map(hold => hold.originId)];
  const isKept = hold => !liftedIds.includes(hold.originId);
  return lots
    .filter(lot => !lot.holds.every(isKept))
    .map(lot => ({...lot, holds: lot.holds.filter(isKept)}));
}

/** Writes the `holds` of `lots`, and an event of `type` to each one's history. */
export async function saveHolds(trx, user, lots, {type, reason}) {
  await writeWithSerialTotals(trx, lots, () =>
    insertRows(trx, 'lots', lots.map(buildLotRow), HOLD_COLUMNS),
  );
  await requestAllocation(
    trx,
    lots.map(lot => lot.itemId),
  );
  await recordLotEvents(
    trx,
    user,
    lots.map(lot => ({...lot, type, details: {reason}})),
  );
  await publishChanges(
    trx,
    lots.map(lot => ({collection: 'lots', id: getLotId(lot)})),
  );
}

/** Copies each hold of `components` to `outputs`, under the manager who placed it. */
export async function inheritHolds(trx, components, outputs) {
  const holds = (await findLotHolds(trx, components)).flatMap(lot => lot.holds);
  for (const hold of uniqBy(
    sortBy(holds, ['heldAt']),
    ({originId}) => originId,
  )) {
    const lots = await findLotHolds(trx, outputs);
    await saveHolds(
      trx,
      {id: hold.heldById},
      addHold(lots, {...hold, heldAt: new Date()}),
      {type: 'hold', reason: hold.holdReason},
    );
  }
}
