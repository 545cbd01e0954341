import {VIEWPORTS} from '../AppDriver.js';
import {createCode, openScreen} from './formSteps.js';

/** Returns the form table's entries for the dialogs that every record list shares. */
export function listTableDialogs({manager, fixtures, item}) {
  const screen = 'SalesOrders';

  async function openOrderTable(app) {
    const order = await fixtures.createSalesOrder([
      {itemId: item.id, qtyOrdered: 1},
    ]);
    await app.page.setViewportSize(VIEWPORTS.desktop);
    await openScreen(app, screen, {customerId: order.customerId});
    return order;
  }

  const createOpener = label => async app => {
    await openOrderTable(app);
    await app.pressButton(label);
  };

  return [
    {
      name: 'Filter',
      file: 'FilterDialog',
      target: 'device',
      submitLabel: 'Apply',
      openForm: createOpener('Filter'),
    },
    {
      name: 'Save view',
      file: 'SaveViewButton',
      label: 'Name',
      openForm: createOpener('Save view'),
      readValues: async () =>
        (await manager.get(`/saved-views?screen=${screen}`)).data.map(
          view => view.name,
        ),
      concurrentEdit: {
        applyChange: () =>
          manager.post('/saved-views', {
            screen,
            name: createCode(),
            params: {search: 'a'},
          }),
      },
    },
    {
      name: 'Bulk action',
      file: 'BulkButton',
      submitLabel: 'Cancel orders',
      values: ['cancelled'],
      lostResponseMessage: 'cannot be reached',
      async openForm(app) {
        const {id, number} = await openOrderTable(app);
        await app.pressButton(`Select ${number}`, 'checkbox');
        await app.pressButton('Cancel orders');
        await app.page.getByRole('dialog').waitFor();
        return `/sales-orders/${id}`;
      },
      readValues: async url => [(await manager.get(url)).status],
      concurrentEdit: {applyChange: url => manager.post(`${url}/cancel`)},
    },
  ];
}
