import {createFixtures} from '../fixtures.js';
import {createImage, uploadImage} from '../images.js';
import {createProductionFixtures} from '../productionFixtures.js';
import {createWarrantyFixtures} from '../warrantyFixtures.js';

const COST = 731.19;
const PRICE = 862.43;

/**
 * Patterns that find restricted data of the sample records in any response, and the roles besides
 * `manager` that may see it. Sample quantities are 1 or 10, so that sums keep their digits.
 */
export const RESTRICTED_DATA = {
  costs: {
    pattern:
      /731\.19|7,?311\.9|"\w*(cost|priceVariance|stockValue|valueChange)\w*":/i,
    roles: ['buyer', 'accountant'],
  },
  prices: {
    pattern: /862\.43|8,?624\.3|"\w*(price(?!Variance)|discount)\w*":/i,
    roles: ['sales', 'accountant'],
  },
  customerNames: {
    pattern: /Confidential Ltd/,
    roles: ['operator', 'sales', 'rental', 'supervisor', 'accountant'],
  },
  customerContacts: {
    pattern: /buyer@customer\.test/,
    roles: ['sales', 'rental', 'accountant'],
  },
  supplierContacts: {
    pattern: /seller@supplier\.test/,
    roles: ['buyer', 'accountant'],
  },
};

/** Creates the records that all warehouses share. Edits put restricted values into their history. */
export async function createSharedRecords({manager, fixtures}, webhookUrl) {
  const createEdited = async (path, input, changes) =>
    manager.patch(`${path}/${(await manager.post(path, input)).id}`, {
      version: 1,
      ...changes,
    });
  const item = await createEdited(
    '/items',
    {sku: 'PART', name: 'Part', tracking: 'lot'},
    {unitCost: COST, unitPrice: PRICE},
  );
  const product = await fixtures.createItem({tracking: 'lot'});
  const webhook = await manager.post('/webhooks', {
    name: 'Receiver',
    url: webhookUrl,
    eventTypes: ['salesOrder.statusChanged'],
  });
  const [company] = (await manager.get('/companies')).data;
  const image = await createImage(8, 8).png().toBuffer();
  await uploadImage(manager, `/items/${item.id}/photo`, image);
  await uploadImage(manager, `/companies/${company.id}/logo`, image);
  return {
    item,
    product,
    webhook,
    delivery: await manager.post(`/webhooks/${webhook.id}/test`),
    service: await fixtures.createItem({kind: 'service', unitPrice: PRICE}),
    rentalItem: await fixtures.createItem({
      tracking: 'serial',
      unitCost: COST,
      unitPrice: PRICE,
    }),
    bom: await createProductionFixtures(manager).releaseBom(product, [
      [item, 1],
    ]),
    customer: await createEdited(
      '/customers',
      {name: 'Confidential Ltd'},
      {email: 'buyer@customer.test'},
    ),
    supplier: await createEdited(
      '/suppliers',
      {name: 'Supplier'},
      {email: 'seller@supplier.test'},
    ),
    taxCode: await manager.post('/tax-codes', {name: 'State', ratePct: 5}),
    priceList: await manager.post('/price-lists', {
      name: 'Trade',
      prices: [{itemId: item.id, unitPrice: PRICE}],
    }),
    company,
    apiKey: await manager.post('/api-keys', {name: 'Shop', role: 'sales'}),
    user: await manager.post('/users', {
      email: 'other@aisleworks.test',
      role: 'sales',
    }),
  };
}

/**
 * Creates one record of each kind in the warehouse of `manager`, with `label` in its codes. Returns
 * `ids` by a route's path or its first segment, `refIds` by a transaction's `type` or `refType`, and
 * `values` by the name of a request field.
 */
export async function createWarehouseRecords(
  {manager, sales, operator},
  sharedRecords,
  label,
) {
  const fixtures = createFixtures(manager);
  const {item, product, rentalItem, service} = sharedRecords;
  const [itemId, customerId, supplierId] = [
    item.id,
    sharedRecords.customer.id,
    sharedRecords.supplier.id,
  ];
  const [lotOrSerial, serial, externalId] = ['LOT', 'UNIT', 'EXT'].map(
    code => `${label}-${code}`,
  );
  const bin = await fixtures.createBin({code: `${label}-1`});
  const otherBin = await fixtures.createBin({code: `${label}-2`});
  const line = {itemId, lotOrSerial, fromBinId: bin.id, qty: 1};

  const purchaseOrder = await fixtures.createPurchaseOrder(
    [{itemId, qtyOrdered: 10, unitCost: COST}],
    {supplierId, number: `${label}-PO`},
  );
  const receipt = {
    type: 'receipt',
    refId: purchaseOrder.id,
    ...line,
    toBinId: bin.id,
    qty: 10,
  };
  const postedReceipt = await manager.postTransaction(receipt);
  await manager.postTransaction({...receipt, requestApproval: true});
  const heldAdjustment = await operator.postTransaction({
    type: 'adjust',
    reason: 'Damaged',
    ...line,
  });
  const discard = await manager.post('/discarded-stock-txns', {
    ...receipt,
    id: crypto.randomUUID(),
  });
  const packedOrder = await fixtures.createSalesOrder(
    [{itemId, qtyOrdered: 1}],
    {customerId, number: `${label}-PACKED`},
  );
  await fixtures.pickAndPack(packedOrder, [line]);
  const salesOrder = await fixtures.createSalesOrder(
    [{itemId, qtyOrdered: 1}],
    {
      customerId,
      externalId,
      number: `${label}-SO`,
    },
  );
  const serviceOrder = await fixtures.createSalesOrder(
    [{itemId: service.id, qtyOrdered: 10}],
    {customerId, number: `${label}-DONE`, freightAmount: 1000},
  );
  await manager.post(`/sales-orders/${serviceOrder.id}/complete`);
  const [invoice] = (await manager.get(`/invoices?sourceId=${serviceOrder.id}`))
    .data;
  const workOrder = await createProductionFixtures(manager).releaseWorkOrder(
    product,
    10,
    {
      number: `${label}-WO`,
    },
  );
  await manager.postTransaction({type: 'issue', refId: workOrder.id, ...line});
  const {data: batches} = await manager.post('/pick-batches/plan', {
    orderIds: [salesOrder.id],
  });
  const opportunity = await sales.post('/opportunities', {
    name: `${label} deal`,
    customerId,
    externalId,
    lines: [{itemId, qty: 1, price: PRICE}],
  });
  const quote = await sales.post(`/opportunities/${opportunity.id}/quote`);
  const {id: toWarehouseId} = await fixtures.createWarehouse({
    name: `${label} depot`,
  });
  const transferOrder = await manager.post('/transfer-orders', {
    toWarehouseId,
    number: `${label}-TO`,
    lines: [{itemId, qtyOrdered: 1}],
  });
  const inboundTransferOrder = await manager.post('/transfer-orders', {
    warehouseId: toWarehouseId,
    toWarehouseId: bin.warehouseId,
    number: `${label}-INBOUND`,
    lines: [{itemId, qtyOrdered: 1}],
  });
  const {sellUnit, openClaim} = createWarrantyFixtures({manager, fixtures});
  const claim = await openClaim(
    await sellUnit(`${label}-SOLD`, {
      item: rentalItem,
      bin,
      customerId,
      number: `${label}-CLAIMED`,
    }),
  );
  const pickFace = await manager.post('/pick-faces', {
    binId: bin.id,
    itemId: rentalItem.id,
    minQty: 1,
    maxQty: 2,
  });
  await fixtures.addStock(rentalItem, bin, 1, {lotOrSerial: serial});
  const palletCode = `${label}-PALLET`;
  await fixtures.addStock(product, bin, 1, {lotOrSerial, palletCode});
  await manager.post('/rental-units', {itemId: rentalItem.id, serial});
  const checkout = await manager.postTransaction({
    type: 'rentalOut',
    itemId: rentalItem.id,
    lotOrSerial: serial,
    customerId,
    dueDate: '2999-01-01',
  });
  const booking = await manager.post('/rental-bookings', {
    customerId,
    startDate: '2999-06-01',
    endDate: '2999-06-02',
    lines: [{itemId: rentalItem.id, qty: 1}],
  });
  const subscription = await manager.post('/subscriptions', {
    customerId,
    startDate: '2999-01-01',
    intervalMonths: 1,
    lines: [{itemId, qty: 1}],
  });

  // After a revaluation of the item, only the over-receipt may need approval.
  const {data: approvals} = await manager.get(
    '/stock-exceptions?kind=approval',
  );
  return {
    ids: {
      'accounting-exports': (
        await manager.post('/accounting-exports', {
          format: 'quickbooks-invoices',
        })
      ).id,
      'api-keys': sharedRecords.apiKey.id,
      bins: bin.id,
      'bom-revisions': sharedRecords.bom.id,
      companies: sharedRecords.company.id,
      'count-programmes': (
        await manager.post('/count-programmes', {name: `${label} count`})
      ).id,
      customers: customerId,
      'device-enrolments': (
        await manager.post('/device-enrolments', {name: `${label} handheld`})
      ).id,
      'discarded-stock-txns': discard.id,
      imports: crypto.randomUUID(),
      invoices: invoice.id,
      items: itemId,
      opportunities: opportunity.id,
      'pick-faces': pickFace.id,
      'pick-batches': batches[0].id,
      planning: itemId,
      'purchase-orders': purchaseOrder.id,
      'price-lists': sharedRecords.priceList.id,
      'tax-codes': sharedRecords.taxCode.id,
      quotes: quote.id,
      'rental-bookings': booking.id,
      subscriptions: subscription.id,
      'rental-checkouts': checkout.id,
      'sales-orders': salesOrder.id,
      '/sales-orders/:id/packing-slip': packedOrder.id,
      'stock-exceptions': (
        approvals.find(({txnId}) => txnId === heldAdjustment.id) ?? approvals[0]
      ).id,
      'stock-txns': heldAdjustment.id,
      suppliers: supplierId,
      'transfer-orders': transferOrder.id,
      users: sharedRecords.user.id,
      warehouses: bin.warehouseId,
      'warranty-claims': claim.id,
      webhooks: sharedRecords.webhook.id,
      'work-orders': workOrder.id,
    },
    refIds: {
      purchaseOrder: purchaseOrder.id,
      salesOrder: salesOrder.id,
      workOrder: workOrder.id,
      transferOrder: transferOrder.id,
      transferIn: inboundTransferOrder.id,
      warrantyClaim: claim.id,
      stockTxn: postedReceipt.id,
      shipment: packedOrder.id,
    },
    values: {
      ...line,
      binId: bin.id,
      expectedQty: 8,
      countedQty: 8,
      completedBinId: bin.id,
      toBinId: otherBin.id,
      warehouseId: bin.warehouseId,
      toWarehouseId,
      itemIds: [itemId],
      componentItemId: itemId,
      productId: product.id,
      receiptId: postedReceipt.id,
      receiptIds: [postedReceipt.id],
      rentalItemId: rentalItem.id,
      customerId,
      supplierId,
      serial,
      palletCode,
      externalId,
      number: salesOrder.number,
      opportunityId: opportunity.id,
      ownerId: sales.user.id,
      taxCodeId: sharedRecords.taxCode.id,
      priceListId: sharedRecords.priceList.id,
      price: PRICE,
      unitPrice: PRICE,
      orderIds: [salesOrder.id],
      assigneeId: manager.user.id,
      cartons: [],
      deliveryId: sharedRecords.delivery.id,
      url: sharedRecords.webhook.url,
    },
  };
}
