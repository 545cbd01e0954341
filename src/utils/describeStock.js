import {sumDecimals} from '@aisleworks/domain/common/decimal.js';
import {sumByUnit} from '@aisleworks/domain/common/units.js';
import {getSystemBin} from '@aisleworks/domain/ledger/bins.js';
import {compact, uniq, uniqBy} from 'es-toolkit';
import i18n from '../locales/i18n.js';
import {
  formatDate,
  formatQty,
  formatQtyChange,
  formatQtyWithUnit,
  joinDetails,
} from './format.js';

/** Returns the code of a lot or serial, or for summed serials, for example, "SN-1 and 499 more". */
export function formatLotCode({lotOrSerial, otherSerialCount}) {
  return otherSerialCount
    ? i18n.t('stock.moreSerials', {
        code: lotOrSerial,
        qty: formatQty(otherSerialCount),
      })
    : lotOrSerial;
}

/** Returns, for example, "Lot L2291 · expires 30 Mar 2028", or '' for untracked stock. */
export function describeLot(item, stock) {
  const {lotOrSerial, expiryDate} = stock;
  return joinDetails(
    lotOrSerial &&
      i18n.t(item?.tracking === 'serial' ? 'stock.serial' : 'stock.lot', {
        code: formatLotCode(stock),
      }),
    expiryDate && i18n.t('stock.expires', {date: formatDate(expiryDate)}),
  );
}

/** Returns, for example, "Pallet PL-7K3M9QXB2", or '' without a code. */
export function describePallet(code) {
  return code ? i18n.t('stock.pallet', {code}) : '';
}

/** More units than this do not fit a button or a quantity strip, so the items are counted instead. */
const MAX_LISTED_UNIT_COUNT = 2;

function describeTotals(lines, state, getQty, formatPieces) {
  const totals = sumByUnit(
    lines.map(line => ({
      qty: getQty(line),
      uom: line.uom ?? state?.get('items', line.itemId)?.uom ?? 'EA',
    })),
  );
  if (totals.length > MAX_LISTED_UNIT_COUNT) {
    return i18n.t('stock.items', {
      count: uniqBy(lines.filter(getQty), line => line.itemId).length,
    });
  }
  return (
    totals
      .map(({qty, uom}) =>
        uom ? formatQtyWithUnit(qty, uom) : formatPieces(qty),
      )
      .join(' + ') || formatPieces(0)
  );
}

/** Returns, for example, "60 units + 2.5 KG". `state` supplies the unit of lines without `uom`. */
export function describeUnitCount(lines, state) {
  return describeTotals(
    lines,
    state,
    line => line.qty,
    count => i18n.t('stock.units', {count, qty: formatQty(count)}),
  );
}

/** Like `describeUnitCount`, for a labelled figure: "60 + 2.5 KG". */
export function formatTotalQty(lines, state, getQty = line => line.qty) {
  return describeTotals(lines, state, getQty, formatQty);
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
  if (type === 'palletMove') {
    const move = {...transaction, lines: [transaction]};
    return {
      title: `${action} ${transaction.palletCode ?? ''}`.trim(),
      detail: compact(
        ['fromBinId', 'toBinId'].map(field => listBinCodes(state, move, field)),
      ).join(' → '),
    };
  }
  if (type === 'count') {
    return {
      title: i18n.t('stock.countOfBin', {
        code: listBinCodes(
          state,
          {
            ...transaction,
            lines: [...lines, {binId: transaction.completedBinId}],
          },
          'binId',
        ),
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

export function describeEntryBins({fromBinCode, toBinCode}) {
  return compact([fromBinCode, toBinCode]).join(' → ');
}

/** Describes a ledger entry's change of the quantity on hand, or the quantity that it moved. */
export function describeEntryQty({qty, qtyChange}) {
  return qtyChange === 0 && qty > 0
    ? i18n.t('items:history.movedQty', {qty: formatQty(qty)})
    : formatQtyChange(qtyChange);
}
