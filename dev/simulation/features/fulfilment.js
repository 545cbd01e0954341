import {getClaimId} from '@aisleworks/domain/features/fulfilment/claims.js';
import {getPickRestriction} from '@aisleworks/domain/features/fulfilment/pickDemands.js';
import {
  listPickSteps,
  pickTask,
} from '@aisleworks/domain/features/fulfilment/pickTask.js';
import {
  packTask,
  unpickTask,
} from '@aisleworks/domain/features/fulfilment/stagingTasks.js';
import {customerReturnTask} from '@aisleworks/domain/features/returns/returnTasks.js';
import {getStockRestriction} from '@aisleworks/domain/ledger/availability.js';
import {remove, sumBy} from 'es-toolkit';
import {
  drawCandidate,
  drawPortion,
  drawRecord,
  drawStorageBin,
} from '../floor/candidates.js';
import {confirmAction} from '../floor/confirmAction.js';
import ScanSession from '../floor/ScanSession.js';
import {
  getToteLocation,
  isToteAsShown,
  pickStep,
  sumQty,
  sumStockQty,
} from '../floor/totes.js';
import {manageOrders} from '../office/salesOrders.js';

// `warehouse.shipments` are the latest that can come back.

const MAX_SHIPMENT_COUNT = 30;

const getCustomerLocation = order => `customer:${order.customerId}`;

/** Returns the goods in the order's tote that its lines no longer ask for. */
function listExcessStock({model}, order) {
  const stocks = model.listStock(getToteLocation(order));
  return stocks.flatMap((stock, index) => {
    const hasSameItem = ({itemId}) => itemId === stock.itemId;
    const excessQty =
      sumQty(stocks.slice(0, index + 1).filter(hasSameItem)) -
      sumBy(order.lines.filter(hasSameItem), line => line.qtyOrdered);
    return excessQty > 0 ? {...stock, qty: Math.min(stock.qty, excessQty)} : [];
  });
}

function drawOrder(device, statuses, isCandidate = Boolean) {
  return drawRecord(
    device,
    'salesOrders',
    order =>
      statuses.includes(order.status) &&
      isToteAsShown(device, order) &&
      isCandidate(order),
  );
}

function pickOrder(device, order) {
  const session = new ScanSession(device, pickTask, order.id);
  const visitedKeys = new Set();
  const getNextStep = () => listPickSteps(session.context)[0];
  for (let step = getNextStep(); step; step = getNextStep()) {
    if (step.bin && !visitedKeys.has(step.key)) {
      visitedKeys.add(step.key);
      pickStep(session, order, step);
    } else {
      session.draft = {
        ...session.draft,
        shortReasons: {
          ...session.draft.shortReasons,
          [step.itemId]: 'Not found',
        },
      };
    }
  }
  return (
    session.movements.length > 0 && session.confirmDraft({completesStage: true})
  );
}

/** Picks an unclaimed order by itself, and only now and then one that is in a batch. */
function pickWaitingOrder(device) {
  const {state, today} = new ScanSession(device, pickTask).context;
  const ignoresBatches = device.random.drawBoolean(0.1);
  return pickOrder(
    device,
    drawOrder(
      device,
      ['open', 'picking'],
      order =>
        !getClaimId(order) &&
        !getPickRestriction(state, order, today) &&
        (ignoresBatches ||
          state.find('pickBatches', 'orderId', order.id).length === 0),
    ),
  );
}

/** Picks an order whose tote another worker has already filled. */
function pickOrderTwice(device) {
  const {model, warehouse} = device;
  return pickOrder(
    device,
    drawRecord(
      device,
      'salesOrders',
      order =>
        order.status === 'open' &&
        !warehouse.cartonIds.get(order.id) &&
        model.listStock(getToteLocation(order)).length > 0,
    ),
  );
}

async function packOrder(device) {
  const order = drawOrder(
    device,
    ['packing'],
    other => !needsPuttingBack(device, other),
  );
  const session = new ScanSession(device, packTask, order.id);
  const packedLines = order.cartons.flatMap(carton => carton.lines);
  const stocks = device.model
    .listStock(getToteLocation(order))
    .map(stock => ({
      ...stock,
      qty: stock.qty - sumStockQty(packedLines, stock),
    }))
    .filter(stock => stock.qty > 0);
  stocks.forEach(stock => session.scanStock(stock));
  const carton =
    stocks.length > 0 ? {id: session.draft.id, weightKg: 2.5} : undefined;
  const action = await session.confirmDraft({carton, completesStage: true});
  if (action && carton) {
    device.warehouse.cartonIds.set(order.id, carton.id);
  }
  return action;
}

/** Returns true for an order that cannot ship, and now and then for any other. */
function needsPuttingBack(device, order) {
  const {simulation, state, random} = device;
  const {status, pickedStock} = order;
  const today = new Date().toISOString().slice(0, 10);
  return (
    status === 'cancelled' ||
    listExcessStock(device, order).length > 0 ||
    pickedStock.some(stock => getStockRestriction(state, stock, today)) ||
    random.drawBoolean(simulation.eventCounts['action:unpack'] ? 0.01 : 0.1)
  );
}

async function unpackOrder(device) {
  const {id, cartons} = drawOrder(
    device,
    ['picking', 'packing', 'packed', 'cancelled'],
    order => order.cartons.length > 0 && needsPuttingBack(device, order),
  );
  return (
    (await confirmAction(device, {
      type: 'unpack',
      refId: id,
      cartonId: cartons.at(-1).id,
    })) && device.warehouse.cartonIds.set(id, cartons.at(-2)?.id)
  );
}

function putStockBack(device, order, stocks) {
  const bin = drawStorageBin(device);
  const session = new ScanSession(device, unpickTask, order.id);
  session.scanCodes(bin.barcode);
  for (const stock of stocks) {
    session.carryStock(stock, getToteLocation(order), bin.id);
  }
  return session.confirmDraft();
}

function putOrderBack(device) {
  const order = drawOrder(
    device,
    ['packing', 'cancelled'],
    other =>
      other.cartons.length === 0 &&
      other.pickedStock.length > 0 &&
      (other.status === 'cancelled' ||
        listExcessStock(device, other).length === 0) &&
      needsPuttingBack(device, other),
  );
  return putStockBack(
    device,
    order,
    device.model.listStock(getToteLocation(order)),
  );
}

function putExcessBack(device) {
  const order = drawOrder(
    device,
    ['picking', 'packing'],
    other =>
      other.cartons.length === 0 && listExcessStock(device, other).length > 0,
  );
  return putStockBack(device, order, listExcessStock(device, order));
}

async function shipOrder(device) {
  const {model, random, warehouse} = device;
  const order = drawOrder(device, ['packed'], other => !other.isHeld);
  const movements = model.listStock(getToteLocation(order)).map(stock => ({
    stock,
    from: getToteLocation(order),
    to: getCustomerLocation(order),
  }));
  const action = await confirmAction(
    device,
    {
      type: 'shipment',
      refId: order.id,
      carrier: 'UPS',
      createBackorder: random.drawBoolean(0.3),
    },
    {movements},
  );
  if (action) {
    warehouse.shipments = [
      ...warehouse.shipments.slice(-MAX_SHIPMENT_COUNT),
      action,
    ];
  }
  return action;
}

function takeCustomerReturn(device) {
  const {state, random, warehouse} = device;
  const shipment = drawCandidate(
    device,
    warehouse.shipments.filter(
      ({refId}) => state.get('salesOrders', refId)?.status === 'shipped',
    ),
  );
  const {stock, to} = random.drawElement(shipment.movements);
  const session = new ScanSession(device, customerReturnTask, shipment.refId);
  session.carryStock(
    drawPortion(device, stock),
    to,
    warehouse.quarantineBin.id,
  );
  remove(warehouse.shipments, other => other === shipment);
  return session.confirmDraft({reason: 'Not needed'});
}

const roles = ['operator'];

export default {
  setUpWarehouse({warehouse}) {
    Object.assign(warehouse, {
      salesOrders: [],
      cartonIds: new Map(),
      shipments: [],
    });
  },
  actions: {
    pick: {roles, weight: 4, perform: pickWaitingOrder},
    pickTwice: {roles, weight: 0.02, perform: pickOrderTwice, isRare: true},
    pack: {roles, weight: 8, perform: packOrder},
    unpack: {roles, weight: 2.5, perform: unpackOrder},
    putBack: {roles, weight: 2.5, perform: putOrderBack},
    putExcessBack: {roles, weight: 2.5, perform: putExcessBack},
    ship: {roles, weight: 8, perform: shipOrder},
    customerReturn: {roles, weight: 0.7, perform: takeCustomerReturn},
  },
  runOfficeWork: manageOrders,
  stockSql: `
    SELECT CONCAT('tote:', orderId) AS location, itemId, lotOrSerial, qty FROM sales_order_picked_stock
    JOIN sales_orders ON sales_orders.id = orderId WHERE status <> 'shipped'
    UNION ALL
    SELECT CONCAT('customer:', customerId), itemId, lotOrSerial, IF(toBinId IS NULL, qty, -qty) FROM ledger_entries
    JOIN sales_orders ON sales_orders.id = refId WHERE category IN ('sale', 'customerReturn')`,
};
