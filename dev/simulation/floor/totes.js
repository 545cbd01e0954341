import {sumBy} from 'es-toolkit';
import {isSameStock, listReachableStock} from './candidates.js';

// Picked goods are in their order's tote. `warehouse.cartonIds` has the label of the last carton of
// each packed tote, by order id, and keeps it after shipping.

export const getToteLocation = order => `tote:${order.id}`;

export const sumQty = stocks => sumBy(stocks, stock => stock.qty);

/** Returns how much of the item and lot of `stock` is among `lines`. */
export function sumStockQty(lines, stock) {
  return sumQty(lines.filter(line => isSameStock(line, stock)));
}

/** Returns true when the order's tote and carton are what the device shows. */
export function isToteAsShown({model, warehouse}, order) {
  const stocks = model.listStock(getToteLocation(order));
  return (
    warehouse.cartonIds.get(order.id) === order.cartons.at(-1)?.id &&
    sumQty(stocks) === sumQty(order.pickedStock) &&
    stocks.every(stock => stock.qty === sumStockQty(order.pickedStock, stock))
  );
}

/** Takes what the step's bin has of its item, oldest arrival first. Only the app refuses held and expired lots. */
export function pickStep(session, order, {bin, itemId, remainingQty}) {
  const takenStocks = session.movements
    .filter(({from}) => from === bin.id)
    .map(({stock}) => stock);
  let missingQty = remainingQty;
  session.scanCodes(bin.barcode);
  for (const candidate of listReachableStock(
    session.device,
    [bin],
    stock => stock.itemId === itemId,
  )) {
    const shelfQty =
      candidate.stock.qty - sumStockQty(takenStocks, candidate.stock);
    const stock = {...candidate.stock, qty: Math.min(shelfQty, missingQty)};
    if (stock.qty > 0 && session.tryScanStock(stock)) {
      session.movements.push({stock, from: bin.id, to: getToteLocation(order)});
      missingQty -= stock.qty;
    }
  }
}
