import {parseBalanceId, parseLotId} from '@aisleworks/domain/codes.js';
import {
  BALANCE_KEY_COLUMNS,
  findBalances,
  findLots,
  getBalanceKey,
  getLotKey,
  LOT_KEY_COLUMNS,
} from './balances.js';

// A held lot without stock still holds the output of the work orders that consumed it.
const IS_REPLICATED_SQL = `(holdReason IS NOT NULL OR EXISTS (SELECT 1 FROM stock_balances AS balance
  WHERE balance.itemId = lots.itemId AND balance.lotOrSerial = lots.lotOrSerial AND warehouseId = ?))`;

export default [
  {
    collection: 'balances',
    permission: 'lookup',
    keyColumns: BALANCE_KEY_COLUMNS,
    getKey: id => getBalanceKey(parseBalanceId(id)),
    findRecords: (db, warehouseId, modifyQuery) =>
      findBalances(db, query => query.where({warehouseId}).modify(modifyQuery)),
  },
  {
    collection: 'lots',
    permission: 'lookup',
    keyColumns: LOT_KEY_COLUMNS,
    getKey: id => getLotKey(parseLotId(id)),
    findRecords: (db, warehouseId, modifyQuery) =>
      findLots(db, query =>
        query.whereRaw(IS_REPLICATED_SQL, [warehouseId]).modify(modifyQuery),
      ),
  },
];
