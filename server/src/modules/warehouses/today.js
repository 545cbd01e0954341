import {getDateInZone} from '@aisleworks/domain/dates.js';
import {warehouseRepository} from './repository.js';

/** Returns the current date in the warehouse's time zone. */
export async function getWarehouseToday(db, warehouseId) {
  const {timeZone} = await warehouseRepository.getById(db, warehouseId);
  return getDateInZone(Date.now(), timeZone);
}
