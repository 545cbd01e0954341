/** Scans `stock` into a receipt, now and then with `errorQty` too many or too few, for features/receiptCorrections.js. */
export function receiveStock(
  session,
  {stock, to, errorQty, scanStock = goods => session.scanStock(goods)},
) {
  const {random} = session.device;
  const isMiscounted = errorQty > 0 && random.drawBoolean(0.2);
  const qtyError = isMiscounted ? random.drawElement([-errorQty, errorQty]) : 0;
  scanStock({...stock, qty: stock.qty + qtyError});
  session.movements.push({stock, from: null, to, isMiscounted});
}

/** Tells the office of the miscounts in the receipt `action`. `binId` is where a manager finds the goods. */
export function reportMiscounts({warehouse}, {movements}, binId) {
  movements
    .filter(movement => movement.isMiscounted)
    .forEach(movement => warehouse.miscounts.push({...movement, binId}));
}

export function hasMiscount({warehouse}, location) {
  return warehouse.miscounts.some(({to}) => to === location);
}
