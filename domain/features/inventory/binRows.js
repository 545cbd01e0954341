import {partition, sortBy} from 'es-toolkit';
import {getLotId} from '../../common/codes.js';
import {indexRecords} from '../../common/indexRecords.js';
import {memoizeByState} from '../../common/memoizeByState.js';
import {listSummedLines} from '../../ledger/balanceSummaries.js';
import {isLastScannedStock, splitRowByLine} from '../../scanning/draft.js';
import {memoizeByDraft} from '../../scanning/memoizeByDraft.js';
import {
  listLocationStock,
  summarizeLocationStock,
} from '../../scanning/scanTask.js';

const ROW_ORDER = [row => row.item.sku, row => row.key];

function createRow(state, {itemId, lotOrSerial, otherSerialCount}, binQty) {
  return {
    key: getLotId({itemId, lotOrSerial}),
    itemId,
    lotOrSerial,
    item: state.get('items', itemId),
    binQty,
    ...(otherSerialCount && {otherSerialCount}),
  };
}

function createBalanceRows(state, balances) {
  return balances
    .map(balance => createRow(state, balance, balance.qty))
    .filter(row => row.item);
}

/** Sorted once, so that the sort after each scan finds the rows in order. */
const listBalanceRows = memoizeByState((state, binId, palletCode, lines) =>
  sortBy(
    createBalanceRows(
      state,
      summarizeLocationStock(state, {binId, palletCode}, lines),
    ),
    ROW_ORDER,
  ),
);

function mergeDraftLines({state, draft}, balanceRows) {
  const rowsByKey = new Map(balanceRows.map(row => [row.key, row]));
  for (const line of draft.lines) {
    const row = rowsByKey.get(getLotId(line)) ?? createRow(state, line, 0);
    if (row.item) {
      rowsByKey.set(row.key, {...row, line});
    }
  }
  const [lastItemRows, otherRows] = partition(
    sortBy([...rowsByKey.values()], ROW_ORDER),
    row => row.itemId === draft.lastItemId,
  );
  return [
    ...sortBy(lastItemRows, [row => !isLastScannedStock(draft, row)]),
    ...otherRows,
  ];
}

/**
 * Returns one row per item and lot that is in the draft's bin, or on its pallet, or in the draft:
 * `{key, item, itemId, lotOrSerial, binQty, line}`. The last scanned lot and its item come first.
 */
export function listAllBinRows(context) {
  const {state, draft} = context;
  return mergeDraftLines(
    context,
    createBalanceRows(state, listLocationStock(state, draft)),
  );
}

/** `listAllBinRows` for display. A row with `otherSerialCount` stands for that many more unscanned serials. */
export const listBinRows = memoizeByDraft(context => {
  const {state, draft} = context;
  return mergeDraftLines(
    context,
    listBalanceRows(
      state,
      draft.binId,
      draft.palletCode,
      listSummedLines(state, draft.lines),
    ),
  );
});

/** Returns `listBinRows` with a row for each destination bin or pallet of a lot. */
export function listMoveRows(context) {
  const rows = listBinRows(context);
  const {toBinId, lines} = context.draft;
  if (!toBinId && !lines.some(line => line.palletCode)) {
    return rows;
  }
  const linesByLotId = indexRecords(lines, getLotId);
  return rows.flatMap(row =>
    row.line ? splitRowByLine(row, linesByLotId.get(row.key)) : row,
  );
}
