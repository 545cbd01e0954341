// What is physically where. This file imports nothing of the product.

export function getStockKey(location, {itemId, lotOrSerial}) {
  return `${location}|${itemId}|${lotOrSerial ?? ''}`;
}

/**
 * Stock is `{itemId, lotOrSerial, expiryDate, qty}`, as its label reads. Quantities are multiples of
 * 0.25, so their sums are exact. A location is a bin's id, or a feature's own name such as `customer:<id>`.
 */
export default class PhysicalModel {
  stockByLocation = new Map();
  /** By stock key, in order: `{time, qtyChange, movement}`, or `{time, countId}` when a worker counted it. */
  timelines = new Map();
  /** By code: `{code, bin, binIds, txnIds}`, with each bin that it has been in and each action that moved it. */
  pallets = new Map();

  /** Puts a pallet into `bin`, or with null in transit, and returns it. Its stock stays at its own location. */
  movePallet(code, bin, txnId) {
    const pallet = this.pallets.get(code) ?? {code, binIds: [], txnIds: []};
    this.pallets.set(code, pallet);
    pallet.bin = bin;
    pallet.binIds.push(bin?.id);
    pallet.txnIds.push(txnId);
    return pallet;
  }

  listStock(location) {
    return [...(this.stockByLocation.get(location)?.values() ?? [])];
  }

  getQty(location, stock) {
    return (
      this.stockByLocation.get(location)?.get(getStockKey(location, stock))
        ?.qty ?? 0
    );
  }

  /**
   * Applies `{stock, from, to, txnIds}`. An absent side is outside the model. `txnIds` are the
   * transactions that were meant to record the movement; exactly one of them should post.
   */
  moveStock(movement, time = Date.now()) {
    const {stock, from, to} = movement;
    for (const [location, qtyChange] of [
      [from, -stock.qty],
      [to, stock.qty],
    ]) {
      if (location) {
        this.changeQty(location, stock, qtyChange);
        this.addEvent(location, stock, {time, qtyChange, movement});
      }
    }
  }

  recordCount(location, stock, countId) {
    this.addEvent(location, stock, {time: Date.now(), countId});
  }

  changeQty(location, stock, qtyChange) {
    const key = getStockKey(location, stock);
    const qty = this.getQty(location, stock) + qtyChange;
    if (qty < 0) {
      throw new RangeError(
        `qtyChange ${qtyChange} makes the physical quantity of ${key} negative`,
      );
    }
    const stockByKey = this.stockByLocation.get(location) ?? new Map();
    this.stockByLocation.set(location, stockByKey);
    if (qty > 0) {
      stockByKey.set(key, {...stock, qty});
    } else {
      stockByKey.delete(key);
    }
  }

  addEvent(location, stock, event) {
    const key = getStockKey(location, stock);
    if (!this.timelines.has(key)) {
      this.timelines.set(key, []);
    }
    this.timelines.get(key).push(event);
  }
}
