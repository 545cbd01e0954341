import {uniqBy} from 'es-toolkit';
import {getBinStockId} from '../../common/codes.js';
import {subtractDecimals} from '../../common/decimal.js';
import {idField, makeOptional, palletCodeField} from '../../common/fields.js';
import {getBalanceQty} from '../../ledger/availability.js';
import {
  getSideKey,
  isPalletMoveAfter,
  isPhysicalMovement,
  listLotEntries,
} from '../../ledger/balanceHistory.js';
import {requestRecount} from '../../ledger/countCorrections.js';
import {createStockError} from '../../ledger/errors.js';
import {
  findLaterObservation,
  findObservationOnRoute,
  getPostedVariance,
} from '../../ledger/observations.js';
import {listPalletCodes, listPalletContents} from '../../ledger/pallets.js';
import {createTransactionSchema} from '../../ledger/schemas.js';

/** Returns the keys of the pallet's balances, and of those that a count of `fromBinId` may have written off. */
function listPalletKeys(state, {palletCode, fromBinId}) {
  return uniqBy(
    [
      ...listPalletContents(state, palletCode),
      ...state.list('observations').filter(({binId}) => binId === fromBinId),
    ],
    getBinStockId,
  ).map(({itemId, lotOrSerial, binId}) => ({
    itemId,
    lotOrSerial,
    binId,
    palletCode,
  }));
}

/**
 * A later count of the bin missed the pallet, so what it wrote off moves too. A later count of the
 * pallet itself holds in any bin, so the counted quantity moves.
 */
function buildMovement({state, occurredAt, now}, key) {
  const observation = findLaterObservation(state, key, occurredAt);
  const isBinCounted = observation && !observation.palletCode;
  return {
    itemId: key.itemId,
    lotOrSerial: key.lotOrSerial,
    fromBinId: key.binId,
    fromPalletCode: key.palletCode,
    toPalletCode: key.palletCode,
    qty: subtractDecimals(
      getBalanceQty(state, key),
      isBinCounted ? getPostedVariance(state, observation, key) : 0,
    ),
    ...(observation?.palletCode && {observedAfter: now}),
  };
}

function hasPalletMovedSince({state, occurredAt}, palletCode) {
  return state
    .list('ledgerEntries')
    .some(entry => isPalletMoveAfter(entry, palletCode, occurredAt));
}

function hasLaterWork({state, occurredAt, transaction}, key) {
  return (
    findObservationOnRoute(state, key, occurredAt)?.palletCode ||
    listLotEntries(state, key).some(
      entry =>
        entry.occurredAt > occurredAt &&
        isPhysicalMovement(entry) &&
        (entry.fromBinId === transaction.toBinId ||
          listPalletCodes([entry]).includes(key.palletCode)),
    )
  );
}

/**
 * A later count of the destination booked the pallet as a loose surplus. The move offsets that exactly only
 * when no later work on the pallet or that surplus has posted.
 */
function requestDestinationRecount(posting, key) {
  const {state, occurredAt, transaction} = posting;
  const looseKey = {...key, binId: transaction.toBinId, palletCode: null};
  const observation = findLaterObservation(state, looseKey, occurredAt);
  if (
    observation &&
    getPostedVariance(state, observation) > 0 &&
    hasLaterWork(posting, key)
  ) {
    requestRecount(posting, looseKey);
  }
}

export default {
  schema: createTransactionSchema('palletMove', {
    palletCode: palletCodeField,
    // Where its author found the pallet. The pallet moves from wherever it is recorded.
    fromBinId: makeOptional(idField),
    toBinId: idField,
  }),
  permission: 'moveStock',
  category: 'move',
  isReversible: true,
  listImpliedLines: listPalletKeys,

  /** A rejected move starts again with its pallet scanned. */
  reopenDraft: draft => ({...draft, toBinId: null}),

  applyEffects(posting, transaction) {
    const {palletCode, toBinId} = transaction;
    posting.assertManualBin(toBinId);
    const movements = listPalletKeys(posting.state, transaction)
      .map(key => buildMovement(posting, key))
      .filter(movement => movement.qty > 0);
    if (movements.length === 0) {
      throw createStockError('PALLET_EMPTY', {palletCode});
    }
    movements.forEach(movement =>
      requestDestinationRecount(posting, getSideKey(movement, 'from')),
    );
    const [{fromBinId}] = movements;
    if (
      posting.mayBeLate &&
      (fromBinId === toBinId || hasPalletMovedSince(posting, palletCode))
    ) {
      return;
    }
    if (
      posting.state.get('bins', fromBinId).warehouseId !== posting.warehouse.id
    ) {
      throw createStockError('PALLET_IN_OTHER_WAREHOUSE', {palletCode});
    }
    if (fromBinId === toBinId) {
      throw createStockError('SAME_BIN', {
        binCode: posting.getBin(toBinId).code,
      });
    }
    posting.assertManualBin(fromBinId);
    movements.forEach(movement => posting.moveStock({...movement, toBinId}));
  },
};
