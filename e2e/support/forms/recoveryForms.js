import {listPauses} from '../../../server/src/modules/invoices/pauses.js';
import {
  loadSigningKey,
  signClaims,
} from '../../../server/src/modules/ledger/acknowledgements/signatures.js';
import {settleLostWork} from '../../../server/src/modules/recovery/resending.js';
import {openScreen} from './formSteps.js';

/** Returns the form table's entries for the dialogs that follow a restore. */
export function listRecoveryForms({db, manager, deputy, fixtures, item, bin}) {
  /** Resends a pick on an order that the database lacks, which pauses invoicing. Returns its exception. */
  async function resendLostPick() {
    const postedAt = new Date().toISOString();
    const refId = crypto.randomUUID();
    const acknowledgement = signClaims(await loadSigningKey(db), {
      transaction: {
        id: crypto.randomUUID(),
        type: 'pick',
        refType: 'salesOrder',
        refId,
        warehouseId: bin.warehouseId,
        createdAt: postedAt,
        lines: [{itemId: item.id, fromBinId: bin.id, qty: 1}],
      },
      author: {id: deputy.user.id, name: 'Deputy'},
      postedAt,
      postingIndex: 0,
      refNumber: 'WEB-1042',
    });
    await manager.post('/recovery/resend', {
      acknowledgements: [acknowledgement],
    });
    await settleLostWork({db, log: console}, Date.now() + 3_600_000);
    return (await manager.get(`/stock-exceptions?refId=${refId}`)).data[0];
  }

  async function confirmAsDeputy() {
    const {lastNumbers} = await deputy.get('/recovery');
    await deputy.post('/recovery/confirm', {
      ...lastNumbers,
      invoice: lastNumbers.invoice + 1,
    });
  }

  const reviewException = ({id}) =>
    deputy.post(`/stock-exceptions/${id}/resolve`, {action: 'review'});

  return [
    {
      name: 'Last numbers',
      file: 'RestoreNotice',
      submitLabel: 'Resume invoicing',
      values: [manager.user.id],
      async openForm(app) {
        await reviewException(await resendLostPick());
        await openScreen(app, 'Home');
        await app.page.reload();
        await app.pressButton('Confirm numbers');
      },
      readValues: async () => [(await listPauses(db)).at(-1).confirmedById],
      concurrentEdit: {
        applyChange: confirmAsDeputy,
        message: /already confirmed/,
      },
    },
    {
      name: 'Replacement order',
      file: 'ReplacementOrderDialog',
      submitLabel: 'Post on this order',
      values: [1],
      async openForm(app) {
        const exception = await resendLostPick();
        await confirmAsDeputy();
        const order = await fixtures.createSalesOrder([
          {itemId: item.id, qtyOrdered: 2},
        ]);
        await openScreen(app, 'Exceptions');
        await app.pressButton('Choose order');
        await app.fillField('Order number', order.number);
        return {exception, order};
      },
      readValues: async ({order}) => [
        (await manager.get(`/sales-orders/${order.id}`)).lines[0].qtyPicked,
      ],
      concurrentEdit: {
        applyChange: ({exception}) => reviewException(exception),
        message: /already dealt with/,
      },
    },
  ];
}
