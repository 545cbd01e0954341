import {createProductionFixtures} from '../../../dev/testing/productionFixtures.js';
import {createCode, openScreen} from './formSteps.js';

/** Returns the form table's entries for the forms that write to the device or to its queue. */
export function listDeviceForms({manager, fixtures, item, bin}) {
  const itemId = item.id;
  const pickedLines = [{itemId, fromBinId: bin.id, qty: 1}];
  const createOrder = () =>
    fixtures.createSalesOrder([{itemId, qtyOrdered: 1}]);
  const readOrder = ({id}) => manager.get(`/sales-orders/${id}`);

  async function openOrder(app, screen, prepareOrder) {
    const order = await createOrder();
    await prepareOrder?.(order, pickedLines);
    await openScreen(app, screen, {id: order.id});
    return order;
  }

  function defineReasonDialog(entry) {
    return {
      target: 'queue',
      label: 'Reason',
      readValues: async () =>
        (await manager.get('/stock-txns')).data.map(({reason}) =>
          reason?.replace('Scrapped: ', ''),
        ),
      ...entry,
    };
  }

  function defineLocalDialog({name, screen, params, ...entry}) {
    return {
      name,
      target: 'device',
      async openForm(app) {
        await openScreen(app, screen, params);
        await app.pressButton(name);
        await app.page.getByRole('dialog').waitFor();
      },
      ...entry,
    };
  }

  return [
    {
      name: 'Ship',
      file: 'ShipOrder',
      target: 'queue',
      label: 'Tracking number',
      submitLabel: 'Confirm shipment',
      async openForm(app) {
        const order = await openOrder(app, 'ShipOrder', fixtures.pickAndPack);
        await app.fillField('Carrier', 'UPS');
        return order;
      },
      readValues: async order => [(await readOrder(order)).trackingNo],
    },
    {
      name: 'Close carton',
      file: 'PackOrder',
      target: 'queue',
      label: 'Weight (kg)',
      values: [3],
      submitLabel: 'Close carton',
      async openForm(app) {
        const order = await openOrder(app, 'PackOrder', ({id}, lines) =>
          manager.postTransaction({
            type: 'pick',
            refId: id,
            lines,
            completesStage: true,
          }),
        );
        await app.pressButton('Pack all');
        await app.pressButton('Close carton');
        return order;
      },
      readValues: async order =>
        (await readOrder(order)).cartons.map(carton => carton.weightKg),
    },
    defineReasonDialog({
      name: 'Add stock',
      file: 'AdjustScreen',
      submitLabel: 'Add stock',
      async openForm(app) {
        await openScreen(app, 'AddStock');
        await app.findButton('Choose a bin').waitFor();
        await app.scanCodes(bin.code, item.barcode);
        await app.pressButton('Confirm');
      },
    }),
    defineReasonDialog({
      name: 'Customer return',
      file: 'ReturnOrderScreen',
      submitLabel: 'Save return',
      async openForm(app) {
        await openOrder(app, 'CustomerReturn', fixtures.shipOrder);
        await app.waitForText('Scan a returned item');
        await app.scanCodes(item.barcode);
        await app.pressButton('Confirm return');
      },
    }),
    defineReasonDialog({
      name: 'Scrap',
      file: 'QuarantineScreen',
      submitLabel: 'Scrap',
      async openForm(app) {
        const faultyItem = await fixtures.createItem();
        await fixtures.addStock(
          faultyItem,
          await fixtures.getBin('QUARANTINE'),
          1,
        );
        await openScreen(app, 'Quarantine');
        await app.waitForText(faultyItem.name);
        await app.scanCodes(faultyItem.barcode);
        await app.pressButton('Scrap');
      },
    }),
    {
      name: 'Short pick',
      file: 'ShortPickDialog',
      target: 'device',
      label: 'Reason',
      async openForm(app) {
        await openOrder(app, 'PickOrder');
        await app.pressButton('Short pick');
      },
    },
    {
      name: 'Quantity',
      file: 'QuantityDialog',
      target: 'device',
      label: 'Quantity',
      values: [2],
      async openForm(app) {
        const {id} = await fixtures.createPurchaseOrder([
          {itemId, qtyOrdered: 2},
        ]);
        await openScreen(app, 'ReceiveOrder', {id});
        await app.pressCard(item.name);
      },
    },
    {
      name: 'Assign serial numbers',
      file: 'SerialsDialog',
      target: 'device',
      submitLabel: 'Assign',
      async openForm(app) {
        const {releaseBom, releaseWorkOrder} =
          createProductionFixtures(manager);
        const product = await fixtures.createItem({tracking: 'serial'});
        await releaseBom(product, [[item, 1]]);
        await openScreen(app, 'ReportOutput', {
          id: (await releaseWorkOrder(product, 1)).id,
        });
        await app.pressButton('Assign serial numbers');
      },
    },
    {
      name: 'Import columns',
      file: 'ColumnsStep',
      target: 'device',
      submitLabel: 'Preview',
      async openForm(app) {
        await openScreen(app, 'ImportFile', {entity: 'items'});
        const chooser = app.page.waitForEvent('filechooser');
        await app.pressButton(/^Choose/);
        await (
          await chooser
        ).setFiles({
          name: 'items.csv',
          mimeType: 'text/csv',
          buffer: Buffer.from(`sku,name\n${createCode()},Washer`),
        });
      },
    },
    {
      name: 'Accounting export',
      file: 'AccountingExportScreen',
      target: 'device',
      submitLabel: 'Prepare invoices',
      async openForm(app) {
        await openScreen(app, 'AccountingExport', {format: 'xero-invoices'});
        await app.fillField('Account code', '200');
        await app.fillField('Tax rate', 'Tax Exempt');
      },
    },
    defineLocalDialog({
      name: 'Stock ledger',
      file: 'ExportScreen',
      screen: 'Export',
      submitLabel: 'Download',
    }),
    defineLocalDialog({
      name: 'Change period',
      file: 'PeriodButton',
      screen: 'Valuation',
      submitLabel: 'Show',
    }),
    defineLocalDialog({
      name: 'Paste rows',
      file: 'LineCards',
      screen: 'SalesOrderForm',
      label: 'Rows',
      values: [`${item.sku}\t2`],
      submitLabel: 'Add lines',
    }),
    {
      name: 'Ship to',
      file: 'ShipToField',
      target: 'device',
      label: 'Street',
      submitLabel: 'Use address',
      async openForm(app) {
        await openScreen(app, 'SalesOrderForm');
        await app.pressButton('Ship to');
        await app.pressButton('Type an address');
      },
    },
    defineLocalDialog({
      name: 'Change separator',
      file: 'ScannerSettingsScreen',
      screen: 'ScannerSettings',
    }),
    defineLocalDialog({
      name: 'Printer settings',
      file: 'PrinterCard',
      screen: 'ScannerSettings',
    }),
    defineLocalDialog({
      name: 'Print label',
      file: 'PrintDialog',
      screen: 'Item',
      params: {id: itemId},
      submitLabel: 'Print',
    }),
  ];
}
