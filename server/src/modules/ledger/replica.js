import {parseBalanceId, parseLotId} from '@aisleworks/domain/common/codes.js';
import {
  balanceRecord,
  lotRecord,
  reservationRecord,
} from '@aisleworks/domain/ledger/records.js';
import {
  BALANCE_KEY_COLUMNS,
  findBalances,
  findLots,
  getBalanceKey,
  getLotKey,
  LOT_KEY_COLUMNS,
} from './queries/balances.js';
import {findReservations} from './queries/reservations.js';

// A held lot without stock still holds the output of the work orders that consumed it.
const IS_REPLICATED_SQL = `(holdReason IS NOT NULL OR EXISTS (SELECT 1 FROM stock_balances AS balance
  WHERE balance.itemId = lots.itemId AND balance.lotOrSerial = lots.lotOrSerial AND warehouseId = ?))`;

export default [
  ({warehouseId}) => ({
    definition: balanceRecord,
    keyColumns: BALANCE_KEY_COLUMNS,
    getKey: id => getBalanceKey(parseBalanceId(id)),
    findRecords: (db, modifyQuery) =>
      findBalances(db, query => query.where({warehouseId}).modify(modifyQuery)),
  }),
  ({warehouseId}) => ({
    definition: lotRecord,
    keyColumns: LOT_KEY_COLUMNS,
    getKey: id => getLotKey(parseLotId(id)),
    findRecords: (db, modifyQuery) =>
      findLots(db, query =>
        query.whereRaw(IS_REPLICATED_SQL, [warehouseId]).modify(modifyQuery),
      ),
  }),
  ({warehouseId}) => ({
    definition: reservationRecord,
    keyColumns: ['id'],
    getKey: id => [id],
    findRecords: (db, modifyQuery) =>
      findReservations(db, query =>
        query.where({warehouseId}).modify(modifyQuery),
      ),
  }),
];
