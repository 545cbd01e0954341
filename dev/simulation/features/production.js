import {componentReturnTask} from '@aisleworks/domain/features/production/componentReturnTask.js';
import {issueTask} from '@aisleworks/domain/features/production/issueTask.js';
import {outputTask} from '@aisleworks/domain/features/production/outputTask.js';
import {forEachAsync, range} from 'es-toolkit';
import {createProductionFixtures} from '../../testing/productionFixtures.js';
import {
  drawCandidate,
  drawPortion,
  drawRecord,
  drawStorageBin,
  listReachableStock,
} from '../floor/candidates.js';
import {createGoods} from '../floor/goods.js';
import ScanSession from '../floor/ScanSession.js';

const PRODUCT_COUNT = 3;
const COMPONENT_COUNT = 3;
const OPEN_ORDER_COUNT = 6;

/** Issued components stay at this location, also once they are built in. */
const getLineLocation = order => `workOrder:${order.id}`;

const drawWorkOrder = device =>
  drawRecord(device, 'workOrders', ({status}) =>
    ['released', 'in_progress'].includes(status),
  );

function issueComponent(device) {
  const order = drawWorkOrder(device);
  const {bin, stock} = drawCandidate(
    device,
    listReachableStock(device, device.warehouse.pickableBins, ({itemId}) =>
      order.components.some(component => component.itemId === itemId),
    ),
  );
  const session = new ScanSession(device, issueTask, order.id);
  session.scanCodes(bin.barcode);
  session.carryStock(
    drawPortion(device, stock),
    bin.id,
    getLineLocation(order),
  );
  return session.confirmDraft();
}

function returnComponent(device) {
  const order = drawWorkOrder(device);
  const stock = drawCandidate(
    device,
    device.model.listStock(getLineLocation(order)),
  );
  const bin = drawStorageBin(device);
  const session = new ScanSession(device, componentReturnTask, order.id);
  session.scanCodes(bin.barcode);
  session.carryStock(
    drawPortion(device, stock),
    getLineLocation(order),
    bin.id,
  );
  return session.confirmDraft();
}

function reportOutput(device) {
  const {simulation} = device;
  const {id, itemId, qtyCompleted, qtyPlanned} = drawWorkOrder(device);
  const bin = drawStorageBin(device);
  const session = new ScanSession(device, outputTask, id);
  session.scanCodes(bin.barcode);
  session.carryStock(
    createGoods(simulation, simulation.company.itemsById[itemId], 1)[0],
    null,
    bin.id,
  );
  return session.confirmDraft({completesStage: qtyCompleted + 1 >= qtyPlanned});
}

async function manageWorkOrders(office) {
  const {company, random} = office;
  const {data: orders} = await office.sendRequest(
    'GET',
    `/work-orders?status=open&limit=${OPEN_ORDER_COUNT}`,
  );
  const unstartedOrder = orders.find(({status}) => status === 'released');
  if (unstartedOrder && random.drawBoolean(0.3)) {
    await office.sendRequest(
      'POST',
      `/work-orders/${unstartedOrder.id}/unrelease`,
    );
  }
  // Unsold serials would accumulate, so they are made only when they run low.
  const products = company.items
    .slice(0, PRODUCT_COUNT)
    .filter(
      item => item.tracking !== 'serial' || office.getShelfQty(item) < 10,
    );
  await forEachAsync(range(OPEN_ORDER_COUNT - orders.length), async () => {
    const {id} = await office.createRecord('/work-orders', {
      itemId: random.drawElement(products).id,
      qtyPlanned: 5,
    });
    await office.sendRequest('POST', `/work-orders/${id}/release`);
  });
}

const roles = ['production'];

export default {
  async setUpCompany({backend, company: {items}}) {
    for (const index of range(PRODUCT_COUNT)) {
      const firstIndex = PRODUCT_COUNT + index * COMPONENT_COUNT;
      await createProductionFixtures(backend.manager).releaseBom(
        items[index],
        items
          .slice(firstIndex, firstIndex + COMPONENT_COUNT)
          .map(item => [item, 2]),
      );
    }
  },
  actions: {
    issue: {roles, weight: 5, perform: issueComponent},
    componentReturn: {roles, weight: 1, perform: returnComponent},
    output: {roles, weight: 3, perform: reportOutput},
  },
  runOfficeWork: manageWorkOrders,
  stockSql:
    "SELECT CONCAT('workOrder:', orderId) AS location, itemId, lotOrSerial, qty FROM work_order_issues",
  invariantQueries: {
    workOrdersEqualLedger: `
      SELECT id, itemId FROM (
        SELECT id, itemId, -qtyCompleted AS qty FROM work_orders
        UNION ALL SELECT orderId, itemId, qty FROM work_order_issues
        UNION ALL SELECT refId, itemId, IF(toBinId IS NULL, -qty, qty) FROM ledger_entries WHERE refType = 'workOrder'
      ) AS terms GROUP BY id, itemId HAVING SUM(qty) <> 0`,
  },
};
