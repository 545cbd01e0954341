import {mapValues} from 'es-toolkit';
import {z} from 'zod';

// A lookup adds `columns` of the record whose id is a row's `id`, or else `fallback`, to the rows of one page.

export const ITEM_LOOKUP = {table: 'items', columns: ['sku', 'name', 'uom']};
export const CUSTOMER_LOOKUP = {table: 'customers', columns: ['name']};

export const createOrderLookup = (table, ...columns) => ({
  table,
  columns: ['number AS name', ...columns],
});

export const WAREHOUSE_SCOPE_SHAPE = {
  allWarehouses: z
    .stringbool()
    .optional()
    .describe(
      'Covers the whole company instead of one warehouse. Managers only.',
    ),
};

export function applyWarehouseScope(query, {allWarehouses, warehouseId}) {
  query.where(allWarehouses ? {} : {warehouseId});
}

/** Makes `query` select one row per value of `keySql`, as `id`, with the aggregates `{name: sql}`. */
export function groupRows(query, keySql, aggregates) {
  return query
    .select(
      mapValues({id: keySql, ...aggregates}, sql => query.client.raw(sql)),
    )
    .groupByRaw(keySql);
}
