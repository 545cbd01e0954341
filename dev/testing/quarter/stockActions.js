import Big from 'big.js';

export function createStockActions({
  production,
  transfers,
  random: {drawInteger},
  bin,
  parts,
  product,
  books,
  queues,
  freeQtys,
  addFreeQty,
  drawStockedItem,
  getTime,
  postWork,
  createQueueAction,
}) {
  return {
    async buildProduct(date) {
      const qty = drawInteger(2, 5);
      if (parts.some(part => freeQtys.get(part) < 2 * qty)) {
        return false;
      }
      const {id: refId} = await production.releaseWorkOrder(product, qty);
      const account = 'workInProgress';
      let cost = Big(0);
      for (const part of parts) {
        await postWork(date, {
          type: 'issue',
          refId,
          itemId: part.id,
          fromBinId: bin.id,
          qty: 2 * qty,
        });
        cost = cost.minus(
          books.bookDeparture({
            time: getTime(date),
            itemId: part.id,
            account,
            qty: 2 * qty,
          }).amount,
        );
        addFreeQty(part, -2 * qty);
      }
      await postWork(date, {
        type: 'output',
        refId,
        itemId: product.id,
        toBinId: bin.id,
        qty,
        completesStage: true,
      });
      books.bookArrival({
        time: getTime(date),
        itemId: product.id,
        account,
        qty,
        amount: cost,
      });
      addFreeQty(product, qty);
    },

    async sendTransfer(date) {
      const qty = drawInteger(1, 6);
      const item = drawStockedItem(qty);
      if (!item) {
        return false;
      }
      const {id: refId} = await transfers.createTransfer([[item, qty]]);
      const line = {refId, itemId: item.id, qty};
      await postWork(date, {type: 'transferOut', fromBinId: bin.id, ...line});
      queues.transfers.push(line);
      addFreeQty(item, -qty);
    },

    receiveTransfer: createQueueAction('transfers', (date, line) =>
      postWork(date, {
        type: 'transferIn',
        warehouseId: transfers.depot.id,
        ...line,
      }),
    ),
  };
}
