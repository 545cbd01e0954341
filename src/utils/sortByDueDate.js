import {MAX_DATE} from '@aisleworks/domain/common/dates.js';
import {sortBy} from 'es-toolkit';

/** Returns `orders` with the earliest `dueDate` first and those without one last, then by number. */
export function sortByDueDate(orders) {
  return sortBy(orders, [order => order.dueDate ?? MAX_DATE, 'number']);
}
