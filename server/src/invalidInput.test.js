import assert from 'node:assert/strict';
import {test} from 'node:test';
import {ENTITIES} from '@aisleworks/domain/features/exchange/entities.js';
import {range, sortBy, uniqBy} from 'es-toolkit';
import Papa from 'papaparse';
import {createRandom} from '../../dev/testing/createRandom.js';
import {
  corruptRequest,
  listInvalidValues,
  listPaths,
} from '../../dev/testing/routeTable/invalidValues.js';
import {
  buildRequest,
  buildTransactions,
  listFieldNames,
  sendRouteRequest,
} from '../../dev/testing/routeTable/sampleRequests.js';
import {startRouteSuite} from '../../dev/testing/routeTable/startRouteSuite.js';

const {FUZZ_SEED = 1, FUZZ_VALUES_PER_FIELD = 2} = process.env;

const suite = await startRouteSuite();
const {routes, postingRoute, ownRecords, foreignRecords, manager} = suite;
const ids = Object.values(foreignRecords.ids);
const failures = [];

const repeatElements = fields =>
  range(Number(FUZZ_VALUES_PER_FIELD)).flatMap(() => fields);

function recordFailure(name, request, {status, body}) {
  if (
    [{status}, ...(body.results ?? [])].some(result => result.status >= 500)
  ) {
    failures.push(
      `${name} returned ${status} for ${JSON.stringify(request).replace(/(.{1,2})\1{20,}/g, '$1…')}`,
    );
  }
}

function assertNoFailures() {
  assert.deepEqual(failures.splice(0), []);
}

/** Replaces each field of the requests from `buildValidRequest` with invalid values, one at a time. */
async function sendCorruptedRequests(route, buildValidRequest) {
  const client = await suite.signIn('manager');
  const random = createRandom(`${FUZZ_SEED}:${route.name}`);
  const paths = [
    ...listPaths(buildValidRequest()).filter(path => path.length > 1),
    ...listFieldNames(route.schema.querystring).map(name => ['query', name]),
    ...listFieldNames(route.schema.body).map(name => ['body', name]),
  ];
  const versions = {};
  for (const path of repeatElements(uniqBy(paths, String))) {
    const validRequest = buildValidRequest();
    Object.assign(validRequest.body ?? {}, versions);
    const request = corruptRequest(validRequest, path, {random, ids});
    const response = await sendRouteRequest(client, route, request);
    recordFailure(route.name, request, response);
    // An edit must name the current version to get past the check for stale edits.
    for (const field of ['version', 'revision'].filter(
      name => validRequest.body?.[name],
    )) {
      const {[field]: current, details} = response.body;
      versions[field] =
        current ??
        details?.currentVersion ??
        details?.currentRevision ??
        validRequest.body[field];
    }
  }
}

test('no invalid field of a transaction causes a server error, singly or in a batch', async () => {
  const batchRoute = routes.find(route => route.path === '/stock-txns/batch');
  for (const index of buildTransactions(postingRoute, ownRecords).keys()) {
    // New records, so that what an earlier type posted does not refuse this one.
    const records = await suite.createRecords(`TYPE${index}`);
    const transaction = buildTransactions(postingRoute, records)[index];
    const buildBody = () => ({...transaction, id: crypto.randomUUID()});
    await sendCorruptedRequests(
      {...postingRoute, name: transaction.type},
      () => ({body: buildBody()}),
    );
    await sendCorruptedRequests(
      {...batchRoute, name: `${transaction.type} batch`},
      () => ({body: {transactions: [buildBody()]}}),
    );
  }
  assertNoFailures();
});

test('no invalid cell of an import causes a server error', async () => {
  for (const entity of ENTITIES) {
    const random = createRandom(`${FUZZ_SEED}:${entity}`);
    const [header, row] = Papa.parse(
      `${await manager.get(`/exports/${entity}`)}`,
    ).data;
    for (const index of repeatElements([...row.keys()])) {
      const csv = Papa.unparse([
        header,
        row.with(index, random.drawElement(listInvalidValues(row[index]))),
      ]);
      recordFailure(
        entity,
        csv,
        await manager.request('POST', `/imports/${entity}`, csv, {
          'content-type': 'text/csv',
        }),
      );
    }
  }
  assertNoFailures();
});

// Reads follow the edits, to present what those stored. Actions and deletions end a record's use.
const getPhase = ({method, path}) =>
  method === 'POST' && path.includes(':')
    ? 3
    : {POST: 0, PUT: 1, PATCH: 1, GET: 2, DELETE: 4}[method];

test('no invalid parameter, field, body or header causes a server error on any route', async () => {
  for (const route of sortBy(
    routes.filter(({schema}) => schema),
    [getPhase],
  )) {
    const buildValidRequest = () => buildRequest(route, ownRecords);
    await sendCorruptedRequests(route, buildValidRequest);
    const rawBodies =
      route.method === 'GET'
        ? []
        : ['null', '[]', '"text"', '{"a":', '{"__proto__":{}}'];
    for (const overrides of [
      ...rawBodies.map(body => ({
        body,
        headers: {'content-type': 'application/json'},
      })),
      {body: 'text', headers: {'content-type': 'text/plain'}},
      {headers: {'x-warehouse-id': 'text'}},
      {query: {}, headers: {'x-warehouse-id': crypto.randomUUID()}},
    ]) {
      const request = {...buildValidRequest(), ...overrides};
      recordFailure(
        route.name,
        request,
        await sendRouteRequest(await suite.signIn('manager'), route, request),
      );
    }
  }
  assertNoFailures();
});
