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
import {forEachAsync, range, remove, sumBy, uniq} from 'es-toolkit';
import {
  drawCandidate,
  drawPortion,
  drawRecord,
  drawStorageBin,
  isSameStock,
  listReachableStock,
} from '../floor/candidates.js';
import {confirmAction} from '../floor/confirmAction.js';
import ScanSession from '../floor/ScanSession.js';

// Picked goods are in their order's tote. `warehouse.cartonIds` has the label of each packed tote, by
// order id, and keeps it after shipping. `warehouse.shipments` are the latest that can come back.

const OPEN_ORDER_COUNT = 20;
const MAX_SHIPMENT_COUNT = 30;

const getToteLocation = order => `tote:${order.id}`;
const getCustomerLocation = order => `customer:${order.customerId}`;
const sumQty = stocks => sumBy(stocks, stock => stock.qty);

/** Returns true when the order's tote and carton are what the device shows. */
function isToteAsShown({model, warehouse}, order) {
  const stocks = model.listStock(getToteLocation(order));
  return (
    warehouse.cartonIds.get(order.id) === order.cartons[0]?.id &&
    sumQty(stocks) === sumQty(order.pickedStock) &&
    stocks.every(
      stock =>
        stock.qty ===
        sumQty(order.pickedStock.filter(line => isSameStock(line, stock))),
    )
  );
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

/** Takes what the step's bin has of its item, oldest arrival first. Only the app refuses held and expired lots. */
function pickStep(session, order, {bin, itemId, remainingQty}) {
  let missingQty = remainingQty;
  session.scanCodes(bin.barcode);
  for (const candidate of listReachableStock(
    session.device,
    [bin],
    stock => stock.itemId === itemId,
  )) {
    const stock = {
      ...candidate.stock,
      qty: Math.min(candidate.stock.qty, missingQty),
    };
    if (stock.qty > 0 && session.tryScanStock(stock)) {
      session.movements.push({stock, from: bin.id, to: getToteLocation(order)});
      missingQty -= stock.qty;
    }
  }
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
        !warehouse.cartonIds.has(order.id) &&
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
  device.model
    .listStock(getToteLocation(order))
    .forEach(stock => session.scanStock(stock));
  const action = await session.confirmDraft({
    carton: {id: session.draft.id, weightKg: 2.5},
    completesStage: true,
  });
  return action && device.warehouse.cartonIds.set(order.id, action.id);
}

/** Returns true for an order that cannot ship, and now and then for any other. */
function needsPuttingBack({simulation, state, random}, {status, pickedStock}) {
  const today = new Date().toISOString().slice(0, 10);
  return (
    status === 'cancelled' ||
    pickedStock.some(stock => getStockRestriction(state, stock, today)) ||
    random.drawBoolean(simulation.eventCounts['action:unpack'] ? 0.01 : 0.1)
  );
}

async function unpackOrder(device) {
  const {id, cartons} = drawOrder(
    device,
    ['packed', 'cancelled'],
    order => order.cartons.length > 0 && needsPuttingBack(device, order),
  );
  return (
    (await confirmAction(device, {
      type: 'unpack',
      refId: id,
      cartonId: cartons[0].id,
    })) && device.warehouse.cartonIds.delete(id)
  );
}

function putOrderBack(device) {
  const order = drawOrder(
    device,
    ['packing', 'cancelled'],
    other =>
      other.cartons.length === 0 &&
      other.pickedStock.length > 0 &&
      needsPuttingBack(device, other),
  );
  const bin = drawStorageBin(device);
  const session = new ScanSession(device, unpickTask, order.id);
  session.scanCodes(bin.barcode);
  for (const stock of device.model.listStock(getToteLocation(order))) {
    session.carryStock(stock, getToteLocation(order), bin.id);
  }
  return session.confirmDraft();
}

async function shipOrder(device) {
  const {model, random, warehouse} = device;
  const order = drawOrder(device, ['packed']);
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

function drawOrderLines({company, random}) {
  return uniq(
    range(random.drawInteger(1, 3)).map(() =>
      random.drawElement(company.items),
    ),
  ).map(item => ({
    itemId: item.id,
    qtyOrdered: random.drawInteger(1, item.tracking === 'serial' ? 2 : 12),
  }));
}

/** Cancels and edits orders that devices may be working on, and replaces those that have been started. */
async function manageOrders(office) {
  const {company, model, random, warehouse} = office;
  const [cancelledOrder, editedOrder] = [
    random.drawElement(warehouse.salesOrders),
    random.drawElement(warehouse.salesOrders),
  ];
  if (cancelledOrder) {
    await office.sendRequest(
      'POST',
      `/sales-orders/${cancelledOrder.id}/cancel`,
    );
    await office.sendRequest('PATCH', `/sales-orders/${editedOrder.id}`, {
      version: editedOrder.version,
      lines: drawOrderLines(office),
    });
  }
  remove(
    warehouse.salesOrders,
    order =>
      order === cancelledOrder ||
      warehouse.cartonIds.has(order.id) ||
      model.listStock(getToteLocation(order)).length > 0,
  );
  await forEachAsync(
    range(OPEN_ORDER_COUNT - warehouse.salesOrders.length),
    async () => {
      warehouse.salesOrders.push(
        await office.createRecord('/sales-orders', {
          customerId: random.drawElement(company.customers).id,
          lines: drawOrderLines(office),
        }),
      );
    },
    {concurrency: 2},
  );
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
    pick: {
      roles,
      weight: 7,
      perform: device => pickOrder(device, drawOrder(device, ['open'])),
    },
    pickTwice: {roles, weight: 0.02, perform: pickOrderTwice, isRare: true},
    pack: {roles, weight: 8, perform: packOrder},
    unpack: {roles, weight: 1.5, perform: unpackOrder},
    putBack: {roles, weight: 2.5, perform: putOrderBack},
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
