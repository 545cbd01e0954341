import {getLotId} from '@aisleworks/domain/codes.js';
import {insertRows, queryInChunks} from '../../database/bulk.js';
import {publishChanges} from '../../records/changeFeed.js';
import {getLotKey, LOT_KEY_COLUMNS} from '../ledger/balances.js';
import {lockItems} from '../ledger/loadPostingState.js';
import {recordLotEvents} from './events.js';

// A lot can be held for several causes at once, such as two recalls. `lots.holds` lists them as
// `[{originId, holdReason, heldById, heldAt}]`, and the columns of those names repeat the oldest.

const HOLD_COLUMNS = ['holds', 'holdReason', 'heldById', 'heldAt'];

async function lockLots(trx, stocks) {
  await lockItems(
    trx,
    stocks.map(stock => stock.itemId),
  );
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

function addHold(lots, hold) {
  return lots
    .filter(lot => lot.holds.every(({originId}) => originId !== hold.originId))
    .map(lot => ({...lot, holds: [...lot.holds, hold]}));
}

/** Removes the holds that `originId` caused, and those that it inherited from a component. */
function removeHolds(lots, originId) {
  const originHolds = lots.find(lot => getLotId(lot) === originId)?.holds ?? [];
  const liftedIds = [originId, ...originHolds.map(hold => hold.originId)];
  const isKept = hold => !liftedIds.includes(hold.originId);
  return lots
    .filter(lot => !lot.holds.every(isKept))
    .map(lot => ({...lot, holds: lot.holds.filter(isKept)}));
}

/**
 * Places (`isHeld`) or lifts a hold, in every warehouse. `stocks` is `[{itemId, lotOrSerial}]`: the
 * origin of the hold, then any lots made from it. Returns the number of lots that changed.
 */
export async function setHolds(trx, user, stocks, {isHeld, reason}) {
  const lots = await lockLots(trx, stocks);
  const originId = getLotId(stocks[0]);
  const changedLots = isHeld
    ? addHold(lots, {
        originId,
        holdReason: reason,
        heldById: user.id,
        heldAt: new Date(),
      })
    : removeHolds(lots, originId);
  await insertRows(trx, 'lots', changedLots.map(buildLotRow), HOLD_COLUMNS);
  const type = isHeld ? 'hold' : 'release';
  await recordLotEvents(
    trx,
    user,
    changedLots.map(lot => ({...lot, type, details: {reason}})),
  );
  await publishChanges(
    trx,
    changedLots.map(lot => ({collection: 'lots', id: getLotId(lot)})),
  );
  return changedLots.length;
}
