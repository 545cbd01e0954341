import {defineRecord} from '../../common/defineRecord.js';
import {decimalField, makeOptional} from '../../common/fields.js';

/** An item's levels in one warehouse. A null level falls back on the item's own. */
export const reorderRuleRecord = defineRecord({
  collection: 'reorderRules',
  label: 'reorder point',
  isWarehouseScoped: true,
  replicaPermission: 'lookup',
  fields: {
    warehouseId: {replica: false},
    itemId: {replica: true},
    reorderPoint: {
      schema: makeOptional(decimalField),
      defaultValue: null,
      replica: true,
    },
    maxQty: {
      schema: makeOptional(decimalField),
      defaultValue: null,
      replica: false,
    },
  },
});

export const reorderRuleInputSchema = reorderRuleRecord.inputSchema.refine(
  ({reorderPoint, maxQty}) => !maxQty || maxQty >= (reorderPoint ?? 0),
  {path: ['maxQty'], error: 'Enter at least the reorder point.'},
);

/** Returns the reorder point that is set for `item` in the warehouse of the replica `state`. */
export function getReorderPoint(state, item) {
  return (
    state.find('reorderRules', 'itemId', item.id)[0]?.reorderPoint ??
    item.reorderPoint
  );
}
