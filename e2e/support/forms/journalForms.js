import {createDatedFixtures} from '../../../dev/testing/datedFixtures.js';
import {openScreen} from './formSteps.js';

/** Returns the form table's entries for the month-end dialogs. */
export function listJournalForms({manager, fixtures, bin}) {
  const {receiveStock, listFields} = createDatedFixtures({manager, fixtures});
  const listValues = async (path, field) =>
    (await listFields(path, [field])).flat();
  let closedYear = 2000;

  return [
    {
      name: 'Account code',
      file: 'AccountCodesScreen',
      label: 'Account code',
      async openForm(app) {
        await openScreen(app, 'AccountCodes');
        await app.pressButton(/^Inventory/);
      },
      readValues: () => listValues('/accounts', 'accountCode'),
      concurrentEdit: {
        applyChange: () =>
          manager.put('/accounts/priceVariance', {accountCode: '5100'}),
      },
    },
    {
      name: 'Close a period',
      file: 'ClosePeriodDialog',
      submitLabel: 'Close for good',
      values: [true],
      async openForm(app) {
        const through = `${(closedYear += 1)}-01-31`;
        await openScreen(app, 'Periods');
        await app.pressButton('Close a period');
        await app.fillField('Last day to close', through);
        await app.waitForText(/has synced since|may still hold work/);
        return through;
      },
      readValues: async through => [
        (await listValues('/periods', 'through')).includes(through),
      ],
      concurrentEdit: {
        applyChange: () =>
          manager.post('/periods/close', {through: `${closedYear}-06-30`}),
        message: /already closed through/,
      },
    },
    {
      name: 'Revalue',
      file: 'RevalueButton',
      label: 'New unit cost',
      submitLabel: 'Set cost',
      values: [2.5, 3.1234],
      async openForm(app) {
        const item = await fixtures.createItem();
        await fixtures.addStock(item, bin, 4);
        await openScreen(app, 'Item', {id: item.id});
        await app.pressButton('Revalue');
        await app.fillField('Reason', 'Market price');
        return item;
      },
      readValues: async ({id}) => [
        (await manager.get(`/items/${id}`)).averageCost,
      ],
      concurrentEdit: {applyChange: item => fixtures.addStock(item, bin, 1)},
    },
    {
      name: 'Landed cost',
      file: 'LandedCostDialog',
      label: 'Amount before tax',
      submitLabel: 'Spread cost',
      values: [40, 50],
      correctionMessage: /already been added/,
      async openForm(app) {
        const item = await fixtures.createItem();
        const receipt = await receiveStock(undefined, item, bin, {
          qty: 4,
          unitCost: 1,
        });
        await openScreen(app, 'LandedCost');
        await app.page.getByRole('checkbox').first().click();
        await app.pressButton('Add a cost to 1 receipt');
        await app.fillField('Description', 'Freight');
        return receipt;
      },
      readValues: ({refId}) =>
        listValues(`/landed-costs/receipts?orderId=${refId}`, 'landedCost'),
      concurrentEdit: {
        applyChange: ({id}) =>
          manager.postTransaction({
            type: 'reversal',
            refId: id,
            reason: 'Mistake',
          }),
        message: /has been reversed/,
      },
    },
  ];
}
