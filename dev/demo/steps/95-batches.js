import {DEMO_PARTNERS} from '../catalog.js';

// Each order is [days until due, {sku: quantity}, note].
const ORDERS = [
  [0, {'CLP-040': 2, 'HOS-200': 1}, 'Coil the hose; do not fold it.'],
  [0, {'CPL-040': 2, 'STR-110': 1}],
  [0, {'BRG-6205': 2, 'GSK-200': 1}],
  [0, {'KIT-200': 1, 'CLP-040': 1}],
  [2, {'BLT-M8-40': 4, 'WSH-M8': 4}],
  [2, {'STR-110': 1, 'GRS-400': 1}],
  [2, {'CPL-040': 1, 'HOS-200': 1}],
  [3, {'GSK-200': 2, 'BRG-6205': 1}],
  [3, {'CLP-040': 3}],
  [3, {'KIT-200': 1, 'STR-110': 1}],
  [5, {'CPL-040': 2, 'CLP-040': 2}],
  [5, {'GRS-400': 1}],
];

/** The remaining orders wait for a plan. */
const PLANNED_ORDER_COUNT = 10;

export default async function loadBatches(demo) {
  const {fixtures, items, customers, getDate} = demo;
  const orderIds = [];
  for (const [index, [dayOffset, qtyBySku, note]] of ORDERS.entries()) {
    const [customerName] =
      DEMO_PARTNERS.customers[index % DEMO_PARTNERS.customers.length];
    const order = await fixtures.createSalesOrder(
      Object.entries(qtyBySku).map(([sku, qtyOrdered]) => ({
        itemId: items[sku].id,
        qtyOrdered,
      })),
      {
        customerId: customers[customerName].id,
        dueDate: getDate(dayOffset),
        note,
      },
    );
    orderIds.push(order.id);
  }
  const {data} = await demo.clients.manager.post('/pick-batches/plan', {
    orderIds: orderIds.slice(0, PLANNED_ORDER_COUNT),
    maxOrderCount: 5,
  });
  demo.batches = data;
}
