import {uniqBy} from 'es-toolkit';
import {getBinStockId} from '../../common/codes.js';
import {subtractDecimals} from '../../common/decimal.js';
import {idField, makeOptional, palletCodeField} from '../../common/fields.js';
import {getBalanceQty} from '../../ledger/availability.js';
import {getSideKey} from '../../ledger/balanceHistory.js';
import {createStockError} from '../../ledger/errors.js';
import {
  findLaterObservation,
  getPostedVariance,
} from '../../ledger/observations.js';
import {listPalletContents} from '../../ledger/pallets.js';
import {createTransactionSchema} from '../../ledger/schemas.js';
import {requestMoveRecounts} from './moveRecounts.js';
import {bookRouteEntries, listNextMoveEntries} from './outOfOrderMove.js';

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
function buildMovement({state, occurredAt, now, transaction}, key) {
  const observation = findLaterObservation(state, key, occurredAt);
  const isBinCounted = observation && !observation.palletCode;
  const isPalletCounted = (
    observation ??
    findLaterObservation(
      state,
      {...key, binId: transaction.toBinId},
      occurredAt,
    )
  )?.palletCode;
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
    ...(isPalletCounted && {observedAfter: now}),
  };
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
      requestMoveRecounts(posting, getSideKey(movement, 'from')),
    );
    const [{fromBinId}] = movements;
    const nextEntries = listNextMoveEntries(posting, palletCode);
    if (posting.mayBeLate && nextEntries.length > 0) {
      bookRouteEntries(
        posting,
        nextEntries.filter(
          entry => entry.fromWarehouseId === posting.warehouse.id,
        ),
      );
      return;
    }
    if (posting.mayBeLate && fromBinId === toBinId) {
      bookRouteEntries(
        posting,
        movements.filter(movement => movement.fromBinId === toBinId),
      );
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
