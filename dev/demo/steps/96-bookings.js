const RENTAL_FIELDS_BY_SKU = {
  'GEN-3K': {dayRate: 65, weekRate: 240, monthRate: 680, turnaroundDays: 1},
  'PMP-200': {dayRate: 40, weekRate: 150, monthRate: 400},
};

// Each booking is [customer name, days until the first day, days until the last, deposit, quantities by SKU].
const BOOKINGS = [
  ['Kettle River Marina', 0, 3, 200, {'GEN-3K': 1, 'PMP-200': 1}],
  ['Oakes Civil Contractors', 6, 14, 500, {'GEN-3K': 2}],
  ['Three Pines Dairy', 5, 11, null, {'PMP-200': 2}],
  ['Cedar Valley Irrigation', 17, 44, 300, {'PMP-200': 3}],
];

// Each subscription is [customer name, days until the first day, months per period, serial].
const SUBSCRIPTIONS = [
  ['Oakes Civil Contractors', -12, 1, 'GEN-3K-1001'],
  ['Three Pines Dairy', -3, 3, null],
  ['Cedar Valley Irrigation', 9, 12, null],
];

export default async function loadBookings({
  clients: {manager, rental, sales},
  items,
  customers,
  getDate,
}) {
  for (const [sku, fields] of Object.entries(RENTAL_FIELDS_BY_SKU)) {
    const url = `/items/${items[sku].id}`;
    await manager.patch(url, {
      version: (await manager.get(url)).version,
      ...fields,
    });
  }
  for (const [
    customerName,
    startOffset,
    endOffset,
    depositAmount,
    quantities,
  ] of BOOKINGS) {
    await rental.post('/rental-bookings', {
      customerId: customers[customerName].id,
      startDate: getDate(startOffset),
      endDate: getDate(endOffset),
      depositAmount,
      lines: Object.entries(quantities).map(([sku, qty]) => ({
        itemId: items[sku].id,
        qty,
      })),
    });
  }

  const servicePlan = await manager.post('/items', {
    sku: 'SVC-PLAN',
    name: 'Maintenance plan',
    kind: 'service',
    uom: 'MONTH',
    unitPrice: 45,
  });
  for (const [
    customerName,
    startOffset,
    intervalMonths,
    serial,
  ] of SUBSCRIPTIONS) {
    await sales.post('/subscriptions', {
      customerId: customers[customerName].id,
      startDate: getDate(startOffset),
      intervalMonths,
      serial,
      lines: [{itemId: servicePlan.id, qty: intervalMonths}],
    });
  }
}
