import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {assertApiError} from '../../../../../dev/testing/assertApiError.js';
import {createProductionFixtures} from '../../../../../dev/testing/productionFixtures.js';
import {createTestBackend} from '../../../../../dev/testing/testBackend.js';

const backend = await createTestBackend();
const {manager, fixtures} = backend;
const production = await backend.signIn('production');
const {releaseBom, releaseWorkOrder} = createProductionFixtures(manager);
const bins = [
  await fixtures.createBin({code: 'A-1'}),
  await fixtures.createBin({code: 'A-2'}),
];
after(backend.close);

/** Releases 10 products of 2 parts at 3.00 and 1 unit of a lot. A-1 holds 5 parts, and A-2 holds 25. */
async function createScenario({isBackflushed = true, beforeRelease} = {}) {
  const part = await fixtures.createItem({unitCost: 3});
  const glue = await fixtures.createItem({tracking: 'lot'});
  const product = await fixtures.createItem();
  await fixtures.addStock(part, bins[0], 5);
  await fixtures.addStock(part, bins[1], 25);
  await fixtures.addStock(glue, bins[0], 10, {lotOrSerial: 'L1'});
  await releaseBom(product, [
    [part, 2],
    [glue, 1],
  ]);
  await beforeRelease?.(part);
  const {id} = await releaseWorkOrder(product, 10, {isBackflushed});
  return {
    id,
    part,
    glue,
    product,
    readOrder: () => manager.get(`/work-orders/${id}`),
    buildOutput: (qty, fields) => ({
      type: 'output',
      refId: id,
      lines: qty ? [{itemId: product.id, qty}] : [],
      ...fields,
    }),
  };
}

test('output consumes the untracked components that are not issued, and its reversal returns them', async () => {
  const {id, part, glue, readOrder, buildOutput} = await createScenario();
  await production.postTransaction({
    type: 'issue',
    refId: id,
    itemId: part.id,
    fromBinId: bins[1].id,
    qty: 1,
  });

  const output = await production.postTransaction(buildOutput(4));

  assert.deepEqual(await fixtures.getBalances(part), {'A-2': 22});
  assert.equal(await fixtures.getOnHand(glue), 10);
  assert.equal((await readOrder()).outputCost, 24);

  await manager.postTransaction({
    type: 'reversal',
    refId: output.id,
    reason: 'Wrong order',
  });
  assert.deepEqual(await fixtures.getBalances(part), {'A-1': 5, 'A-2': 24});
  const {issuedCost, outputCost, qtyCompleted} = await readOrder();
  assert.deepEqual([issuedCost, outputCost, qtyCompleted], [3, 0, 0]);
});

test('scrap consumes components and raises the requirement, and the good output carries its cost', async () => {
  const {part, product, readOrder, buildOutput} = await createScenario();
  const scrapLines = [
    {itemId: product.id, qty: 2, reason: 'Failed test'},
    {itemId: part.id, qty: 1, reason: 'Dropped'},
  ];

  await production.postTransaction(buildOutput(0, {scrapLines}));
  const order = await readOrder();
  assert.deepEqual(
    order.components.map(({qtyRequired, qtyIssued}) => [
      qtyRequired,
      qtyIssued,
    ]),
    [
      [25, 5],
      [12, 0],
    ],
  );
  assert.deepEqual(
    order.scrapLines.map(({reason}) => reason),
    ['Failed test', 'Dropped'],
  );

  await production.postTransaction(buildOutput(10, {completesStage: true}));
  assert.deepEqual(
    [
      await fixtures.getOnHand(part),
      await fixtures.getOnHand(product),
      (await readOrder()).outputCost,
    ],
    [5, 10, 75],
  );
});

test('without backflushing, scrap moves no stock, needs a reason and an item of the order, and can be reversed', async () => {
  const {part, product, readOrder, buildOutput} = await createScenario({
    isBackflushed: false,
  });
  const buildScrap = fields =>
    buildOutput(0, {
      scrapLines: [{itemId: product.id, qty: 1, reason: 'Cracked', ...fields}],
    });
  assert.equal(
    (await production.tryTransaction(buildScrap({reason: ' '}))).status,
    422,
  );
  await assertApiError(
    production.tryTransaction(
      buildScrap({itemId: (await fixtures.createItem()).id}),
    ),
    422,
    'NOT_ON_ORDER',
  );

  const scrap = await production.postTransaction(buildScrap());
  const {onHand, reservedQty} = await manager.get(`/items/${part.id}`);
  assert.deepEqual(
    [onHand, reservedQty, (await readOrder()).status],
    [30, 22, 'in_progress'],
  );

  await manager.postTransaction({
    type: 'reversal',
    refId: scrap.id,
    reason: 'Repaired',
  });
  const {status, scrapLines, components} = await readOrder();
  assert.deepEqual(
    [status, scrapLines, components[0].qtyRequired],
    ['released', [], 20],
  );
});

test('output takes no stock that is reserved, in quarantine or in another warehouse', async () => {
  const {part, buildOutput} = await createScenario({
    beforeRelease: ({id}) =>
      fixtures.createSalesOrder([{itemId: id, qtyOrdered: 25}]),
  });
  await fixtures.addStock(part, await fixtures.getBin('QUARANTINE'), 50);
  await fixtures.addStock(
    part,
    await fixtures.createBin({
      warehouseId: (await fixtures.createWarehouse()).id,
    }),
    50,
  );

  await assertApiError(
    production.tryTransaction(buildOutput(3)),
    409,
    'STOCK_RESERVED',
  );
  await assertApiError(
    production.tryTransaction(buildOutput(16, {excessConfirmed: true})),
    409,
    'COMPONENT_SHORT',
  );
  await production.postTransaction(
    buildOutput(2, {
      consumedLines: [{itemId: part.id, fromBinId: bins[1].id, qty: 4}],
    }),
  );
  assert.deepEqual(await fixtures.getBalances(part), {
    'A-1': 5,
    'A-2': 21,
    QUARANTINE: 50,
  });
});
