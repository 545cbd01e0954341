// SKU, opening quantity and reorder point in the second warehouse
const DEPOT_STOCK = [
  ['SEL-025', 40, 10],
  ['STR-110', 18, 4],
  ['GRS-400', 16, 4],
  ['GSK-200', 2, 12],
];

export default async function loadTransfers({
  clients: {manager},
  fixtures,
  items,
  getDate,
}) {
  const {warehouseId: northId} = manager.user;
  const {timeZone} = await manager.get(`/warehouses/${northId}`);
  const {id: warehouseId} = await fixtures.createWarehouse({
    name: 'Rochester depot',
    timeZone,
    address: {
      line1: '2150 Valleyhigh Drive',
      city: 'Rochester',
      region: 'MN',
      postalCode: '55901',
      country: 'US',
    },
  });
  const linesBySku = {};
  for (const [index, [sku, qty, reorderPoint]] of DEPOT_STOCK.entries()) {
    const item = items[sku];
    const bin = await fixtures.createBin({
      warehouseId,
      code: `R-0${index + 1}-1`,
    });
    const lotOrSerial = item.tracking === 'lot' ? 'L3107' : null;
    await fixtures.addStock(item, bin, qty, {
      lotOrSerial,
      expiryDate: lotOrSerial && getDate(300),
    });
    await manager.put(`/items/${item.id}/warehouses/${warehouseId}`, {
      reorderPoint,
      maxQty: reorderPoint * 2,
    });
    linesBySku[sku] = {itemId: item.id, lotOrSerial, fromBinId: bin.id, qty: 6};
  }

  const lines = [linesBySku['STR-110'], linesBySku['GRS-400']];
  const {id: refId} = await manager.post('/transfer-orders', {
    warehouseId,
    toWarehouseId: northId,
    dueDate: getDate(1),
    lines: lines.map(({itemId, qty}) => ({itemId, qtyOrdered: qty})),
  });
  await manager.postTransaction({
    type: 'transferOut',
    warehouseId,
    refId,
    lines,
  });
  await manager.post('/transfer-orders', {
    toWarehouseId: warehouseId,
    dueDate: getDate(3),
    note: 'With the Thursday van.',
    lines: [
      {itemId: items['GSK-200'].id, qtyOrdered: 10},
      {itemId: items['CPL-040'].id, qtyOrdered: 8},
    ],
  });
}
