import {orderBy} from 'es-toolkit';
import {
  addDecimals,
  splitDecimal,
  subtractDecimals,
} from '../../common/decimal.js';

/** The lowest age in days of each band, by name. */
export const AGE_BANDS = {
  '0-30': 0,
  '31-90': 31,
  '91-180': 91,
  '181-365': 181,
  'over-365': 366,
};

/**
 * Returns `[{arrivedOn, qty, stockValue}]`: an item's stock as the latest of its `arrivals`, which are
 * `[{arrivedOn, qty}]`. A negative arrival, such as a reversal, cancels the ones just before it.
 */
export function listStockLayers({qty, stockValue}, arrivals) {
  const layers = [];
  let arrivedQty = 0;
  let layeredQty = 0;
  orderBy(arrivals, ['arrivedOn'], ['desc']).forEach((arrival, index) => {
    arrivedQty = addDecimals(arrivedQty, arrival.qty);
    const nextQty =
      index === arrivals.length - 1 ? qty : Math.min(arrivedQty, qty);
    if (nextQty > layeredQty) {
      layers.push({...arrival, qty: subtractDecimals(nextQty, layeredQty)});
      layeredQty = nextQty;
    }
  });
  return splitDecimal(
    stockValue,
    layers.map(layer => layer.qty),
  ).map((share, index) => ({...layers[index], stockValue: share}));
}
