import {openScreen} from './formSteps.js';

/** Returns the form table's entries for transfers and for the levels of a warehouse. */
export function listTransferForms({manager, fixtures, item, bin, depot}) {
  const createOrder = () =>
    manager.post('/transfer-orders', {
      toWarehouseId: depot.id,
      lines: [{itemId: item.id, qtyOrdered: 2}],
    });

  async function openOrder(app, screen, order) {
    await openScreen(app, screen, {id: order.id});
    return `/transfer-orders/${order.id}`;
  }

  return [
    {
      name: 'Transfer order',
      file: 'TransferOrderFormScreen',
      label: 'Note',
      async openForm(app) {
        await openScreen(app, 'TransferOrderForm');
        await app.chooseOption('To', depot.name);
        await app.chooseOption('Add item', item.name);
      },
      readValues: async () =>
        (await manager.get('/transfer-orders')).data.map(order => order.note),
      concurrentEdit: {
        otherChange: {dueDate: '2999-01-01'},
        openForm: async app =>
          openOrder(app, 'TransferOrderForm', await createOrder()),
      },
    },
    {
      name: 'Transfer cancellation',
      file: 'TransferOrderScreen',
      submitLabel: 'Cancel transfer',
      values: ['cancelled'],
      async openForm(app) {
        const url = await openOrder(app, 'TransferOrder', await createOrder());
        await app.pressButton('Cancel transfer');
        await app.page.getByRole('dialog').waitFor();
        return url;
      },
      readValues: async url => [(await manager.get(url)).status],
      concurrentEdit: {applyChange: url => manager.post(`${url}/cancel`)},
    },
    {
      name: 'Transfer write-off',
      file: 'SettleTransitButton',
      label: 'Reason',
      submitLabel: 'Write off',
      correctionMessage: 'This had already been done',
      async openForm(app) {
        const order = await createOrder();
        const stock = {refId: order.id, itemId: item.id, qty: 2};
        await manager.postTransaction({
          type: 'transferOut',
          fromBinId: bin.id,
          ...stock,
        });
        await openOrder(app, 'TransferOrder', order);
        await app.pressButton('Write off');
        return stock;
      },
      readValues: async () =>
        (await manager.get('/stock-txns')).data.map(({reason}) => reason),
      concurrentEdit: {
        applyChange: stock =>
          manager.postTransaction({
            type: 'transferIn',
            warehouseId: depot.id,
            ...stock,
          }),
        message: /There is no .* in transit/,
      },
    },
    {
      name: 'Warehouse levels',
      file: 'ReorderRuleDialog',
      label: 'Reorder point',
      values: [7, 9],
      async openForm(app) {
        const {id} = await fixtures.createItem();
        await openScreen(app, 'Item', {id});
        await app.pressCard(depot.name);
        return `/items/${id}/warehouses`;
      },
      readValues: async url =>
        (await manager.get(url)).data.map(row => row.reorderPoint),
      concurrentEdit: {
        applyChange: url =>
          manager.put(`${url}/${manager.user.warehouseId}`, {reorderPoint: 3}),
      },
    },
  ];
}
