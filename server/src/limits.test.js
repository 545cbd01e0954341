// The documented limits of the API. Those of sign-in and imports are tested with their modules.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {range} from 'es-toolkit';
import {assertApiError} from '../../dev/testing/assertApiError.js';
import {
  buildRequest,
  buildTransactions,
  sendRouteRequest,
} from '../../dev/testing/routeTable/sampleRequests.js';
import {startRouteSuite} from '../../dev/testing/routeTable/startRouteSuite.js';

const {routes, postingRoute, ownRecords, manager, fixtures} =
  await startRouteSuite();
const samples = [
  ...routes.map(route => [route, buildRequest(route, ownRecords)]),
  ...buildTransactions(postingRoute, ownRecords).map(body => [
    postingRoute,
    {body},
  ]),
];
const item = await fixtures.createItem();
const line = {itemId: item.id, toBinId: ownRecords.values.toBinId, qty: 1};

const buildAdjustment = lines => ({
  id: crypto.randomUUID(),
  type: 'adjust',
  reason: 'Found',
  lines,
});

async function assertFieldRefused(route, request, expectedField) {
  const {status, body} = await sendRouteRequest(manager, route, request);
  assert.deepEqual(
    [route.name, status, body.details?.errors?.[0].field],
    [route.name, 422, expectedField],
  );
}

test('every transaction and document takes at most 2,000 lines', async () => {
  await manager.postTransaction(buildAdjustment(Array(2000).fill(line)));
  for (const [route, request] of samples.filter(
    ([{path}, {body}]) => body?.lines && path !== '/discarded-stock-txns',
  )) {
    const lines = Array(2001).fill(request.body.lines[0]);
    await assertFieldRefused(
      route,
      {...request, body: {...request.body, lines}},
      'lines',
    );
  }
});

test('a batch takes at most 200 transactions, and a refused one posts none', async () => {
  const onHand = await fixtures.getOnHand(item);
  const postBatch = count =>
    manager.request('POST', '/stock-txns/batch', {
      transactions: range(count).map(() => buildAdjustment([line])),
    });
  await assertApiError(postBatch(201), 422, 'INVALID_VALUES');
  await postBatch(200);
  assert.equal(await fixtures.getOnHand(item), onHand + 200);
});

test('every JSON route refuses a body over 2 MB', async () => {
  const body = {note: 'x'.repeat(2 * 1024 * 1024)};
  for (const [route, request] of samples.filter(
    ([{method, path}]) =>
      method !== 'GET' &&
      !/^\/(imports|recovery\/resend)|\/(photo|logo)$/.test(path),
  )) {
    await assertApiError(
      sendRouteRequest(manager, route, {...request, body}),
      413,
      'TOO_LARGE',
    );
  }
});

test('every list takes a limit of at most 1,000', async () => {
  for (const [route, request] of samples.filter(
    ([{path}, {query}]) =>
      query?.limit && !['/search', '/rental-timeline'].includes(path),
  )) {
    const setLimit = limit => ({...request, query: {...request.query, limit}});
    assert.equal(
      (await sendRouteRequest(manager, route, setLimit(1000))).status,
      200,
      route.name,
    );
    await assertFieldRefused(route, setLimit(1001), 'limit');
  }
});

test('a quantity has at most 9 integer and 4 fraction digits, and a barcode 128 characters', async () => {
  await manager.postTransaction(
    buildAdjustment([999_999_999, 0.0001].map(qty => ({...line, qty}))),
  );
  for (const qty of [1e9, 0.00001]) {
    await assertApiError(
      manager.tryTransaction(buildAdjustment([{...line, qty}])),
      422,
      'INVALID_VALUES',
    );
  }
  await fixtures.createBin({barcode: 'B'.repeat(128)});
  await assertApiError(
    manager.request('POST', '/bins', {code: 'B', barcode: 'B'.repeat(129)}),
    422,
    'INVALID_VALUES',
  );
});
