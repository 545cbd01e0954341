/** Returns functions that create uniquely named test records through the manager's API client. */
export function createFixtures(manager) {
  let recordCount = 0;
  const createCode = prefix =>
    `${prefix}-${String((recordCount += 1)).padStart(3, '0')}`;

  const fixtures = {
    createItem(overrides) {
      const sku = overrides?.sku ?? createCode('ITEM');
      return manager.post('/items', {sku, name: `Part ${sku}`, ...overrides});
    },
    createBin: overrides =>
      manager.post('/bins', {code: createCode('BIN'), ...overrides}),
    createCustomer: overrides =>
      manager.post('/customers', {name: createCode('Customer'), ...overrides}),
    createSupplier: overrides =>
      manager.post('/suppliers', {name: createCode('Supplier'), ...overrides}),
    createWarehouse: overrides =>
      manager.post('/warehouses', {
        name: createCode('Warehouse'),
        timeZone: 'UTC',
        ...overrides,
      }),

    getBin: async code =>
      (await manager.get(`/bins?code=${encodeURIComponent(code)}`)).data[0],
    getOnHand: async item => (await manager.get(`/items/${item.id}`)).onHand,

    /** Returns `{binCode: qty}`, with keys of the form `binCode/lotOrSerial` for tracked stock. */
    async getBalances(item) {
      const {balances} = await manager.get(`/items/${item.id}`);
      return Object.fromEntries(
        balances.map(({binCode, lotOrSerial, qty}) => [
          lotOrSerial ? `${binCode}/${lotOrSerial}` : binCode,
          qty,
        ]),
      );
    },

    addStock: (item, bin, qty, overrides) =>
      manager.postTransaction({
        type: 'adjust',
        reason: 'Opening stock',
        warehouseId: bin.warehouseId,
        itemId: item.id,
        toBinId: bin.id,
        qty,
        ...overrides,
      }),

    /** Creates and opens a purchase order. */
    async createPurchaseOrder(lines, overrides) {
      const supplierId =
        overrides?.supplierId ?? (await fixtures.createSupplier()).id;
      const order = await manager.post('/purchase-orders', {
        supplierId,
        lines,
        ...overrides,
      });
      return manager.post(`/purchase-orders/${order.id}/open`);
    },

    async createSalesOrder(lines, overrides) {
      const customerId =
        overrides?.customerId ?? (await fixtures.createCustomer()).id;
      return manager.post('/sales-orders', {customerId, lines, ...overrides});
    },

    /** Picks `lines` and packs them into one carton. Order lines left short get a reason. */
    async pickAndPack(order, lines) {
      const stage = {refId: order.id, lines, completesStage: true};
      const shortReasons = order.lines.map(({itemId}) => ({
        itemId,
        reason: 'Not enough in stock',
      }));
      await manager.postTransaction({type: 'pick', shortReasons, ...stage});
      await manager.postTransaction({
        type: 'pack',
        carton: {id: crypto.randomUUID(), weightKg: 2.5},
        ...stage,
      });
    },

    async shipOrder(order, lines, overrides) {
      await fixtures.pickAndPack(order, lines);
      await manager.postTransaction({
        type: 'shipment',
        refId: order.id,
        carrier: 'UPS',
        trackingNo: createCode('1Z'),
        ...overrides,
      });
      return manager.get(`/sales-orders/${order.id}`);
    },
  };
  return fixtures;
}
