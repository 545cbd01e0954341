import {getLotId} from '@aisleworks/domain/common/codes.js';
import {lockItems} from '../ledger/posting/loadPostingState.js';
import {addHold, findLotHolds, removeHolds, saveHolds} from './holds.js';

/**
 * Places (`isHeld`) or lifts a hold, in every warehouse. `stocks` is `[{itemId, lotOrSerial}]`: the
 * origin of the hold, then any lots made from it. Returns the number of lots that changed.
 */
export async function setHolds(trx, user, stocks, {isHeld, reason}) {
  await lockItems(
    trx,
    stocks.map(stock => stock.itemId),
  );
  const lots = await findLotHolds(trx, stocks);
  const originId = getLotId(stocks[0]);
  const changedLots = isHeld
    ? addHold(lots, {
        originId,
        holdReason: reason,
        heldById: user.id,
        heldAt: new Date(),
      })
    : removeHolds(lots, originId);
  const type = isHeld ? 'hold' : 'release';
  await saveHolds(trx, user, changedLots, {type, reason});
  return changedLots.length;
}
