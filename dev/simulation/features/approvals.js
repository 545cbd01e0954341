import assert from 'node:assert/strict';
import {
  blindCountTask,
  buildBlindCount,
  prepareRecount,
} from '@aisleworks/domain/features/counts/blindCountTask.js';
import {isSameStock} from '../floor/candidates.js';
import {hasMiscount} from '../floor/miscounts.js';
import {
  drawPallet,
  getPalletLocation,
  getPalletStock,
  getShownBalance,
  inspectPallet,
} from '../floor/pallets.js';
import ScanSession from '../floor/ScanSession.js';

const APPROVAL_THRESHOLD = 500;

/** Counts a rack blind, when the device shows its pallets and each lot in it identifies one of them. */
async function countRack(device) {
  const {model, state, warehouse} = device;
  const {bin} = drawPallet(
    device,
    other => other.bin !== warehouse.receivingBin,
  );
  const pallets = warehouse.pallets.filter(
    pallet => pallet.bin === bin && getPalletStock(device, pallet),
  );
  const isCountable = pallet =>
    !pallet.sharesLot &&
    !hasMiscount(device, getPalletLocation(pallet)) &&
    getShownBalance(device, pallet)?.binId === bin.id;
  if (
    state.find('balances', 'binId', bin.id).length > pallets.length ||
    !pallets.every(isCountable)
  ) {
    return false;
  }
  const session = new ScanSession(device, blindCountTask);
  const stocks = pallets.map(pallet => ({
    ...inspectPallet(session, pallet),
    location: getPalletLocation(pallet),
  }));
  session.scanCodes(bin.barcode);
  for (let {draft} = session; draft; draft = prepareRecount(session.context)) {
    session.draft = draft;
    for (const row of draft.recountRows ?? stocks) {
      session.scanStock(stocks.find(stock => isSameStock(stock, row)));
    }
  }
  const action = await session.confirmDraft(buildBlindCount(session.context), {
    countLocationsByLot: Object.fromEntries(
      stocks.map(({lotOrSerial, location}) => [lotOrSerial, location]),
    ),
  });
  if (action) {
    stocks.forEach(stock =>
      model.recordCount(stock.location, stock, action.id),
    );
  }
  return action;
}

export default {
  actions: {
    blindCount: {
      roles: ['operator', 'production'],
      weight: 1,
      perform: countRack,
    },
  },
  expectedEvents: ['approval:count', 'approval:adjust'],
  async verifyOutcome({actions, backend: {db}}) {
    const [rows] = await db.raw(
      `SELECT txn.id FROM stock_txns AS txn JOIN ledger_entries ON txnId = txn.id
       WHERE txn.type IN ('count', 'adjust') AND decidedById IS NULL
       GROUP BY txn.id HAVING SUM(ABS(valueChange + priceVariance)) > ?`,
      [APPROVAL_THRESHOLD],
    );
    const unapprovedRows = rows.filter(
      ({id}) => actions.has(id) && actions.get(id).user.role !== 'manager',
    );
    assert.deepEqual({unapprovedRows}, {unapprovedRows: []});
  },
};
