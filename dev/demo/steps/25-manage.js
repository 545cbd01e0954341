import {v7 as createUuid} from 'uuid';

/** Leaves the manager a draft purchase order, a receipt to approve and a discard to review. */
export default async function loadManagerWork(demo) {
  const {fixtures, items, suppliers, getDate} = demo;
  const {manager, operator} = demo.clients;
  const supplierId = suppliers['Lakeside Rubber'].id;

  const itemId = items['GSK-200'].id;
  const order = await fixtures.createPurchaseOrder(
    [{itemId, qtyOrdered: 40, dueDate: getDate(0)}],
    {supplierId},
  );
  await operator.postTransaction({
    type: 'receipt',
    refId: order.id,
    itemId,
    qty: 50,
    requestApproval: true,
  });

  await manager.post('/purchase-orders', {
    supplierId,
    note: 'Please deliver to dock 2 before noon.',
    lines: [
      {itemId: items['HOS-600'].id, qtyOrdered: 20, dueDate: getDate(14)},
    ],
  });

  const impossibleMove = {
    id: createUuid(),
    type: 'transfer',
    itemId: items['FLT-SW1'].id,
    fromBinId: items['FLT-SW1'].binId,
    toBinId: items['KIT-200'].binId,
    qty: 8,
  };
  const {body: rejection} = await operator.tryTransaction(impossibleMove);
  await operator.post('/discarded-stock-txns', {
    ...impossibleMove,
    error: rejection.error,
  });
}
