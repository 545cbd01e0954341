import {forEachAsync, range, remove, uniq} from 'es-toolkit';
import {getToteLocation} from '../floor/totes.js';

const OPEN_ORDER_COUNT = 20;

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
export async function manageOrders(office) {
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
