import {getLotId} from '@aisleworks/domain/codes.js';
import {insertRows, queryInChunks} from '../../database/bulk.js';
import {publishChanges} from '../../records/changeFeed.js';
import {findLots, getLotKey, LOT_KEY_COLUMNS} from '../ledger/balances.js';
import {lockItems} from '../ledger/loadPostingState.js';
import {recordLotEvents} from './events.js';

const EMPTY_HOLD = {holdReason: null, heldById: null, heldAt: null};

/**
 * Places (`isHeld`) or lifts the hold on `[{itemId, lotOrSerial}]`, in every warehouse. A lot that
 * is already in that state keeps its reason. Returns the number of lots that changed.
 */
export async function setHolds(trx, user, stocks, {isHeld, reason}) {
  await lockItems(
    trx,
    stocks.map(stock => stock.itemId),
  );
  const lots = await queryInChunks(stocks.map(getLotKey), keys =>
    findLots(trx, query => query.whereIn(LOT_KEY_COLUMNS, keys)),
  );
  const changedKeys = lots
    .filter(lot => Boolean(lot.holdReason) !== isHeld)
    .map(({itemId, lotOrSerial}) => ({itemId, lotOrSerial}));
  const hold = isHeld
    ? {holdReason: reason, heldById: user.id, heldAt: new Date()}
    : EMPTY_HOLD;
  await insertRows(
    trx,
    'lots',
    changedKeys.map(key => ({...key, ...hold})),
    Object.keys(hold),
  );
  const type = isHeld ? 'hold' : 'release';
  await recordLotEvents(
    trx,
    user,
    changedKeys.map(key => ({...key, type, details: {reason}})),
  );
  await publishChanges(
    trx,
    changedKeys.map(key => ({collection: 'lots', id: getLotId(key)})),
  );
  return changedKeys.length;
}
