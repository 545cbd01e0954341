import {dateField} from '@aisleworks/domain/common/fields.js';
import {
  COVERAGE_FIELDS,
  isUnitOverdue,
  parseHandoverNumber,
  RENTAL_TYPES,
  UNIT_STATES,
} from '@aisleworks/domain/features/rentals/units.js';
import {omit} from 'es-toolkit';
import {z} from 'zod';
import {
  createDateFilters,
  createEnumFilter,
  defineFilters,
  DUE_BEFORE_FILTER,
  ID_FILTER,
  ITEM_CATEGORY_FILTER,
} from '../../records/filters.js';
import {rentalUnitRepository} from './repository.js';

const {filterShape, applyFilters} = defineFilters({
  state: createEnumFilter(UNIT_STATES),
  rentalType: createEnumFilter(RENTAL_TYPES),
  itemId: ID_FILTER,
  category: ITEM_CATEGORY_FILTER,
  customerId: ID_FILTER,
  bookingId: ID_FILTER,
  dueBefore: DUE_BEFORE_FILTER,
  ...createDateFilters('due', 'dueDate'),
  overdue: {
    schema: z.stringbool(),
    applyFilter: (query, isOverdue, name, {today}) =>
      query.whereRaw('COALESCE(dueDate < ?, FALSE) = ?', [today, isOverdue]),
  },
  coverageEndTo: {
    schema: dateField,
    applyFilter: (query, date) =>
      query.where(anyField =>
        COVERAGE_FIELDS.forEach(field => anyField.orWhere(field, '<=', date)),
      ),
  },
});

export function presentUnit(unit, today) {
  return {...unit, overdue: isUnitOverdue(unit, today)};
}

/** Returns the last two arguments of `listPage` and `getTotals`. A hand-over number finds that note's units. */
function prepareList(filters) {
  const idSuffix = parseHandoverNumber(filters.search);
  return [
    idSuffix ? omit(filters, ['search']) : filters,
    query => {
      applyFilters(query.where({warehouseId: filters.warehouseId}), filters);
      if (idSuffix) {
        query.where(match =>
          match
            .where('checkoutId', 'like', `%${idSuffix}`)
            .orWhere({serial: filters.search}),
        );
      }
    },
  ];
}

export const UNIT_LIST = {
  summary: 'List rental units',
  queryShape: filterShape,
  sortNames: Object.keys(rentalUnitRepository.sorts),
  async listRows(db, filters) {
    const page = await rentalUnitRepository.listPage(
      db,
      ...prepareList(filters),
    );
    return {
      ...page,
      data: page.data.map(unit => presentUnit(unit, filters.today)),
    };
  },
  sumRows: (db, filters) =>
    rentalUnitRepository.getTotals(db, ...prepareList(filters)),
};
