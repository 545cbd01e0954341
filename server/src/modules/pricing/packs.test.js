import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {sumDecimals} from '@aisleworks/domain/common/decimal.js';
import Papa from 'papaparse';
import {assertApiError} from '../../../../dev/testing/assertApiError.js';
import {
  createExchangeClient,
  getCounts,
  listErrorCells,
} from '../../../../dev/testing/spreadsheets.js';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';

const {manager, fixtures, signIn, close} = await createTestBackend();
after(close);

const {importCsv} = createExchangeClient(manager);
const bin = await fixtures.createBin();
const createCasedItem = fields =>
  fixtures.createItem({packs: [{name: 'Case', qty: 24}], ...fields});
const exportText = async path =>
  (await manager.get(`/exports/${path}`)).toString().trim();
const exportRows = async path =>
  Papa.parse(await exportText(path), {header: true}).data;
const getStockValue = async sku =>
  (await manager.get(`/valuation?from=2000-01-01&to=2999-01-01&search=${sku}`))
    .data[0].closingValue;
const sumColumn = (rows, column) =>
  sumDecimals(rows, row => Number(row[column]));

test('pack barcodes and packs follow each other', async () => {
  const item = await fixtures.createItem({
    barcodes: [{barcode: 'SIX', packQty: 6}],
    packs: [{name: 'Case', qty: 24, barcode: 'CASE'}],
    salesPackName: 'case',
  });
  assert.deepEqual(item.packs, [
    {name: 'Case', qty: 24},
    {name: 'Pack of 6', qty: 6},
  ]);
  assert.deepEqual(item.barcodes[1], {barcode: 'CASE', packQty: 24});
  assert.equal(item.salesPackName, 'Case');

  const url = `/items/${item.id}`;
  await assertApiError(
    manager.request('PATCH', url, {version: 1, purchasePackName: 'Crate'}),
    422,
    'UNKNOWN_PACK',
  );
  const {packs, salesPackName, barcodes} = await manager.patch(url, {
    version: 1,
    packs: [],
  });
  assert.deepEqual([packs, salesPackName, barcodes.length], [[], null, 2]);
});

test('40 cases of 24 at 10.00 are worth 400.00 in the ledger and in the bills, after a reversal and a return', async () => {
  const {id: itemId, sku} = await createCasedItem();
  const order = await fixtures.createPurchaseOrder(
    [{itemId, packName: 'Case', packCount: 40, packCost: 10}],
    {freightAmount: 15},
  );
  const [line] = order.lines;
  assert.deepEqual(
    [
      line.qtyOrdered,
      line.unitCost,
      line.packCount,
      order.totalCost,
      order.grandTotal,
    ],
    [960, 0.4167, 40, 400, 415],
  );

  const postReceipt = qty =>
    manager.postTransaction({
      type: 'receipt',
      refId: order.id,
      itemId,
      qty,
      toBinId: bin.id,
    });
  const mistake = await postReceipt(1);
  await postReceipt(1);
  await manager.postTransaction({
    type: 'reversal',
    refId: mistake.id,
    reason: 'Scanned twice',
  });
  const {version} = await manager.get(`/purchase-orders/${order.id}`);
  await manager.patch(`/purchase-orders/${order.id}`, {
    version,
    lines: [{itemId, qtyOrdered: 960, unitCost: 0.4167}],
  });
  await postReceipt(239);
  assert.equal(await getStockValue(sku), 100);
  await postReceipt(720);
  assert.equal(await getStockValue(sku), 400);

  const bills = await exportRows(
    'quickbooks-bills?from=2000-01-01&to=2999-01-01&accountName=Stock',
  );
  assert.deepEqual(
    bills.map(row => Number(row['*LineAmount'])),
    [0.42, 15, 99.58, 300],
  );

  await manager.postTransaction({
    type: 'return',
    refType: 'purchaseOrder',
    refId: order.id,
    itemId,
    qty: 480,
    fromBinId: bin.id,
  });
  assert.equal(await getStockValue(sku), 200);
  const operator = await signIn('operator');
  assert.doesNotMatch(
    JSON.stringify(await operator.get(`/purchase-orders/${order.id}`)),
    /cost|freight|total/i,
  );
});

test('a shipment that breaks a case and its backorder are invoiced for exactly the order', async () => {
  const item = await createCasedItem({salesPackName: 'Case'});
  await fixtures.addStock(item, bin, 960);
  const shipQty = (order, qty) =>
    fixtures.shipOrder(order, [{itemId: item.id, fromBinId: bin.id, qty}]);
  const shipment = await shipQty(
    await fixtures.createSalesOrder([
      {itemId: item.id, packCount: 40, packPrice: 10},
    ]),
    500,
  );
  const backorder = await shipQty(
    await manager.get(`/sales-orders/${shipment.backorderId}`),
    460,
  );
  assert.deepEqual([shipment.total, backorder.total], [208.33, 191.67]);

  const rows = await exportRows(
    'quickbooks-invoices?from=2000-01-01&to=2999-01-01',
  );
  assert.equal(sumColumn(rows, '*ItemAmount'), 400);
});

test('files take packs, and an export imports again without a change', async () => {
  await importCsv('suppliers', ['name', 'Birch']);
  assert.deepEqual(
    getCounts(
      await importCsv('items', [
        'sku,name,packs,purchasePackName',
        'CAN,Can,Case*24; Tray*6,Case',
      ]),
    ),
    [1, 0, 0],
  );
  const result = await importCsv('purchase-orders', [
    'number,supplier,sku,Pack name,Pack count,Pack cost,Line discount %',
    'P-1,Birch,CAN,,40,10,',
    'P-1,Birch,CAN,tray,30,5,20',
  ]);
  assert.equal(result.orderTotal ?? result.error, 520);
  assert.deepEqual(
    listErrorCells(
      await importCsv('purchase-orders', [
        'number,supplier,sku,qty,packName',
        'P-2,Birch,CAN,40,Case',
      ]),
    ),
    ['2:packName'],
  );
  for (const entity of ['items', 'purchase-orders', 'sales-orders']) {
    const counts = getCounts(
      await importCsv(entity, (await exportText(entity)).split(/\r?\n/)),
    );
    assert.deepEqual(counts.slice(0, 2), [0, 0], `${entity}: ${counts}`);
  }
});

test("Planning drafts whole packs, and a corrected receipt keeps the pack's cost", async () => {
  const supplier = await fixtures.createSupplier({paymentDays: 45});
  const {id: itemId} = await createCasedItem({
    supplierId: supplier.id,
    purchasePackName: 'Case',
    reorderPoint: 960,
    unitCost: 0.4167,
  });
  const {purchaseOrders} = await manager.post('/planning/drafts', {
    list: 'shortfalls',
    itemIds: [itemId],
  });
  const order = await manager.post(
    `/purchase-orders/${purchaseOrders[0].id}/open`,
  );
  assert.deepEqual(
    [order.lines[0].packCount, order.totalCost, order.paymentDays],
    [40, 400, 45],
  );

  const receipt = await manager.postTransaction({
    type: 'receipt',
    refId: order.id,
    itemId,
    qty: 1,
  });
  const [entry] = (
    await manager.get(`/purchase-orders/${order.id}/receipt-lines`)
  ).data;
  await manager.postTransaction({
    type: 'receiptCorrection',
    refId: receipt.id,
    entryId: entry.id,
    qty: 960,
    reason: 'Mistyped',
  });
  assert.equal(await getStockValue(entry.sku), 400);
});
