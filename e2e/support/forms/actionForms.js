import {VIEWPORTS} from '../AppDriver.js';
import {createCode, openScreen} from './formSteps.js';

/** Returns the form table's entries for the other forms that write to the server. */
export function listActionForms({
  manager,
  fixtures,
  operator,
  mailbox,
  item,
  bin,
  customer,
  supplier,
}) {
  const listValues = async (path, field) =>
    (await manager.get(path)).data.map(record => record[field]);

  /** An action that cannot be amended says that it is done, both to a correction and after a colleague. */
  function defineReasonDialog({name, message, applyChange, ...entry}) {
    return {
      name,
      label: 'Reason',
      submitLabel: name,
      correctionMessage: message,
      concurrentEdit: {applyChange, message},
      ...entry,
    };
  }

  async function openLotDialog(app, label) {
    const lotItem = await fixtures.createItem({tracking: 'lot'});
    const lot = {itemId: lotItem.id, lotOrSerial: createCode()};
    await fixtures.addStock(lotItem, bin, 1, lot);
    await openScreen(app, 'Trace', lot);
    await app.pressButton(label);
    return lot;
  }

  return [
    {
      name: 'Correct expiry',
      file: 'ExpiryButton',
      label: 'Expiry date',
      values: ['2999-02-01', '2999-03-01'],
      async openForm(app) {
        const lot = await openLotDialog(app, 'Correct expiry');
        await app.fillField('Reason', 'Misread');
        return lot;
      },
      readValues: ({itemId}) =>
        listValues(`/lots?itemId=${itemId}`, 'expiryDate'),
      concurrentEdit: {
        applyChange: lot =>
          manager.post('/lots/expiry', {
            ...lot,
            expiryDate: '2999-04-01',
            reason: 'Retested',
          }),
        message: 'Someone else changed this',
      },
    },
    defineReasonDialog({
      name: 'Hold',
      file: 'HoldButton',
      message: 'This had already been done',
      openForm: app => openLotDialog(app, 'Hold'),
      readValues: () => listValues('/lots?filter=held', 'holdReason'),
      applyChange: lot =>
        manager.post('/lots/hold', {...lot, reason: 'Recall'}),
    }),
    defineReasonDialog({
      name: 'Decline',
      file: 'ExceptionListScreen',
      message: /already (been done|dealt with)/,
      async openForm(app) {
        const order = await fixtures.createPurchaseOrder([
          {itemId: item.id, qtyOrdered: 1},
        ]);
        const {id} = await operator.postTransaction({
          type: 'receipt',
          refId: order.id,
          itemId: item.id,
          qty: 5,
          requestApproval: true,
        });
        await openScreen(app, 'Exceptions');
        await app.pressButton('Decline');
        return `/stock-txns/${id}`;
      },
      readValues: async url => [(await manager.get(url)).declineReason],
      applyChange: url => manager.post(`${url}/approve`, {}),
    }),
    defineReasonDialog({
      name: 'Reverse',
      file: 'ReversalButton',
      message: 'has already been reversed',
      async openForm(app) {
        const stockedItem = await fixtures.createItem();
        const {id} = await fixtures.addStock(stockedItem, bin, 1);
        await openScreen(app, 'Item', {id: stockedItem.id});
        await app.pressButton('History', 'radio');
        await app.pressButton('Reverse');
        return id;
      },
      readValues: () => listValues('/stock-txns', 'reason'),
      applyChange: refId =>
        manager.postTransaction({type: 'reversal', refId, reason: 'Mistake'}),
    }),
    {
      name: 'Correct receipt',
      file: 'CorrectReceiptDialog',
      label: 'Quantity',
      values: [8, 7],
      submitLabel: 'Save correction',
      async openForm(app) {
        const {id} = await fixtures.createPurchaseOrder([
          {itemId: item.id, qtyOrdered: 10},
        ]);
        await manager.postTransaction({
          type: 'receipt',
          refId: id,
          itemId: item.id,
          qty: 10,
        });
        await openScreen(app, 'ReceiptLines', {id});
        await app.pressButton('Correct');
        await app.fillField('Reason', 'Miscounted');
        return `/purchase-orders/${id}/receipt-lines`;
      },
      readValues: url => listValues(url, 'qty'),
      concurrentEdit: {
        async applyChange(url) {
          const [{id: entryId, txnId: refId}] = (await manager.get(url)).data;
          await manager.postTransaction({
            type: 'receiptCorrection',
            refId,
            entryId,
            unitCost: 3,
            reason: 'Invoice',
          });
        },
      },
    },
    {
      name: 'Attach code',
      file: 'AttachCodeDialog',
      label: 'Quantity per scan',
      values: [6, 12],
      submitLabel: 'Attach',
      async openForm(app) {
        const barcode = createCode();
        await openScreen(app, '');
        await app.findButton('Account').waitFor();
        await app.scanCodes(barcode);
        await app.pressButton('Attach to an item');
        await app.chooseOption('Item', item.name);
        return barcode;
      },
      readValues: async barcode =>
        (await manager.get(`/items/${item.id}`)).barcodes
          .filter(entry => entry.barcode === barcode)
          .map(entry => entry.packQty),
      concurrentEdit: {
        applyChange: barcode => fixtures.createItem({barcode}),
        message: /already/,
      },
    },
    {
      name: 'API key',
      file: 'ApiKeyFormScreen',
      label: 'Name',
      submitLabel: 'Create key',
      openForm: app => openScreen(app, 'ApiKeyForm'),
      readValues: async () =>
        (await manager.get('/api-keys')).data
          .filter(key => key.active)
          .map(key => key.name),
      concurrentEdit: {
        applyChange: () =>
          manager.post('/api-keys', {name: createCode(), role: 'sales'}),
      },
    },
    {
      name: 'Range of bins',
      file: 'BinRangeScreen',
      submitLabel: /^Add \d bins?$/,
      values: [3],
      async openForm(app) {
        const prefix = createCode();
        await openScreen(app, 'BinRange');
        await app.fillField('First bin', `${prefix}-1`);
        await app.fillField('Last bin', `${prefix}-3`);
        return prefix;
      },
      readValues: async prefix => [
        (await listValues(`/bins?search=${prefix}`, 'code')).length,
      ],
      concurrentEdit: {
        applyChange: prefix => fixtures.createBin({code: `${prefix}-2`}),
      },
    },
    {
      name: 'Draft with a supplier',
      file: 'SuggestionActions',
      submitLabel: 'Create draft',
      values: [supplier.id],
      async openForm(app) {
        const {id} = await fixtures.createItem({reorderPoint: 777});
        await openScreen(app, 'Planning');
        await app.pressButton('Draft purchase order for 777');
        await app.chooseOption('Supplier', supplier.name);
        return id;
      },
      readValues: itemId =>
        listValues(`/purchase-orders?itemId=${itemId}`, 'supplierId'),
      concurrentEdit: {
        applyChange: itemId =>
          manager.post('/planning/drafts', {
            list: 'shortfalls',
            itemIds: [itemId],
            supplierId: supplier.id,
          }),
      },
    },
    {
      name: 'Create drafts',
      file: 'DraftSelectionButton',
      submitLabel: 'Create drafts',
      values: [supplier.id],
      async openForm(app) {
        const {id, sku} = await fixtures.createItem({
          reorderPoint: 5,
          supplierId: supplier.id,
        });
        await app.page.setViewportSize(VIEWPORTS.desktop);
        await openScreen(app, 'Planning', {search: sku});
        await app.pressButton(`Select ${sku}`, 'checkbox');
        await app.pressButton('Create drafts');
        await app.page.getByRole('dialog').waitFor();
        return id;
      },
      readValues: itemId =>
        listValues(`/purchase-orders?itemId=${itemId}`, 'supplierId'),
      concurrentEdit: {
        applyChange: itemId =>
          manager.post('/planning/drafts', {
            list: 'shortfalls',
            itemIds: [itemId],
          }),
      },
    },
    {
      name: 'E-mail',
      file: 'EmailDialog',
      submitLabel: 'Send e-mail',
      values: [1],
      async openForm(app) {
        const quote = await manager.post('/quotes', {
          customerId: customer.id,
          lines: [{itemId: item.id, qty: 1}],
        });
        await openScreen(app, 'Quote', {id: quote.id});
        await app.pressButton('E-mail');
        return quote;
      },
      readValues: ({number}) => [
        mailbox.messages.filter(({subject}) => subject.includes(number)).length,
      ],
      concurrentEdit: {
        applyChange: ({id, version}) =>
          manager.patch(`/quotes/${id}`, {version, discountPct: 5}),
        message: /changed/,
      },
    },
  ];
}
