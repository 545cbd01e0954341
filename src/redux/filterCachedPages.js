import {getNextDueDate} from '@aisleworks/domain/features/purchasing/purchaseOrders.js';
import {isNil, omitBy, orderBy} from 'es-toolkit';
import {filterBySearch} from '../utils/search.js';

const SEARCHED_FIELD_PATTERN =
  /^(number|name|sku|code|barcode|email|stage|externalId|trackingNo|customerReference)$|Name$/;

/** The list routes' filters that a device can apply: `(record, value) => boolean` by parameter. */
const PREDICATES = {
  // The purchase order filter `open` includes `partial`.
  status: ({status}, list) =>
    list
      .split(',')
      .some(
        name => name === status || (name === 'open' && status === 'partial'),
      ),
  deleted: (record, deleted) => Boolean(record.deleted) === deleted,
  customerId: (record, id) => record.customerId === id,
  supplierId: (record, id) => record.supplierId === id,
  supplyType: (record, supplyType) => record.supplyType === supplyType,
  itemId: ({lines}, itemId) => lines.some(line => line.itemId === itemId),
  dueBefore: (record, date) =>
    (record.dueDate ?? getNextDueDate(record)) < date,
  search: (record, search) =>
    filterBySearch([record], search, () =>
      Object.keys(record)
        .filter(field => SEARCHED_FIELD_PATTERN.test(field))
        .map(field => record[field]),
    ).length > 0,
};

/** Applies a list's `sort` parameter, with empty values last. */
function sortRecords(records, sort) {
  if (!sort) {
    return records;
  }
  const field = sort.replace('-', '');
  return orderBy(
    records,
    [record => isNil(record[field]), field],
    ['asc', sort === field ? 'asc' : 'desc'],
  );
}

function getFilters(params) {
  const {limit, sort, ...filters} = omitBy(params ?? {}, isNil);
  return {deleted: false, ...filters};
}

/**
 * Returns the page for `params` from the cached `pages` (`{data, nextCursor, params}`, oldest first) of
 * one list. Returns undefined for an unknown filter, and when no match may only mean a missing page.
 */
export function filterCachedPages(pages, params) {
  const filters = getFilters(params);
  if (Object.keys(filters).some(name => !PREDICATES[name])) {
    return undefined;
  }
  const recordsById = new Map(
    pages
      .flatMap(page => page.data)
      .map(record => [record.id ?? record.itemId, record]),
  );
  const data = [...recordsById.values()].filter(record =>
    Object.entries(filters).every(([name, value]) =>
      PREDICATES[name](record, value),
    ),
  );
  const isComplete = pages.some(
    page =>
      !page.nextCursor &&
      Object.entries(getFilters(page.params)).every(
        ([name, value]) => filters[name] === value,
      ),
  );
  return data.length > 0 || isComplete
    ? {data: sortRecords(data, params?.sort), nextCursor: null}
    : undefined;
}
