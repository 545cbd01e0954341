import {groupBy, range, sortBy} from 'es-toolkit';
import {createRandom} from '../../testing/createRandom.js';
import {DEMO_ITEMS} from '../catalog.js';

const CYCLE_DAY_COUNT = 29;
const ORDER_COUNTS_BY_CYCLE = [7, 8, 10, 9, 11, 12];

// The largest quantity that each customer orders of its usual items.
// prettier-ignore
const BASKETS = {
  'Cedar Valley Irrigation': {'PMP-200': 4, 'HOS-200': 14, 'STR-110': 8, 'CLP-040': 60},
  'Brandt Well & Septic': {'KIT-200': 14, 'SEL-025': 12, 'VLV-040': 8, 'SEA-050': 10},
  'Oakes Civil Contractors': {'HOS-600': 12, 'PMP-200': 3, 'CPL-040': 20, 'BLT-M8-40': 200},
  'Kettle River Marina': {'VLV-040': 8, 'IMP-120': 4, 'CPL-040': 12},
  'Three Pines Dairy': {'KIT-200': 6, 'HOS-600': 4, 'GSK-200': 16},
};

/** The most days that each supplier delivers late. */
const MAX_DELAYS = {
  'Lakeside Rubber': 1,
  'Prairie Chemical': 2,
  'Ironwood Castings': 3,
};

/** Each precedes its components. */
const MADE_SKUS = ['PMP-200', 'KIT-200', 'ROT-200'];

function planSales(random, firstDayOffset, orderCount) {
  const customerNames = Object.keys(BASKETS);
  return range(orderCount).map(index => {
    const customerName = customerNames[index % customerNames.length];
    return {
      customerName,
      dayOffset:
        firstDayOffset + Math.floor((index * CYCLE_DAY_COUNT) / orderCount),
      quantities: Object.entries(BASKETS[customerName])
        .filter((_, lineIndex) => lineIndex === 0 || random.drawBoolean(0.8))
        .map(([sku, maxQty]) => [
          sku,
          random.drawInteger(Math.ceil(maxQty / 2), maxQty),
        ]),
      freightAmount: random.drawElement([0, 18, 35, 60]),
      discountPct: random.drawElement([0, 0, 5, 10]),
      isShort: random.drawBoolean(0.1),
    };
  });
}

function listSaleEvents(random, sale) {
  const shipDayOffset = sale.dayOffset + (random.drawBoolean(0.12) ? 2 : 0);
  const isReturned =
    !sale.isShort && sale.dayOffset < -10 && random.drawBoolean(0.08);
  return [
    ['createSalesOrder', sale.dayOffset - 3],
    ['shipOrder', shipDayOffset],
    sale.isShort && ['shipBackorder', Math.min(shipDayOffset + 4, -1)],
    isReturned && ['returnGoods', shipDayOffset + 6],
  ]
    .filter(Boolean)
    .map(([action, dayOffset]) => ({action, dayOffset, subject: sale}));
}

/** Buys and builds exactly what `sales` take, before `firstDayOffset`. */
function listSupplyEvents(random, firstDayOffset, sales, componentsBySku) {
  const demand = {};
  const addDemand = (quantities, factor = 1) =>
    quantities.forEach(([sku, qty]) => {
      demand[sku] = (demand[sku] ?? 0) + qty * factor;
    });
  addDemand(sales.flatMap(sale => sale.quantities));
  MADE_SKUS.forEach(sku =>
    addDemand(Object.entries(componentsBySku[sku]), demand[sku]),
  );
  const boughtItems = DEMO_ITEMS.filter(
    item => item.supplierName && demand[item.fields.sku],
  );
  const dueDayOffset = firstDayOffset - 5;
  return [
    ...Object.entries(groupBy(boughtItems, item => item.supplierName)).flatMap(
      ([supplierName, items]) => {
        const subject = {
          supplierName,
          dueDayOffset,
          quantities: items.map(({fields: {sku}}) => [sku, demand[sku]]),
        };
        const delay = random.drawInteger(-2, MAX_DELAYS[supplierName] ?? 0);
        return [
          {
            action: 'createPurchaseOrder',
            dayOffset: dueDayOffset - 10,
            subject,
          },
          {action: 'receiveGoods', dayOffset: dueDayOffset + delay, subject},
        ];
      },
    ),
    ...MADE_SKUS.toReversed().map(sku => ({
      action: 'buildProduct',
      dayOffset: firstDayOffset - 1,
      subject: {sku, qty: demand[sku], dueDayOffset: firstDayOffset},
    })),
  ];
}

/** Returns the `{action, dayOffset, subject}` events of six months, oldest first. Together they change no stock quantity. */
export function planHistory(componentsBySku) {
  const random = createRandom('history');
  const events = ORDER_COUNTS_BY_CYCLE.flatMap((orderCount, index) => {
    const firstDayOffset =
      (index - ORDER_COUNTS_BY_CYCLE.length) * CYCLE_DAY_COUNT;
    const sales = planSales(random, firstDayOffset, orderCount);
    return [
      ...listSupplyEvents(random, firstDayOffset, sales, componentsBySku),
      ...sales.flatMap(sale => listSaleEvents(random, sale)),
    ];
  });
  return sortBy(events, ['dayOffset']);
}
