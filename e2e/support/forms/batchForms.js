import {openScreen} from './formSteps.js';

/** Returns the form table's entries for pick batches and one-scan shipping. */
export function listBatchForms({
  manager,
  deputy,
  fixtures,
  item,
  bin,
  warehouseId,
}) {
  const warehouseUrl = `/warehouses/${warehouseId}`;
  const createOrder = () =>
    fixtures.createSalesOrder([{itemId: item.id, qtyOrdered: 1}]);
  const editWarehouse = async changes =>
    deputy.patch(warehouseUrl, {
      version: (await manager.get(warehouseUrl)).version,
      ...changes,
    });

  return [
    {
      name: 'Cart limits',
      file: 'LimitsDialog',
      label: 'Totes per cart',
      values: [11, 12],
      async openForm(app) {
        await editWarehouse({batchLimits: null});
        await openScreen(app, 'PickBatches');
        await app.pressButton('Cart limits');
      },
      readValues: async () => [
        (await manager.get(warehouseUrl)).batchLimits?.maxOrderCount,
      ],
      concurrentEdit: {applyChange: () => editWarehouse({address: 'Gate 2'})},
    },
    {
      name: 'Cancel batch',
      file: 'BatchActions',
      submitLabel: 'Cancel batch',
      values: ['cancelled'],
      async openForm(app) {
        const {data} = await manager.post('/pick-batches/plan', {
          orderIds: [(await createOrder()).id],
        });
        await openScreen(app, 'Batch', {id: data[0].id});
        await app.pressButton('Cancel batch');
        await app.page.getByRole('dialog').waitFor();
        return data[0];
      },
      readValues: async ({id}) => [
        (await manager.get(`/pick-batches/${id}`)).status,
      ],
      concurrentEdit: {
        applyChange: ({orderIds}) =>
          deputy.post(`/sales-orders/${orderIds[0]}/cancel`),
        message: 'is completed',
      },
    },
    {
      name: 'Carrier and weight',
      file: 'ParcelDialog',
      target: 'queue',
      label: 'Weight (kg)',
      values: [3],
      submitLabel: 'Confirm shipment',
      async openForm(app) {
        const order = await createOrder();
        await manager.postTransaction({
          type: 'pick',
          refId: order.id,
          itemId: item.id,
          fromBinId: bin.id,
          qty: 1,
          completesStage: true,
        });
        await openScreen(app, 'PackAndShip', {id: order.id});
        await app.waitForText('Scan the tracking number');
        await app.scanCodes(`1Z-${order.number}`);
        await app.fillField('Carrier', 'UPS');
        return order;
      },
      readValues: async ({id}) =>
        (await manager.get(`/sales-orders/${id}`)).cartons.map(
          carton => carton.weightKg,
        ),
    },
  ];
}
