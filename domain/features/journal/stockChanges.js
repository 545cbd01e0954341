import {groupBy, mapValues, partition, pick, sortBy} from 'es-toolkit';
import {
  addDecimals,
  splitDecimal,
  subtractDecimals,
  sumDecimals,
} from '../../common/decimal.js';

// A stock change adds STOCK_SUMS to one `location` (a warehouse's id, or TRANSIT) and `itemCategory`,
// on the day `bookedOn`. What is neither in nor out has moved between locations or categories.

export const TRANSIT = 'transit';

export const STOCK_SUMS = [
  'qtyChange',
  'valueChange',
  'inQty',
  'inValue',
  'outQty',
  'outValue',
  'usedQty',
  'usedValue',
];

export const SALES_CATEGORIES = ['sale', 'customerReturn', 'paidRepair'];
const USAGE_CATEGORIES = [...SALES_CATEGORIES, 'consumption', 'warranty'];

/** A decrease in these categories corrects what came in. */
const INBOUND_CATEGORIES = ['opening', 'purchase', 'landedCost', 'production'];

/** Returns the stock changes of a ledger `entry` with `fromLocation` and `toLocation`. A reversal lowers the side of its original. */
export function listStockChanges(entry) {
  const {category, qty, valueChange, fromLocation, toLocation} = entry;
  if (fromLocation && toLocation) {
    return [
      {location: fromLocation, qtyChange: -qty},
      {location: toLocation, qtyChange: qty},
    ];
  }
  const qtyChange = toLocation ? qty : -qty;
  const isIncrease = (qtyChange || valueChange) > 0;
  const isInbound =
    INBOUND_CATEGORIES.includes(category) ||
    isIncrease !== (entry.type === 'reversal');
  return [
    {
      location: toLocation ?? fromLocation ?? entry.warehouseId,
      qtyChange,
      valueChange,
      ...(isInbound
        ? {inQty: qtyChange, inValue: valueChange}
        : {outQty: -qtyChange, outValue: -valueChange}),
      ...(USAGE_CATEGORIES.includes(category) && {
        usedQty: -qtyChange,
        usedValue: -valueChange,
      }),
    },
  ];
}

function listCategoryCorrections(changes, itemCategory) {
  return changes
    .filter(
      change =>
        change.itemCategory !== itemCategory &&
        STOCK_SUMS.some(name => change[name]),
    )
    .flatMap(change => [
      {...change, ...mapValues(pick(change, STOCK_SUMS), sum => -sum)},
      {...change, itemCategory},
    ]);
}

/** Late work can leave a value on a day without stock. It stays where it is. */
function splitStockValue(stocks) {
  const weights = stocks.map(({qty}) => Math.max(qty, 0));
  return weights.some(Boolean)
    ? splitDecimal(
        sumDecimals(stocks, ({value}) => value),
        weights,
      )
    : stocks.map(({value}) => value);
}

function listShareCorrections(changes, itemCategory) {
  const stocksByLocation = mapValues(
    groupBy(changes, ({location}) => location),
    (group, location) => ({location, qty: 0, value: 0}),
  );
  const stocks = sortBy(Object.values(stocksByLocation), ['location']);
  if (stocks.length < 2) {
    return [];
  }
  const changesByDate = groupBy(changes, ({bookedOn}) => bookedOn);
  return Object.keys(changesByDate)
    .sort()
    .flatMap(bookedOn => {
      for (const change of changesByDate[bookedOn]) {
        const stock = stocksByLocation[change.location];
        stock.qty = addDecimals(stock.qty, change.qtyChange);
        stock.value = addDecimals(stock.value, change.valueChange);
      }
      return splitStockValue(stocks).flatMap((share, index) => {
        const {location, value} = stocks[index];
        const valueChange = subtractDecimals(share, value);
        stocks[index].value = share;
        return valueChange
          ? {bookedOn, location, itemCategory, valueChange}
          : [];
      });
    });
}

/**
 * Returns the changes to add to one item's `changes` so that, from `startDate` on, all of its stock is
 * in `itemCategory`, and each day ends with its value split over the locations by quantity. They sum
 * to zero on every day. A change without `bookedOn` is the sum of those before `startDate`.
 */
export function listStockCorrections(changes, {itemCategory, startDate}) {
  const [laterChanges, earlierSums] = partition(
    changes,
    ({bookedOn}) => bookedOn,
  );
  const datedChanges = [
    ...earlierSums.map(sums => ({
      ...pick(sums, ['location', 'itemCategory', 'qtyChange', 'valueChange']),
      bookedOn: startDate,
    })),
    ...laterChanges,
  ];
  return [
    ...listCategoryCorrections(datedChanges, itemCategory),
    ...listShareCorrections(datedChanges, itemCategory),
  ];
}
