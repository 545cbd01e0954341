/** Returns `openReceipt`, which opens the Receive screen of a new order for one new item. */
export function createReceiptOpener({openApp, manager, fixtures}) {
  return async function openReceipt(role, itemFields, qtyOrdered) {
    const item = await fixtures.createItem(itemFields);
    const order = await fixtures.createPurchaseOrder([
      {itemId: item.id, qtyOrdered},
    ]);
    const app = await openApp(role);
    await app.openTile('Receive');
    await app.scanCodes(order.number);
    await app.waitForText('Scan an item');
    return {
      app,
      item,
      readOrder: () => manager.get(`/purchase-orders/${order.id}`),
    };
  };
}
