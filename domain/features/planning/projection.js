import {sortBy} from 'es-toolkit';
import {addDays, getLaterDate} from '../../common/dates.js';
import {addDecimals} from '../../common/decimal.js';

/**
 * Orders `changes` (`[{qtyChange, dueDate, number}]`) in time, and adds each one's `date` and the
 * `projectedQty` after it. Overdue changes and undated demand fall on `today`, and undated supply after
 * the lead time. Within a day, supply comes first. `points` has the quantity at the end of each day.
 */
export function projectStock({openingQty, changes, today, leadTimeDays}) {
  const arrivalDate = addDays(today, leadTimeDays);
  const datedChanges = changes.map(change => {
    const date = change.dueDate ?? (change.qtyChange > 0 ? arrivalDate : today);
    return {...change, date: getLaterDate(date, today)};
  });
  const qtyByDate = new Map([[today, openingQty]]);
  let projectedQty = openingQty;
  const rows = sortBy(datedChanges, [
    'date',
    change => Number(change.qtyChange < 0),
    'number',
  ]).map(change => {
    projectedQty = addDecimals(projectedQty, change.qtyChange);
    qtyByDate.set(change.date, projectedQty);
    return {...change, projectedQty};
  });
  return {rows, points: Array.from(qtyByDate, ([date, qty]) => ({date, qty}))};
}
