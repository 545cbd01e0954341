import {MAX_LINE_COUNT} from '@aisleworks/domain/common/limits.js';
import {chunk, range} from 'es-toolkit';
import {createBookingFixtures} from '../bookingFixtures.js';
import {countRowsRead} from '../countRowsRead.js';
import {createProductionFixtures} from '../productionFixtures.js';

/** Creates an item with `serialCount` serials in one bin. `getCode(index)` returns one of them. */
export async function stockSerials({manager, fixtures}, serialCount) {
  const item = await fixtures.createItem({tracking: 'serial', unitCost: 1});
  const bin = await fixtures.createBin();
  const getCode = index => `${item.sku}-${String(index).padStart(6, '0')}`;
  for (const indexes of chunk(range(serialCount), MAX_LINE_COUNT)) {
    await manager.postTransaction({
      type: 'adjust',
      reason: 'Opening stock',
      lines: indexes.map(index => ({
        itemId: item.id,
        lotOrSerial: getCode(index),
        toBinId: bin.id,
        qty: 1,
      })),
    });
  }
  return {item, bin, getCode};
}

/**
 * Looks up and posts single serials of a `stockSerials` result, using up the first ten. Returns
 * `{rowCount, byteCount}` by request name: the rows that the database read, and the size of the response.
 */
export async function measureSerialRequests(backend, {item, bin, getCode}) {
  const {app, db, manager, fixtures} = backend;
  const itemId = item.id;
  const otherBin = await fixtures.createBin();
  const customer = await fixtures.createCustomer();
  const purchase = await fixtures.createPurchaseOrder([
    {itemId, qtyOrdered: 5},
  ]);
  const sale = await fixtures.createSalesOrder([{itemId, qtyOrdered: 1}]);
  await fixtures.createSalesOrder([{itemId, qtyOrdered: 5}]);
  const {releaseBom, releaseWorkOrder} = createProductionFixtures(manager);
  const product = await fixtures.createItem();
  await releaseBom(product, [[item, 1]]);
  const workOrder = await releaseWorkOrder(product, 1);
  const {buildBooking, buildCheckOut, buildCheckIn, getDate} =
    createBookingFixtures(backend);
  const unit = await manager.post('/rental-units', {
    itemId,
    serial: getCode(0),
  });
  await manager.post(
    '/rental-bookings',
    buildBooking(unit, customer, [20, 21]),
  );

  const buildLine = (index, fields) => ({
    itemId,
    lotOrSerial: getCode(index),
    qty: 1,
    fromBinId: bin.id,
    ...fields,
  });
  const postNow = transaction =>
    manager.postTransaction({
      createdAt: new Date().toISOString(),
      ...transaction,
    });
  const stage = {refId: sale.id, lines: [buildLine(1)], completesStage: true};
  const requestsByName = {
    'Look up a serial': () => manager.get(`/items?barcode=${getCode(9)}`),
    'Read the item': () => manager.get(`/items/${itemId}`),
    'Read its availability': () =>
      manager.get(`/availability?itemIds=${itemId}`),
    'Read its warehouses': () => manager.get(`/items/${itemId}/warehouses`),
    'Read its projection': () => manager.get(`/items/${itemId}/projection`),
    'Read its history': () =>
      manager.get(`/ledger-entries?itemId=${itemId}&limit=20`),
    'Read a page of its balances': () =>
      manager.get(`/stock-balances?itemId=${itemId}&limit=20`),
    'Read a serial’s summary': () =>
      manager.get(`/items/${itemId}/stock-summary?lotOrSerial=${getCode(9)}`),
    'Order one': () =>
      fixtures.createSalesOrder([{itemId, qtyOrdered: 1}], {
        customerId: customer.id,
      }),
    Receive: () =>
      postNow({
        type: 'receipt',
        refId: purchase.id,
        itemId,
        lotOrSerial: getCode('NEW'),
        qty: 1,
      }),
    Pick: () => postNow({type: 'pick', ...stage}),
    Pack: () =>
      postNow({
        type: 'pack',
        carton: {id: crypto.randomUUID(), weightKg: 1},
        ...stage,
      }),
    Ship: () => postNow({type: 'shipment', refId: sale.id, carrier: 'UPS'}),
    Move: () =>
      postNow({
        type: 'transfer',
        lines: [buildLine(2, {toBinId: otherBin.id})],
      }),
    Count: () =>
      postNow({
        type: 'count',
        lines: [
          {
            itemId,
            lotOrSerial: getCode(3),
            binId: bin.id,
            expectedQty: 1,
            countedQty: 0,
          },
        ],
      }),
    'Issue more than is reserved': () =>
      postNow({
        type: 'issue',
        refId: workOrder.id,
        excessConfirmed: true,
        lines: [buildLine(4), buildLine(5)],
      }),
    'Check out': () =>
      postNow(buildCheckOut(unit, customer, {dueDate: getDate(1)})),
    'Check in': () => postNow(buildCheckIn(unit)),
  };
  const costsByName = {};
  for (const [name, sendRequest] of Object.entries(requestsByName)) {
    let body;
    const rowCount = await countRowsRead([db, app.floorDb], async () => {
      body = await sendRequest();
    });
    costsByName[name] = {
      rowCount,
      byteCount: Buffer.byteLength(JSON.stringify(body)),
    };
  }
  return costsByName;
}
