import {orderBy} from 'es-toolkit';
import {addDecimals, sumDecimals} from '../../common/decimal.js';
import {defineRecord} from '../../common/defineRecord.js';

export const COUNT_CLASSES = ['A', 'B', 'C'];

/** The cumulative percentages of the moved value at which classes A and B end. */
const CLASS_LIMIT_PCTS = [80, 95];

export const CLASSIFICATION_DAY_COUNT = 365;

/** `movedValue` is the cost of what the warehouse shipped or consumed of the item, net of returns. */
export const itemClassRecord = defineRecord({
  collection: 'itemClasses',
  label: 'item class',
  fields: {itemId: {}, countClass: {}, movedValue: {permission: 'viewCosts'}},
});

/** Returns `[{itemId, movedValue}]` with each one's `countClass`. An item that crosses a limit is in the higher class. */
export function classifyItems(items) {
  const totalValue = sumDecimals(items, item => item.movedValue);
  let precedingValue = 0;
  return orderBy(items, ['movedValue', 'itemId'], ['desc', 'asc']).map(item => {
    const classIndex = CLASS_LIMIT_PCTS.filter(
      limitPct => precedingValue * 100 >= limitPct * totalValue,
    ).length;
    precedingValue = addDecimals(precedingValue, item.movedValue);
    return {...item, countClass: COUNT_CLASSES[classIndex]};
  });
}

export function getIntervalField(countClass) {
  return `countIntervalDays${countClass}`;
}
