import {receiveTransferTask} from '@aisleworks/domain/features/transfers/arrivalTask.js';
import {sendTransferTask} from '@aisleworks/domain/features/transfers/sendTask.js';
import {omit, pull, range, remove, sumBy, uniq} from 'es-toolkit';
import {DAY_MS} from '../clock.js';
import {
  drawCandidate,
  drawPortion,
  drawStorageBin,
  listReachableStock,
} from '../floor/candidates.js';
import {createGoods} from '../floor/goods.js';
import {hasMiscount} from '../floor/miscounts.js';
import {
  CASES_PER_PALLET,
  drawPallet,
  getCase,
  getPalletLabel,
  getPalletLocation,
  getPalletStock,
  getShownBalance,
} from '../floor/pallets.js';
import ScanSession from '../floor/ScanSession.js';
import Office from '../Office.js';

// `company.transfers` are `{id, source, destination, endTime, unsentQtyByItemId, sentQty}`, and while one
// carries a pallet, `load: {pallet, stock}`. The goods of one that `isMisrouted` never arrive.

const OPEN_TRANSFER_COUNT = 2;
const OPEN_DURATION_MS = 5 * DAY_MS;
const OUTAGE_DURATION_MS = DAY_MS / 2;
const OUTAGE_EVENTS = ['transferOutDuringOutage', 'transferInDuringOutage'];

const getTransitLocation = ({id}) => `transit:${id}`;

/** Draws a transfer whose `end` is the device's warehouse, and that the device knows. */
function drawTransfer(device, end, isCandidate) {
  return drawCandidate(
    device,
    device.simulation.company.transfers.filter(
      transfer =>
        transfer[end] === device.warehouse &&
        device.state.get('transferOrders', transfer.id) &&
        isCandidate(transfer),
    ),
  );
}

function listLooseStock({model}, transfer) {
  return model
    .listStock(getTransitLocation(transfer))
    .filter(({itemId}) => itemId !== transfer.load?.stock.itemId);
}

function drawLooseStock(device, end) {
  const transfer = drawTransfer(
    device,
    end,
    other =>
      listLooseStock(device, other).length > 0 &&
      (end === 'source' || !other.isMisrouted),
  );
  return {
    transfer,
    stock: device.random.drawElement(listLooseStock(device, transfer)),
  };
}

async function confirmStep(session) {
  const {simulation} = session.device;
  const {precedesDispatch} = session.task.buildTransaction(session.context);
  const action = await session.confirmDraft();
  if (action && simulation.isInOutage) {
    simulation.countEvent(`${action.type}DuringOutage`);
  }
  if (action && precedesDispatch) {
    simulation.countEvent('earlyReceipt');
  }
  return action;
}

async function sendGoods(device) {
  const transfer = drawTransfer(device, 'source', other => !other.isCancelled);
  const {unsentQtyByItemId} = transfer;
  const {bin, stock} = drawCandidate(
    device,
    listReachableStock(
      device,
      device.warehouse.pickableBins,
      ({itemId}) => unsentQtyByItemId[itemId] > 0,
    ),
  );
  const portion = drawPortion(device, stock, unsentQtyByItemId[stock.itemId]);
  const session = new ScanSession(device, sendTransferTask, transfer.id);
  session.scanCodes(bin.barcode);
  session.carryStock(portion, bin.id, getTransitLocation(transfer));
  const action = await confirmStep(session);
  if (action) {
    unsentQtyByItemId[stock.itemId] -= portion.qty;
    transfer.sentQty += portion.qty;
  }
  return action;
}

async function sendPallet(device) {
  const transfer = drawTransfer(
    device,
    'source',
    other => !other.isCancelled && other.palletItemId,
  );
  const pallet = drawPallet(device, other => {
    const {itemId, qty} = getPalletStock(device, other);
    return (
      itemId === transfer.palletItemId &&
      qty === getShownBalance(device, other).qty &&
      !hasMiscount(device, getPalletLocation(other))
    );
  });
  const stock = getPalletStock(device, pallet);
  const session = new ScanSession(device, sendTransferTask, transfer.id);
  session.scanCodes(getPalletLabel(pallet));
  session.movements.push({
    stock,
    from: getPalletLocation(pallet),
    to: getTransitLocation(transfer),
  });
  const action = session.draft.lines.length > 0 && (await confirmStep(session));
  if (action) {
    device.model.movePallet(pallet.code, null, action.id);
    pull(device.warehouse.pallets, [pallet]);
    transfer.sentQty += stock.qty;
    Object.assign(transfer, {palletItemId: null, load: {pallet, stock}});
  }
  return action;
}

function receiveGoods(device) {
  const {transfer, stock} = drawLooseStock(device, 'destination');
  const bin = drawStorageBin(device);
  const session = new ScanSession(device, receiveTransferTask, transfer.id);
  session.scanCodes(bin.barcode);
  session.carryStock(
    device.random.drawBoolean(0.7) ? stock : drawPortion(device, stock),
    getTransitLocation(transfer),
    bin.id,
  );
  return confirmStep(session);
}

/** Scans the pallet, and its goods when the device does not know it. A case that has fallen off stays in transit. */
async function receiveSentPallet(device) {
  const {model, random, warehouse} = device;
  const transfer = drawTransfer(device, 'destination', other => other.load);
  const {pallet, stock} = transfer.load;
  const qty =
    (random.drawBoolean(0.3) && stock.qty - getCase(device, stock).qty) ||
    stock.qty;
  const bin = drawCandidate(
    device,
    [warehouse.receivingBin, ...warehouse.rackBins]
      .filter(({id}) => !pallet.binIds.includes(id))
      .slice(0, 1),
  );
  const session = new ScanSession(device, receiveTransferTask, transfer.id);
  session.scanCodes(bin.barcode, getPalletLabel(pallet));
  if (session.draft.lines.length === 0) {
    session.scanStock(stock);
  }
  const [line] = session.draft.lines;
  session.draft = {...session.draft, lines: [{...line, qty}]};
  session.movements.push({
    stock: {...stock, qty},
    from: getTransitLocation(transfer),
    to: getPalletLocation(pallet),
  });
  const action = line.toBinId === bin.id && (await confirmStep(session));
  if (action) {
    transfer.load = null;
    warehouse.pallets.push(model.movePallet(pallet.code, bin, action.id));
  }
  return action;
}

/** A manager decides in the office on goods that were lost or came back to `bin`, once every dispatch is recorded. */
async function settleGoods(device, type, bin) {
  const {simulation, model, warehouse} = device;
  const {transfer, stock} = drawLooseStock(device, 'source');
  const office = new Office(simulation, warehouse);
  const {lines} = await office.sendRequest(
    'GET',
    `/transfer-orders/${transfer.id}`,
  );
  const {itemId, lotOrSerial, qty} = drawPortion(device, stock);
  const transaction =
    sumBy(lines, line => line.qtySent) === transfer.sentQty &&
    (await office.createRecord('/stock-txns', {
      type,
      refId: transfer.id,
      reason: 'Not delivered',
      lines: [{itemId, lotOrSerial, qty, toBinId: bin?.id}],
    }));
  if (transaction) {
    model.moveStock({
      stock: {...stock, qty},
      from: getTransitLocation(transfer),
      to: bin?.id,
      txnIds: [transaction.id],
    });
  }
  return transaction;
}

/** Orders a few loose items and one pallet. */
async function orderTransfer(office) {
  const {company, random, warehouse} = office;
  const destination = company.warehouses.find(other => other !== warehouse);
  const caseItem = random.drawElement(company.caseItems);
  const unsentQtyByItemId = Object.fromEntries(
    uniq(range(3).map(() => random.drawElement(company.items))).map(
      ({id, tracking}) => [id, tracking === 'serial' ? 2 : 10],
    ),
  );
  const {id} = await office.createRecord('/transfer-orders', {
    toWarehouseId: destination.id,
    lines: Object.entries({
      ...unsentQtyByItemId,
      [caseItem.id]: CASES_PER_PALLET * caseItem.packs[0].qty,
    }).map(([itemId, qtyOrdered]) => ({itemId, qtyOrdered})),
  });
  const transfer = {
    id,
    source: warehouse,
    destination,
    endTime:
      Date.now() + random.drawInteger(0.5 * OPEN_DURATION_MS, OPEN_DURATION_MS),
    unsentQtyByItemId,
    palletItemId: caseItem.id,
    sentQty: 0,
  };
  company.transfers.push(transfer);
  return transfer;
}

async function sendMisroutedGoods(office) {
  const {simulation, company, model} = office;
  const transfer = await orderTransfer(office);
  const [stock] = createGoods(
    simulation,
    company.itemsById[transfer.palletItemId],
    15,
  );
  const bin = drawStorageBin(office);
  await office.addStock([{stock, bin}]);
  const {id} = await office.createRecord('/stock-txns', {
    type: 'transferOut',
    refId: transfer.id,
    lines: [{...omit(stock, ['expiryDate']), fromBinId: bin.id}],
  });
  model.moveStock({
    stock,
    from: bin.id,
    to: getTransitLocation(transfer),
    txnIds: [id],
  });
  Object.assign(transfer, {isMisrouted: true, endTime: 0, sentQty: stock.qty});
}

async function manageTransfers(office) {
  const {simulation, company, model, random, warehouse} = office;
  if (
    random.drawBoolean(
      OUTAGE_EVENTS.every(name => simulation.eventCounts[name]) ? 0.05 : 0.5,
    )
  ) {
    simulation.outageEndTime = Date.now() + OUTAGE_DURATION_MS;
  }
  const listOpenTransfers = () =>
    company.transfers.filter(
      ({source, isCancelled}) => source === warehouse && !isCancelled,
    );
  for (const transfer of listOpenTransfers().filter(
    ({endTime}) => endTime < Date.now(),
  )) {
    transfer.isCancelled = true;
    await office.sendRequest('POST', `/transfer-orders/${transfer.id}/cancel`);
  }
  remove(
    company.transfers,
    transfer =>
      transfer.isCancelled &&
      model.listStock(getTransitLocation(transfer)).length === 0,
  );
  while (listOpenTransfers().length < OPEN_TRANSFER_COUNT) {
    await orderTransfer(office);
  }
}

const roles = ['operator'];

export default {
  setUpCompany({company}) {
    company.transfers = [];
  },
  setUpWarehouse: sendMisroutedGoods,
  actions: {
    sendGoods: {roles, weight: 3, perform: sendGoods},
    sendPallet: {roles, weight: 1, perform: sendPallet},
    receiveSentGoods: {roles, weight: 2, perform: receiveGoods},
    receiveSentPallet: {roles, weight: 1.5, perform: receiveSentPallet},
    writeOffTransit: {
      roles: [],
      weight: 0.6,
      perform: device => settleGoods(device, 'transferWriteOff'),
    },
    returnTransit: {
      roles: [],
      weight: 0.6,
      perform: device =>
        settleGoods(device, 'transferReturn', drawStorageBin(device)),
    },
  },
  runOfficeWork: manageTransfers,
  expectedEvents: [...OUTAGE_EVENTS, 'earlyReceipt'],
  stockSql:
    "SELECT CONCAT('transit:', orderId) AS location, itemId, lotOrSerial, qtyInTransit AS qty FROM transfer_order_stock",
  invariantQueries: {
    transitBalancesEqualOrders: `
      SELECT itemId, lotOrSerial FROM (
        SELECT itemId, lotOrSerial, palletCode, qtyInTransit AS qty FROM transfer_order_stock
        UNION ALL SELECT itemId, lotOrSerial, palletCode, -qty FROM stock_balances WHERE warehouseId IS NULL
      ) AS terms GROUP BY itemId, lotOrSerial, palletCode HAVING SUM(qty) <> 0`,
    movesKeepValue: `
      SELECT id FROM ledger_entries
      WHERE fromBinId IS NOT NULL AND toBinId IS NOT NULL AND (valueChange <> 0 OR priceVariance <> 0)`,
  },
};
