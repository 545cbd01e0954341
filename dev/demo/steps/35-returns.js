/** Leaves one returned kit in quarantine, and one purchase order reopened by a return. */
export default async function loadReturns(demo) {
  const {fixtures, items, suppliers, salesOrders} = demo;
  const {operator} = demo.clients;
  await operator.postTransaction({
    type: 'return',
    refType: 'salesOrder',
    refId: salesOrders.shipped.id,
    reason: 'Not needed',
    itemId: items['KIT-200'].id,
    qty: 1,
  });

  const {id: itemId, binId} = items['GSK-200'];
  const order = await fixtures.createPurchaseOrder(
    [{itemId, qtyOrdered: 40, dueDate: demo.getDate(12)}],
    {
      supplierId: suppliers['Lakeside Rubber'].id,
    },
  );
  const reference = {refType: 'purchaseOrder', refId: order.id, itemId};
  await operator.postTransaction({
    ...reference,
    type: 'receipt',
    toBinId: binId,
    qty: 40,
  });
  await operator.postTransaction({
    ...reference,
    type: 'return',
    reason: 'Damaged',
    fromBinId: binId,
    qty: 6,
  });
}
