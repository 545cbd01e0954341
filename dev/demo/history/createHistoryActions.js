import {pick} from 'es-toolkit';
import {createProductionFixtures} from '../../testing/productionFixtures.js';
import {createStockLines} from './createStockLines.js';

const FREIGHT_BY_SUPPLIER = {'Ironwood Castings': 85};

/** Returns a function for each `action` of `planHistory`. They keep the created records on the event's subject. */
export function createHistoryActions(demo) {
  const {
    fixtures,
    items,
    getDate,
    clients: {manager, operator, production, sales},
  } = demo;
  const {listInboundLines, listOutboundLines} = createStockLines(demo);
  const listOrderLines = (quantities, fields) =>
    quantities.map(([sku, qtyOrdered]) => ({
      itemId: items[sku].id,
      qtyOrdered,
      ...fields,
    }));
  let shipmentCount = 0;

  async function shipQuantities(sale, order, quantities) {
    sale.lines = listOutboundLines(quantities);
    sale.order = await fixtures.shipOrder(order, sale.lines, {
      trackingNo: `1Z4F92X703${40_100_000 + 1733 * (shipmentCount += 1)}`,
    });
  }

  return {
    async createPurchaseOrder(purchase) {
      purchase.order = await fixtures.createPurchaseOrder(
        listOrderLines(purchase.quantities, {
          dueDate: getDate(purchase.dueDayOffset),
        }),
        {supplierId: demo.suppliers[purchase.supplierName].id},
      );
    },

    async receiveGoods({order, quantities, supplierName}) {
      const {id} = await operator.postTransaction({
        type: 'receipt',
        refId: order.id,
        lines: listInboundLines(quantities),
      });
      const amount = FREIGHT_BY_SUPPLIER[supplierName];
      if (amount) {
        await manager.post('/landed-costs', {
          id: crypto.randomUUID(),
          receiptIds: [id],
          amount,
          reason: 'Pallet freight',
        });
      }
    },

    async buildProduct({sku, qty, dueDayOffset}) {
      const {id: refId, components} = await createProductionFixtures(
        manager,
      ).releaseWorkOrder(items[sku], qty, {dueDate: getDate(dueDayOffset)});
      await production.postTransaction({
        type: 'issue',
        refId,
        lines: listOutboundLines(
          components.map(component => [component.sku, component.qtyRequired]),
        ),
      });
      await production.postTransaction({
        type: 'output',
        refId,
        lines: listInboundLines([[sku, qty]]),
        completesStage: true,
      });
    },

    async createSalesOrder(sale) {
      sale.order = await sales.post('/sales-orders', {
        ...pick(sale, ['freightAmount', 'discountPct']),
        customerId: demo.customers[sale.customerName].id,
        dueDate: getDate(sale.dayOffset),
        lines: listOrderLines(sale.quantities),
      });
    },

    /** A short order lacks one unit of its first line. */
    shipOrder: sale =>
      shipQuantities(
        sale,
        sale.order,
        sale.quantities.map(([sku, qty], index) => [
          sku,
          sale.isShort && index === 0 ? qty - 1 : qty,
        ]),
      ),

    async shipBackorder(sale) {
      const backorder = await manager.get(
        `/sales-orders/${sale.order.backorderId}`,
      );
      await shipQuantities(
        sale,
        backorder,
        backorder.lines.map(line => [line.sku, line.qtyOrdered]),
      );
    },

    async returnGoods({order, lines}) {
      const line = {
        ...pick(lines.at(-1), ['itemId', 'lotOrSerial']),
        qty: 1,
        reason: 'Damaged',
      };
      await operator.postTransaction({
        type: 'return',
        refType: 'salesOrder',
        refId: order.id,
        ...line,
      });
      await manager.postTransaction({
        type: 'adjust',
        fromBinId: (await fixtures.getBin('QUARANTINE')).id,
        ...line,
      });
    },
  };
}
