import {createProductionFixtures} from '../../testing/productionFixtures.js';

export default async function loadProduction(demo) {
  const {items, getDate} = demo;
  const {manager, production} = demo.clients;
  const {releaseWorkOrder} = createProductionFixtures(manager);
  const pump = items['PMP-200'];

  /** Issues each component from its first balances, which gives the output lots to be traced to. */
  async function issueComponents(order, components) {
    const lines = [];
    for (const {itemId, qtyRequired} of components) {
      const {tracking, balances} = await manager.get(`/items/${itemId}`);
      const [count, qty] =
        tracking === 'serial' ? [qtyRequired, 1] : [1, qtyRequired];
      lines.push(
        ...balances.slice(0, count).map(({binId, lotOrSerial}) => ({
          itemId,
          fromBinId: binId,
          lotOrSerial,
          qty,
        })),
      );
    }
    await production.postTransaction({type: 'issue', refId: order.id, lines});
  }

  const completedOrder = await releaseWorkOrder(pump, 2, {
    dueDate: getDate(-1),
  });
  await issueComponents(completedOrder, completedOrder.components);
  const [shippedLine, stockedLine] = ['PMP-200-2001', 'PMP-200-2002'].map(
    lotOrSerial => ({itemId: pump.id, lotOrSerial, qty: 1}),
  );
  await production.postTransaction({
    type: 'output',
    refId: completedOrder.id,
    lines: [shippedLine, stockedLine].map(line => ({
      ...line,
      toBinId: pump.binId,
    })),
    completesStage: true,
  });
  const salesOrder = await demo.fixtures.createSalesOrder(
    [{itemId: pump.id, qtyOrdered: 1}],
    {
      customerId: demo.customers['Kettle River Marina'].id,
    },
  );
  await demo.fixtures.shipOrder(
    salesOrder,
    [{...shippedLine, fromBinId: pump.binId}],
    {trackingNo: '1Z4F92X70341190317'},
  );

  const startedOrder = await releaseWorkOrder(items['ROT-200'], 4, {
    dueDate: getDate(2),
  });
  await issueComponents(startedOrder, startedOrder.components.slice(0, 2));
  await releaseWorkOrder(pump, 4, {dueDate: getDate(8)});
  await releaseWorkOrder(items['KIT-200'], 12, {
    dueDate: getDate(21),
    isBackflushed: true,
  });
  await manager.post('/work-orders', {
    itemId: pump.id,
    qtyPlanned: 10,
    dueDate: getDate(35),
    note: 'Stock for the spring season.',
  });
}
