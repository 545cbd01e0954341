import {isNotNil, uniq} from 'es-toolkit';
import {
  MONEY_SCALE,
  multiplyDecimals,
  sumDecimals,
} from '../../common/decimal.js';
import {MESSAGES} from './messages.js';

const OPEN_STATUS =
  /^(open|new|issued|confirmed|approved|authori[sz]ed|released|ordered|sent|processing|unfulfilled|unshipped|back ?order(ed)?|(awaiting|pending) (shipment|fulfill?ment|receipt)|picking|packing|packed)$/;
const PARTLY_RECEIVED_STATUS = /^(partial|part(ial)?ly received)$/;
const FINISHED_STATUS =
  /^(received|closed|shipped|fulfilled|delivered|invoiced|billed|completed?|cancell?ed|void(ed)?|refunded)$/;

/**
 * Returns why the status of an order's `row` excludes it, if it does. Only a status known to be open
 * creates open work. `before` is the stored order, and `hasDrafts` is true when its kind has drafts.
 */
export function getStatusSkipReason(row, {before, hasDrafts}) {
  const status = (row.status ?? 'open').toLowerCase().replace(/[\s_-]+/g, ' ');
  const isFinished = FINISHED_STATUS.test(status);
  if (
    OPEN_STATUS.test(status) ||
    status === before?.status ||
    (status === 'draft' && hasDrafts) ||
    (PARTLY_RECEIVED_STATUS.test(status) && row.qtyReceived !== undefined) ||
    (isFinished && FINISHED_STATUS.test(before?.status))
  ) {
    return null;
  }
  if (before) {
    return MESSAGES.statusDiffers(before.number, before.status);
  }
  return isFinished
    ? MESSAGES.finishedOrder(status)
    : MESSAGES.unknownStatus(row.status);
}

/**
 * Returns the total that an order's `rows` state, if any. Their column holds line totals, or the
 * order's total on one row or on all. Equal values can be either, so the reading nearer `total` counts.
 */
export function getFileTotal(rows, total) {
  const values = rows.map(row => row.fileTotal).filter(isNotNil);
  const sum = sumDecimals(values, value => value);
  const isSum =
    uniq(values).length > 1 ||
    Math.abs(sum - total) < Math.abs(values[0] - total);
  return values.length > 0
    ? multiplyDecimals(isSum ? sum : values[0], 1, MONEY_SCALE)
    : undefined;
}
