import Big from 'big.js';

export const TAX_RATE_PCT = 8.875;

export function createSalesActions({
  manager,
  fixtures,
  random: {drawInteger, drawBoolean, drawElement},
  bin,
  customer,
  books,
  documents,
  queues,
  addFreeQty,
  drawStockedItem,
  drawMoney,
  getTime,
  postWork,
  createQueueAction,
}) {
  function addDocument(date, kind, total, freightAmount, taxAmount) {
    documents.push({
      kind,
      invoiceDate: books.getBookingDate(date),
      total: total.toNumber(),
      freightAmount,
      taxAmount: taxAmount.toNumber(),
      grandTotal: total.plus(freightAmount).plus(taxAmount).toNumber(),
    });
  }

  const getTax = amount => amount.times(TAX_RATE_PCT).div(100).round(2);

  /** An invoice charges what the order has shipped so far, less what its earlier invoices charged. */
  async function shipGoods(date, sale) {
    const {orderId, item, netPrice, freightAmount, priorQty, openQty} = sale;
    const qty = drawBoolean() ? openQty : drawInteger(1, openQty);
    const {backorderId} = await fixtures.shipOrder(
      await manager.get(`/sales-orders/${orderId}`),
      [{itemId: item.id, fromBinId: bin.id, qty}],
      {createdAt: getTime(date)},
    );
    const cost = books
      .bookDeparture({
        time: getTime(date),
        itemId: item.id,
        account: 'costOfGoodsSold',
        qty,
      })
      .amount.neg();
    const [priorTotal, total] = [priorQty, priorQty + qty].map(shippedQty =>
      netPrice.times(shippedQty).round(2),
    );
    addDocument(
      date,
      'invoice',
      total.minus(priorTotal),
      priorQty ? 0 : freightAmount,
      getTax(total.plus(freightAmount)).minus(
        priorQty ? getTax(priorTotal.plus(freightAmount)) : 0,
      ),
    );
    if (qty < openQty) {
      queues.backorders.push({
        ...sale,
        orderId: backorderId,
        priorQty: priorQty + qty,
        openQty: openQty - qty,
      });
    }
    if (qty > 1) {
      queues.shipments.push({...sale, shippedQty: qty, cost});
    }
  }

  return {
    async sellGoods(date) {
      const openQty = drawInteger(2, 12);
      const item = drawStockedItem(openQty);
      if (!item) {
        return false;
      }
      const [unitPrice, discountPct, freightAmount] = [
        drawInteger(1000, 90_000) / 1000,
        drawElement([0, 7.5]),
        drawMoney(),
      ];
      const {id: orderId} = await fixtures.createSalesOrder(
        [{itemId: item.id, qtyOrdered: openQty, unitPrice}],
        {customerId: customer.id, discountPct, freightAmount},
      );
      addFreeQty(item, -openQty);
      const netPrice = Big(unitPrice)
        .times(100 - discountPct)
        .div(100);
      await shipGoods(date, {
        orderId,
        item,
        netPrice,
        freightAmount,
        priorQty: 0,
        openQty,
      });
    },

    shipBackorder: createQueueAction('backorders', shipGoods),

    returnFromCustomer: createQueueAction(
      'shipments',
      async (date, {orderId, item, netPrice, shippedQty, cost}) => {
        const qty = drawInteger(1, shippedQty - 1);
        await postWork(date, {
          type: 'return',
          refType: 'salesOrder',
          refId: orderId,
          reason: 'Unused',
          itemId: item.id,
          qty,
        });
        books.bookArrival({
          time: getTime(date),
          itemId: item.id,
          account: 'costOfGoodsSold',
          qty,
          amount: cost.times(qty).div(shippedQty).round(4),
        });
        const total = netPrice.times(qty).round(2);
        addDocument(date, 'creditNote', total, 0, getTax(total));
      },
    ),
  };
}
