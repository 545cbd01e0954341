import {findKey} from 'es-toolkit';

// prettier-ignore
const ITEM_ROWS = [
  // sku, name, tracking, cost, price, reorder point, supplier, bin, opening quantity
  ['BLT-M8-40', 'Hex bolt M8 × 40', 'none', 0.18, 0.45, 400, 'Harbor Fasteners', 'B-04-1', 620],
  ['NUT-M8', 'Lock nut M8', 'none', 0.07, 0.2, 400, 'Harbor Fasteners', 'B-04-2', 310],
  ['WSH-M8', 'Flat washer M8', 'none', 0.03, 0.1, 500, 'Harbor Fasteners', 'B-04-3', 1450],
  ['CLP-040', 'Hose clamp 40 mm', 'none', 0.62, 1.9, 60, 'Harbor Fasteners', 'A-10-1', 184],
  ['HOS-200', 'Intake hose 2 m', 'none', 11.4, 27.5, 20, 'Lakeside Rubber', 'A-02-3', 47],
  ['HOS-600', 'Discharge hose 6 m', 'none', 19.8, 46, 15, 'Lakeside Rubber', 'A-03-3', 28],
  ['SEL-025', 'Shaft seal 25 mm', 'none', 6.35, 18, 20, 'Lakeside Rubber', 'B-01-2', 5],
  ['GSK-200', 'Casing gasket P200', 'none', 1.15, 4.25, 30, 'Lakeside Rubber', 'B-01-3', 96],
  ['SEA-050', 'Thread sealant 50 ml', 'lot', 4.1, 11.5, 24, 'Prairie Chemical', 'C-02-1', 36],
  ['GRS-400', 'Bearing grease 400 g', 'lot', 5.6, 14, 12, 'Prairie Chemical', 'C-02-2', 22],
  ['STR-110', 'Strainer basket', 'none', 7.9, 21, 10, 'Ironwood Castings', 'C-01-2', 33],
  ['VLV-040', 'Check valve 40 mm', 'none', 13.25, 34, 12, 'Ironwood Castings', 'A-06-2', 19],
  ['CPL-040', 'Camlock coupling 40 mm', 'none', 4.8, 12.75, 25, 'Ironwood Castings', 'A-06-1', 72],
  ['CAS-200', 'Pump casing P200', 'lot', 48, 119, 8, 'Ironwood Castings', 'B-08-1', 24],
  ['IMP-120', 'Bronze impeller 120 mm', 'none', 31.5, 79, 8, 'Ironwood Castings', 'B-07-2', 17],
  ['SFT-025', 'Drive shaft 25 mm', 'none', 14.2, 38, 8, 'Northfield Drives', 'B-07-1', 21],
  ['BRG-6205', 'Ball bearing 6205', 'none', 3.4, 9.5, 24, 'Northfield Drives', 'B-02-1', 58],
  ['MTR-750', 'Pump motor 750 W', 'serial', 142, 289, 4, 'Northfield Drives', 'B-10-1', 7],
  ['FLT-SW1', 'Float switch with 5 m cable', 'none', 12.6, 32, 10, 'Northfield Drives', 'A-08-2', 6],
  ['GEN-3K', 'Site generator 3 kW', 'serial', 610, 1090, 0, 'Northfield Drives', 'C-10-1', 4],
  ['ROT-200', 'Rotor assembly P200', 'none', 58.85, 165, 4, null, 'B-09-1', 9],
  ['PMP-200', 'Transfer pump P200', 'serial', 252, 640, 10, null, 'C-08-1', 12],
  ['KIT-200', 'Service kit P200', 'none', 14.3, 49, 10, null, 'A-04-1', 26],
];

// prettier-ignore
const WEIGHTS_BY_SKU = {
  'BLT-M8-40': 0.02, 'WSH-M8': 0.002, 'CLP-040': 0.03, 'HOS-200': 1.4, 'HOS-600': 3.9, 'GSK-200': 0.05, 'SEA-050': 0.07,
  'GRS-400': 0.45, 'STR-110': 0.6, 'VLV-040': 0.4, 'CPL-040': 0.25, 'BRG-6205': 0.13, 'PMP-200': 18.5, 'KIT-200': 0.8,
};

const SKU_PREFIXES_BY_CATEGORY = {
  Fasteners: ['BLT', 'NUT', 'WSH'],
  Hoses: ['HOS', 'CLP', 'CPL', 'STR'],
  Seals: ['SEL', 'GSK'],
  Chemicals: ['SEA', 'GRS'],
  Valves: ['VLV'],
  'Pump parts': ['CAS', 'IMP', 'SFT', 'BRG', 'ROT', 'KIT'],
  Electrical: ['MTR', 'FLT'],
  Machines: ['GEN', 'PMP'],
};

export const DEMO_ITEMS = ITEM_ROWS.map(
  ([
    sku,
    name,
    tracking,
    unitCost,
    unitPrice,
    reorderPoint,
    supplierName,
    binCode,
    openingQty,
  ]) => ({
    fields: {
      sku,
      name,
      tracking,
      unitCost,
      unitPrice,
      reorderPoint,
      category: findKey(SKU_PREFIXES_BY_CATEGORY, prefixes =>
        prefixes.includes(sku.split('-')[0]),
      ),
      weightKg: WEIGHTS_BY_SKU[sku],
    },
    supplierName,
    binCode,
    openingQty,
  }),
);

// prettier-ignore
export const DEMO_PARTNERS = {
  suppliers: [
    ['Harbor Fasteners', '410 Dock Street', 'Duluth', 'MN', '55802'],
    ['Lakeside Rubber', '77 Foundry Road', 'Racine', 'WI', '53403'],
    ['Prairie Chemical', '2900 Elevator Avenue', 'Fargo', 'ND', '58102'],
    ['Ironwood Castings', '15 Furnace Lane', 'Ironwood', 'MI', '49938'],
    ['Northfield Drives', '860 Armature Way', 'Northfield', 'MN', '55057'],
  ],
  customers: [
    ['Cedar Valley Irrigation', '1204 County Road 9', 'Waverly', 'IA', '50677'],
    ['Brandt Well & Septic', '38 Quarry Street', 'New Ulm', 'MN', '56073'],
    ['Kettle River Marina', '5 Landing Drive', 'Sandstone', 'MN', '55072'],
    ['Oakes Civil Contractors', '7700 Gravel Pit Road', 'Eau Claire', 'WI', '54701'],
    ['Three Pines Dairy', '219 Creamery Road', 'Decorah', 'IA', '52101'],
  ],
};
