import {resolveWarehouseId} from '@aisleworks/domain/common/roles.js';

const getWarehouseFields = ({warehouseFields}) =>
  warehouseFields ?? ['warehouseId'];

/** Returns the warehouses that `record` of the type `definition` belongs to. */
export function listWarehouseIds(definition, record) {
  return getWarehouseFields(definition).map(field => record[field]);
}

/** Restricts `query` to the records of `definition.table` that belong to `warehouseId`. */
export function whereInWarehouse(query, definition, warehouseId) {
  query.where(condition =>
    getWarehouseFields(definition).forEach(field =>
      condition.orWhere(`${definition.table}.${field}`, warehouseId),
    ),
  );
}

/** Returns the warehouse of `record` in which `user` works on it. Throws a 403 when `user` may use none. */
export function resolveRecordWarehouseId(user, definition, record) {
  return listWarehouseIds(definition, record).includes(user.warehouseId)
    ? user.warehouseId
    : resolveWarehouseId(user, record.warehouseId);
}
