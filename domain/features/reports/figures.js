import {getMonthStart} from '../../common/dates.js';
import {prorateDecimal} from '../../common/decimal.js';
import {defineRecord} from '../../common/defineRecord.js';

export const salesFiguresRecord = defineRecord({
  collection: 'salesFigures',
  label: 'sales figures',
  fields: {
    revenue: {permission: 'viewPrices'},
    costOfSales: {permission: 'viewCosts'},
    margin: {permission: 'viewCosts'},
    marginPct: {permission: 'viewCosts'},
  },
});

export const DAYS_PER_YEAR = 365;
export const RATIO_SCALE = 1;

/** The figures that cannot be summed, as `[factor, numerator, denominator]`. */
export const RATIOS = {
  marginPct: [100, 'margin', 'revenue'],
  turns: [1, 'annualUsedValue', 'averageValue'],
  daysOnHand: [DAYS_PER_YEAR, 'averageValue', 'annualUsedValue'],
  utilizationPct: [100, 'outDayCount', 'fleetDayCount'],
  onTimePct: [100, 'onTimeCount', 'ratedCount'],
  inFullPct: [100, 'inFullCount', 'ratedCount'],
  onTimeInFullPct: [100, 'onTimeInFullCount', 'ratedCount'],
};

/** Returns the sum or ratio `name` of a report's `totals`. A ratio without a positive denominator is null. */
export function getTotalFigure(totals, name) {
  if (!RATIOS[name]) {
    return totals[name];
  }
  const [factor, numerator, denominator] = RATIOS[name];
  return totals[denominator] > 0
    ? prorateDecimal(
        factor,
        totals[numerator],
        totals[denominator],
        RATIO_SCALE,
      )
    : null;
}

/** The choices for how long dead stock has been unused. The first is the default. */
export const IDLE_DAY_COUNTS = [180, 90, 365];

export function getLastTwelveMonths(today) {
  return {from: getMonthStart(today, -11), to: today};
}
