import Big from 'big.js';
import {createProductionFixtures} from '../productionFixtures.js';
import {createTransferFixtures} from '../transferFixtures.js';
import ReferenceBooks from './ReferenceBooks.js';

const CASE_QTY = 24;
const TAX_RATE_PCT = 8.875;

/**
 * Returns `actions` that each post random work of a `date` through the API, and add what it should cause to `books`,
 * `documents` and `billedAmounts`. An action returns false when it has nothing to work on.
 */
export async function createTradingCompany(backend, random) {
  const {manager, fixtures} = backend;
  const {drawInteger, drawBoolean, drawElement} = random;
  const production = createProductionFixtures(manager);
  const transfers = await createTransferFixtures(backend);
  const bin = await fixtures.createBin();
  const createItem = () =>
    fixtures.createItem({packs: [{name: 'Case', qty: CASE_QTY}]});
  const parts = [await createItem(), await createItem()];
  const product = await createItem();
  await production.releaseBom(
    product,
    parts.map(part => [part, 2]),
  );
  const taxCode = await manager.post('/tax-codes', {
    name: 'City',
    ratePct: TAX_RATE_PCT,
  });
  const customer = await fixtures.createCustomer({taxCodeId: taxCode.id});

  const books = new ReferenceBooks();
  const [documents, billedAmounts] = [[], []];
  const queues = {
    deliveries: [],
    receipts: [],
    backorders: [],
    shipments: [],
    transfers: [],
  };
  // What `bin` holds beyond the quantity of backorders.
  const freeQtys = new Map([...parts, product].map(item => [item, 0]));
  const addFreeQty = (item, qty) =>
    freeQtys.set(item, freeQtys.get(item) + qty);
  const drawStockedItem = minQty =>
    drawElement(
      [...freeQtys.keys()].filter(item => freeQtys.get(item) >= minQty),
    );
  const drawMoney = () => drawInteger(100, 4000) / 100;
  const getTime = date => `${date}T12:00:00Z`;
  const postWork = (date, transaction) =>
    manager.postTransaction({createdAt: getTime(date), ...transaction});
  const createQueueAction = (name, action) => date =>
    queues[name].length > 0 && action(date, queues[name].shift());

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

  const actions = {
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
  return {actions, books, documents, billedAmounts};
}
