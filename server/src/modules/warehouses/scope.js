import {getDateInZone} from '@aisleworks/domain/common/dates.js';
import {resolveWarehouseId} from '@aisleworks/domain/common/roles.js';
import {warehouseRepository} from './repository.js';

function buildScope({id, timeZone}) {
  return {
    warehouseId: id,
    timeZone,
    today: getDateInZone(Date.now(), timeZone),
  };
}

/**
 * Returns `{warehouseId, timeZone, today}` of `warehouseId`, by default the user's own. Throws a 404,
 * or a 403 when `user` may not use it.
 */
export async function loadWarehouseScope(db, user, warehouseId) {
  return buildScope(
    await warehouseRepository.getById(
      db,
      resolveWarehouseId(user, warehouseId),
    ),
  );
}

export async function listWarehouseScopes(db) {
  const rows = await db(warehouseRepository.table).select('id', 'timeZone');
  return rows.map(buildScope);
}
