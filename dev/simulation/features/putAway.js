import {
  listPutAwayMoves,
  putAwayTask,
} from '@aisleworks/domain/features/putAway/putAwayTask.js';
import {
  drawCandidate,
  drawStorageBin,
  isSameStock,
  listReachableStock,
} from '../floor/candidates.js';
import {carryPallet, drawPallet} from '../floor/pallets.js';
import ScanSession from '../floor/ScanSession.js';

function findSuggestedBinId({context: {state, today}}, isMatch) {
  return listPutAwayMoves(state, today).find(move =>
    move.balances.some(isMatch),
  ).toBinId;
}

function putPalletAway(device) {
  const pallet = drawPallet(
    device,
    ({bin}) => bin === device.warehouse.receivingBin,
  );
  const session = new ScanSession(device, putAwayTask);
  return carryPallet(
    session,
    pallet,
    findSuggestedBinId(session, ({palletCode}) => palletCode === pallet.code),
  );
}

/** Scans one label and carries the quantity that the screen shows, when that much is there. */
function putGoodsAway(device) {
  const {receivingBin, storageBins} = device.warehouse;
  const {stock} = drawCandidate(
    device,
    listReachableStock(device, [receivingBin]),
  );
  const session = new ScanSession(device, putAwayTask);
  const binId = findSuggestedBinId(session, balance =>
    isSameStock(balance, stock),
  );
  const bin =
    storageBins.find(({id}) => id === binId) ?? drawStorageBin(device);
  session.scanStock({...stock, qty: 1});
  session.scanCodes(bin.barcode);
  const [{qty}] = session.draft.lines;
  session.movements.push({
    stock: {...stock, qty},
    from: receivingBin.id,
    to: bin.id,
  });
  return qty <= stock.qty && session.confirmDraft();
}

const roles = ['operator'];

export default {
  actions: {
    putPalletAway: {roles, weight: 1.5, perform: putPalletAway},
    putGoodsAway: {roles, weight: 1, perform: putGoodsAway},
  },
};
