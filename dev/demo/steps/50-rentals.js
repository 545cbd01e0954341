// Each unit is [sku, serial suffix, days until the warranty ends, days until the subscription ends].
const UNITS = [
  ['GEN-3K', 1001, 240, 18],
  ['GEN-3K', 1002, 240, 200],
  ['GEN-3K', 1003, -12, 200],
  ['GEN-3K', 1004, 410, 330],
  ['PMP-200', 1008, 520],
  ['PMP-200', 1009, 520],
  ['PMP-200', 1010, 520],
  ['PMP-200', 1011, 610],
];

// Each check-out is [customer name, type, days until due, serials].
const CHECKOUTS = [
  ['Kettle River Marina', 'rental', -6, ['GEN-3K-1003']],
  ['Oakes Civil Contractors', 'rental', -3, ['GEN-3K-1001']],
  ['Cedar Valley Irrigation', 'rental', 2, ['PMP-200-1008', 'PMP-200-1009']],
  ['Three Pines Dairy', 'warranty', 21, ['PMP-200-1010']],
];

export default async function loadRentals({
  clients: {rental},
  items,
  customers,
  getDate,
}) {
  const units = UNITS.map(
    ([sku, suffix, warrantyOffset, subscriptionOffset]) => ({
      itemId: items[sku].id,
      serial: `${sku}-${suffix}`,
      warrantyEnd: getDate(warrantyOffset),
      subscriptionEnd: subscriptionOffset && getDate(subscriptionOffset),
    }),
  );
  await rental.post('/rental-units/batch', {units});

  const buildLines = serials =>
    units
      .filter(unit => serials.includes(unit.serial))
      .map(unit => ({itemId: unit.itemId, lotOrSerial: unit.serial}));
  for (const [customerName, rentalType, dayOffset, serials] of CHECKOUTS) {
    await rental.postTransaction({
      type: 'rentalOut',
      customerId: customers[customerName].id,
      rentalType,
      dueDate: getDate(dayOffset),
      lines: buildLines(serials),
    });
  }
  await rental.postTransaction({
    type: 'rentalIn',
    conditionNote: 'Recoil starter cord is frayed',
    needsRepair: true,
    lines: buildLines(['GEN-3K-1003']),
  });
}
