import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {createProductionFixtures} from '../../../../../dev/testing/productionFixtures.js';
import {createTestBackend} from '../../../../../dev/testing/testBackend.js';

const backend = await createTestBackend();
after(() => backend.close());
const {manager, fixtures} = backend;
const {releaseBom, releaseWorkOrder} = createProductionFixtures(manager);
const producer = await backend.signIn('production');
const bin = await fixtures.createBin();

/** Releases an order for a product with one component, of which 100 are in stock at a cost of 3. */
async function createScenario({
  qtyPer = 2,
  qtyPlanned = 10,
  productFields,
  partFields,
  stock,
} = {}) {
  const part = await fixtures.createItem({unitCost: 3, ...partFields});
  const product = await fixtures.createItem(productFields);
  await fixtures.addStock(part, bin, 100, stock);
  await releaseBom(product, [[part, qtyPer]]);
  const order = await releaseWorkOrder(product, qtyPlanned);
  const createPoster = defaults => async (qty, overrides) =>
    (
      await producer.tryTransaction({
        refType: 'workOrder',
        refId: order.id,
        qty,
        ...defaults,
        ...overrides,
      })
    ).body;
  return {
    part,
    product,
    order,
    postIssue: createPoster({
      type: 'issue',
      itemId: part.id,
      fromBinId: bin.id,
    }),
    postReturn: createPoster({
      type: 'return',
      itemId: part.id,
      toBinId: bin.id,
    }),
    postOutput: createPoster({type: 'output', itemId: product.id}),
    readOrder: () => manager.get(`/work-orders/${order.id}`),
  };
}

const reverseTransaction = ({id}) =>
  manager.tryTransaction({type: 'reversal', refId: id, reason: 'Mistake'});

test('issuing 0.3 for 3 units at 0.1 each leaves exactly 0 remaining', async () => {
  const {postIssue, readOrder} = await createScenario({
    qtyPer: 0.1,
    qtyPlanned: 3,
  });
  await postIssue(0.3);
  const {
    status,
    components: [component],
  } = await readOrder();
  assert.deepEqual(
    [
      status,
      component.qtyRequired,
      component.qtyIssued,
      component.qtyRemaining,
    ],
    ['in_progress', 0.3, 0.3, 0],
  );
});

test('release needs a released BOM and keeps that revision through later releases and edits', async () => {
  const draft = await manager.post('/work-orders', {
    itemId: (await fixtures.createItem()).id,
    qtyPlanned: 1,
  });
  const refusal = await manager.request(
    'POST',
    `/work-orders/${draft.id}/release`,
  );
  assert.equal(refusal.body.code, 'NO_RELEASED_BOM');

  const {part, product, order} = await createScenario();
  await releaseBom(product, [[part, 5]]);
  const editedOrder = await manager.patch(`/work-orders/${order.id}`, {
    version: order.version,
    qtyPlanned: 4,
  });
  assert.deepEqual(
    [editedOrder.revision, editedOrder.components[0].qtyRequired],
    [1, 8],
  );

  await manager.post(`/work-orders/${order.id}/unrelease`);
  const releasedOrder = await manager.post(`/work-orders/${order.id}/release`);
  assert.deepEqual(
    [releasedOrder.revision, releasedOrder.components[0].qtyRequired],
    [2, 20],
  );
});

test('a partial output carries the cost of its own components, and the final one the rest', async () => {
  const {product, postIssue, postOutput, readOrder} = await createScenario();
  await postIssue(8);
  await postOutput(3);
  assert.equal((await readOrder()).outputCost, 18);
  await postIssue(13, {excessConfirmed: true});
  await postOutput(7, {completesStage: true});
  const {status, issuedCost, outputCost} = await readOrder();
  assert.deepEqual([status, issuedCost, outputCost], ['completed', 63, 63]);
  assert.equal((await manager.get(`/items/${product.id}`)).averageCost, 6.3);
  assert.equal((await postIssue(1)).code, 'INVALID_STATUS');
});

test('serials of one output share its cost without a rounding loss', async () => {
  const {product, postIssue, postOutput, readOrder} = await createScenario({
    qtyPlanned: 3,
    productFields: {tracking: 'serial'},
    partFields: {unitCost: 1},
  });
  await postIssue(1);
  await postOutput(undefined, {
    completesStage: true,
    lines: ['S1', 'S2', 'S3'].map(lotOrSerial => ({
      itemId: product.id,
      lotOrSerial,
      qty: 1,
    })),
  });
  assert.equal((await readOrder()).outputCost, 1);
});

test('wrong items, unconfirmed excess and completion without output are refused', async () => {
  const {part, product, postIssue, postOutput, readOrder} =
    await createScenario();
  const refusals = [
    await postIssue(1, {itemId: product.id}),
    await postIssue(21),
    await postOutput(1, {itemId: part.id}),
    await postOutput(11),
    await postOutput(undefined, {lines: [], completesStage: true}),
    await postOutput(undefined, {lines: []}),
  ];
  assert.deepEqual(
    refusals.map(({code}) => code),
    [
      'NOT_ON_ORDER',
      'OVER_ISSUE',
      'NOT_ORDER_PRODUCT',
      'OVER_OUTPUT',
      'NO_OUTPUT',
      'INVALID_VALUES',
    ],
  );
  assert.equal((await readOrder()).status, 'released');
  assert.equal(await fixtures.getOnHand(part), 100);
});

test('an expired lot cannot be issued', async () => {
  const {postIssue} = await createScenario({
    partFields: {tracking: 'lot'},
    stock: {lotOrSerial: 'L1', expiryDate: '2001-01-01'},
  });
  assert.equal((await postIssue(1, {lotOrSerial: 'L1'})).code, 'LOT_EXPIRED');
});

test('two devices cannot both issue the whole requirement', async () => {
  const {part, postIssue} = await createScenario();
  const results = await Promise.all([postIssue(20), postIssue(20)]);
  assert.equal(results.filter(({code}) => code === 'OVER_ISSUE').length, 1);
  assert.equal(await fixtures.getOnHand(part), 80);
});

test('reversals restore the quantities, costs and status of the order', async () => {
  const {part, product, postIssue, postOutput, readOrder} =
    await createScenario();
  const issue = await postIssue(20);
  const output = await postOutput(10, {completesStage: true});
  await reverseTransaction(output);
  const reopenedOrder = await readOrder();
  assert.deepEqual(
    [
      reopenedOrder.status,
      reopenedOrder.qtyCompleted,
      reopenedOrder.outputCost,
    ],
    ['in_progress', 0, 0],
  );
  await reverseTransaction(issue);
  const {status, issuedCost, components} = await readOrder();
  assert.deepEqual(
    [status, issuedCost, components[0].qtyIssued],
    ['released', 0, 0],
  );
  assert.deepEqual(
    [await fixtures.getOnHand(part), await fixtures.getOnHand(product)],
    [100, 0],
  );
});

test('production operators read orders without costs and cannot create them', async () => {
  const {product, order, postIssue} = await createScenario();
  await postIssue(1);
  assert.doesNotMatch(
    JSON.stringify(await producer.get(`/work-orders/${order.id}`)),
    /Cost/,
  );
  const {status} = await producer.request('POST', '/work-orders', {
    itemId: product.id,
    qtyPlanned: 1,
  });
  assert.equal(status, 403);
});

test('a return puts back only issued lots, at the cost that they were issued at', async () => {
  const stock = {lotOrSerial: 'L1'};
  const {part, postIssue, postReturn, readOrder} = await createScenario({
    partFields: {tracking: 'lot'},
    stock,
  });
  const issue = await postIssue(20, stock);
  await fixtures.addStock(part, bin, 10, {lotOrSerial: 'L2', unitCost: 50});
  assert.equal((await postReturn(1, {lotOrSerial: 'L2'})).code, 'NOT_ISSUED');
  assert.equal((await postReturn(21, stock)).code, 'EXCEEDS_ISSUED');
  await postReturn(5, stock);
  const {issuedCost, components} = await readOrder();
  assert.deepEqual([issuedCost, components[0].qtyRemaining], [45, 5]);
  assert.equal((await reverseTransaction(issue)).body.code, 'EXCEEDS_ISSUED');
});

test('a completion without lines can be reversed on its own', async () => {
  const {postOutput, readOrder} = await createScenario();
  await postOutput(4);
  const completion = await postOutput(undefined, {
    lines: [],
    completesStage: true,
  });
  assert.equal((await readOrder()).status, 'completed');
  await reverseTransaction(completion);
  const {status, qtyCompleted} = await readOrder();
  assert.deepEqual([status, qtyCompleted], ['in_progress', 4]);
});
