import {createFixtures} from '../fixtures.js';
import {createProductionFixtures} from '../productionFixtures.js';
import {createWarrantyFixtures} from '../warrantyFixtures.js';
import {COST, PRICE} from './restrictedData.js';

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
