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

const STARTED_DELIVERY_STATUS = /^(full|part)/;

const normalizeStatus = text => text.toLowerCase().replace(/[\s_-]+/g, ' ');

function findStatusProblem(text, row, {before, hasDrafts}) {
  const status = normalizeStatus(text);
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
    : MESSAGES.unknownStatus(text);
}

/**
 * Returns why the status of an order's `row` excludes it, if it does. Only a status known to be open
 * creates open work. `before` is the stored order, and `hasDrafts` is true when its kind has drafts.
 */
export function getStatusSkipReason(row, options) {
  const deliveryStatus = normalizeStatus(row.deliveryStatus ?? '');
  const hasDelivery =
    FINISHED_STATUS.test(deliveryStatus) ||
    STARTED_DELIVERY_STATUS.test(deliveryStatus);
  return (
    findStatusProblem(row.status ?? 'open', row, options) ??
    (hasDelivery ? findStatusProblem(row.deliveryStatus, row, options) : null)
  );
}

/** Returns why an order is excluded when one of its `rows` has shipped, since it would be picked again. */
export function getShippedSkipReason(rows) {
  return rows.some(row => row.qtyShipped > 0) ? MESSAGES.partlyShipped : null;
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
