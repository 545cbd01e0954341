import {addLongValues} from './addLongValues.js';

// prettier-ignore
const SCREENS_WITHOUT_PARAMS = [
  'Home', 'Queue', 'ScannerSettings', 'PrintJobs', 'Receive', 'Pick', 'Pack', 'Ship', 'CountMove',
  'PickBatches', 'DeviceCheck',
  'AddStock', 'RemoveStock', 'WorkOrders', 'WorkOrderForm', 'Boms', 'PurchaseOrders',
  'Opportunities', 'Quotes', 'SalesOrders', 'Returns', 'Quarantine', 'CustomerReturns',
  'CustomerReturnSearch', 'SupplierReturns', 'SupplierReturnSearch', 'Rentals', 'CheckOut', 'CheckIn',
  'EnrolUnits', 'Planning', 'Items', 'Lots', 'Overview', 'DayActivity', 'Devices', 'Valuation', 'Manage',
  'Exceptions', 'Bins', 'BinRange', 'Customers', 'Suppliers', 'Users', 'Warehouses', 'Company',
  'WarehouseMap', 'WarehouseLayout', 'Replenish', 'PutAway', 'PickFaces', 'PickFaceForm',
  'Reports', 'SalesReport', 'DeliveryReport', 'SupplierReport', 'StockValueReport', 'TurnsReport', 'AgeingReport',
  'DeadStockReport', 'UncostedStockReport', 'Journal', 'Periods', 'AccountCodes', 'LandedCost',
  'Counts', 'CountsDue', 'CountProgrammeForm', 'ItemClasses', 'CountSettings', 'AdjustmentReasons',
  'Import', 'Export', 'Integrations', 'ApiKeys', 'ApiKeyForm', 'Webhooks', 'SharedDevices',
  'PriceLists', 'TaxCodes',
];

/**
 * Adds the records that the `demo` company lacks, with a webhook to `webhookUrl`, and returns the
 * route params of every screen by name.
 */
export async function prepareScreens(demo, webhookUrl) {
  const {manager} = demo.clients;
  const getFirstId = async path => (await manager.get(path)).data[0].id;
  const longRecords = await addLongValues(demo);
  const {
    packing: packingOrder,
    packed: packedOrder,
    shipped: shippedOrder,
    openShort: cancelledOrder,
  } = demo.salesOrders;
  const valve = demo.items['VLV-040'];
  await manager.postTransaction({
    type: 'pick',
    refId: cancelledOrder.id,
    itemId: valve.id,
    fromBinId: valve.binId,
    qty: 1,
  });
  await manager.post(`/sales-orders/${cancelledOrder.id}/cancel`);
  const webhook = await manager.post('/webhooks', {
    name: 'Web shop',
    url: `${webhookUrl}/${longRecords.item.sku}`,
    eventTypes: ['shipment.posted'],
  });
  await manager.post(`/webhooks/${webhook.id}/test`);

  const groups = [
    [{}, ...SCREENS_WITHOUT_PARAMS],
    [{id: longRecords.item.id}, 'Item', 'ItemForm'],
    [{search: 'a'}, 'Search'],
    [{account: 'goodsReceived'}, 'JournalEntries'],
    [{code: 'PL-7K3M9QXB2'}, 'Pallet'],
    [{id: longRecords.supplier.id}, 'ReceiveDelivery'],
    [{collection: 'items', id: valve.id, name: valve.name}, 'RecordHistory'],
    [
      {itemId: longRecords.item.id, lotOrSerial: longRecords.lotOrSerial},
      'Trace',
    ],
    [{search: valve.sku}, 'Stock', 'StockHistory'],
    [{id: longRecords.bin.id}, 'Bin', 'BinForm'],
    [{binId: longRecords.bin.id}, 'Move', 'Count'],
    [
      {id: longRecords.purchaseOrder.id},
      'ReceiveOrder',
      'ReceiptLines',
      'PurchaseOrder',
      'SupplierReturn',
    ],
    [{orderId: longRecords.purchaseOrder.id}, 'NewStockLabels'],
    [
      {id: await getFirstId('/purchase-orders?status=draft')},
      'PurchaseOrderForm',
    ],
    [
      {id: longRecords.salesOrder.id},
      'PickOrder',
      'SalesOrder',
      'SalesOrderForm',
    ],
    [{id: cancelledOrder.id}, 'UnpickOrder'],
    [{id: demo.batches[0].id}, 'PickBatch', 'Batch'],
    [{id: packingOrder.id}, 'PackOrder', 'PackAndShip'],
    [{id: packedOrder.id}, 'ShipOrder'],
    [{id: shippedOrder.id}, 'CustomerReturn'],
    [
      {id: await getFirstId('/work-orders?status=in_progress')},
      'WorkOrder',
      'IssueComponents',
      'ReturnComponents',
      'ReportOutput',
    ],
    [{itemId: demo.items['PMP-200'].id}, 'Bom', 'BomForm'],
    [
      {id: await getFirstId('/opportunities?search=Wash')},
      'Opportunity',
      'OpportunityForm',
    ],
    [
      {id: await getFirstId('/quotes?status=sent'), revision: 2},
      'Quote',
      'QuoteForm',
      'QuoteRevisions',
      'QuoteRevision',
    ],
    [{id: await getFirstId('/rental-units')}, 'RentalUnit'],
    [{}, 'RentalDesk', 'RentalDay', 'Bookings', 'FleetReport'],
    [
      {id: await getFirstId('/rental-bookings?sort=startDate')},
      'RentalBooking',
      'BookingForm',
      'PickUp',
    ],
    [{}, 'Subscriptions', 'Billing'],
    [
      {id: await getFirstId('/subscriptions?sort=startDate')},
      'Subscription',
      'SubscriptionForm',
    ],
    [{id: longRecords.customer.id}, 'Customer', 'CustomerForm'],
    [{id: longRecords.supplier.id}, 'Supplier', 'SupplierForm'],
    [{id: demo.clients.operator.user.id}, 'UserForm'],
    [{id: manager.user.warehouseId}, 'WarehouseForm'],
    [{}, 'WarrantyClaims', 'ClaimReport'],
    [
      {id: await getFirstId('/warranty-claims?status=open')},
      'WarrantyClaim',
      'ClaimRepair',
    ],
    [{}, 'Transfers', 'TransferOrders'],
    [
      {id: await getFirstId('/transfer-orders?direction=outbound')},
      'SendTransfer',
      'TransferOrderForm',
    ],
    [
      {id: await getFirstId('/transfer-orders?direction=inbound')},
      'ReceiveTransfer',
      'TransferOrder',
    ],
    [{id: await getFirstId('/price-lists')}, 'PriceListForm', 'PriceList'],
    [{id: await getFirstId('/tax-codes')}, 'TaxCodeForm'],
    [{}, 'Invoices', 'AccountingExports'],
    [{id: await getFirstId('/invoices?kind=invoice')}, 'Invoice'],
    [
      {
        id: (
          await manager.post('/accounting-exports', {
            format: 'quickbooks-bills',
            accountName: 'Goods received',
          })
        ).id,
      },
      'AccountingExportFiles',
    ],
    [{entity: 'items'}, 'ImportFile'],
    [{format: 'xero-invoices'}, 'AccountingExport'],
    [{id: webhook.id}, 'Webhook', 'WebhookForm'],
    [
      {
        webhookId: webhook.id,
        id: await getFirstId(`/webhooks/${webhook.id}/deliveries`),
      },
      'WebhookDelivery',
    ],
  ];
  return Object.fromEntries(
    groups.flatMap(([params, ...names]) => names.map(name => [name, params])),
  );
}
