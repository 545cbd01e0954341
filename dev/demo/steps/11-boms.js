import {createProductionFixtures} from '../../testing/productionFixtures.js';

const ROTOR = {'SFT-025': 1, 'IMP-120': 1, 'BRG-6205': 2, 'SEL-025': 1};
const KIT = {'SEL-025': 1, 'GSK-200': 1, 'BRG-6205': 2};
const FIRST_PUMP = {
  'CAS-200': 1,
  'ROT-200': 1,
  'MTR-750': 1,
  'GSK-200': 1,
  'BLT-M8-40': 6,
  'NUT-M8': 6,
};
const PUMP = {...FIRST_PUMP, 'BLT-M8-40': 8, 'NUT-M8': 8, 'WSH-M8': 8};

export const COMPONENTS_BY_SKU = {
  'ROT-200': ROTOR,
  'KIT-200': KIT,
  'PMP-200': PUMP,
};

export default async function loadBoms({clients: {manager}, items}) {
  const {draftBom, releaseBom} = createProductionFixtures(manager);
  const pump = items['PMP-200'];
  const listComponents = qtyBySku =>
    Object.entries(qtyBySku).map(([sku, qty]) => [items[sku], qty]);

  await releaseBom(items['ROT-200'], listComponents(ROTOR));
  await releaseBom(items['KIT-200'], listComponents(KIT));
  await draftBom(items['KIT-200'], listComponents({...KIT, 'SEA-050': 1}), {
    note: 'Dealers asked for sealant in the kit.',
  });
  await releaseBom(pump, listComponents(FIRST_PUMP));
  await releaseBom(pump, listComponents(PUMP), {
    note: 'Eight casing bolts with washers, for the higher pressure rating.',
  });
}
