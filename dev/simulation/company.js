import {keyBy, mapAsync, range} from 'es-toolkit';
import {createFixtures} from '../testing/fixtures.js';
import {createGtin} from './floor/goods.js';

const ITEM_COUNT = 20;
const PARTNER_COUNT = 8;
const BIN_COUNT = 16;
const BULK_BIN_COUNT = 5;
const RACK_COUNT = 8;
const ITEM_TYPES = [
  {tracking: 'none'},
  {tracking: 'lot'},
  {tracking: 'serial'},
  {tracking: 'none'},
  {tracking: 'lot', uom: 'KG'},
];
const ROLES = ['operator', 'manager', 'production', 'rental'];

async function createWarehouseData(
  {manager, db},
  fixtures,
  {id, timeZone},
  index,
) {
  const storageBins = await mapAsync(range(BIN_COUNT), binIndex =>
    fixtures.createBin({
      warehouseId: id,
      barcode: `B${index}.${binIndex}`,
      aisle: 1 + (binIndex % 4),
      position: 1 + binIndex,
      usage: binIndex < BULK_BIN_COUNT ? 'bulk' : 'pick',
    }),
  );
  const rackBins = await mapAsync(range(RACK_COUNT), () =>
    fixtures.createBin({warehouseId: id, usage: 'bulk'}),
  );
  const {receiving: receivingBin, quarantine: quarantineBin} = keyBy(
    await db('bins').where({warehouseId: id}),
    bin => bin.kind,
  );
  const pickableBins = [...storageBins, receivingBin];
  const users = await mapAsync([...ROLES, ...ROLES], (role, userIndex) =>
    manager.post('/users', {
      email: `${role}-${index}-${userIndex}@aisleworks.test`,
      role,
      warehouseId: id,
    }),
  );
  return {
    id,
    timeZone,
    users,
    storageBins,
    // Only pallets stand here, and they are not among `bins`.
    rackBins,
    receivingBin,
    quarantineBin,
    pickableBins,
    bins: [...pickableBins, quarantineBin],
  };
}

/** Creates two warehouses with few records, so that devices often compete for the same stock. */
export async function createCompany(backend) {
  const fixtures = createFixtures(backend.manager);
  const createItem = (index, fields) =>
    fixtures.createItem({
      barcode: createGtin(index),
      unitCost: (100 + index * 37) / 100,
      ...fields,
    });
  const items = await mapAsync(range(ITEM_COUNT), index =>
    createItem(index, ITEM_TYPES[index % ITEM_TYPES.length]),
  );
  const rentalItem = await createItem(ITEM_COUNT, {tracking: 'serial'});
  return {
    items,
    rentalItem,
    itemsById: keyBy([...items, rentalItem], item => item.id),
    warehouses: await mapAsync(
      [
        await backend.manager.get(`/warehouses/${backend.warehouseId}`),
        await fixtures.createWarehouse(),
      ],
      (warehouse, index) =>
        createWarehouseData(backend, fixtures, warehouse, index),
    ),
    customers: await mapAsync(range(PARTNER_COUNT), () =>
      fixtures.createCustomer(),
    ),
    suppliers: await mapAsync(range(PARTNER_COUNT), () =>
      fixtures.createSupplier(),
    ),
  };
}
