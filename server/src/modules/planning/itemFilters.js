import {idField} from '@aisleworks/domain/common/fields.js';
import {
  createItemFieldFilter,
  defineFilters,
  ITEM_CATEGORY_FILTER,
} from '../../records/filters.js';

/** The filters of both planning lists and of drafting, for a query with an `itemId` column. */
export const PLANNING_FILTERS = defineFilters({
  category: ITEM_CATEGORY_FILTER,
  itemSupplierId: createItemFieldFilter('supplierId', idField),
});
