import {getBalanceId, parseBalanceId} from '@aisleworks/domain/common/codes.js';
import {groupBy, partition} from 'es-toolkit';
import {insertRows, queryInChunks} from '../../../database/bulk.js';
import {queueWrite} from '../../../database/runSql.js';
import {buildRow} from '../../../records/rows.js';
import {BALANCE_TABLE} from '../queries/balances.js';

/** The lots of one item and location share a condition, which is several times faster for many serials. */
function deleteBalances(trx, keys) {
  return queryInChunks(keys, part => {
    const groups = Object.values(
      groupBy(part, key => getBalanceId({...key, lotOrSerial: null})),
    );
    const conditions = groups.map(
      () =>
        '(itemId = ? AND binId = ? AND palletCode = ? AND lotOrSerial IN (?))',
    );
    return queueWrite(
      trx,
      `DELETE FROM stock_balances WHERE ${conditions.join(' OR ')}`,
      groups.flatMap(group => [
        group[0].itemId,
        group[0].binId,
        group[0].palletCode,
        group.map(key => key.lotOrSerial),
      ]),
    );
  });
}

/** Writes `[{id, record}]`; a null record deletes the row. */
export async function writeBalances(trx, state, changes) {
  const [updates, deletions] = partition(changes, change => change.record);
  const rows = updates.map(({record}) => ({
    warehouseId: state.get('bins', record.binId).warehouseId,
    ...buildRow(record, BALANCE_TABLE),
  }));
  await insertRows(trx, 'stock_balances', rows, ['qty']);
  await deleteBalances(
    trx,
    deletions.map(({id}) => parseBalanceId(id)),
  );
}
