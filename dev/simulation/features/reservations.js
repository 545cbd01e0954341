import assert from 'node:assert/strict';
import {groupBy, pull} from 'es-toolkit';
import {runInSnapshot} from '../../../server/src/database/transactions.js';
import {allocateAfterExpiry} from '../../../server/src/modules/ledger/queries/expiryAllocation.js';
import {DAY_MS} from '../clock.js';
import {
  listDemands,
  loadAllocationRows,
  verifyAllocation,
  verifyPhysicalAllocation,
} from '../verifyReservations.js';

// `warehouse.orderHolds` is `[{orderId, startTime, endTime}]`. A hold is certainly in force between those times.

const MAX_ORDER_AGE_MS = 20 * DAY_MS;

function loadRows(simulation, warehouse) {
  return simulation.queryDatabase(db =>
    runInSnapshot(db, trx => loadAllocationRows(trx, warehouse)),
  );
}

/**
 * The servers' own job follows real time, in which a simulated day takes under a second. The offices share one
 * run, which covers all warehouses. `simulation.expiryJobTime` is the start of the last completed run.
 */
function runExpiryJob({simulation}) {
  simulation.runningExpiryJob ??= simulation
    .queryDatabase(async db => {
      const startTime = Date.now();
      await allocateAfterExpiry(db);
      simulation.expiryJobTime = startTime;
    })
    .finally(() => (simulation.runningExpiryJob = null));
  return simulation.runningExpiryJob;
}

const sendDecision = (office, {refId}, action) =>
  office.sendRequest('POST', `/sales-orders/${refId}/${action}`);

const amendOrder = (office, {refId, version}, changes) =>
  office.sendRequest('PATCH', `/sales-orders/${refId}`, {version, ...changes});

function amendPickedLine(office, order, getQtyOrdered) {
  const pickedLine = order.lines.find(line => line.qtyTaken > 1);
  return amendOrder(office, order, {
    lines: order.lines.map(line => ({
      id: line.id,
      itemId: line.itemId,
      qtyOrdered: line === pickedLine ? getQtyOrdered(line) : line.qtyRequired,
    })),
  });
}

const isPicked = order => order.lines.some(line => line.qtyTaken > 1);

/** By event name. In each round, one order that `isCandidate` gets the decision with its `probability`. */
const DECISIONS = {
  orderResume: {
    probability: 0.8,
    isCandidate: order => order.isHeld,
    sendRequest(office, order) {
      const hold = office.warehouse.orderHolds.findLast(
        ({orderId}) => orderId === order.refId,
      );
      if (hold) {
        hold.endTime = Math.min(hold.endTime, Date.now());
      }
      return sendDecision(office, order, 'resume');
    },
  },
  orderReduction: {
    probability: 0.4,
    isCandidate: isPicked,
    sendRequest: (office, order) =>
      amendPickedLine(office, order, line => Math.ceil(line.qtyTaken) - 1),
  },
  orderIncrease: {
    probability: 0.2,
    isCandidate: isPicked,
    sendRequest: (office, order) =>
      amendPickedLine(office, order, line => line.qtyRequired + 1),
  },
  orderHold: {
    probability: 0.3,
    isCandidate: order => !order.isHeld,
    async sendRequest(office, order) {
      const heldOrder = await sendDecision(office, order, 'hold');
      if (heldOrder) {
        office.warehouse.orderHolds.push({
          orderId: order.refId,
          startTime: Date.now(),
          endTime: Infinity,
        });
      }
      return heldOrder;
    },
  },
  orderPriority: {
    probability: 0.4,
    isCandidate: order => order.isWaiting && !order.isPrioritized,
    sendRequest: (office, order) => sendDecision(office, order, 'prioritize'),
  },
  orderShipComplete: {
    probability: 0.3,
    isCandidate: () => true,
    sendRequest: (office, order) =>
      amendOrder(office, order, {shipComplete: !order.shipComplete}),
  },
};

/** Checks the reservations, and then decides on orders that devices may be working on. */
async function manageReservations(office) {
  const {simulation, random, warehouse} = office;
  await runExpiryJob(office);
  const {expiryJobTime} = simulation;
  const rows = await loadRows(simulation, warehouse);
  const demands = listDemands(rows);
  // A commit that began before midnight can follow that day's expiry job.
  await simulation.runCheck(() =>
    verifyAllocation(warehouse, demands, rows.balances, expiryJobTime - DAY_MS),
  );
  const waitingIds = new Set(
    demands
      .filter(({reservedQty, neededQty}) => reservedQty < neededQty)
      .map(({refId}) => refId),
  );
  simulation.countEvent(
    waitingIds.size > 0 ? 'allocationCheckWithShortage' : 'allocationCheck',
  );

  const orders = Object.values(
    groupBy(rows.orderLines, line => line.refId),
  ).map(lines => ({
    ...lines[0],
    lines,
    isWaiting: waitingIds.has(lines[0].refId),
  }));
  for (const [name, {probability, isCandidate, sendRequest}] of Object.entries(
    DECISIONS,
  )) {
    const order = random.drawElement(orders.filter(isCandidate));
    if (
      order &&
      (!simulation.eventCounts[name] || random.drawBoolean(probability)) &&
      (await sendRequest(office, order))
    ) {
      simulation.countEvent(name);
      pull(orders, [order]);
    }
  }
  for (const order of orders) {
    if (Date.now() - order.createdAt > MAX_ORDER_AGE_MS) {
      await sendDecision(office, order, 'cancel');
    }
  }
}

/** Asserts that managers were told of every pick and shipment of a held order. */
function verifyOrderHolds({actions, company}, {transactionsById, exceptions}) {
  const reportedIds = new Set(
    exceptions.filter(({kind}) => kind === 'lateWork').map(({refId}) => refId),
  );
  const holdsByOrderId = groupBy(
    company.warehouses.flatMap(warehouse => warehouse.orderHolds),
    hold => hold.orderId,
  );
  for (const {id, type, refId, movements} of actions.values()) {
    const {status, postedAt} = transactionsById.get(id) ?? {};
    const hasMovedHeldOrder =
      ['pick', 'shipment'].includes(type) &&
      status === 'posted' &&
      movements.length > 0 &&
      holdsByOrderId[refId]?.some(
        ({startTime, endTime}) => startTime < postedAt && postedAt < endTime,
      );
    assert.ok(
      !hasMovedHeldOrder || reportedIds.has(refId),
      `The ${type} ${id} of held order ${refId} has no exception`,
    );
  }
}

export default {
  setUpWarehouse({warehouse}) {
    warehouse.orderHolds = [];
  },
  runOfficeWork: manageReservations,
  finishOfficeWork: runExpiryJob,
  expectedEvents: [...Object.keys(DECISIONS), 'allocationCheckWithShortage'],
  async verifyOutcome(simulation, records) {
    for (const warehouse of simulation.company.warehouses) {
      const {expiryJobTime} = simulation;
      const rows = await loadRows(simulation, warehouse);
      verifyAllocation(
        warehouse,
        listDemands(rows),
        rows.balances,
        expiryJobTime,
      );
      verifyPhysicalAllocation(
        simulation.model,
        warehouse,
        rows,
        expiryJobTime,
      );
    }
    verifyOrderHolds(simulation, records);
  },
};
