/** Returns functions that stock serials, enrol them and build their rental transactions. */
export function createRentalFixtures({manager, fixtures}) {
  return {
    /** Returns the unit with its `item` and `bin`. `overrides` are enrolment fields, or an `item`. */
    async createUnit(serial, {item: givenItem, ...overrides} = {}) {
      const item =
        givenItem ?? (await fixtures.createItem({tracking: 'serial'}));
      const bin = await fixtures.createBin();
      await fixtures.addStock(item, bin, 1, {lotOrSerial: serial});
      const unit = await manager.post('/rental-units', {
        itemId: item.id,
        serial,
        ...overrides,
      });
      return {...unit, item, bin};
    },

    getUnit: ({serial, itemId}) =>
      manager.get(
        `/rental-units/${encodeURIComponent(serial)}${itemId ? `?itemId=${itemId}` : ''}`,
      ),

    buildCheckOut: ({itemId, serial}, customer, overrides) => ({
      type: 'rentalOut',
      itemId,
      lotOrSerial: serial,
      qty: 1,
      customerId: customer.id,
      dueDate: '2999-01-01',
      ...overrides,
    }),

    buildCheckIn: ({itemId, serial}, overrides) => ({
      type: 'rentalIn',
      itemId,
      lotOrSerial: serial,
      qty: 1,
      conditionNote: 'Good',
      ...overrides,
    }),
  };
}
