import {forEachAsync, range, uniq} from 'es-toolkit';

const OPEN_ORDER_COUNT = 12;

function createOfficeClient(simulation, warehouse) {
  const session = {
    token: simulation.backend.manager.token,
    selectedWarehouseId: warehouse.id,
  };
  const sendRequest = (...args) => simulation.tryRequest(session, ...args);
  return {
    sendRequest,
    listRecords: async url => (await sendRequest('GET', url))?.data ?? [],
  };
}

async function replenishOrders({company, random}, {sendRequest}) {
  const drawLines = (maxQty, fields) =>
    uniq(
      range(random.drawInteger(1, 3)).map(() =>
        random.drawElement(company.items),
      ),
    ).map(item => ({
      itemId: item.id,
      qtyOrdered: random.drawInteger(
        2,
        item.tracking === 'serial' ? 4 : maxQty,
      ),
      ...fields,
    }));
  const orderTypes = [
    {
      path: '/purchase-orders',
      action: 'open',
      buildOrder: () => ({
        supplierId: random.drawElement(company.suppliers).id,
        lines: drawLines(40, {unitCost: random.drawInteger(1, 99_999) / 1000}),
      }),
    },
    {
      path: '/sales-orders',
      buildOrder: () => ({
        customerId: random.drawElement(company.customers).id,
        lines: drawLines(6),
      }),
    },
    {
      path: '/work-orders',
      action: 'release',
      buildOrder: () => ({
        itemId: random.drawElement(company.products).id,
        qtyPlanned: 12,
      }),
    },
  ];
  async function replenishType({path, action, buildOrder}) {
    const page = await sendRequest(
      'GET',
      `${path}?status=open&limit=${OPEN_ORDER_COUNT}`,
    );
    await forEachAsync(
      range(page ? OPEN_ORDER_COUNT - page.data.length : 0),
      async () => {
        const order = await sendRequest('POST', path, buildOrder());
        if (order && action) {
          await sendRequest('POST', `${path}/${order.id}/${action}`);
        }
      },
    );
  }
  await forEachAsync(orderTypes, replenishType);
}

/** Changes records that devices are working on. */
async function editRecords(
  {company, random},
  warehouse,
  {sendRequest, listRecords},
) {
  const [path, status, action] = random.drawElement([
    ['/sales-orders', 'picking', 'cancel'],
    ['/purchase-orders', 'partial', 'close'],
  ]);
  const [order] = await listRecords(`${path}?status=${status}&limit=1`);
  if (order) {
    await sendRequest('POST', `${path}/${order.id}/${action}`);
  }
  const [url, field] = random.drawElement([
    [`/items/${random.drawElement(company.items).id}`, 'name'],
    [`/bins/${random.drawElement(warehouse.bins).id}`, 'code'],
    [`/customers/${random.drawElement(company.customers).id}`, 'name'],
    [`/suppliers/${random.drawElement(company.suppliers).id}`, 'name'],
  ]);
  const record = await sendRequest('GET', url);
  if (record) {
    await sendRequest('PATCH', url, {
      version: record.version,
      [field]: `RENAMED-${random.drawInteger(1, 1e9)}`,
    });
  }
}

/** Sets a reorder point near an item's stock, so that later work adds it to or removes it from the shortfall list. */
async function reviewShortfalls({company, random}, {sendRequest}) {
  const url = `/items/${random.drawElement(company.items).id}`;
  const item = await sendRequest('GET', url);
  if (item) {
    await sendRequest('PATCH', url, {
      version: item.version,
      reorderPoint: item.onHand,
    });
  }
  await sendRequest('GET', '/planning');
}

export async function decideApprovals(simulation, warehouse) {
  const {sendRequest, listRecords} = createOfficeClient(simulation, warehouse);
  for (const {id} of await listRecords('/stock-txns?status=held')) {
    if (
      simulation.random.drawBoolean(0.7) &&
      (await sendRequest('POST', `/stock-txns/${id}/approve`))
    ) {
      simulation.countEvent('approval');
    } else if (await sendRequest('POST', `/stock-txns/${id}/decline`)) {
      simulation.countEvent('decline');
    }
  }
}

/** Does a manager's online work in `warehouse` once. */
export async function runOfficeWork(simulation, warehouse) {
  const client = createOfficeClient(simulation, warehouse);
  await decideApprovals(simulation, warehouse);
  await replenishOrders(simulation, client);
  if (simulation.random.drawBoolean(0.4)) {
    await editRecords(simulation, warehouse, client);
  }
  await reviewShortfalls(simulation, client);
  warehouse.recentTransactionIds = (
    await client.listRecords('/stock-txns?limit=20')
  ).map(({id}) => id);
}
