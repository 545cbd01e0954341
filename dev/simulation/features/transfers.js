import {receiveTransferTask} from '@aisleworks/domain/features/transfers/arrivalTask.js';
import {sendTransferTask} from '@aisleworks/domain/features/transfers/sendTask.js';
import {pull, sumBy} from 'es-toolkit';
import {
  drawCandidate,
  drawPortion,
  drawStorageBin,
  listReachableStock,
} from '../floor/candidates.js';
import {hasMiscount} from '../floor/miscounts.js';
import {
  drawPallet,
  getCase,
  getPalletLabel,
  getPalletLocation,
  getPalletStock,
  getShownBalance,
} from '../floor/pallets.js';
import ScanSession from '../floor/ScanSession.js';
import Office from '../Office.js';
import {
  getTransitLocation,
  manageTransfers,
  OUTAGE_EVENTS,
  sendMisroutedGoods,
} from '../office/transferOrders.js';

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
