import assert from 'node:assert/strict';
import {mock, test} from 'node:test';
import {chunk, difference, omit} from 'es-toolkit';
import {Piscina} from 'piscina';
import {getTransactionKind} from '../../dev/testing/getTransactionKind.js';
import {
  ROLE_COMBINATIONS,
  ROLES_BY_KIND,
  ROLES_BY_ROUTE,
  STAFF_ROLES,
} from '../../dev/testing/routeTable/expectedAccess.js';
import {RESTRICTED_DATA} from '../../dev/testing/routeTable/restrictedData.js';
import {
  buildRequest,
  buildTransactions,
  sendRouteRequest,
} from '../../dev/testing/routeTable/sampleRequests.js';
import {startRouteSuite} from '../../dev/testing/routeTable/startRouteSuite.js';

const suite = await startRouteSuite();
const {routes, postingRoute, ownRecords, foreignRecords, manager, db} = suite;
const staff = await Promise.all([
  ...STAFF_ROLES.map(role => suite.signIn(role)),
  ...ROLE_COMBINATIONS.map(([role, ...additionalRoles]) =>
    suite.signIn(role, {
      email: `${role}-and-others@aisleworks.test`,
      additionalRoles,
    }),
  ),
]);
const privateRoutes = routes.filter(
  ({name}) => !ROLES_BY_ROUTE[name]?.includes('public'),
);
const readRoutes = privateRoutes.filter(
  ({method, path}) => method === 'GET' || path === '/sync',
);

const listValues = records =>
  Object.values(records).flatMap(Object.values).flat();
const FOREIGN_PATTERN = new RegExp(
  [
    'FOREIGN[\\w-]*',
    ...difference(listValues(foreignRecords), listValues(ownRecords)),
  ].join('|'),
  'g',
);
/** The one route that shows staff other warehouses: their names and total quantities. */
const ALL_WAREHOUSES_PATH = '/items/:id/warehouses';
const listForeignValues = value =>
  JSON.stringify(value).match(FOREIGN_PATTERN) ?? [];

// A PDF's text is read from the document that its render worker would receive, so it is not rendered.
const runWorkerTask = Piscina.prototype.run;
const {mock: workerTasks} = mock.method(
  Piscina.prototype,
  'run',
  function (task, options) {
    return this.options.filename.endsWith('pdf/worker.js')
      ? Promise.resolve([])
      : runWorkerTask.call(this, task, options);
  },
);

const listClientRoles = ({user}) => [
  user.role,
  ...(user.additionalRoles ?? []),
];
const isPermitted = (client, roles = []) =>
  listClientRoles(client).some(
    role => role === 'manager' || roles.includes(role),
  );
const isAccountant = client => listClientRoles(client).includes('accountant');

/** Returns the clients that may use `route` on the sample records, whose opportunity belongs to the plain sales user. */
function listAcceptedClients({name, path}) {
  const clients = path.startsWith('/opportunities')
    ? staff.slice(0, STAFF_ROLES.length)
    : staff;
  return [...clients, manager].filter(client =>
    isPermitted(client, ROLES_BY_ROUTE[name]),
  );
}

const isPdfRoute = route =>
  route.schema?.response?.[200]?.content?.['application/pdf'];

/** Calls `send(client)` concurrently, except for PDFs, whose text only identifies its request one at a time. */
async function sendAsEach(clients, route, send) {
  for (const group of isPdfRoute(route) ? chunk(clients, 1) : [clients]) {
    await Promise.all(group.map(send));
  }
}

/** Returns the response with `revealed`, the kinds of restricted data in it, which the role must be allowed. */
async function sendChecked(client, route, request) {
  workerTasks.resetCalls();
  // Signing out would end the client's session.
  const sender =
    route.path === '/auth/logout'
      ? await suite.signIn(client.user.role, {email: client.user.email})
      : client;
  const {status, body} = await sendRouteRequest(sender, route, request);
  const content =
    (isPdfRoute(route) && workerTasks.calls[0]?.arguments) || body;
  const text = Buffer.isBuffer(content)
    ? `${content}`
    : JSON.stringify(content);
  const description = `${listClientRoles(client)}: ${route.name} ${JSON.stringify(request)} returned ${status} ${text}`;
  const revealedData = Object.keys(RESTRICTED_DATA).filter(name =>
    RESTRICTED_DATA[name].pattern.test(text),
  );
  for (const name of revealedData) {
    assert.ok(
      isPermitted(client, RESTRICTED_DATA[name].roles),
      `${name} reach ${description}`,
    );
  }
  const foreignValues = difference(
    text.match(FOREIGN_PATTERN) ?? [],
    listForeignValues(request),
  );
  assert.ok(
    isPermitted(client, ['accountant']) ||
      route.path === ALL_WAREHOUSES_PATH ||
      foreignValues.length === 0,
    `${foreignValues} reach ${description}`,
  );
  assert.ok(status < 500, description);
  return {status, body, revealed: revealedData, description};
}

function assertForbidden(clients, route, request) {
  return Promise.all(
    clients.map(async client => {
      const {status, description} = await sendChecked(client, route, request);
      assert.equal(status, 403, description);
    }),
  );
}

async function assertNothingWritten(sendRequests) {
  const countRows = () =>
    Promise.all(
      ['change_feed', 'record_history', 'ledger_entries'].map(table =>
        db(table).count(),
      ),
    );
  const countsBefore = await countRows();
  await sendRequests();
  assert.deepEqual(await countRows(), countsBefore);
}

test('the expected access lists every route and kind of transaction', () => {
  assert.deepEqual(
    routes.map(route => route.name).sort(),
    Object.keys(ROLES_BY_ROUTE).sort(),
  );
  assert.deepEqual(
    buildTransactions(postingRoute, ownRecords).map(getTransactionKind).sort(),
    Object.keys(ROLES_BY_KIND).sort(),
  );
});

test('only public routes answer without a token or with a revoked one', async () => {
  const signedOut = await suite.signIn('manager');
  await signedOut.post('/auth/logout');
  const deactivatedClient = await suite.signIn('manager', {
    email: 'former@aisleworks.test',
  });
  await manager.patch(`/users/${deactivatedClient.user.id}`, {
    version: 1,
    active: false,
  });

  for (const route of routes) {
    await sendAsEach(
      [suite.anonymous, signedOut, deactivatedClient],
      route,
      async client => {
        const {status} = await sendRouteRequest(
          client,
          route,
          buildRequest(route, ownRecords),
        );
        assert.equal(status === 401, privateRoutes.includes(route), route.name);
      },
    );
  }
});

test('a route refuses the roles that are not listed for it', () =>
  assertNothingWritten(async () => {
    for (const route of privateRoutes) {
      await assertForbidden(
        staff.filter(
          client => !isPermitted(client, ROLES_BY_ROUTE[route.name]),
        ),
        route,
        buildRequest(route, ownRecords),
      );
    }
  }));

test('lists, records, history, /sync, exports and PDFs reveal restricted data only to its roles', async () => {
  const revealedByRoute = {};
  const failedRequests = [];
  for (const route of readRoutes) {
    const request = buildRequest(route, ownRecords);
    const clients = listAcceptedClients(route);
    await sendAsEach(clients, route, async client => {
      const {
        status,
        revealed: revealedData,
        description,
      } = await sendChecked(client, route, request);
      if (status !== 200) {
        failedRequests.push(description);
      }
      if (client === manager) {
        revealedByRoute[route.path] = revealedData;
      }
    });
  }
  assert.deepEqual(failedRequests, []);
  // The manager's responses show that the patterns find the data in each format.
  assert.deepEqual(
    [
      '/items/:id/history',
      '/customers',
      '/suppliers',
      '/exports/ledger',
      '/quotes/:id/pdf',
    ].map(path => revealedByRoute[path]),
    [
      ['costs', 'prices'],
      ['prices', 'customerNames', 'customerContacts'],
      ['supplierContacts'],
      ['costs'],
      ['prices', 'customerNames'],
    ],
  );
});

test("staff can neither read nor change another warehouse's records", async () => {
  const headers = {'x-warehouse-id': foreignRecords.values.warehouseId};
  for (const route of privateRoutes) {
    const request = {...buildRequest(route, foreignRecords), headers};
    const {params, query, body} = request;
    // Partners belong to no warehouse, whatever their externalId.
    const namesForeignRecord =
      !/^\/(customers|suppliers)/.test(route.path) &&
      listForeignValues(params).length > 0;
    // A discard is always accepted, and is filed in the reporter's own warehouse.
    const isForeignWrite =
      body?.warehouseId && route.path !== '/discarded-stock-txns';
    const unscopedRequest = {
      ...request,
      query: omit(query, ['warehouseId']),
      body: body && omit(body, ['warehouseId']),
    };
    const roles = ROLES_BY_ROUTE[route.name];
    // An accountant's own routes span warehouses.
    const clients = staff.filter(
      client =>
        isPermitted(client, roles) &&
        !(isAccountant(client) && roles.includes('accountant')),
    );
    for (const [variant, isRefused] of [
      [request, namesForeignRecord || isForeignWrite],
      [unscopedRequest, namesForeignRecord],
    ]) {
      await (isRefused
        ? assertNothingWritten(() => assertForbidden(clients, route, variant))
        : sendAsEach(clients, route, client =>
            sendChecked(client, route, variant),
          ));
    }
  }
});

test("a create that repeats the id of another warehouse's record does not return it", async () => {
  for (const route of privateRoutes.filter(
    ({schema}) => schema.body?.shape?.id,
  )) {
    const request = buildRequest(route, ownRecords);
    request.body.id =
      foreignRecords.ids[route.path.slice(1)] ?? foreignRecords.ids.quotes;
    await sendAsEach(staff, route, client =>
      sendChecked(client, route, request),
    );
  }
});

test("no transaction of staff reaches another warehouse's stock or orders", () =>
  assertNothingWritten(async () => {
    for (const body of buildTransactions(postingRoute, foreignRecords)) {
      await assertForbidden(staff, postingRoute, {body});
      await assertForbidden(staff, postingRoute, {
        body: omit(body, ['warehouseId']),
      });
    }
  }));

test("the refusal of a serial in another warehouse's stock does not name its bin", async () => {
  const {rentalItemId: itemId, serial: lotOrSerial} = foreignRecords.values;
  const {toBinId} = ownRecords.values;
  const {body} = await sendChecked(staff[0], postingRoute, {
    body: {
      id: crypto.randomUUID(),
      type: 'adjust',
      reason: 'Found',
      itemId,
      lotOrSerial,
      toBinId,
      qty: 1,
    },
  });
  assert.equal(body.code, 'SERIAL_IN_OTHER_WAREHOUSE');
});

test('each kind of transaction is open to exactly its roles, singly and in a batch', async () => {
  await sendAsEach([...staff, manager], postingRoute, async client => {
    for (const body of buildTransactions(postingRoute, ownRecords)) {
      const isRefused = !isPermitted(
        client,
        ROLES_BY_KIND[getTransactionKind(body)],
      );
      const {status, description} = await sendChecked(client, postingRoute, {
        body,
      });
      const {results} = await client.post('/stock-txns/batch', {
        transactions: [{...body, id: crypto.randomUUID()}],
      });
      assert.deepEqual(
        [status === 403, results[0].status === 403],
        [isRefused, isRefused],
        description,
      );
    }
  });
});

test('a write route accepts the roles that are listed for it', async () => {
  for (const route of difference(privateRoutes, [
    ...readRoutes,
    postingRoute,
  ])) {
    for (const client of listAcceptedClients(route)) {
      const {status, body, description} = await sendChecked(
        client,
        route,
        buildRequest(route, ownRecords),
      );
      // The sample request has no device's token, which is checked after the role.
      assert.ok(
        ![401, 403].includes(status) || body.code === 'DEVICE_NOT_ENROLLED',
        description,
      );
    }
  }
});
