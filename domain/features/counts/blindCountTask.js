import {omit, uniqBy} from 'es-toolkit';
import {getBalanceId} from '../../common/codes.js';
import {subtractDecimals} from '../../common/decimal.js';
import {describeStock} from '../../ledger/errors.js';
import {removeLine} from '../../scanning/draft.js';
import {createTaskError} from '../../scanning/errors.js';
import {memoizeByDraft} from '../../scanning/memoizeByDraft.js';
import {listAllBinRows, listBinRows} from '../inventory/binRows.js';
import {buildCountLines, listUncountedRows} from '../inventory/countSummary.js';
import {countTask} from '../inventory/countTask.js';
import {createCountError} from './errors.js';

// While a count is repeated, the draft has `recountRows`, the rows to count again, without quantities; `settledIds`,
// the balances that need no further count; and `variancesById`, each balance's earlier results.

/** A count of a whole bin that shows no recorded quantity. */
export const blindCountTask = {
  ...countTask,

  getLineFields(context, stock) {
    const fields = countTask.getLineFields(context, stock);
    if (
      context.draft.settledIds?.includes(getBalanceId({...stock, ...fields}))
    ) {
      throw createCountError(
        'ALREADY_COUNTED',
        describeStock(
          context.state.get('items', stock.itemId),
          stock.lotOrSerial,
        ),
      );
    }
    return fields;
  },

  scanPallet() {
    throw createCountError('PALLET_IN_BIN_COUNT');
  },

  scanBin(context, bin) {
    const {state, draft} = context;
    if (draft.recountRows && bin.id !== draft.binId) {
      throw createTaskError('BIN_IN_PROGRESS', {
        binCode: state.get('bins', draft.binId)?.code,
      });
    }
    return countTask.scanBin(context, bin);
  },
};

const getRowId = ({binId}, row) => getBalanceId({...row, binId});

/** Returns the rows that the counter may see: the stock to count again, and the unsettled scanned lines. */
export const listBlindRows = memoizeByDraft(context => {
  const {state, draft} = context;
  const settledIds = new Set(draft.settledIds);
  return uniqBy(
    [
      ...listBinRows(context).filter(
        row => row.line && !settledIds.has(getRowId(draft, row)),
      ),
      ...(draft.recountRows ?? [])
        .map(row => ({...row, item: state.get('items', row.itemId)}))
        .filter(row => row.item),
    ],
    row => row.key,
  );
});

/**
 * Returns the draft for counting the differing rows again, or null when the count can be confirmed. A row
 * is settled when it agrees with the record or with an earlier count. An unscanned row counts as zero.
 */
export function prepareRecount(context) {
  let {draft} = context;
  const variancesById = {...draft.variancesById};
  const recountRows = [];
  const settledIds = [];
  for (const {line, binQty, ...row} of listAllBinRows(context)) {
    const id = getRowId(draft, row);
    const variance = subtractDecimals(line?.qty ?? 0, binQty);
    const acceptedVariances = variancesById[id] ?? [0];
    const hasMoved = line && line.expectedQty !== binQty;
    if (acceptedVariances.includes(variance) && !hasMoved) {
      settledIds.push(id);
    } else {
      variancesById[id] = hasMoved
        ? acceptedVariances
        : [...acceptedVariances, variance];
      recountRows.push(omit(row, ['item']));
      draft = line ? removeLine(draft, line) : draft;
    }
  }
  return recountRows.length > 0
    ? {...draft, prompt: null, recountRows, settledIds, variancesById}
    : null;
}

/** Returns the transaction fields of a count that covers its whole bin. */
export function buildBlindCount(context) {
  return {
    lines: buildCountLines(context, listUncountedRows(context)),
    completedBinId: context.draft.binId,
  };
}
