import {
  addDays,
  getEarlierDate,
  getLaterDate,
  MAX_DATE,
} from '../../common/dates.js';
import {subtractDecimals} from '../../common/decimal.js';
import {getSupplyQty} from './shortfall.js';

// Lead times add up over BOM levels, so a start date needs a lower bound that `dateField` accepts.
const MIN_DATE = '1900-01-01';

export function compareDemandDates(left, right) {
  return left.date < right.date ? -1 : Number(left.date > right.date);
}

/** Returns the date of the first of the sorted `demands` that `availableQty` does not cover. */
function findUncoveredDate(demands, availableQty) {
  let remainingQty = availableQty;
  for (const {qty, date} of demands) {
    remainingQty = subtractDecimals(remainingQty, qty);
    if (remainingQty < 0) {
      return date;
    }
  }
  return MAX_DATE;
}

/** Returns the date rules of one planning run. Lead times are in calendar days. */
export function createSchedule(today) {
  // A run adds the same few lead times to the same few dates for every item.
  const datesByKey = new Map();
  function shiftDate(date, dayCount) {
    const key = `${date}|${dayCount}`;
    if (!datesByKey.has(key)) {
      datesByKey.set(key, getLaterDate(addDays(date, dayCount), MIN_DATE));
    }
    return datesByKey.get(key);
  }

  const getArrivalDate = position => shiftDate(today, position.leadTimeDays);

  /** An order without `dueDate` starts today. */
  const getStartDate = (position, dueDate) =>
    dueDate ? shiftDate(dueDate, -position.leadTimeDays) : today;

  return {
    getArrivalDate,
    getStartDate,

    /**
     * Returns the dates of an item that is short. It is needed when stock runs out, or when it falls
     * below the reorder point, though for that reason alone no sooner than an order can arrive.
     */
    getOrderDates(position, sortedDemands) {
      const supplyQty = getSupplyQty(position);
      const surplusQty = subtractDecimals(supplyQty, position.reorderPoint);
      const arrivalDate = getArrivalDate(position);
      const needByDate = getEarlierDate(
        findUncoveredDate(sortedDemands, supplyQty),
        getLaterDate(
          arrivalDate,
          surplusQty < 0 ? today : findUncoveredDate(sortedDemands, surplusQty),
        ),
      );
      return {
        needByDate,
        orderByDate: getStartDate(position, needByDate),
        dueDate: getLaterDate(needByDate, arrivalDate),
      };
    },
  };
}
