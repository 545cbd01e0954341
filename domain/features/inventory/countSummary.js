import {addDecimals, getRemainder, sumDecimals} from '../../common/decimal.js';
import {summarizeTagReads} from '../../scanning/tagReads.js';
import {countTask, listBinRows} from './binTasks.js';

/** Unexpected units are those above the bin's balance, and tagged units that the count refused. */
export function summarizeCount(context) {
  const sumRows = getQty =>
    sumDecimals(listBinRows(context), row =>
      getQty(row.binQty, row.line?.qty ?? 0),
    );
  return {
    foundQty: sumRows(Math.min),
    missingQty: sumRows(getRemainder),
    unexpectedQty: addDecimals(
      sumRows((binQty, countedQty) => getRemainder(countedQty, binQty)),
      summarizeTagReads(context.draft).unexpected.length,
    ),
  };
}

export function listUncountedRows(context) {
  return listBinRows(context).filter(row => !row.line);
}

/** Returns the lines of the draft's transaction, with `missingRows` counted as zero. */
export function buildCountLines(context, missingRows) {
  return [
    ...countTask.buildTransaction(context).lines,
    ...missingRows.map(({itemId, lotOrSerial, binQty}) => ({
      itemId,
      lotOrSerial,
      binId: context.draft.binId,
      expectedQty: binQty,
      countedQty: 0,
    })),
  ];
}
