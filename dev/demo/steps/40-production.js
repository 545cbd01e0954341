import {createProductionFixtures} from '../../testing/productionFixtures.js';

const ROTOR = {'SFT-025': 1, 'IMP-120': 1, 'BRG-6205': 2, 'SEL-025': 1};
const KIT = {'SEL-025': 1, 'GSK-200': 1, 'BRG-6205': 2};
const FIRST_PUMP = {
  'CAS-200': 1,
  'ROT-200': 1,
  'MTR-750': 1,
  'GSK-200': 1,
  'BLT-M8-40': 6,
  'NUT-M8': 6,
};
const PUMP = {...FIRST_PUMP, 'BLT-M8-40': 8, 'NUT-M8': 8, 'WSH-M8': 8};

export default async function loadProduction(demo) {
  const {items, getDate} = demo;
  const {manager, production} = demo.clients;
  const {draftBom, releaseBom, releaseWorkOrder} =
    createProductionFixtures(manager);
  const pump = items['PMP-200'];
  const listComponents = qtyBySku =>
    Object.entries(qtyBySku).map(([sku, qty]) => [items[sku], qty]);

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

  await releaseBom(items['ROT-200'], listComponents(ROTOR));
  await releaseBom(items['KIT-200'], listComponents(KIT));
  await draftBom(items['KIT-200'], listComponents({...KIT, 'SEA-050': 1}), {
    note: 'Dealers asked for sealant in the kit.',
  });
  await releaseBom(pump, listComponents(FIRST_PUMP));
  await releaseBom(pump, listComponents(PUMP), {
    note: 'Eight casing bolts with washers, for the higher pressure rating.',
  });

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
