import assert from 'node:assert/strict';
import {selectShortPositions} from '../../../server/src/modules/planning/repository.js';
import {
  refreshShortItems,
  selectShortItems,
} from '../../../server/src/modules/planning/shortItems.js';
import {loadWarehouseScope} from '../../../server/src/modules/warehouses/scope.js';

async function editRecord(office, url, getChanges) {
  const record = await office.sendRequest('GET', url);
  await office.sendRequest('PATCH', url, {
    version: record.version,
    ...getChanges(record),
  });
}

function renameRecord(office) {
  const {company, random, warehouse} = office;
  const [path, records, field] = random.drawElement([
    ['items', company.items, 'name'],
    ['bins', warehouse.storageBins, 'code'],
    ['customers', company.customers, 'name'],
    ['suppliers', company.suppliers, 'name'],
  ]);
  return editRecord(
    office,
    `/${path}/${random.drawElement(records).id}`,
    () => ({[field]: `RENAMED-${random.drawInteger(1, 1e9)}`}),
  );
}

/** Sets a reorder point near an item's stock, so that later work adds it to or removes it from the shortfall list. */
async function reviewShortfalls(office) {
  await editRecord(
    office,
    `/items/${office.random.drawElement(office.company.items).id}`,
    item => ({reorderPoint: item.onHand}),
  );
  await office.sendRequest('GET', '/planning');
}

/** Compares the incrementally refreshed shortfall index with a calculation over all items. */
async function verifyShortItems(db, warehouseId) {
  const scope = await loadWarehouseScope(db, {warehouseId});
  await refreshShortItems(db, scope);
  assert.deepEqual(
    new Set(await selectShortItems(db, scope).pluck('itemId')),
    new Set(await selectShortPositions(db, scope).pluck('itemId')),
  );
}

export default {
  async runOfficeWork(office) {
    if (office.random.drawBoolean(0.3)) {
      await renameRecord(office);
      await reviewShortfalls(office);
    }
  },
  async verifyOutcome({backend, company}) {
    for (const {id} of company.warehouses) {
      await verifyShortItems(backend.db, id);
    }
  },
};
