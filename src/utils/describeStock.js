import {sumDecimals} from '@aisleworks/domain/decimal.js';
import {uniq} from 'es-toolkit';
import i18n from '../locales/i18n.js';
import {formatDate, formatQty, joinDetails} from './format.js';

/** Returns, for example, "Lot L2291 · expires 30 Mar 2028", or '' for untracked stock. */
export function describeLot(item, {lotOrSerial, expiryDate}) {
  return joinDetails(
    lotOrSerial &&
      i18n.t(item?.tracking === 'serial' ? 'stock.serial' : 'stock.lot', {
        code: lotOrSerial,
      }),
    expiryDate && i18n.t('stock.expires', {date: formatDate(expiryDate)}),
  );
}

/** Returns, for example, "60 units". */
export function describeUnitCount(lines) {
  const count = sumDecimals(lines);
  return i18n.t('stock.units', {count, qty: formatQty(count)});
}

function listBinCodes(state, lines, field) {
  const codes = uniq(
    lines.flatMap(line => state.get('bins', line[field])?.code ?? []),
  );
  return codes.length > 2
    ? i18n.t('stock.bins', {count: codes.length})
    : codes.join(', ');
}

/** Returns `{title, detail}` for a stock transaction of any type. */
export function describeTransaction(state, {type, lines = []}) {
  const action = i18n.t(`transactionTypes.${type}`);
  const itemCount = i18n.t('stock.items', {
    count: uniq(lines.map(line => line.itemId)).length,
  });
  if (type === 'count') {
    return {
      title: i18n.t('stock.countOfBin', {
        code: listBinCodes(state, lines, 'binId'),
      }),
      detail: itemCount,
    };
  }
  const item =
    lines.every(line => line.itemId === lines[0].itemId) &&
    state.get('items', lines[0]?.itemId);
  const subject = item
    ? `${formatQty(sumDecimals(lines))} × ${item.name}`
    : itemCount;
  const bins = ['fromBinId', 'toBinId'].map(field =>
    listBinCodes(state, lines, field),
  );
  return {
    title: lines.length > 0 ? `${action} ${subject}` : action,
    detail: bins.filter(Boolean).join(' → '),
  };
}
