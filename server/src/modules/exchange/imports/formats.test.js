import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {
  createExchangeClient,
  getCounts,
} from '../../../../../dev/testing/spreadsheets.js';
import {createTestBackend} from '../../../../../dev/testing/testBackend.js';

const backend = await createTestBackend();
const {manager, fixtures} = backend;
after(() => backend.close());
const {importCsv} = createExchangeClient(manager);

const getFirstRecord = async url => (await manager.get(url)).data[0];

/** Imports `lines` twice, checks that the second time changes nothing, and summarizes the first. */
async function importTwice(entity, lines) {
  const result = await importCsv(entity, lines);
  const recordCount = result.createdCount + result.updatedCount;
  assert.deepEqual(getCounts(await importCsv(entity, lines)), [
    0,
    0,
    recordCount,
  ]);
  return [result.format, recordCount, result.skippedRows.map(({row}) => row)];
}

test('Shopify variants become items, and those that cannot are listed', async () => {
  const summary = await importTwice('items', [
    'Handle,Title,Option1 Value,Variant SKU,Variant Barcode,Variant Price',
    'apron,Apron,S,,,20.00',
    "apron,,M,'0071,'00123,21.00",
    'apron,,L,0071,,22.00',
    'apron,,XL,0073,00123,23.00',
    'apron,,,,,',
    'mug,Mug,Default Title,MUG,,8.00',
  ]);
  assert.deepEqual(summary, ['shopifyProducts', 2, [2, 4, 5]]);
  const {name, barcode, unitPrice} = await getFirstRecord('/items?sku=0071');
  assert.deepEqual([name, barcode, unitPrice], ['Apron - M', '00123', 21]);
});

test('WooCommerce products that are not stock items are listed', async () => {
  const summary = await importTwice('items', [
    'Type,SKU,Name,Regular price,"GTIN, UPC, EAN, or ISBN"',
    'variable,W-1,Scarf,,',
    'variation,W-2,Scarf - Red,12,4006381333931',
    '"simple, virtual",W-3,Pattern,3,',
  ]);
  assert.deepEqual(summary, ['wooCommerceProducts', 1, [2, 4]]);
  assert.equal(
    (await getFirstRecord('/items?barcode=4006381333931')).sku,
    'W-2',
  );
});

test('open Shopify orders keep their address and discount when their first line is skipped', async () => {
  const {sku} = await fixtures.createItem();
  const summary = await importTwice('sales-orders', [
    'Name,Email,Fulfillment Status,Cancelled at,Discount Amount,Lineitem quantity,Lineitem price,Lineitem sku,Shipping Name,Shipping Zip',
    "#1001,ana@shop.example,unfulfilled,,5.00,1,10.00,,Ana Lind,'02134",
    `#1001,ana@shop.example,,,,2,20.00,${sku},,`,
    `#1002,bo@shop.example,fulfilled,,0,1,20.00,${sku},Bo Ek,`,
    `#1003,bo@shop.example,,2025-10-07 09:50:26 +0200,0,1,20.00,${sku},Bo Ek,`,
    `#1004,other@shop.example,,,0,1,20.00,${sku},Ana Lind,`,
    '#1004,other@shop.example,,,,1,25.00,GIFT-CARD,,',
  ]);
  assert.deepEqual(summary, ['shopifyOrders', 2, [2, 4, 5, 7]]);
  const order = await getFirstRecord('/sales-orders?search=1001');
  assert.deepEqual(
    [order.discountPct, order.shipTo.postalCode, order.lines.length],
    [10, '02134', 1],
  );
  assert.equal((await manager.get('/customers?search=Lind')).data.length, 2);
});

test('a deleted SKU skips its new Shopify lines and keeps those imported before', async () => {
  const [active, deletedItem] = [
    await fixtures.createItem(),
    await fixtures.createItem(),
  ];
  const buildLine = (number, {sku}, name = 'Cy Holm') =>
    `${number},1,5.00,${sku},${name}`;
  const earlierLines = [
    'Name,Lineitem quantity,Lineitem price,Lineitem sku,Shipping Name',
    buildLine('#2001', active),
    buildLine('#2001', deletedItem),
    buildLine('#2002', active),
  ];
  await importCsv('sales-orders', earlierLines);
  await backend.db('items').where({id: deletedItem.id}).update({deleted: true});

  const result = await importCsv('sales-orders', [
    ...earlierLines,
    buildLine('#2002', deletedItem),
    buildLine('#2003', deletedItem),
    buildLine('#2003', active),
    buildLine('#2004', deletedItem, 'Di Berg'),
  ]);
  assert.deepEqual(
    [getCounts(result), result.createdCustomerCount],
    [[1, 0, 2], 0],
  );
  assert.deepEqual(
    result.skippedRows,
    [5, 6, 8].map(row => ({
      row,
      reason: `“${deletedItem.sku}” has been deleted.`,
    })),
  );
  assert.deepEqual(
    await importTwice('opportunities', [
      'Opportunity Name,Account Name,Product Code,Quantity',
      `Spares,Cy Holm,${deletedItem.sku},1`,
      `Spares,Cy Holm,${active.sku},1`,
      `Legacy,Cy Holm,${deletedItem.sku},1`,
    ]),
    ['salesforceOpportunities', 1, [2, 4]],
  );
  const {error} = await importCsv('sales-orders', [
    'number,customer,sku,qtyOrdered',
    `SO-2005,Cy Holm,${deletedItem.sku},1`,
  ]);
  assert.match(error, /Row 2, column sku: .* has been deleted/);
});

test('a Salesforce report becomes opportunities, without its footer', async () => {
  const [firstItem, secondItem] = [
    await fixtures.createItem(),
    await fixtures.createItem(),
  ];
  const summary = await importTwice('opportunities', [
    'Opportunity ID,Opportunity Name,Account Name,Stage,Amount,Product Code,Quantity,Sales Price',
    `006A,Refit,Polar Yard,Proposal,70,${firstItem.sku},2,10`,
    `006A,Refit,Polar Yard,Proposal,70,${secondItem.sku},1,50`,
    '006a,Service,Polar Yard,Prospecting,900,,,',
    '',
    '"Confidential, do not distribute"',
  ]);
  assert.deepEqual(summary, ['salesforceOpportunities', 2, [6]]);
  const {amount, lines, customerName} = await getFirstRecord(
    '/opportunities?search=Refit',
  );
  assert.deepEqual([amount, lines.length, customerName], [70, 2, 'Polar Yard']);
});

test('ShipStation tracking numbers correct a shipped order and skip an open one', async () => {
  const [item, bin] = [await fixtures.createItem(), await fixtures.createBin()];
  await fixtures.addStock(item, bin, 1);
  const createOrder = () =>
    fixtures.createSalesOrder([{itemId: item.id, qtyOrdered: 1}]);
  const [shippedOrder, openOrder] = [await createOrder(), await createOrder()];
  await fixtures.shipOrder(shippedOrder, [
    {itemId: item.id, fromBinId: bin.id, qty: 1},
  ]);
  const summary = await importTwice('tracking-numbers', [
    'Order - Number,Shipment - Tracking Number,Carrier - Name',
    `${shippedOrder.number},9400100000000000000001,USPS`,
    `${openOrder.number},2,USPS`,
    'ELSEWHERE-1,3,USPS',
  ]);
  assert.deepEqual(summary, ['shipStationShipments', 1, [3, 4]]);
  const {carrier, trackingNo} = await manager.get(
    `/sales-orders/${shippedOrder.id}`,
  );
  assert.deepEqual([carrier, trackingNo], ['USPS', '9400100000000000000001']);
});
