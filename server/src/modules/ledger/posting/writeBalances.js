import {parseBalanceId} from '@aisleworks/domain/common/codes.js';
import {partition} from 'es-toolkit';
import {deleteRowsByKey, insertRows} from '../../../database/bulk.js';
import {buildRow} from '../../../records/rows.js';
import {BALANCE_TABLE} from '../queries/balances.js';

/** The lot is last, so that the serials of one item and location share a condition. */
const DELETION_COLUMNS = ['itemId', 'binId', 'palletCode', 'lotOrSerial'];

/** Writes `[{id, record}]`; a null record deletes the row. */
export async function writeBalances(trx, state, changes) {
  const [updates, deletions] = partition(changes, change => change.record);
  const rows = updates.map(({record}) => ({
    warehouseId: state.get('bins', record.binId).warehouseId,
    ...buildRow(record, BALANCE_TABLE),
  }));
  await insertRows(trx, 'stock_balances', rows, ['qty']);
  await deleteRowsByKey(
    trx,
    'stock_balances',
    DELETION_COLUMNS,
    deletions
      .map(({id}) => parseBalanceId(id))
      .map(key => DELETION_COLUMNS.map(column => key[column])),
  );
}
