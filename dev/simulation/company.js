import {range} from 'es-toolkit';
import {createFixtures} from '../testing/fixtures.js';
import {createProductionFixtures} from '../testing/productionFixtures.js';

const ITEM_COUNT = 24;
const PRODUCT_COUNT = 4;
const PARTNER_COUNT = 15;
const BIN_COUNT = 6;
const RENTAL_UNIT_COUNT = 12;
const TRACKING_MODES = ['none', 'lot', 'none', 'serial'];
const USER_ROLES = ['operator', 'manager', 'production', 'rental', 'operator'];

async function createWarehouseData(backend, {id, items, rentalItem}, index) {
  const {manager} = backend;
  const fixtures = createFixtures(manager);
  const bins = await Promise.all(
    range(BIN_COUNT).map(binIndex =>
      fixtures.createBin({warehouseId: id, code: `W${index}-${binIndex}`}),
    ),
  );
  const units = range(RENTAL_UNIT_COUNT).map(unitIndex => ({
    itemId: rentalItem.id,
    serial: `UNIT-${index}-${unitIndex}`,
  }));
  const stockByTracking = {
    none: {qty: 200},
    lot: {qty: 200, lotOrSerial: 'LOT-1'},
    serial: {qty: 1, lotOrSerial: `SN-${index}`},
  };
  await manager.postTransaction({
    type: 'adjust',
    reason: 'Opening stock',
    warehouseId: id,
    lines: [
      ...items.map(item => ({
        itemId: item.id,
        ...stockByTracking[item.tracking],
      })),
      ...units.map(({itemId, serial}) => ({
        itemId,
        lotOrSerial: serial,
        qty: 1,
      })),
    ].map((line, lineIndex) => ({
      ...line,
      toBinId: bins[lineIndex % BIN_COUNT].id,
    })),
  });
  for (const unit of units) {
    await manager.post('/rental-units', unit, {'x-warehouse-id': id});
  }
  const users = await Promise.all(
    USER_ROLES.map((role, userIndex) =>
      manager.post('/users', {
        email: `${role}-${index}-${userIndex}@aisleworks.test`,
        role,
        warehouseId: id,
      }),
    ),
  );
  return {id, bins, users};
}

/** Creates two warehouses with few records, so that devices often compete for the same stock. */
export async function createCompany(backend) {
  const fixtures = createFixtures(backend.manager);
  const items = await Promise.all(
    range(ITEM_COUNT).map(index =>
      fixtures.createItem({
        tracking: TRACKING_MODES[index % TRACKING_MODES.length],
        unitCost: (100 + index * 37) / 100,
      }),
    ),
  );
  const products = items.slice(0, PRODUCT_COUNT);
  for (const [index, product] of products.entries()) {
    const firstIndex = PRODUCT_COUNT + index * 3;
    await createProductionFixtures(backend.manager).releaseBom(
      product,
      items.slice(firstIndex, firstIndex + 3).map(item => [item, 2]),
    );
  }
  const rentalItem = await fixtures.createItem({tracking: 'serial'});
  const warehouses = [];
  for (const id of [
    backend.warehouseId,
    (await fixtures.createWarehouse()).id,
  ]) {
    warehouses.push(
      await createWarehouseData(
        backend,
        {id, items, rentalItem},
        warehouses.length,
      ),
    );
  }
  return {
    items,
    products,
    warehouses,
    customers: await Promise.all(
      range(PARTNER_COUNT).map(() => fixtures.createCustomer()),
    ),
    suppliers: await Promise.all(
      range(PARTNER_COUNT).map(() => fixtures.createSupplier()),
    ),
  };
}
