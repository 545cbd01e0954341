import {listWarehouseScopes} from '../warehouses/scope.js';

export async function loadTimeZonesById(db) {
  const scopes = await listWarehouseScopes(db);
  return Object.fromEntries(
    scopes.map(({warehouseId, timeZone}) => [warehouseId, timeZone]),
  );
}
