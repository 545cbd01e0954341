// Writes the database and device storage fixtures of the version in package.json.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {parseArgs} from 'node:util';
import {createLabelBuilders} from '@aisleworks/domain/features/labels/labelContent.js';
import {receiveTask} from '@aisleworks/domain/features/purchasing/receiveTask.js';
import {createDraft} from '@aisleworks/domain/scanning/draft.js';
import {addStock} from '@aisleworks/domain/scanning/scanTask.js';
import {
  createPrintJob,
  updatePrinterSettings,
} from '../../src/redux/printing/printActions.js';
import {
  confirmTransaction,
  discardEntry,
} from '../../src/redux/queue/queueActions.js';
import {saveDraft} from '../../src/redux/queue/queueSlice.js';
import {
  RECEIVER_ENVIRONMENT,
  startWebhookReceiver,
} from '../fakes/webhookReceiver.js';
import {createSharedRecords} from '../testing/routeTable/sharedRecords.js';
import {createWarehouseRecords} from '../testing/routeTable/warehouseRecords.js';
import {createTestBackend} from '../testing/testBackend.js';
import {createNetworkError} from '../testing/TestDevice.js';
import {getFixtureUrls, startFixtureDevice} from './fixtureFiles.js';

const {values: options} = parseArgs({
  options: {mysqldump: {type: 'string', default: 'mysqldump'}},
});

async function createRecords(backend) {
  const receiver = await startWebhookReceiver();
  const sharedRecords = await createSharedRecords(backend, receiver.url);
  // The receiver's port may belong to another program when the fixture is loaded.
  await backend.manager.patch(`/webhooks/${sharedRecords.webhook.id}`, {
    version: 1,
    active: false,
  });
  receiver.close();
  const clients = {
    manager: backend.manager,
    sales: await backend.signIn('sales'),
    operator: await backend.signIn('operator'),
  };
  const {values} = await createWarehouseRecords(clients, sharedRecords, 'A');
  await backend.manager.post('/lots/hold', {...values, reason: 'Inspection'});

  const {fixtures} = backend;
  const item = await fixtures.createItem({
    barcodes: [{barcode: 'CASE', packQty: 12}],
  });
  const line = {itemId: item.id, fromBinId: values.binId, qty: 1};
  await fixtures.addStock(item, {id: values.binId}, 1);
  const order = await fixtures.createSalesOrder([
    {itemId: item.id, qtyOrdered: 2},
  ]);
  await fixtures.shipOrder(order, [line]);
  await backend.manager.postTransaction({
    type: 'return',
    refType: 'salesOrder',
    refId: order.id,
    ...line,
  });
}

/** Leaves one receipt of 5 in each state of the queue. Each item's SKU is the name of its state. */
async function fillDevice(backend, device) {
  const receipts = {};
  for (const sku of [
    'pending',
    'synced',
    'held',
    'rejected',
    'discarded',
    'draft',
  ]) {
    const {id: itemId} = await backend.fixtures.createItem({sku});
    const order = await backend.fixtures.createPurchaseOrder([
      {itemId, qtyOrdered: sku === 'held' ? 1 : 5},
    ]);
    receipts[sku] = {type: 'receipt', refId: order.id, itemId, qty: 5};
  }
  const operator = await backend.signIn('operator');
  const {user} = operator;
  await device.signIn(operator);
  for (const receipt of [receipts.discarded, receipts.rejected]) {
    await device.confirmTransaction(receipt);
    await backend.manager.postTransaction({...receipt, qty: 1});
  }
  await device.confirmTransaction({...receipts.held, requestApproval: true});
  await device.confirmTransaction(receipts.synced);
  const {interceptRequest} = device;
  device.interceptRequest = (forwardRequest, {url}) =>
    url === '/sync'
      ? Promise.reject(createNetworkError())
      : interceptRequest(forwardRequest);
  await device.runSync();
  device.dispatch(discardEntry(device.openEntries[0], user.id));

  const {state} = device;
  const {warehouseId} = user;
  function saveReceiptDraft(receipt) {
    const {refId} = receipt;
    const context = {
      state,
      user,
      warehouseId,
      refId,
      now: new Date().toISOString(),
      draft: createDraft(crypto.randomUUID()),
    };
    const draftKey = [user.id, warehouseId, 'receive', refId].join('|');
    const draft = addStock(receiveTask, context, receipt);
    device.dispatch(saveDraft({draftKey, draft}));
    return {draftKey, route: ['ReceiveOrder', {id: refId}]};
  }
  await device.dispatch(
    confirmTransaction(receipts.pending, saveReceiptDraft(receipts.pending)),
  );
  saveReceiptDraft(receipts.draft);

  const label = createLabelBuilders({state, translate: String}).buildStockLabel(
    {item: state.get('items', receipts.draft.itemId)},
  );
  device.dispatch(updatePrinterSettings({name: 'Dock'}));
  device.dispatch(
    createPrintJob({title: 'Item label', labels: [label], copyCount: 2}),
  );
  await Promise.all(
    ['queue', 'printJobs', 'settings'].map(device.services.flushSlice),
  );
  assert.equal(device.services.store.getState().queue.entries.length, 5);
}

function dumpDatabase(databaseUrl) {
  const {hostname, port, username, password, pathname} = new URL(databaseUrl);
  const dump = execFileSync(
    options.mysqldump,
    [
      `--host=${hostname}`,
      `--port=${port || 3306}`,
      `--user=${decodeURIComponent(username)}`,
      '--single-transaction',
      '--no-tablespaces',
      '--skip-comments',
      pathname.slice(1),
    ],
    {env: {...process.env, MYSQL_PWD: decodeURIComponent(password)}},
  );
  // knex's own tables get MySQL's default collation, which MariaDB lacks.
  return `${dump}`.replaceAll('utf8mb4_0900_ai_ci', 'utf8mb4_unicode_ci');
}

const backend = await createTestBackend({environment: RECEIVER_ENVIRONMENT});
try {
  await createRecords(backend);
  const device = await startFixtureDevice(backend);
  await fillDevice(backend, device);
  const {version} = JSON.parse(
    readFileSync(new URL('../../package.json', import.meta.url)),
  );
  const urls = getFixtureUrls(version);
  mkdirSync(new URL('.', urls.database), {recursive: true});
  writeFileSync(urls.database, dumpDatabase(backend.config.DATABASE_URL));
  writeFileSync(
    urls.storage,
    `${JSON.stringify(Object.fromEntries(device.storage.values), null, 2)}\n`,
  );
} finally {
  await backend.close();
}
