import {
  addStockTask,
  removeStockTask,
} from '@aisleworks/domain/features/inventory/adjustTasks.js';
import {
  buildCountLines,
  listUncountedRows,
} from '@aisleworks/domain/features/inventory/countSummary.js';
import {countTask} from '@aisleworks/domain/features/inventory/countTask.js';
import {moveTask} from '@aisleworks/domain/features/inventory/moveTask.js';
import {uniq, without} from 'es-toolkit';
import {
  drawCandidate,
  drawPortion,
  drawStorageBin,
  listReachableStock,
} from '../floor/candidates.js';
import {createGoods} from '../floor/goods.js';
import ScanSession from '../floor/ScanSession.js';
import Office from '../Office.js';

function startAtBin(device, task, bin) {
  const session = new ScanSession(device, task);
  session.scanCodes(bin.barcode);
  return session;
}

function moveGoods(device) {
  const {random, warehouse} = device;
  const {bin} = drawCandidate(
    device,
    listReachableStock(device, [
      random.drawElement(warehouse.bins),
      warehouse.receivingBin,
    ]),
  );
  const destination = random.drawElement(without(warehouse.storageBins, bin));
  const candidates = listReachableStock(device, [bin]);
  const session = startAtBin(device, moveTask, bin);
  for (const {stock} of uniq([
    random.drawElement(candidates),
    random.drawElement(candidates),
  ]).slice(0, random.drawInteger(1, 2))) {
    session.carryStock(
      random.drawBoolean(0.7) ? stock : drawPortion(device, stock),
      bin.id,
      destination.id,
    );
  }
  session.scanCodes(destination.barcode);
  return session.confirmDraft();
}

function addFoundGoods(device) {
  const {simulation, random} = device;
  const bin = drawStorageBin(device);
  const session = startAtBin(device, addStockTask, bin);
  const [stock] = createGoods(
    simulation,
    random.drawElement(simulation.company.items),
    1,
  );
  session.carryStock(stock, null, bin.id);
  return session.confirmDraft({reason: 'Found'});
}

function scrapGoods(device) {
  const today = new Date().toISOString().slice(0, 10);
  const isDamaged = device.random.drawBoolean(0.2);
  const isCandidate = ({expiryDate}) => isDamaged || expiryDate < today;
  const {bin, stock} = drawCandidate(
    device,
    listReachableStock(device, device.warehouse.bins, isCandidate),
  );
  const session = startAtBin(device, removeStockTask, bin);
  // One lot at a time would not keep up with expiry, and the bins would fill during a long run.
  const stocks = isDamaged
    ? [drawPortion(device, stock)]
    : listReachableStock(device, [bin], isCandidate).map(
        candidate => candidate.stock,
      );
  stocks.forEach(goods => session.carryStock(goods, bin.id, null));
  return session.confirmDraft({reason: isDamaged ? 'Damaged' : 'Expired'});
}

/** Records the removal of goods that stay on the shelf, and tells the office. */
async function enterMistake(device) {
  const {bin, stock} = drawCandidate(
    device,
    listReachableStock(device, [drawStorageBin(device)], ({qty}) => qty > 3),
  );
  const session = startAtBin(device, removeStockTask, bin);
  session.scanStock({...stock, qty: 1});
  const action = await session.confirmDraft(
    {reason: 'Damaged'},
    {isUndone: true},
  );
  return action && device.warehouse.mistakeIds.add(action.id);
}

async function reverseMistakes(office) {
  const {mistakeIds} = office.warehouse;
  for (const refId of mistakeIds) {
    const mistake = await office.sendRequest('GET', `/stock-txns/${refId}`);
    if (
      mistake?.status === 'posted' &&
      (await office.createRecord('/stock-txns', {
        type: 'reversal',
        refId,
        reason: 'Entered by mistake',
      }))
    ) {
      office.simulation.countEvent('reversal');
      mistakeIds.delete(refId);
    }
  }
}

function recordCounts({device, draft}, stocks) {
  stocks.forEach(stock =>
    device.model.recordCount(draft.binId, stock, draft.id),
  );
}

/** Counts the session's bin, of which a unit may have been stolen, and sets what is not there to zero. */
async function countWholeBin(session, draftKey) {
  const {model, random, simulation} = session.device;
  const {binId} = session.draft;
  const countedStocks = model.listStock(binId).filter(stock => {
    const lostQty = stock.qty > 1 && random.drawBoolean(0.03) ? 1 : 0;
    const isCounted = session.tryScanStock({
      ...stock,
      qty: stock.qty - lostQty,
    });
    if (isCounted && lostQty > 0) {
      session.movements.push({
        stock: {...stock, qty: lostQty},
        from: binId,
        isLoss: true,
      });
    }
    return isCounted;
  });
  // A count cannot write off a unit of the fleet, and pallets have their own counts.
  const missingRows = listUncountedRows(session.context).filter(
    row =>
      model.getQty(binId, row) === 0 &&
      simulation.company.items.some(({id}) => id === row.itemId),
  );
  const lines = buildCountLines(session.context, missingRows);
  const action =
    lines.length > 0 &&
    (await session.confirmDraft({lines}, {draftKey, redoDraft: countWholeBin}));
  if (action) {
    recordCounts(session, [...countedStocks, ...missingRows]);
  }
  return action;
}

/** Counts one line now and confirms it in the device's next step, so that other workers can move it in between. */
async function countSlowly(device) {
  const {simulation, warehouse} = device;
  const bin = drawStorageBin(device);
  const stock = drawCandidate(device, device.model.listStock(bin.id));
  const session = startAtBin(device, countTask, bin);
  session.scanStock(stock);
  recordCounts(session, [stock]);
  // Until a rejection has led to Edit scans, a manager adds to the goods meanwhile.
  if (!simulation.eventCounts.editScans && !device.isOffline && stock.qty > 1) {
    await new Office(simulation, warehouse).addStock([
      {stock: {...stock, qty: 1}, bin},
    ]);
  }
  device.nextStep = () => session.confirmDraft({}, {redoDraft: countWholeBin});
  return true;
}

const roles = ['operator', 'production'];

export default {
  setUpWarehouse(office) {
    const {simulation, company, warehouse} = office;
    warehouse.mistakeIds = new Set();
    return office.addStock(
      [...company.items, ...company.items]
        .flatMap(item =>
          createGoods(simulation, item, item.tracking === 'serial' ? 3 : 40),
        )
        .map(stock => ({stock, bin: drawStorageBin(office)})),
    );
  },
  actions: {
    move: {roles, weight: 5, perform: moveGoods},
    addStock: {roles, weight: 0.3, perform: addFoundGoods},
    scrap: {roles, weight: 1, perform: scrapGoods},
    mistake: {roles, weight: 0.15, perform: enterMistake},
    count: {
      roles,
      weight: 2,
      perform: device =>
        countWholeBin(
          startAtBin(
            device,
            countTask,
            device.random.drawElement(device.warehouse.bins),
          ),
        ),
    },
    slowCount: {roles, weight: 0.5, perform: countSlowly},
  },
  runOfficeWork: reverseMistakes,
  finishOfficeWork: reverseMistakes,
  expectedEvents: ['reversal'],
  stockSql: `
    SELECT binId AS location, itemId, lotOrSerial, qty FROM stock_balances
    JOIN bins ON bins.id = binId WHERE kind IN ('storage', 'receiving', 'quarantine') AND palletCode = ''`,
  invariantQueries: {
    noNegativeBalance: 'SELECT * FROM stock_balances WHERE qty < 0',
    shippedOrReversedOnce: `
      SELECT refId FROM stock_txns WHERE status = 'posted' AND type IN ('shipment', 'reversal')
      GROUP BY refId HAVING COUNT(*) > 1`,
  },
};
