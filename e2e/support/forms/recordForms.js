import {pick} from 'es-toolkit';
import {createCode, openScreen} from './formSteps.js';

/** Returns the form table's entries for the forms that create and edit one record. */
export function listRecordForms({
  manager,
  fixtures,
  item,
  customer,
  supplier,
  webhookUrl,
}) {
  const listRecords = async path =>
    (await manager.get(`${path}?limit=200`)).data;
  const customerId = customer.id;
  const itemId = item.id;
  const noteField = {label: 'Note', field: 'note'};

  async function chooseCustomerAndItem(app) {
    await app.chooseOption('Customer', customer.name);
    await app.chooseOption('Add item', item.name);
  }

  /** A colleague's edit sets `otherChange`, a field that the form's user leaves alone. */
  function defineForm({
    screen,
    path,
    field = 'name',
    getInput,
    getParams,
    fillRequired,
    otherChange,
    ...entry
  }) {
    return {
      label: 'Name',
      async openForm(app) {
        await openScreen(app, screen, await getParams?.());
        await fillRequired?.(app);
      },
      readValues: async () =>
        (await listRecords(path)).map(record => record[field]),
      concurrentEdit: {
        otherChange,
        async openForm(app) {
          const record = await manager.post(path, {
            name: createCode(),
            ...(await getInput?.()),
          });
          await openScreen(app, screen, pick(record, ['id', 'itemId']));
          return `${path}/${record.id}`;
        },
      },
      ...entry,
    };
  }

  function defineSalesForm(qtyField, entry) {
    return defineForm({
      ...noteField,
      getInput: () => ({customerId, lines: [{itemId, [qtyField]: 1}]}),
      fillRequired: chooseCustomerAndItem,
      otherChange: {customerReference: 'PO 7'},
      ...entry,
    });
  }

  /** The colleague can edit only a record whose creation the dialog has not seen confirmed. */
  function defineCreateDialog({path, field, otherChange, ...entry}) {
    return {
      readValues: async () =>
        (await listRecords(path)).map(record => record[field]),
      concurrentEdit: {
        otherChange,
        findCreatedUrl: async value =>
          `${path}/${(await listRecords(path)).find(record => record[field] === value).id}`,
      },
      ...entry,
    };
  }

  function definePartnerDialog(kind, label, screen) {
    return defineCreateDialog({
      name: `New ${kind} dialog`,
      file: 'NewPartnerDialog',
      path: `/${kind}s`,
      field: 'name',
      label: 'Name',
      submitLabel: `Add ${kind}`,
      otherChange: {phone: '555 0100'},
      async openForm(app) {
        await openScreen(app, screen);
        await app.pressButton(label);
        await app.pressButton(`New ${kind}`);
      },
    });
  }

  async function openCompanyForm(app) {
    await openScreen(app, 'Company');
    return `/companies/${(await listRecords('/companies'))[0].id}`;
  }

  const createEmail = () => `${createCode().toLowerCase()}@aisleworks.test`;
  const createProductParams = async () => ({
    itemId: (await fixtures.createItem()).id,
  });

  return [
    defineForm({
      name: 'Item',
      file: 'ItemFormScreen',
      screen: 'ItemForm',
      path: '/items',
      getInput: () => ({sku: createCode()}),
      fillRequired: app => app.fillField('SKU', createCode()),
      otherChange: {reorderPoint: 5},
    }),
    defineForm({
      name: 'Bin',
      file: 'BinFormScreen',
      screen: 'BinForm',
      path: '/bins',
      label: 'Code',
      field: 'code',
      getInput: () => ({code: createCode()}),
      otherChange: {barcode: 'SHELF-BARCODE'},
    }),
    ...['Customer', 'Supplier'].map(name =>
      defineForm({
        name,
        file: 'createPartnerScreens',
        screen: `${name}Form`,
        path: `/${name.toLowerCase()}s`,
        otherChange: {phone: '555 0100'},
      }),
    ),
    defineForm({
      name: 'Tax code',
      file: 'TaxCodeFormScreen',
      screen: 'TaxCodeForm',
      path: '/tax-codes',
      getInput: () => ({ratePct: 5}),
      fillRequired: app => app.fillField('Rate (%)', '5'),
      otherChange: {ratePct: 7},
    }),
    defineForm({
      name: 'Price list',
      file: 'PriceListFormScreen',
      screen: 'PriceListForm',
      path: '/price-lists',
      fillRequired: app => app.chooseOption('Add item', item.name),
      otherChange: {prices: [{itemId, minQty: 5, unitPrice: 2}]},
    }),
    defineForm({
      name: 'User',
      file: 'UserFormScreen',
      screen: 'UserForm',
      path: '/users',
      getInput: () => ({
        email: createEmail(),
        role: 'operator',
        warehouseId: manager.user.warehouseId,
      }),
      fillRequired: app => app.fillField('E-mail address', createEmail()),
      otherChange: {role: 'sales'},
    }),
    defineForm({
      name: 'Warehouse',
      file: 'WarehouseFormScreen',
      screen: 'WarehouseForm',
      path: '/warehouses',
      getInput: () => ({timeZone: 'UTC'}),
      otherChange: {timeZone: 'Europe/Oslo'},
    }),
    defineForm({
      name: 'Company',
      file: 'CompanyScreen',
      path: '/companies',
      openForm: openCompanyForm,
      concurrentEdit: {otherChange: {phone: '555 0199'}},
    }),
    defineForm({
      name: 'Webhook',
      file: 'WebhookFormScreen',
      screen: 'WebhookForm',
      path: '/webhooks',
      getInput: () => ({
        url: webhookUrl,
        eventTypes: ['workOrder.statusChanged'],
      }),
      async fillRequired(app) {
        await app.fillField('Web address', webhookUrl);
        await app.pressButton('Work order status', 'checkbox');
      },
      otherChange: {active: false},
    }),
    defineForm({
      name: 'Purchase order',
      file: 'PurchaseOrderFormScreen',
      screen: 'PurchaseOrderForm',
      path: '/purchase-orders',
      ...noteField,
      getInput: () => ({
        supplierId: supplier.id,
        lines: [{itemId, qtyOrdered: 1}],
      }),
      async fillRequired(app) {
        await app.chooseOption('Supplier', supplier.name);
        await app.chooseOption('Add item', item.name);
      },
      otherChange: {number: 'RENUMBERED'},
    }),
    defineForm({
      name: 'Work order',
      file: 'WorkOrderFormScreen',
      screen: 'WorkOrderForm',
      path: '/work-orders',
      ...noteField,
      getInput: () => ({itemId, qtyPlanned: 1}),
      getParams: () => ({itemId}),
      otherChange: {qtyPlanned: 4},
    }),
    defineForm({
      name: 'BOM',
      file: 'BomFormScreen',
      screen: 'BomForm',
      path: '/bom-revisions',
      field: 'note',
      label: 'What changed (optional)',
      getInput: async () => ({
        ...(await createProductParams()),
        lines: [{componentItemId: itemId, qtyPer: 1}],
      }),
      getParams: createProductParams,
      fillRequired: app => app.chooseOption('Add item', item.name),
      otherChange: {lines: [{componentItemId: itemId, qtyPer: 3}]},
    }),
    defineSalesForm('qty', {
      name: 'Opportunity',
      file: 'OpportunityFormScreen',
      screen: 'OpportunityForm',
      path: '/opportunities',
      label: 'Name',
      field: 'name',
      otherChange: {stage: 'Proposal'},
    }),
    defineSalesForm('qty', {
      name: 'Quote',
      file: 'SalesDocumentForm',
      screen: 'QuoteForm',
      path: '/quotes',
    }),
    defineSalesForm('qtyOrdered', {
      name: 'Sales order',
      file: 'SalesDocumentForm',
      screen: 'SalesOrderForm',
      path: '/sales-orders',
    }),
    definePartnerDialog('customer', 'Customer', 'QuoteForm'),
    definePartnerDialog('supplier', 'Supplier', 'PurchaseOrderForm'),
    defineCreateDialog({
      name: 'Convert',
      file: 'ConvertQuoteDialog',
      path: '/sales-orders',
      field: 'customerReference',
      label: 'Customer reference',
      submitLabel: 'Convert',
      otherChange: {note: 'Gate 4'},
      async openForm(app) {
        const {id} = await manager.post('/quotes', {
          customerId,
          lines: [{itemId, qty: 1}],
        });
        await manager.post(`/quotes/${id}/accept`, {});
        await openScreen(app, 'Quote', {id});
        await app.pressButton('Convert to order');
      },
    }),
  ];
}
