import Big from 'big.js';

export const CASE_QTY = 24;

export function createPurchaseActions({
  manager,
  fixtures,
  random: {drawInteger, drawElement},
  bin,
  parts,
  books,
  billedAmounts,
  queues,
  freeQtys,
  addFreeQty,
  drawMoney,
  getTime,
  postWork,
  createQueueAction,
}) {
  async function receiveGoods(date, {order, item, qty, cost, billedAmount}) {
    await postWork(date, {
      type: 'receipt',
      refId: order.id,
      itemId: item.id,
      toBinId: bin.id,
      qty,
    });

    billedAmounts.push([order.number, billedAmount]);
    addFreeQty(item, qty);
    return books.bookArrival({
      time: getTime(date),
      itemId: item.id,
      account: 'goodsReceived',
      qty,
      amount: cost,
    });
  }

  return {
    async buyUnits(date) {
      const [item, qty, unitCost] = [
        drawElement(parts),
        drawInteger(10, 40),
        drawMoney(),
      ];
      const order = await fixtures.createPurchaseOrder([
        {itemId: item.id, qtyOrdered: qty, unitCost},
      ]);
      const cost = Big(unitCost).times(qty);
      const movement = await receiveGoods(date, {
        order,
        item,
        qty,
        cost,
        billedAmount: cost,
      });
      queues.receipts.push({order, item, unitCost, movement});
    },

    async buyPacks(date) {
      const [item, packCount, packCost, freightAmount] = [
        drawElement(parts),
        drawInteger(1, 3),
        drawMoney(),
        drawMoney(),
      ];
      const order = await fixtures.createPurchaseOrder(
        [{itemId: item.id, packName: 'Case', packCount, packCost}],
        {freightAmount},
      );
      const qty = drawInteger(1, packCount * CASE_QTY - 1);
      const value = Big(packCost).times(qty).div(CASE_QTY);
      const [cost, total] = [value.round(4), Big(packCost).times(packCount)];
      await receiveGoods(date, {
        order,
        item,
        qty,
        cost,
        billedAmount: value.round(2).plus(freightAmount),
      });
      queues.deliveries.push({
        order,
        item,
        qty: packCount * CASE_QTY - qty,
        cost: total.minus(cost),
        billedAmount: total.minus(value.round(2)),
      });
    },

    receiveRemainder: createQueueAction('deliveries', receiveGoods),

    correctReceipt: createQueueAction(
      'receipts',
      async (date, {order, item, movement}) => {
        const [entry] = (
          await manager.get(`/purchase-orders/${order.id}/receipt-lines`)
        ).data;
        const [extraQty, unitCost] = [drawInteger(0, 1), drawMoney()];
        const qty = movement.qty + extraQty;
        await manager.postTransaction({
          type: 'receiptCorrection',
          refId: entry.txnId,
          entryId: entry.id,
          reason: 'As billed',
          qty,
          unitCost,
        });
        // A correction is made online, so it is never late.
        const {amount} = books.bookCorrection(movement, {
          time: new Date().toISOString(),
          qty,
          value: Big(unitCost).times(qty),
        });
        billedAmounts.push([order.number, amount]);
        addFreeQty(item, extraQty);
      },
    ),

    returnToSupplier: createQueueAction(
      'receipts',
      async (date, {order, item, unitCost}) => {
        const qty = Math.min(drawInteger(1, 5), freeQtys.get(item));
        if (qty === 0) {
          return false;
        }
        await postWork(date, {
          type: 'return',
          refType: 'purchaseOrder',
          refId: order.id,
          reason: 'Faulty',
          itemId: item.id,
          fromBinId: bin.id,
          qty,
        });
        const amount = Big(unitCost).times(-qty);
        books.bookDeparture({
          time: getTime(date),
          itemId: item.id,
          account: 'goodsReceived',
          qty,
          amount,
        });
        billedAmounts.push([order.number, amount]);
        addFreeQty(item, -qty);
      },
    ),
  };
}
