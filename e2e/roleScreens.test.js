import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {hasPermission} from '@aisleworks/domain/common/roles.js';
import {difference} from 'es-toolkit';
import {loadDemoCompany} from '../dev/demo/loadDemoCompany.js';
import {
  RECEIVER_ENVIRONMENT,
  startWebhookReceiver,
} from '../dev/fakes/webhookReceiver.js';
import {VIEWPORTS} from './support/AppDriver.js';
import {openScreen} from './support/screens/inspectScreen.js';
import {listRegisteredScreens} from './support/screens/listRegisteredScreens.js';
import {prepareScreens} from './support/screens/prepareScreens.js';
import {startSuite} from './support/startSuite.js';

/** The labels of buttons whose requests the server refuses for an accountant. */
const WRITE_LABEL =
  /(New (booking|claim|price list|tax code|subscription)|Check (in|out)|Cancel booking|Remove from fleet|Add to fleet|Close order|Mark as rejected|Delete)$/;

const suite = await startSuite({environment: RECEIVER_ENVIRONMENT});
const receiver = await startWebhookReceiver();
after(() => receiver.close());
const paramsByScreen = await prepareScreens(
  await loadDemoCompany(suite),
  receiver.url,
);
const screens = await listRegisteredScreens((await suite.openApp()).page);

for (const [role, expectedNames] of Object.entries({
  accountant: [
    'Rentals',
    'RentalUnit',
    'Bookings',
    'RentalBooking',
    'WarrantyClaim',
    'Batch',
    'PriceList',
    'TaxCodes',
  ],
  supervisor: ['PickBatches'],
  buyer: ['PurchaseOrder'],
})) {
  test(`the ${role}'s screens respect the role's permissions`, async () => {
    const names = screens
      .filter(({permission}) => hasPermission({role}, permission))
      .map(({name}) => name);
    assert.deepEqual(difference(expectedNames, names), []);

    const {page} = await suite.openApp(role, {
      viewport: VIEWPORTS.desktop,
      reducedMotion: 'reduce',
    });
    const defects = [];
    page.on('response', response => {
      if (response.status() === 403) {
        defects.push(`403: ${response.url()}`);
      }
    });
    for (const name of names) {
      await openScreen(page, name, paramsByScreen[name]);
      if (
        role === 'accountant' &&
        (await page.getByRole('button', {name: WRITE_LABEL}).count()) > 0
      ) {
        defects.push(`forbidden button: ${name}`);
      }
    }
    assert.deepEqual(defects, []);
  });
}
