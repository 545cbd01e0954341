import {sumDecimals} from '@aisleworks/domain/common/decimal.js';
import {getSystemBin} from '@aisleworks/domain/ledger/bins.js';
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

function listBinCodes(state, {warehouseId, lines = []}, field) {
  // The replica lacks the bins of other warehouses, which is not a deletion.
  const missingCode = getSystemBin(state, warehouseId, 'quarantine')
    ? i18n.t('stock.deletedBin')
    : [];
  const codes = uniq(
    lines
      .filter(line => line[field])
      .flatMap(line => state.get('bins', line[field])?.code ?? missingCode),
  );
  return codes.length > 2
    ? i18n.t('stock.bins', {count: codes.length})
    : codes.join(', ');
}

/** Returns `{title, detail}` for a stock transaction of any type. */
export function describeTransaction(state, transaction) {
  const {type, lines = []} = transaction;
  const action = i18n.t(`transactionTypes.${type}`);
  const itemCount = i18n.t('stock.items', {
    count: uniq(lines.map(line => line.itemId)).length,
  });
  if (type === 'count') {
    return {
      title: i18n.t('stock.countOfBin', {
        code: listBinCodes(state, transaction, 'binId'),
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
  const [fromCode, toCode] = ['fromBinId', 'toBinId'].map(field =>
    listBinCodes(state, transaction, field),
  );
  return {
    title: lines.length > 0 ? `${action} ${subject}` : action,
    detail:
      type === 'adjust'
        ? joinDetails(
            fromCode && i18n.t('stock.removedFrom', {code: fromCode}),
            toCode && i18n.t('stock.addedTo', {code: toCode}),
          )
        : [fromCode, toCode].filter(Boolean).join(' → '),
  };
}
