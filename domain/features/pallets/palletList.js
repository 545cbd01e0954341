import {memoizeByState} from '../../common/memoizeByState.js';
import {findPalletBinId} from '../../ledger/pallets.js';

/** Returns `[{id, binId}]`, where `id` is the pallet's code. */
export function listPallets(state) {
  return state
    .listIndexKeys('balances', 'palletCode')
    .map(id => ({id, binId: findPalletBinId(state, id)}))
    .filter(pallet => pallet.binId);
}

/** The app offers pallet columns and buttons only in a warehouse that has a pallet. */
export const hasPallets = memoizeByState(state =>
  state
    .listIndexKeys('balances', 'palletCode')
    .some(code => findPalletBinId(state, code)),
);
