import {createError} from '@aisleworks/domain/common/errors.js';
import {resolveWarehouseId} from '@aisleworks/domain/common/roles.js';

/** Returns the time zone of `warehouseId`, by default the user's own. */
export async function loadTimeZone(db, user, warehouseId) {
  const warehouse = await db('warehouses')
    .where({id: resolveWarehouseId(user, warehouseId)})
    .first('timeZone');
  if (!warehouse) {
    throw createError('NOT_FOUND', {label: 'warehouse'});
  }
  return warehouse.timeZone;
}
