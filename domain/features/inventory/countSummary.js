import {pick} from 'es-toolkit';
import {getRemainder} from '../../common/decimal.js';
import {summarizeTagReads} from '../../scanning/tagReads.js';
import {listAllBinRows, listBinRows} from './binRows.js';
import {countTask} from './countTask.js';

/**
 * Returns the `found`, `missing` and `unexpected` stock, each as `[{itemId, qty}]`. Unexpected units
 * are those above the bin's balance, and tagged units that the count refused.
 */
export function summarizeCount(context) {
  const listStock = getQty =>
    listBinRows(context)
      .map(({itemId, binQty, line}) => ({
        itemId,
        qty: getQty(binQty, line?.qty ?? 0),
      }))
      .filter(stock => stock.qty > 0);
  return {
    found: listStock(Math.min),
    missing: listStock(getRemainder),
    unexpected: [
      ...listStock((binQty, countedQty) => getRemainder(countedQty, binQty)),
      ...summarizeTagReads(context.draft).unexpected.map(({itemId}) => ({
        itemId,
        qty: 1,
      })),
    ],
  };
}

export function listUncountedRows(context) {
  return listAllBinRows(context).filter(row => !row.line);
}

/** Returns the lines of the draft's transaction, with `missingRows` counted as zero. */
export function buildCountLines(context, missingRows) {
  return [
    ...countTask.buildTransaction(context).lines,
    ...missingRows.map(({itemId, lotOrSerial, binQty}) => ({
      itemId,
      lotOrSerial,
      ...pick(context.draft, ['binId', 'palletCode']),
      expectedQty: binQty,
      countedQty: 0,
    })),
  ];
}
