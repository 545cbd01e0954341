import {createDatedFixtures} from '../../../dev/testing/datedFixtures.js';
import {openScreen} from './formSteps.js';

/** Returns the form table's entries for credit notes and accounting exports. */
export function listInvoiceForms({manager, fixtures, item, bin}) {
  const {sellStock, listFields} = createDatedFixtures({manager, fixtures});
  const listValues = async (path, field) =>
    (await listFields(path, [field])).flat();
  const shipOrder = () =>
    sellStock(undefined, item, bin, {qty: 1, unitPrice: 100});
  const concurrentExport = {
    applyChange: () =>
      manager.post('/accounting-exports', {format: 'quickbooks-invoices'}),
  };
  const correctionMessage = /already been done/;
  let statedYear = 1950;

  return [
    {
      name: 'Credit note',
      file: 'CreditNoteDialog',
      label: 'Or an amount',
      submitLabel: 'Issue credit note',
      values: [10, 20],
      correctionMessage,
      async openForm(app) {
        const order = await shipOrder();
        const [invoice] = (await manager.get(`/invoices?sourceId=${order.id}`))
          .data;
        await openScreen(app, 'Invoice', {id: invoice.id});
        await app.pressButton('Credit without goods');
        await app.fillField('Reason', 'Scratched');
        return invoice;
      },
      readValues: ({sourceId}) =>
        listValues(`/invoices?sourceId=${sourceId}`, 'total'),
      concurrentEdit: {
        applyChange: ({id, lines}) =>
          manager.post(`/invoices/${id}/credit-notes`, {
            reason: 'Lost',
            lines: [{id: lines[0].id, amount: 95}],
          }),
        message: /is left to credit/,
      },
    },
    {
      name: 'Recorded export',
      file: 'NewExportDialog',
      label: 'Account code',
      submitLabel: 'Create files',
      correctionMessage,
      async openForm(app) {
        await manager.post('/accounting-exports', {
          format: 'xero-invoices',
          accountCode: '200',
          taxType: 'Tax Exempt',
        });
        await shipOrder();
        await openScreen(app, 'AccountingExports');
        await app.pressButton('Export invoices');
      },
      readValues: async () =>
        (await listValues('/accounting-exports', 'settings')).map(
          settings => settings.accountCode,
        ),
      concurrentEdit: concurrentExport,
    },
    {
      name: 'Export statement',
      file: 'StatementDialog',
      values: [true],
      async openForm(app) {
        const through = `${(statedYear += 1)}-01-31`;
        await shipOrder();
        await openScreen(app, 'AccountingExports');
        await app.page
          .getByRole('button', {name: 'Mark as exported'})
          .first()
          .click();
        await app.fillField(
          'Last day that your accounting already has',
          through,
        );
        return through;
      },
      readValues: async through =>
        (await listValues('/accounting-exports', 'through')).map(
          date => date === through,
        ),
      concurrentEdit: concurrentExport,
    },
  ];
}
