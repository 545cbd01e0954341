import {getLotId} from '@aisleworks/domain/common/codes.js';
import {createError} from '@aisleworks/domain/common/errors.js';
import {publishChanges} from '../../records/changeFeed.js';
import {requestAllocation} from '../ledger/queries/allocation.js';
import {lockItems} from '../ledger/queries/lockItems.js';
import {writeWithSerialTotals} from '../ledger/queries/serialTotals.js';
import {recordLotEvents} from './events.js';
import {addHold, findLotHolds, removeHolds, saveHolds} from './holds.js';
import {getDescribedLot} from './repository.js';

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

/** Corrects the expiry date of a lot or serial in every warehouse, and records that in its history. */
export async function setExpiryDate(
  trx,
  user,
  {expiryDate, expectedDates, reason, ...stock},
) {
  await requestAllocation(trx, [stock.itemId]);
  const {expiryDate: previousExpiryDate} = await getDescribedLot(trx, stock);
  if (expiryDate !== previousExpiryDate) {
    if (expectedDates && !expectedDates.includes(previousExpiryDate)) {
      throw createError('STALE_VERSION', {label: 'expiry date'});
    }
    await writeWithSerialTotals(trx, [stock], () =>
      trx('lots').where(stock).update({expiryDate}),
    );
    await recordLotEvents(trx, user, [
      {
        ...stock,
        type: 'expiry',
        details: {reason, expiryDate, previousExpiryDate},
      },
    ]);
    await publishChanges(trx, [{collection: 'lots', id: getLotId(stock)}]);
  }
}
