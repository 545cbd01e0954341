/** Returns functions that post work at noon UTC on a `date`, by default now. */
export function createDatedFixtures({manager, fixtures}) {
  const getTime = date => date && `${date}T12:00:00Z`;
  const postOnDate = (date, transaction) =>
    manager.postTransaction({createdAt: getTime(date), ...transaction});

  return {
    postOnDate,

    /** Receives `qty` on a new purchase order with the fields `line`. */
    async receiveStock(date, item, bin, {qty, supplierId, ...line}) {
      const {warehouseId} = bin;
      const order = await fixtures.createPurchaseOrder(
        [{itemId: item.id, qtyOrdered: qty, ...line}],
        {warehouseId, ...(supplierId && {supplierId})},
      );
      return postOnDate(date, {
        type: 'receipt',
        warehouseId,
        refId: order.id,
        itemId: item.id,
        toBinId: bin.id,
        qty,
      });
    },

    /** Ships `qty` on a new sales order with the fields `header`. */
    async sellStock(
      date,
      item,
      bin,
      {qty, qtyOrdered = qty, unitPrice = 0, ...header},
    ) {
      const order = await fixtures.createSalesOrder(
        [{itemId: item.id, qtyOrdered, unitPrice}],
        header,
      );
      return fixtures.shipOrder(
        order,
        [{itemId: item.id, fromBinId: bin.id, qty}],
        {createdAt: getTime(date)},
      );
    },

    /** Returns the `fields` of each row of a list. */
    async listFields(path, fields, client = manager) {
      const {data} = await client.get(path);
      return data.map(row => fields.map(field => row[field]));
    },
  };
}
