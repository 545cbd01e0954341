import {kebabCase, range} from 'es-toolkit';
import {DEMO_ITEMS, DEMO_PARTNERS} from '../catalog.js';

const EXTRA_BARCODES = {'BLT-M8-40': [{barcode: 'BLT-M8-40-C12', packQty: 12}]};

/** Serials are `<sku>-1001` onward. Lots are `L<index>1`, which expires first, and `L<index>2`. */
function listOpeningStock(
  {getDate},
  {fields: {sku, tracking}, openingQty, supplierName},
  index,
) {
  if (tracking === 'serial') {
    return range(openingQty).map(offset => ({
      lotOrSerial: `${sku}-${1001 + offset}`,
      qty: 1,
    }));
  }
  if (tracking === 'lot') {
    return [20, 420].map((dayOffset, lotIndex) => ({
      lotOrSerial: `L${220 + index}${lotIndex + 1}`,
      expiryDate:
        supplierName === 'Prairie Chemical' ? getDate(dayOffset) : null,
      qty: openingQty / 2,
    }));
  }
  return [{qty: openingQty}];
}

const PARTNER_LISTS = {
  'Cedar Valley Irrigation': {
    contacts: [
      {
        name: 'Dana Whitcomb',
        jobTitle: 'Purchasing',
        email: 'dana@cedar-valley-irrigation.example',
        phone: '(319) 555-0117',
      },
      {name: 'Luis Ortega', jobTitle: 'Field foreman', phone: '(319) 555-0164'},
    ],
    shipToAddresses: [
      ['North field', '2260 County Road 9'],
      ['Workshop', '18 Depot Street'],
    ].map(([label, line1]) => ({
      label,
      address: {
        line1,
        city: 'Waverly',
        region: 'IA',
        postalCode: '50677',
        country: 'US',
      },
    })),
  },
};

export default async function loadMasterData(demo) {
  const {manager} = demo.clients;
  const [company] = (await manager.get('/companies')).data;
  const {address} = await manager.patch(`/companies/${company.id}`, {
    version: company.version,
    name: 'Tamarack Pump Works',
    email: 'orders@tamarack-pumps.example',
    phone: '(651) 555-0142',
    address: {
      line1: '480 Millrace Avenue',
      city: 'Red Wing',
      region: 'MN',
      postalCode: '55066',
      country: 'US',
    },
  });
  const warehouseUrl = `/warehouses/${manager.user.warehouseId}`;
  const {version} = await manager.get(warehouseUrl);
  await manager.patch(warehouseUrl, {
    version,
    address: {...address, name: 'Receiving dock'},
  });
  for (const [collection, rows] of Object.entries(DEMO_PARTNERS)) {
    for (const [name, line1, city, region, postalCode] of rows) {
      demo[collection][name] = await manager.post(`/${collection}`, {
        name,
        email: `office@${kebabCase(name)}.example`,
        address: {line1, city, region, postalCode, country: 'US'},
        ...PARTNER_LISTS[name],
      });
    }
  }
  for (const code of [
    ...DEMO_ITEMS.map(item => item.binCode),
    'A-01-1',
    'A-01-2',
    'B-05-1',
    'C-05-1',
  ]) {
    demo.bins[code] = await manager.post('/bins', {code});
  }
  const lines = [];
  for (const [index, entry] of DEMO_ITEMS.entries()) {
    const {fields, supplierName, binCode} = entry;
    const item = await manager.post('/items', {
      ...fields,
      barcodes: EXTRA_BARCODES[fields.sku],
      supplierId: demo.suppliers[supplierName]?.id,
      leadTimeDays: supplierName ? 10 : 3,
    });
    const binId = demo.bins[binCode].id;
    demo.items[item.sku] = {...item, binId};
    lines.push(
      ...listOpeningStock(demo, entry, index).map(stock => ({
        ...stock,
        itemId: item.id,
        toBinId: binId,
      })),
    );
  }
  await manager.postTransaction({
    type: 'adjust',
    reason: 'Opening stock',
    createdAt: `${demo.getDate(demo.openingDayOffset)}T15:00:00Z`,
    lines,
  });
}
