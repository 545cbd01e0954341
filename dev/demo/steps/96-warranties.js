import {createWarrantyFixtures} from '../../testing/warrantyFixtures.js';

const WARRANTY_MONTHS = {'PMP-200': 24, 'MTR-750': 12, 'GEN-3K': 12};

/** Leaves a pump from production with one repaired and one open claim. */
export default async function loadWarranties({
  clients: {manager},
  fixtures,
  items,
}) {
  for (const [sku, warrantyMonths] of Object.entries(WARRANTY_MONTHS)) {
    const url = `/items/${items[sku].id}`;
    await manager.patch(url, {
      version: (await manager.get(url)).version,
      warrantyMonths,
    });
  }
  const {openClaim} = createWarrantyFixtures({manager, fixtures});
  const pump = {itemId: items['PMP-200'].id, serial: 'PMP-200-2001'};
  const {id} = await openClaim(pump, {note: 'Drips at the outlet'});
  const coupling = items['CPL-040'];
  await manager.post(`/warranty-claims/${id}/repair`, {
    resolution: 'Cracked outlet coupling replaced, and pressure tested.',
    lines: [{itemId: coupling.id, fromBinId: coupling.binId, qty: 1}],
  });
  await openClaim(pump, {
    note: 'Motor hums but does not start',
    storageNote: 'Workshop shelf 2',
  });
}
