import {parseBalanceId} from '@aisleworks/domain/common/codes.js';
import {partition} from 'es-toolkit';
import {deleteRowsByKey, insertRows} from '../../../database/bulk.js';
import {buildRow} from '../../../records/rows.js';
import {
  BALANCE_KEY_COLUMNS,
  BALANCE_TABLE,
  getBalanceKey,
} from '../queries/balances.js';

/** Writes `[{id, record}]`; a null record deletes the row. */
export async function writeBalances(trx, state, changes) {
  const [updates, deletions] = partition(changes, change => change.record);
  const rows = updates.map(({record}) => ({
    warehouseId: state.get('bins', record.binId).warehouseId,
    ...buildRow(record, BALANCE_TABLE),
  }));
  await insertRows(trx, 'stock_balances', rows, ['qty']);
  const deletedKeys = deletions.map(({id}) =>
    getBalanceKey(parseBalanceId(id)),
  );
  await deleteRowsByKey(
    trx,
    'stock_balances',
    BALANCE_KEY_COLUMNS,
    deletedKeys,
  );
}
