import {getDateInZone} from '@aisleworks/domain/common/dates.js';
import {createError} from '@aisleworks/domain/common/errors.js';
import {resolveWarehouseId} from '@aisleworks/domain/common/roles.js';
import {runSql} from '../../database/runSql.js';
import {memoizeByTransaction} from '../../database/transactionStates.js';
import {warehouseRepository} from './repository.js';

async function readScopes(db) {
  const rows = await runSql(
    db,
    'SELECT id, timeZone FROM warehouses ORDER BY createdAt, id',
  );
  return rows.map(({id, timeZone}, index) => ({
    warehouseId: id,
    timeZone,
    today: getDateInZone(Date.now(), timeZone),
    isAdditional: index > 0,
  }));
}

const getTransactionScopes = memoizeByTransaction(readScopes);

/** Returns `{warehouseId, timeZone, today, isAdditional}` per warehouse. Only the oldest is not additional. A transaction reads them once. */
export function listWarehouseScopes(db) {
  return db.isTransaction ? getTransactionScopes(db) : readScopes(db);
}

/** Returns the scope of `warehouseId`, by default the user's own. Throws a 404, or a 403 when `user` may not use it. */
export async function loadWarehouseScope(db, user, warehouseId) {
  const id = resolveWarehouseId(user, warehouseId);
  const scope = (await listWarehouseScopes(db)).find(
    other => other.warehouseId === id,
  );
  if (!scope) {
    throw createError('NOT_FOUND', {label: warehouseRepository.label});
  }
  return scope;
}
