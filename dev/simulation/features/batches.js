import {listBatchQueue} from '@aisleworks/domain/features/batches/pickBatches.js';
import {
  findFinishedOrder,
  findStartedOrder,
  markBatchStepShort,
  splitBatchDraft,
} from '@aisleworks/domain/features/batches/picking/batchDraft.js';
import {listBatchSteps} from '@aisleworks/domain/features/batches/picking/batchSteps.js';
import {batchTask} from '@aisleworks/domain/features/batches/picking/batchTask.js';
import {buildClaimId} from '@aisleworks/domain/features/fulfilment/claims.js';
import {pickTask} from '@aisleworks/domain/features/fulfilment/pickTask.js';
import {sendRequest} from '../../../src/redux/requests.js';
import {drawCandidate, drawRecord} from '../floor/candidates.js';
import ScanSession from '../floor/ScanSession.js';
import {getToteLocation, isToteAsShown, pickStep} from '../floor/totes.js';

const TOTES_PER_CART = 4;

function listOwnQueue(device) {
  const {context} = new ScanSession(device, batchTask);
  return listBatchQueue({
    ...context,
    claimId: buildClaimId(device.user, device.reduxState.sync.deviceId),
  });
}

/** The other workers go on while the server plans. The device learns the result from its next sync. */
function sendClaim(device, eventName, url, fields) {
  const {simulation, reduxState} = device;
  const data = {deviceId: reduxState.sync.deviceId, ...fields};
  device.dispatch(sendRequest({method: 'POST', url, data})).then(
    () => simulation.countEvent(eventName),
    error => simulation.countEvent(`${eventName}:${error.code}`),
  );
}

function pickBatchStep(session, step) {
  const {simulation} = session.device;
  const movementCount = session.movements.length;
  pickStep(session, {id: step.orderId}, step);
  if (session.movements.length > movementCount) {
    session.scanCodes(
      session.draft.toteCodes?.[step.orderId] ??
        `TOTE-${(simulation.labelCount += 1)}`,
    );
  } else {
    session.draft = markBatchStepShort(session.draft, step, 'Not in the bin');
    simulation.countEvent('batchShortPick');
  }
}

/** Confirms each order that `findOrder` returns. Resolves with false once the app has restarted or lost its session. */
async function confirmOrders(session, findOrder, completesStage) {
  const {device} = session;
  const {currentRun} = device;
  const findNextOrder = () => findOrder(session.context);
  for (let order = findNextOrder(); order; order = findNextOrder()) {
    const {orderDraft, remainingDraft} = splitBatchDraft(
      session.context,
      order,
    );
    const orderSession = new ScanSession(device, pickTask, order.id);
    orderSession.draft = {...orderDraft, id: orderSession.draft.id};
    orderSession.movements = session.movements.filter(
      ({to}) => to === getToteLocation(order),
    );
    if (await orderSession.confirmDraft({completesStage})) {
      device.simulation.countEvent(
        completesStage ? 'batchPick' : 'batchPartialPick',
      );
    }
    if (
      !remainingDraft ||
      device.currentRun !== currentRun ||
      !device.reduxState.auth.token ||
      !device.state
    ) {
      return false;
    }
    session.draft = remainingDraft;
  }
  return true;
}

/** Walks the picker's own batch, or without a connection an unclaimed one. Unconfirmed goods stay on the shelf. */
async function pickBatch(device) {
  const batches = listOwnQueue(device);
  if (batches[0]?.status !== 'picking' && !device.isOffline) {
    if (device.claimPosition !== device.reduxState.sync.position) {
      device.claimPosition = device.reduxState.sync.position;
      sendClaim(device, 'batchClaim', '/pick-batches/next');
    }
    return false;
  }
  const {id, orders} = drawCandidate(device, batches.slice(0, 1));
  const session = new ScanSession(device, batchTask, id);
  // The picker sees which totes a colleague has already filled.
  session.draft = {
    ...session.draft,
    confirmedOrderIds: orders
      .filter(order => !isToteAsShown(device, order))
      .map(order => order.id),
  };
  while (await confirmOrders(session, findFinishedOrder, true)) {
    const [step] = listBatchSteps(session.context);
    if (!step || device.random.drawBoolean(0.02)) {
      await confirmOrders(session, findStartedOrder, false);
      break;
    }
    pickBatchStep(session, step);
  }
  return session.movements.length > 0;
}

function takeBatchOver(device) {
  const {id} = drawRecord(
    device,
    'pickBatches',
    ({status}) => status === 'picking',
  );
  sendClaim(device, 'batchTakeover', `/pick-batches/${id}/claim`, {
    takesOver: true,
  });
  return true;
}

/** Assigns, releases or cancels a batch that a device may be picking, and plans the waiting orders. */
async function manageBatches(office) {
  const {simulation, random, warehouse} = office;
  if (simulation.eventCounts.batchDecision && random.drawBoolean()) {
    return;
  }
  const {data: batches} = await office.sendRequest(
    'GET',
    '/pick-batches?status=open&limit=3',
  );
  const batch = random.drawElement(batches);
  const assigneeId = warehouse.users.find(({role}) => role === 'operator').id;
  const [decision, body] = random.drawElement([
    ['assign', {assigneeId}],
    ['release'],
    ['cancel'],
  ]);
  if (
    batch &&
    (await office.sendRequest(
      'POST',
      `/pick-batches/${batch.id}/${decision}`,
      body,
    ))
  ) {
    simulation.countEvent('batchDecision');
  }
  await office.sendRequest('POST', '/pick-batches/plan');
}

const roles = ['operator'];

export default {
  async setUpWarehouse(office) {
    const url = `/warehouses/${office.warehouse.id}`;
    const {version} = await office.sendRequest('GET', url);
    await office.sendRequest('PATCH', url, {
      version,
      batchLimits: {maxOrderCount: TOTES_PER_CART},
    });
  },
  actions: {
    pickBatch: {roles, weight: 4, perform: pickBatch},
    takeBatchOver: {roles, weight: 0.2, perform: takeBatchOver},
  },
  runOfficeWork: manageBatches,
  expectedEvents: [
    'batchClaim',
    'batchTakeover',
    'batchDecision',
    'batchPick',
    'batchShortPick',
  ],
  invariantQueries: {
    pendingOrdersArePickable: `
      SELECT pending.orderId FROM pick_batch_orders AS pending
      JOIN pick_batches AS batch ON batch.id = batchId
      JOIN sales_orders ON sales_orders.id = pending.orderId
      WHERE isHeld OR sales_orders.status <> IF(batch.status = 'picking', 'picking', 'open')
        OR (batch.status = 'picking' AND NOT batch.claimId <=> sales_orders.claimId)
        OR pending.orderId IN (SELECT orderId FROM sales_order_picked_stock)`,
    onlyOpenBatchesHaveOrders: `
      SELECT id FROM pick_batches
      WHERE (status IN ('draft', 'ready', 'picking')) <> (id IN (SELECT batchId FROM pick_batch_orders))`,
  },
};
