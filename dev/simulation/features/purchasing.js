import {
  findOverReceiptError,
  receiveTask,
} from '@aisleworks/domain/features/purchasing/receiveTask.js';
import {supplierReturnTask} from '@aisleworks/domain/features/returns/returnTasks.js';
import {chunk, forEachAsync, remove} from 'es-toolkit';
import {DAY_MS} from '../clock.js';
import {
  drawCandidate,
  drawPortion,
  drawStorageBin,
  isSameStock,
  listReachableStock,
} from '../floor/candidates.js';
import {createGoods} from '../floor/goods.js';
import {receiveStock, reportMiscounts} from '../floor/miscounts.js';
import ScanSession from '../floor/ScanSession.js';

// `warehouse.deliveries` are the goods at the dock, `{orderId, item, qty}`. `warehouse.returnableGoods`
// are the latest that were received, `{orderId, stock}`.

const MAX_DELIVERY_COUNT = 50;
const MAX_RETURNABLE_COUNT = 40;
const MAX_ORDER_AGE_MS = 15 * DAY_MS;

async function receiveDelivery(device) {
  const {simulation, state, random, warehouse} = device;
  const delivery = drawCandidate(
    device,
    warehouse.deliveries.filter(({orderId}) =>
      ['open', 'partial', 'received'].includes(
        state.get('purchaseOrders', orderId)?.status,
      ),
    ),
  );
  const {orderId, item, qty} = delivery;
  const session = new ScanSession(device, receiveTask, orderId);
  const bin = random.drawBoolean()
    ? drawStorageBin(device)
    : warehouse.receivingBin;
  if (bin !== warehouse.receivingBin) {
    session.scanCodes(bin.barcode);
  }
  const goods = createGoods(simulation, item, qty);
  const errorQty = item.tracking === 'lot' ? 1 : 0;
  goods.forEach(stock => receiveStock(session, {stock, to: bin.id, errorQty}));
  const isOverLimit = Boolean(findOverReceiptError(session.context));
  const action = await session.confirmDraft({
    requestApproval: isOverLimit,
    overReceiptConfirmed: isOverLimit && device.user.role === 'manager',
  });
  if (action) {
    reportMiscounts(device, action, bin.id);
    remove(warehouse.deliveries, other => other === delivery);
    warehouse.returnableGoods = [
      ...warehouse.returnableGoods.slice(-MAX_RETURNABLE_COUNT),
      {orderId, stock: goods[0]},
    ];
  }
  return action;
}

function returnToSupplier(device) {
  const {state, warehouse} = device;
  const receipt = drawCandidate(
    device,
    warehouse.returnableGoods.filter(({orderId}) =>
      state.get('purchaseOrders', orderId),
    ),
  );
  const {bin, stock} = drawCandidate(
    device,
    listReachableStock(device, warehouse.bins, other =>
      isSameStock(other, receipt.stock),
    ),
  );
  const session = new ScanSession(device, supplierReturnTask, receipt.orderId);
  session.scanCodes(bin.barcode);
  session.carryStock(
    drawPortion(device, stock, receipt.stock.qty),
    bin.id,
    null,
  );
  remove(warehouse.returnableGoods, other => other === receipt);
  return session.confirmDraft({reason: 'Faulty'});
}

/** Each line arrives in two deliveries, of which a few are too large. */
async function orderItems(office, items) {
  const {company, random, warehouse} = office;
  const deliveries = items.map(item => ({
    item,
    qty:
      item.tracking === 'serial'
        ? 2
        : random.drawInteger(10, 30) + (item.uom === 'KG' ? 0.25 : 0),
  }));
  const {id: orderId} = await office.createRecord('/purchase-orders', {
    supplierId: random.drawElement(company.suppliers).id,
    lines: deliveries.map(({item, qty}) => ({
      itemId: item.id,
      qtyOrdered: 2 * qty,
      unitCost: random.drawInteger(1, 99_999) / 1000,
    })),
  });
  await office.sendRequest('POST', `/purchase-orders/${orderId}/open`);
  const excessProbability = office.simulation.eventCounts['approval:approve']
    ? 0.04
    : 0.3;
  for (const {item, qty} of [...deliveries, ...deliveries]) {
    warehouse.deliveries.push({
      orderId,
      item,
      qty: random.drawBoolean(excessProbability) ? 2 * qty : qty,
    });
  }
  // The supplier collects the oldest ones, such as those of closed orders.
  warehouse.deliveries = warehouse.deliveries.slice(-MAX_DELIVERY_COUNT);
}

/** Orders that are never received in full would otherwise accumulate in every replica. */
async function closeOldOrders(office) {
  const ids = await office.simulation.queryDatabase(db =>
    db('purchase_orders')
      .where({warehouseId: office.warehouse.id})
      .whereIn('status', ['open', 'partial'])
      .where('createdAt', '<', new Date(Date.now() - MAX_ORDER_AGE_MS))
      .pluck('id'),
  );
  await forEachAsync(ids, id =>
    office.sendRequest('POST', `/purchase-orders/${id}/close`),
  );
}

export default {
  setUpWarehouse({warehouse}) {
    Object.assign(warehouse, {deliveries: [], returnableGoods: []});
  },
  actions: {
    receive: {roles: ['operator'], weight: 5, perform: receiveDelivery},
    supplierReturn: {roles: ['operator'], weight: 1, perform: returnToSupplier},
  },
  async runOfficeWork(office) {
    const {company, random, warehouse} = office;
    const delivery = random.drawElement(warehouse.deliveries);
    if (delivery && random.drawBoolean(0.3)) {
      await office.sendRequest(
        'POST',
        `/purchase-orders/${delivery.orderId}/close`,
      );
    }
    const shortItems = company.items.filter(
      item =>
        random.drawBoolean(0.4) &&
        office.getShelfQty(item) < (item.tracking === 'serial' ? 7 : 100),
    );
    await forEachAsync(chunk(shortItems, 4), items =>
      orderItems(office, items),
    );
    await closeOldOrders(office);
  },
  invariantQueries: {
    receivedEqualsLedger: `
      SELECT id FROM (
        SELECT id, -qtyReceived AS qty, 1 AS isOrderLine FROM purchase_order_lines
        UNION ALL SELECT refLineId, IF(toBinId IS NULL, -qty, qty), 0 FROM ledger_entries
      ) AS terms GROUP BY id HAVING MAX(isOrderLine) AND SUM(qty) <> 0`,
  },
};
