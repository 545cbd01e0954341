const LONG_NAME =
  'Stainless steel self-priming centrifugal transfer equipment for Donaudampfschifffahrtsgesellschaft';
const LONG_CODE = 'WWX40718293645500918273645ABCDEF0192837465';
const LARGE_QTY = 1_234_567.8912;

/** Gives the `demo` company long names, unbroken codes and large numbers. Returns the new records. */
export async function addLongValues({fixtures, clients: {manager}, getDate}) {
  for (const collection of [
    'items',
    'customers',
    'suppliers',
    'warehouses',
    'users',
  ]) {
    for (const {id, name, version} of (await manager.get(`/${collection}`))
      .data) {
      await manager.patch(`/${collection}/${id}`, {
        version,
        name: `${name} ${LONG_NAME}`,
      });
    }
  }
  const supplier = await fixtures.createSupplier({
    name: `A${LONG_CODE}`,
    email: `${LONG_CODE}@supplier.example`,
  });
  const customer = await fixtures.createCustomer({
    name: `A${LONG_CODE}`,
    externalId: LONG_CODE,
  });
  const bin = await fixtures.createBin({code: `A0${LONG_CODE}`});
  const item = await fixtures.createItem({
    sku: `AA${LONG_CODE}`,
    name: `Adapter ${LONG_NAME}`,
    tracking: 'lot',
    unitCost: 1234.5678,
    unitPrice: 2345.6789,
    reorderPoint: 9_999_999,
    supplierId: supplier.id,
  });
  const lines = [{itemId: item.id, qtyOrdered: LARGE_QTY * 2}];
  const stock = {itemId: item.id, lotOrSerial: `L${LONG_CODE}`, qty: LARGE_QTY};
  const purchaseOrder = await fixtures.createPurchaseOrder(lines, {
    supplierId: supplier.id,
  });
  await manager.postTransaction({
    type: 'receipt',
    refId: purchaseOrder.id,
    lines: [{...stock, toBinId: bin.id, expiryDate: getDate(10)}],
  });
  const salesOrder = await fixtures.createSalesOrder(lines, {
    customerId: customer.id,
    customerReference: LONG_CODE,
    dueDate: getDate(-1),
  });
  return {
    item,
    bin,
    supplier,
    customer,
    purchaseOrder,
    salesOrder,
    lotOrSerial: stock.lotOrSerial,
  };
}
