import assert from 'node:assert/strict';
import {removeStockTask} from '@aisleworks/domain/features/inventory/adjustTasks.js';
import {countTask} from '@aisleworks/domain/features/inventory/countTask.js';
import {moveTask} from '@aisleworks/domain/features/inventory/moveTask.js';
import {remove} from 'es-toolkit';
import {buildSscc} from '../../testing/buildSscc.js';
import {drawStorageBin} from '../floor/candidates.js';
import {hasMiscount} from '../floor/miscounts.js';
import {
  carryPallet,
  drawPallet,
  getCase,
  getPalletLabel,
  getPalletLocation,
  getPalletStock,
  getShownBalance,
  inspectPallet,
} from '../floor/pallets.js';
import ScanSession from '../floor/ScanSession.js';

// `warehouse.pallets` are those of `model.pallets` that stand in it. With `sharesLot`, one's lot is on another too.

/** Scans cases off a pallet. Where the bin has the lot on that pallet alone, the worker may scan the bin instead. */
function scanCases(device, task) {
  const {random} = device;
  const pallet = drawPallet(
    device,
    other => !hasMiscount(device, getPalletLocation(other)),
  );
  const stock = getPalletStock(device, pallet);
  const pack = getCase(device, stock);
  const qty = Math.min(
    stock.qty,
    getShownBalance(device, pallet).qty,
    pack.qty * random.drawInteger(1, 6),
  );
  const session = new ScanSession(device, task);
  session.scanCodes(
    pallet.sharesLot || random.drawBoolean()
      ? getPalletLabel(pallet)
      : pallet.bin.barcode,
    ...Array(qty / pack.qty).fill(
      `(01)${pack.barcode}(10)${stock.lotOrSerial}`,
    ),
  );
  return {
    session,
    pallet,
    movement: {stock: {...stock, qty}, from: getPalletLocation(pallet)},
  };
}

function takeCases(device) {
  const {session, movement} = scanCases(device, moveTask);
  const bin = drawStorageBin(device);
  session.scanCodes(bin.barcode);
  session.movements.push({...movement, to: bin.id});
  return session.confirmDraft();
}

function scrapCases(device) {
  const {session, movement} = scanCases(device, removeStockTask);
  session.movements.push(movement);
  return session.confirmDraft({reason: 'Damaged'});
}

async function splitPallet(device) {
  const {simulation, model, warehouse} = device;
  const {session, pallet, movement} = scanCases(device, moveTask);
  const code = buildSscc((simulation.labelCount += 1));
  session.scanCodes(getPalletLabel({code}));
  session.movements.push({...movement, to: getPalletLocation({code})});
  const action = await session.confirmDraft();
  if (action) {
    const newPallet = model.movePallet(code, pallet.bin, action.id);
    warehouse.pallets.push(newPallet);
    pallet.sharesLot = true;
    newPallet.sharesLot = true;
  }
  return action;
}

async function countPallet(device) {
  const pallet = drawPallet(device);
  const session = new ScanSession(device, countTask);
  session.scanCodes(getPalletLabel(pallet));
  const stock = inspectPallet(session, pallet);
  session.scanStock(stock);
  const location = getPalletLocation(pallet);
  const action = await session.confirmDraft(
    {},
    {countLocationsByLot: {[stock.lotOrSerial]: location}},
  );
  if (action) {
    device.model.recordCount(location, stock, action.id);
  }
  return action;
}

/** Asserts that a pallet is recorded where it stands, unless an action that moved it did not post. */
async function verifyPositions({backend: {db}, model}, {transactionsById}) {
  const balances = await db('stock_balances').whereNot({palletCode: ''});
  for (const {palletCode, warehouseId, binId} of balances) {
    const {bin, txnIds} = model.pallets.get(palletCode);
    if (txnIds.every(id => transactionsById.get(id)?.status === 'posted')) {
      assert.deepEqual(
        {[palletCode]: warehouseId && binId},
        {[palletCode]: bin?.id ?? null},
      );
    }
  }
}

const roles = ['operator', 'production'];

export default {
  setUpWarehouse({warehouse}) {
    warehouse.pallets = [];
  },
  actions: {
    movePallet: {
      roles,
      weight: 0.8,
      perform: device =>
        carryPallet(new ScanSession(device, moveTask), drawPallet(device)),
    },
    takeCases: {roles, weight: 1.2, perform: takeCases},
    scrapCases: {roles, weight: 0.4, perform: scrapCases},
    splitPallet: {roles, weight: 0.2, perform: splitPallet},
    countPallet: {roles, weight: 0.6, perform: countPallet},
  },
  runOfficeWork(office) {
    remove(office.warehouse.pallets, pallet => !getPalletStock(office, pallet));
  },
  stockSql: `
    SELECT CONCAT('pallet:', palletCode) AS location, itemId, lotOrSerial, qty FROM stock_balances
    WHERE palletCode <> '' AND warehouseId IS NOT NULL`,
  verifyOutcome: verifyPositions,
};
