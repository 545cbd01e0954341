import assert from 'node:assert/strict';

// `warehouse.holds` is `[{itemId, lotOrSerial, startTime, endTime}]`. A hold is certainly in force between those times.

const MAX_ACTIVE_HOLD_COUNT = 2;
/** A device's corrected clock can be this far behind at midnight. */
const CLOCK_MARGIN_MS = 2000;

async function manageHolds(office) {
  const {company, random, warehouse} = office;
  const activeHolds = warehouse.holds.filter(
    ({endTime}) => endTime === Infinity,
  );
  const sendDecision = (url, {itemId, lotOrSerial}) =>
    office.sendRequest('POST', url, {
      itemId,
      lotOrSerial,
      reason: 'Inspection',
    });
  if (activeHolds.length >= MAX_ACTIVE_HOLD_COUNT) {
    activeHolds[0].endTime = Date.now();
    await sendDecision('/trace/release', activeHolds[0]);
    return;
  }
  const stock = random.drawElement(
    office
      .listShelfStock()
      .filter(
        ({expiryDate, lotOrSerial}) =>
          expiryDate && !company.heldLots.has(lotOrSerial),
      ),
  );
  company.heldLots.add(stock?.lotOrSerial);
  if (stock && (await sendDecision('/lots/hold', stock))) {
    office.simulation.countEvent('hold');
    warehouse.holds.push({...stock, startTime: Date.now(), endTime: Infinity});
  }
}

/** Asserts that managers were told of every shipment of a held or expired lot. */
function verifyShipments({actions, company}, {transactionsById, exceptions}) {
  const reportedKeys = new Set(
    exceptions.map(({refId, lotOrSerial}) => `${refId}|${lotOrSerial}`),
  );
  for (const {id, type, refId, time, movements} of actions.values()) {
    const {status, postedAt, warehouseId} = transactionsById.get(id) ?? {};
    if (type !== 'shipment' || status !== 'posted') {
      continue;
    }
    const {timeZone, holds} = company.warehouses.find(
      warehouse => warehouse.id === warehouseId,
    );
    for (const {
      stock: {lotOrSerial, expiryDate},
    } of movements) {
      const isExpired =
        Date.parse(expiryDate) < time &&
        expiryDate <
          new Date(time - CLOCK_MARGIN_MS).toLocaleDateString('en-CA', {
            timeZone,
          });
      const isHeld = holds.some(
        hold =>
          hold.lotOrSerial === lotOrSerial &&
          hold.startTime < postedAt &&
          postedAt < hold.endTime,
      );
      assert.ok(
        !(isExpired || isHeld) || reportedKeys.has(`${refId}|${lotOrSerial}`),
        `Shipment ${id} of the ${isHeld ? 'held' : 'expired'} lot ${lotOrSerial} has no exception`,
      );
    }
  }
}

export default {
  /** A lot can be in both warehouses. It is held only once, so that neither releases the other's hold. */
  setUpCompany({company}) {
    company.heldLots = new Set();
  },
  setUpWarehouse({warehouse}) {
    warehouse.holds = [];
  },
  runOfficeWork: manageHolds,
  expectedEvents: ['hold', 'refusal:LOT_EXPIRED'],
  verifyOutcome: verifyShipments,
};
