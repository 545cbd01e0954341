import {getDateInZone} from '@aisleworks/domain/dates.js';
import {resolveWarehouseId} from '@aisleworks/domain/roles.js';
import {warehouseRepository} from './repository.js';

/**
 * Returns `{warehouseId, timeZone, today}` of `warehouseId`, by default the user's own. Throws a 404,
 * or a 403 when `user` may not use it.
 */
export async function loadWarehouseScope(db, user, warehouseId) {
  const {id, timeZone} = await warehouseRepository.getById(
    db,
    resolveWarehouseId(user, warehouseId),
  );
  return {
    warehouseId: id,
    timeZone,
    today: getDateInZone(Date.now(), timeZone),
  };
}
