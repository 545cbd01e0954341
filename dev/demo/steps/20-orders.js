// Each order is [partner name, days until due, {sku: quantity}].
const PURCHASE_ORDERS = [
  ['Harbor Fasteners', 0, {'BLT-M8-40': 120, 'NUT-M8': 200, 'CLP-040': 50}],
  ['Northfield Drives', 2, {'MTR-750': 4, 'BRG-6205': 40}],
  ['Prairie Chemical', -2, {'SEA-050': 24, 'GRS-400': 12}],
  ['Ironwood Castings', 9, {'IMP-120': 10, 'VLV-040': 12, 'STR-110': 20}],
];

const SALES_ORDERS = {
  shipped: ['Three Pines Dairy', -3, {'KIT-200': 2, 'HOS-600': 1}],
  packed: ['Kettle River Marina', 0, {'VLV-040': 2, 'CPL-040': 8}],
  packing: [
    'Brandt Well & Septic',
    1,
    {'HOS-200': 6, 'GSK-200': 10, 'KIT-200': 3},
  ],
  open: [
    'Cedar Valley Irrigation',
    1,
    {'CLP-040': 12, 'HOS-200': 6, 'STR-110': 2, 'SEA-050': 4},
  ],
  openWithSerials: ['Oakes Civil Contractors', 4, {'PMP-200': 2, 'HOS-600': 4}],
  openShort: ['Brandt Well & Septic', 6, {'FLT-SW1': 10, 'VLV-040': 4}],
};

export default async function loadOrders(demo) {
  const {
    fixtures,
    items,
    getDate,
    clients: {operator},
  } = demo;
  const buildLines = (qtyBySku, fields) =>
    Object.entries(qtyBySku).map(([sku, qtyOrdered]) => ({
      itemId: items[sku].id,
      qtyOrdered,
      ...fields,
    }));
  const listPickLines = order =>
    order.lines.map(({itemId, sku, qtyOrdered}) => ({
      itemId,
      fromBinId: items[sku].binId,
      qty: qtyOrdered,
    }));

  demo.purchaseOrders = [];
  for (const [supplierName, dayOffset, qtyBySku] of PURCHASE_ORDERS) {
    const lines = buildLines(qtyBySku, {dueDate: getDate(dayOffset)});
    demo.purchaseOrders.push(
      await fixtures.createPurchaseOrder(lines, {
        supplierId: demo.suppliers[supplierName].id,
      }),
    );
  }
  await operator.postTransaction({
    type: 'receipt',
    refId: demo.purchaseOrders[0].id,
    itemId: items['BLT-M8-40'].id,
    qty: 48,
  });

  demo.salesOrders = {};
  for (const [name, [customerName, dayOffset, qtyBySku]] of Object.entries(
    SALES_ORDERS,
  )) {
    demo.salesOrders[name] = await fixtures.createSalesOrder(
      buildLines(qtyBySku),
      {
        customerId: demo.customers[customerName].id,
        dueDate: getDate(dayOffset),
      },
    );
  }
  const {
    shipped: shippedOrder,
    packed: packedOrder,
    packing: packingOrder,
  } = demo.salesOrders;
  await fixtures.shipOrder(shippedOrder, listPickLines(shippedOrder), {
    trackingNo: '1Z4F92X70341188205',
  });
  await fixtures.pickAndPack(packedOrder, listPickLines(packedOrder));
  await operator.postTransaction({
    type: 'pick',
    refId: packingOrder.id,
    lines: listPickLines(packingOrder),
    completesStage: true,
  });
}
