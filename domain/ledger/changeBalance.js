import {getBalanceId} from '../common/codes.js';
import {addDecimals} from '../common/decimal.js';
import {createError} from '../common/errors.js';
import {getBalanceQty} from './availability.js';
import {createStockError, describeStock} from './errors.js';

export function changeBalance(posting, key, qtyChange) {
  const {state} = posting;
  const bin = posting.getBin(key.binId);
  // A replica holds no transit balances. Its transfer orders say what is in transit.
  if (bin.kind === 'transit' && !state.get('bins', bin.id)) {
    return;
  }
  if (bin.deleted) {
    posting.refuseUnlessLate(
      createError('DELETED_REFERENCE', {name: bin.code}),
      {
        collection: 'bins',
        id: bin.id,
        itemId: key.itemId,
        message: `${bin.code} was deleted, and has been restored.`,
      },
    );
    // No task can reach stock in a deleted bin.
    state.put('bins', {...bin, deleted: false});
  }
  const availableQty = getBalanceQty(state, key);
  const qty = addDecimals(availableQty, qtyChange);
  if (qty < 0) {
    throw createStockError(
      availableQty > 0 ? 'INSUFFICIENT_STOCK' : 'NOT_IN_BIN',
      {
        ...describeStock(
          posting.getItem(key.itemId),
          key.lotOrSerial,
          key.palletCode,
        ),
        binCode: bin.code,
        availableQty,
      },
    );
  }
  const id = getBalanceId(key);
  if (qty === 0) {
    state.delete('balances', id);
  } else {
    state.put('balances', {id, ...key, qty});
  }
}
