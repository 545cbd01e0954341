// Each price is [sku, from quantity, unit price].
const DEALER_PRICES = [
  ['TAP-012', 1, 1.1],
  ['TAP-012', 240, 0.95],
  ['HOS-200', 1, 24],
  ['HOS-200', 10, 22],
  ['PMP-200', 1, 575],
];

export default async function loadPricing({
  clients: {manager, sales},
  items,
  suppliers,
  getDate,
}) {
  const supplierUrl = `/suppliers/${suppliers['Prairie Chemical'].id}`;
  const {version} = await manager.get(supplierUrl);
  const {id: supplierId} = await manager.patch(supplierUrl, {
    version,
    paymentDays: 30,
  });
  const taxCode = await manager.post('/tax-codes', {
    name: 'Sales tax',
    ratePct: 6.875,
    accountingName: 'Tax on Sales',
  });
  const tape = await manager.post('/items', {
    sku: 'TAP-012',
    name: 'Thread tape 12 mm',
    unitCost: 0.4167,
    unitPrice: 1.25,
    supplierId,
    packs: [{name: 'Case', qty: 24, barcode: 'TAP-012-C24'}],
    purchasePackName: 'Case',
    salesPackName: 'Case',
  });
  const service = await manager.post('/items', {
    sku: 'SRV-FIT',
    name: 'On-site installation',
    kind: 'service',
    uom: 'HR',
    unitPrice: 85,
  });
  const priceList = await manager.post('/price-lists', {
    name: 'Dealers',
    prices: DEALER_PRICES.map(([sku, minQty, unitPrice]) => ({
      itemId: (items[sku] ?? tape).id,
      minQty,
      unitPrice,
    })),
  });
  const customer = await manager.post('/customers', {
    name: 'Zumbro Farm Supply',
    email: 'office@zumbro-farm-supply.example',
    address: {
      line1: '64 Elevator Street',
      city: 'Zumbrota',
      region: 'MN',
      postalCode: '55992',
      country: 'US',
    },
    taxCodeId: taxCode.id,
    priceListId: priceList.id,
    paymentDays: 30,
  });
  await sales.post('/quotes', {
    customerId: customer.id,
    validUntil: getDate(21),
    freightAmount: 45,
    lines: [
      {itemId: items['PMP-200'].id, qty: 2, lineDiscountPct: 5},
      {itemId: items['HOS-200'].id, qty: 10},
      {itemId: tape.id, packCount: 10},
      {itemId: service.id, qty: 3},
    ],
  });
  await manager.post('/purchase-orders', {
    supplierId,
    freightAmount: 18,
    lines: [{itemId: tape.id, packCount: 40, dueDate: getDate(10)}],
  });
}
