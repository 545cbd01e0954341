/** Returns functions that sell serials and take them in. */
export function createWarrantyFixtures({manager, fixtures}) {
  /** Stocks and ships `serial`, and returns `{itemId, serial, item, bin, order}`. `header` has the order's fields. */
  async function sellUnit(
    serial,
    {item: givenItem, bin: givenBin, shippedAt, ...header} = {},
  ) {
    const item =
      givenItem ??
      (await fixtures.createItem({
        tracking: 'serial',
        warrantyMonths: 12,
        unitCost: 200,
        unitPrice: 500,
      }));
    const bin = givenBin ?? (await fixtures.createBin());
    const itemId = item.id;
    await fixtures.addStock(item, bin, 1, {lotOrSerial: serial});
    const order = await fixtures.shipOrder(
      await fixtures.createSalesOrder([{itemId, qtyOrdered: 1}], header),
      [{itemId, lotOrSerial: serial, fromBinId: bin.id, qty: 1}],
      {createdAt: shippedAt},
    );
    return {itemId, serial, item, bin, order};
  }

  const openClaim = ({itemId, serial}, overrides) =>
    manager.post('/warranty-claims', {
      itemId,
      serial,
      note: 'Does not start',
      ...overrides,
    });

  return {sellUnit, openClaim};
}
