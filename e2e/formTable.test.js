import assert from 'node:assert/strict';
import {readdirSync, readFileSync} from 'node:fs';
import {basename} from 'node:path';
import {after, afterEach, test} from 'node:test';
import {containsValues} from '@aisleworks/domain/common/containsValues.js';
import {countBy} from 'es-toolkit';
import {
  RECEIVER_ENVIRONMENT,
  startWebhookReceiver,
} from '../dev/fakes/webhookReceiver.js';
import {VIEWPORTS} from './support/AppDriver.js';
import {listActionForms} from './support/forms/actionForms.js';
import {listBadgeForms} from './support/forms/badgeForms.js';
import {listBatchForms} from './support/forms/batchForms.js';
import {listBinForms} from './support/forms/binForms.js';
import {listBookingForms} from './support/forms/bookingForms.js';
import {listConfirmations} from './support/forms/confirmations.js';
import {listCountForms} from './support/forms/countForms.js';
import {listDeviceForms} from './support/forms/deviceForms.js';
import {
  createCode,
  isWriteRequest,
  submitWithoutResponse,
  tapTwice,
  waitForValue,
} from './support/forms/formSteps.js';
import {listInvoiceForms} from './support/forms/invoiceForms.js';
import {listJournalForms} from './support/forms/journalForms.js';
import {listProductionForms} from './support/forms/productionForms.js';
import {listRecordForms} from './support/forms/recordForms.js';
import {listRecoveryForms} from './support/forms/recoveryForms.js';
import {listRentalForms} from './support/forms/rentalForms.js';
import {listTableDialogs} from './support/forms/tableDialogs.js';
import {listTransferForms} from './support/forms/transferForms.js';
import {listWarrantyForms} from './support/forms/warrantyForms.js';
import {startSuite} from './support/startSuite.js';

const SOURCE_URL = new URL('../src/', import.meta.url);
const FORM_PATTERN =
  /<(DocumentFormScreen|RecordFormScreen|FormScreen|FormDialog|ReasonDialog)\b|\bquestion(=|: ){/g;
const SHARED_COMPONENTS = [
  'DocumentFormScreen',
  'RecordFormScreen',
  'ReasonDialog',
];

const suite = await startSuite({
  keepsPages: true,
  environment: RECEIVER_ENVIRONMENT,
});
const {manager, fixtures} = suite;
const receiver = await startWebhookReceiver();
after(receiver.close);

// The names sort first, so that they are on the first page of every list.
const context = {
  ...suite,
  operator: await suite.signIn('operator'),
  deputy: await suite.signIn('manager', {email: 'deputy@aisleworks.test'}),
  item: await fixtures.createItem({sku: 'A-ITEM', unitPrice: 5}),
  bin: await fixtures.createBin(),
  customer: await fixtures.createCustomer({
    name: 'Abbot Marina',
    email: 'abbot@customer.test',
  }),
  supplier: await fixtures.createSupplier({name: 'Acme Valves'}),
  depot: await fixtures.createWarehouse({name: 'Airport depot'}),
  webhookUrl: receiver.url,
};
await fixtures.addStock(context.item, context.bin, 1000);

/**
 * An entry has `name`, the `file` that renders it, and `openForm(app)`, which returns its subject. Optional:
 * - `target`: where it writes, `server` (default), `queue` or `device`;
 * - `label` of the field to fill, `values` (the first and its correction) and `submitLabel`;
 * - `readValues(subject, app)`: the stored values, among which the entered ones are looked for;
 * - `correctionMessage`: the refusal, when a stored value cannot be corrected;
 * - `lostResponseMessage`: what it shows, when it offers no retry;
 * - `concurrentEdit`: `{applyChange(subject, app), message}` for a colleague's action and the conflict
 *   that it causes, if any; or `{otherChange}` for a PATCH that is merged. That goes to the subject of
 *   its own `openForm` or of the entry's, or after a lost create to `findCreatedUrl(value)`.
 */
const FORMS = [
  listRecordForms,
  listRentalForms,
  listBookingForms,
  listBinForms,
  listInvoiceForms,
  listJournalForms,
  listCountForms,
  listProductionForms,
  listBadgeForms,
  listBatchForms,
  listTransferForms,
  listWarrantyForms,
  listActionForms,
  listConfirmations,
  listDeviceForms,
  listTableDialogs,
  listRecoveryForms,
]
  .flatMap(listForms => listForms(context))
  .map(form => ({target: 'server', submitLabel: 'Save', ...form}));

const app = await suite.openApp('manager');
const {page} = app;
page.on('dialog', dialog => dialog.accept());
afterEach(() => page.unrouteAll({behavior: 'ignoreErrors'}));

/** Crosses the width at which the layout changes, and returns, as a rotated tablet does. */
async function resizeWindowTwice() {
  const {width, height} = page.viewportSize();
  const other =
    width === VIEWPORTS.phone.width ? VIEWPORTS.desktop : VIEWPORTS.phone;
  for (const viewport of [other, {width, height}]) {
    await page.setViewportSize(viewport);
    await page.evaluate(
      () =>
        new Promise(resolve =>
          requestAnimationFrame(() =>
            requestIdleCallback(resolve, {timeout: 200}),
          ),
        ),
    );
  }
}

async function startForm(form, {openForm = form.openForm, afterInput} = {}) {
  const values = form.values ?? [createCode(), createCode()];
  await page.setViewportSize(VIEWPORTS.phone);
  const subject = await openForm(app);
  const fillValue = value => form.label && app.fillField(form.label, value);
  const readEnteredValues = async () =>
    (await form.readValues(subject, app)).filter(value =>
      values.includes(value),
    );
  await fillValue(values[0]);
  if (afterInput) {
    await app.findButton(form.submitLabel).waitFor();
    await afterInput();
  }
  const button = await app.findButton(form.submitLabel).elementHandle();
  return {
    subject,
    values,
    button,
    fillValue,
    submitForm: () => app.pressButton(form.submitLabel),
    waitForStored: expected =>
      form.readValues && waitForValue(readEnteredValues, expected),
  };
}

async function checkDoubleTap(form) {
  const {values, button, waitForStored} = await startForm(form, {
    afterInput: resizeWindowTwice,
  });
  const writeUrls = [];
  const recordWrite = request =>
    isWriteRequest(request) && writeUrls.push(request.url());
  page.on('request', recordWrite);

  assert.equal(await tapTwice(button), undefined);

  await waitForStored([values[0]]);
  if (form.label || form.target === 'device') {
    await button.waitForElementState('hidden');
  }
  page.off('request', recordWrite);
  assert.ok(
    writeUrls.length <= 1,
    `Expected at most one write, received ${writeUrls}`,
  );
}

async function checkLostResponse(form) {
  const {values, button, fillValue, submitForm, waitForStored} =
    await startForm(form);
  await submitWithoutResponse(page, submitForm);
  if (form.lostResponseMessage) {
    await app.waitForText(form.lostResponseMessage);
    return waitForStored([values[0]]);
  }
  const retryResponse = page.waitForResponse(response =>
    isWriteRequest(response.request()),
  );
  const isCorrected = form.target === 'server' && form.label;

  // The queue retries by itself.
  if (isCorrected) {
    await fillValue(values[1]);
    await submitForm();
  } else if (form.target === 'server') {
    await page.getByRole('alert').getByRole('button', {name: 'Retry'}).click();
  }

  await retryResponse;
  if (form.correctionMessage) {
    await app.waitForText(form.correctionMessage);
  } else if (form.label) {
    await button.waitForElementState('hidden');
  }
  await waitForStored([values[isCorrected && !form.correctionMessage ? 1 : 0]]);
}

async function checkConcurrentAction(form) {
  const {applyChange, message} = form.concurrentEdit;
  const {subject, values, submitForm, waitForStored} = await startForm(form);
  await applyChange(subject, app);

  await Promise.all([
    message
      ? app.waitForText(message)
      : page.waitForResponse(response => isWriteRequest(response.request())),
    submitForm(),
  ]);

  await waitForStored(message ? [] : [values[0]]);
}

async function checkMergedEdit(form) {
  const {openForm, findCreatedUrl, otherChange} = form.concurrentEdit;
  const {subject, values, fillValue, submitForm, waitForStored} =
    await startForm(form, {openForm});
  if (findCreatedUrl) {
    await submitWithoutResponse(page, submitForm);
  }
  const url = findCreatedUrl ? await findCreatedUrl(values[0]) : subject;
  await context.deputy.patch(url, {
    version: (await manager.get(url)).version,
    ...otherChange,
  });

  await fillValue(values[1]);
  await submitForm();
  await app.pressButton('Save my changes');

  await waitForStored([values[1]]);
  assert.ok(containsValues(await manager.get(url), otherChange));
}

test('every form and action dialog is in the table', () => {
  const entryCounts = countBy(FORMS, form => form.file);
  const unlistedPaths = readdirSync(SOURCE_URL, {recursive: true})
    .filter(path => /(?<!\.test)\.jsx$/.test(path))
    .filter(path => {
      const file = basename(path, '.jsx');
      const formCount = readFileSync(new URL(path, SOURCE_URL), 'utf8').match(
        FORM_PATTERN,
      )?.length;
      return (
        !SHARED_COMPONENTS.includes(file) &&
        formCount > (entryCounts[file] ?? 0)
      );
    });
  assert.deepEqual(unlistedPaths, []);
});

for (const form of FORMS) {
  test(`${form.name}: its input survives a resize, and a double tap saves once`, () =>
    checkDoubleTap(form));
  if (form.target !== 'device') {
    test(`${form.name}: a retry after a lost response stores one, true result`, () =>
      checkLostResponse(form));
  }
  if (form.target === 'server' || form.concurrentEdit) {
    test(`${form.name}: a concurrent change is kept`, () =>
      form.concurrentEdit.otherChange
        ? checkMergedEdit(form)
        : checkConcurrentAction(form));
  }
}
