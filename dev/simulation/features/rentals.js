import {
  checkInTask,
  checkOutTask,
} from '@aisleworks/domain/features/rentals/tasks.js';
import {
  drawCandidate,
  drawRecord,
  drawStorageBin,
} from '../floor/candidates.js';
import {createGoods} from '../floor/goods.js';
import ScanSession from '../floor/ScanSession.js';

// `warehouse.handoverIds` has, by serial, the transaction ids of the check-out that the unit is on.

const UNIT_COUNT = 12;

const getRenterLocation = customerId => `renter:${customerId}`;
const getUnitStock = ({itemId, serial}) => ({
  itemId,
  lotOrSerial: serial,
  qty: 1,
});

async function checkUnitOut(device) {
  const {model, warehouse} = device;
  const stock = getUnitStock(
    drawRecord(device, 'rentalUnits', unit => unit.state === 'available'),
  );
  const bin = drawCandidate(
    device,
    warehouse.pickableBins.filter(({id}) => model.getQty(id, stock) > 0),
  );
  const customerId = drawRecord(device, 'customers').id;
  const session = new ScanSession(device, checkOutTask);
  session.carryStock(stock, bin.id, getRenterLocation(customerId));
  const action = await session.confirmDraft({
    customerId,
    dueDate: '2999-01-01',
  });
  return (
    action &&
    warehouse.handoverIds.set(stock.lotOrSerial, action.movements[0].txnIds)
  );
}

async function checkUnitIn(device) {
  const {handoverIds} = device.warehouse;
  const unit = drawRecord(device, 'rentalUnits', ({serial, checkoutId}) =>
    handoverIds.get(serial)?.includes(checkoutId),
  );
  const bin = drawStorageBin(device);
  const session = new ScanSession(device, checkInTask);
  session.scanCodes(bin.barcode);
  session.carryStock(
    getUnitStock(unit),
    getRenterLocation(unit.customerId),
    bin.id,
  );
  return (
    (await session.confirmDraft({conditionNote: 'Good'})) &&
    handoverIds.delete(unit.serial)
  );
}

export default {
  async setUpWarehouse(office) {
    const {simulation, company, warehouse} = office;
    const units = createGoods(simulation, company.rentalItem, UNIT_COUNT);
    warehouse.handoverIds = new Map();
    await office.addStock(
      units.map(stock => ({stock, bin: drawStorageBin(office)})),
    );
    await office.sendRequest('POST', '/rental-units/batch', {
      units: units.map(({itemId, lotOrSerial}) => ({
        itemId,
        serial: lotOrSerial,
      })),
    });
  },
  actions: {
    checkOut: {roles: ['rental'], weight: 0.7, perform: checkUnitOut},
    checkIn: {roles: ['rental'], weight: 1, perform: checkUnitIn},
  },
  stockSql: `
    SELECT CONCAT('renter:', customerId) AS location, itemId, serial AS lotOrSerial, 1 AS qty
    FROM rental_units WHERE state IN ('rented', 'loaned')`,
  invariantQueries: {
    checkedOutUnitsAreAtCustomer: `
      SELECT serial FROM rental_units AS unit
      LEFT JOIN stock_balances AS balance ON balance.itemId = unit.itemId AND lotOrSerial = serial
      LEFT JOIN bins ON bins.id = binId
      WHERE kind IS NULL OR (kind = 'atCustomer') <> (state IN ('rented', 'loaned'))`,
  },
};
