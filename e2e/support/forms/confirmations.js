import {createImage, uploadImage} from '../../../dev/testing/images.js';
import {createProductionFixtures} from '../../../dev/testing/productionFixtures.js';
import {createRentalFixtures} from '../../../dev/testing/rentalFixtures.js';
import {createCode, openScreen} from './formSteps.js';

/** Returns the form table's entries for the actions that ask a question and take no input. */
export function listConfirmations(context) {
  const {manager, fixtures, item, webhookUrl} = context;
  const lines = [{itemId: item.id, qtyOrdered: 1}];
  const readHttpStatus = async url => [
    (await manager.request('GET', url)).status,
  ];
  const conflictingEdit = {
    applyChange: async url =>
      manager.patch(url, {
        version: (await manager.get(url)).version,
        note: 'Changed',
      }),
    message: 'Someone else changed this',
  };

  const cancellation = {
    applyChange: url => manager.post(`${url}/cancel`),
    message: 'is cancelled',
  };

  function defineConfirmation({
    name,
    screen,
    path,
    keyField = 'id',
    createRecord,
    ...entry
  }) {
    return {
      name,
      submitLabel: name,
      async openForm(app) {
        const record = await createRecord();
        await openScreen(app, screen, {id: record.id});
        await app.pressButton(name);
        await app.page.getByRole('dialog').waitFor();
        return `${path}/${record[keyField]}`;
      },
      readValues: async url => [(await manager.get(url)).status],
      ...entry,
    };
  }

  return [
    defineConfirmation({
      name: 'Cancel order',
      file: 'SalesOrderScreen',
      screen: 'SalesOrder',
      path: '/sales-orders',
      values: ['cancelled'],
      createRecord: () => fixtures.createSalesOrder(lines),
      concurrentEdit: {applyChange: url => manager.post(`${url}/cancel`)},
    }),
    defineConfirmation({
      name: 'Prioritize',
      file: 'PrioritizeButton',
      screen: 'SalesOrder',
      path: '/sales-orders',
      values: [true],
      createRecord: () => fixtures.createSalesOrder(lines),
      readValues: async url => [(await manager.get(url)).isPrioritized],
      concurrentEdit: cancellation,
    }),
    defineConfirmation({
      name: 'Hold',
      file: 'HoldOrderButton',
      label: 'Reason',
      screen: 'SalesOrder',
      path: '/sales-orders',
      createRecord: () => fixtures.createSalesOrder(lines),
      readValues: async url => [(await manager.get(url)).holdReason],
      concurrentEdit: cancellation,
    }),
    defineConfirmation({
      name: 'Mark as done',
      file: 'CompleteOrderButton',
      screen: 'SalesOrder',
      path: '/sales-orders',
      values: ['shipped'],
      async createRecord() {
        const service = await fixtures.createItem({
          kind: 'service',
          unitPrice: 90,
        });
        return fixtures.createSalesOrder([{itemId: service.id, qtyOrdered: 1}]);
      },
      concurrentEdit: conflictingEdit,
    }),
    defineConfirmation({
      name: 'Close order',
      file: 'PurchaseOrderScreen',
      screen: 'PurchaseOrder',
      path: '/purchase-orders',
      submitLabel: 'Close short',
      values: ['closed'],
      createRecord: () => fixtures.createPurchaseOrder(lines),
      concurrentEdit: conflictingEdit,
    }),
    defineConfirmation({
      name: 'Release',
      file: 'BomFooter',
      screen: 'Bom',
      values: ['released'],
      async openForm(app) {
        const {id, itemId} = await createProductionFixtures(manager).draftBom(
          await fixtures.createItem(),
          [[item, 1]],
        );
        await openScreen(app, 'Bom', {itemId});
        await app.pressButton('Release');
        await app.page.getByRole('dialog').waitFor();
        return `/bom-revisions/${id}`;
      },
      concurrentEdit: conflictingEdit,
    }),
    defineConfirmation({
      name: 'Delete',
      file: 'RecordActions',
      screen: 'SupplierForm',
      path: '/suppliers',
      values: [404],
      createRecord: () => fixtures.createSupplier(),
      readValues: readHttpStatus,
      concurrentEdit: {applyChange: manager.delete},
    }),
    defineConfirmation({
      name: 'Remove from fleet',
      file: 'RentalUnitScreen',
      screen: 'RentalUnit',
      path: '/rental-units',
      keyField: 'serial',
      submitLabel: 'Remove',
      values: [404],
      createRecord: () =>
        createRentalFixtures(context).createUnit(createCode()),
      readValues: readHttpStatus,
      concurrentEdit: {
        applyChange: url =>
          manager.post(`${url}/renew`, {warrantyEnd: '2999-01-01'}),
      },
    }),
    defineConfirmation({
      name: 'Remove logo',
      file: 'ImageEditor',
      screen: 'Company',
      path: '/companies',
      values: [404],
      async createRecord() {
        const [company] = (await manager.get('/companies')).data;
        const logo = await createImage(8, 8).png().toBuffer();
        await uploadImage(manager, `/companies/${company.id}/logo`, logo);
        return company;
      },
      readValues: url => readHttpStatus(`${url}/logo`),
      concurrentEdit: {applyChange: url => manager.delete(`${url}/logo`)},
    }),
    {
      name: 'Post a discard',
      file: 'ExceptionActions',
      submitLabel: 'Post it',
      values: [3],
      async openForm(app) {
        const foundItem = await fixtures.createItem();
        const transaction = {
          id: crypto.randomUUID(),
          type: 'adjust',
          reason: 'Found',
          lines: [{itemId: foundItem.id, toBinId: context.bin.id, qty: 3}],
        };
        await context.operator.post('/discarded-stock-txns', {
          ...transaction,
          transaction,
          createdAt: new Date().toISOString(),
        });
        await openScreen(app, 'Exceptions');
        await app.pressButton('Post it');
        await app.page.getByRole('dialog').waitFor();
        return foundItem;
      },
      readValues: async foundItem => [await fixtures.getOnHand(foundItem)],
      concurrentEdit: {
        async applyChange() {
          const [{id}] = (await manager.get('/stock-exceptions?kind=discard'))
            .data;
          await manager.post(`/stock-exceptions/${id}/resolve`, {
            action: 'post',
          });
        },
      },
    },
    {
      name: 'Revoke key',
      file: 'ApiKeyActions',
      submitLabel: 'Revoke',
      values: [false],
      async openForm(app) {
        const {id, name} = await manager.post('/api-keys', {
          name: createCode(),
          role: 'sales',
        });
        await openKeyQuestion(app, name, 'Revoke');
        return `/api-keys/${id}`;
      },
      readValues: async url => [(await manager.get(url)).active],
      concurrentEdit: {applyChange: url => manager.post(`${url}/revoke`)},
    },
    {
      name: 'Take over key',
      file: 'TakeOverKeyButton',
      submitLabel: 'Take over',
      values: [manager.user.id],
      async openForm(app) {
        const {id, name} = await context.deputy.post('/api-keys', {
          name: createCode(),
          role: 'sales',
        });
        await openKeyQuestion(app, name, 'Take over');
        return `/api-keys/${id}`;
      },
      readValues: async url => [(await manager.get(url)).ownerId],
      concurrentEdit: {applyChange: url => manager.post(`${url}/take-over`)},
    },
    {
      name: 'Replace secret',
      file: 'SecretDialog',
      submitLabel: 'Replace secret',
      values: [true],
      async openForm(app) {
        const {id} = await manager.post('/webhooks', {
          name: createCode(),
          url: webhookUrl,
          eventTypes: ['stock.changed'],
          active: false,
        });
        await openScreen(app, 'Webhook', {id});
        await app.pressButton('Signing secret');
        await app.pressButton('Replace secret');
        await app.page.getByRole('dialog').nth(1).waitFor();
        return {id, ...(await manager.get(`/webhooks/${id}/secret`))};
      },
      async readValues({id, secret: oldSecret}, app) {
        const {secret} = await manager.get(`/webhooks/${id}/secret`);
        return [
          secret !== oldSecret && (await app.page.content()).includes(secret),
        ];
      },
      concurrentEdit: {
        applyChange: ({id}) => manager.post(`/webhooks/${id}/rotate-secret`),
      },
    },
  ];
}

async function openKeyQuestion(app, keyName, label) {
  await openScreen(app, 'ApiKeys', {search: keyName});
  await app.pressButton(label);
  await app.page.getByRole('dialog', {name: keyName}).waitFor();
}
