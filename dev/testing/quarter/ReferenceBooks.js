import Big from 'big.js';
import {isEqual, partition} from 'es-toolkit';

const getShare = ({qty, value}, partQty) =>
  value.times(partQty).div(qty).round(4);
const addToStock = (stock, {qty, value}) => ({
  qty: stock.qty + qty,
  value: stock.value.plus(value),
});
const sumEntries = entries =>
  entries.reduce(addToStock, {qty: 0, value: Big(0)});

/** Goods leave at the average of their `time`, or at the current one if there was no stock then or its cost has been corrected. */
function valueDeparture(entries, time, qty) {
  const [earlierEntries, laterEntries] = partition(
    entries,
    entry => entry.time <= time,
  );
  const [stock, pastStock] = [entries, earlierEntries].map(sumEntries);
  const usesPastStock =
    pastStock.qty > 0 &&
    pastStock.value.gte(0) &&
    !laterEntries.some(entry => entry.isCorrection);
  const cost = getShare(usesPastStock ? pastStock : stock, qty);
  const value = qty === stock.qty || cost.gt(stock.value) ? stock.value : cost;
  return {qty: -qty, value: value.neg(), amount: cost.neg()};
}

/** Returns the sums of `[[key, amount]]` by key, as numbers and without zeros. */
export function sumByKey(pairs) {
  const sums = {};
  for (const [key, amount] of pairs) {
    sums[key] = Big(sums[key] ?? 0)
      .plus(amount)
      .toNumber();
  }
  return Object.fromEntries(Object.entries(sums).filter(([, sum]) => sum));
}

/** Moving-average books by the rules of docs/architecture.md. They share no code with the product. */
export default class ReferenceBooks {
  entries = [];
  firstOpenDate = '';

  getBookingDate(date) {
    return date < this.firstOpenDate ? this.firstOpenDate : date;
  }

  listEntries(itemId) {
    return this.entries.filter(entry => entry.itemId === itemId);
  }

  /** `value` goes to inventory, `amount` to `account`, and their difference to price variance. */
  addEntry(fields) {
    const entry = {
      ...fields,
      bookedOn: this.getBookingDate(fields.time.slice(0, 10)),
    };
    this.entries.push(entry);
    return entry;
  }

  bookArrival(movement) {
    return this.addEntry({...movement, value: movement.amount});
  }

  bookDeparture({qty, ...movement}) {
    return this.addEntry({
      ...valueDeparture(this.listEntries(movement.itemId), movement.time, qty),
      ...movement,
    });
  }

  /** Gives the stock the value that results when each departure that saw a mistaken stock is valued again. */
  bookCorrection(receipt, {time, qty, value}) {
    receipt.correction = {qty, value};
    const entries = this.listEntries(receipt.itemId);
    const intendedEntries = [];
    for (const [index, entry] of entries.entries()) {
      const isAffected =
        entry.qty < 0 &&
        !isEqual(
          sumEntries(intendedEntries),
          sumEntries(entries.slice(0, index)),
        );
      if (!entry.isCorrection) {
        intendedEntries.push({
          ...entry,
          ...(isAffected
            ? valueDeparture(intendedEntries, entry.time, -entry.qty)
            : entry.correction),
        });
      }
    }
    const stock = sumEntries(intendedEntries);
    return this.addEntry({
      time,
      itemId: receipt.itemId,
      account: receipt.account,
      isCorrection: true,
      qty: qty - receipt.qty,
      value: stock.value.minus(sumEntries(entries).value),
      amount: value.minus(receipt.value),
    });
  }

  sumAccounts(from, to) {
    return sumByKey(
      this.entries
        .filter(({bookedOn}) => bookedOn >= from && bookedOn <= to)
        .flatMap(({account, value, amount}) => [
          ['inventory', value],
          [account, amount.neg()],
          ['priceVariance', amount.minus(value)],
        ]),
    );
  }
}
