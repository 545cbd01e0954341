import {codeField, idField} from '@aisleworks/domain/fields.js';
import {pickBy} from 'es-toolkit';
import {createEnumListParameter} from '../../records/paging.js';

/** The list filters that quotes and sales orders share. */
export function createSalesFilterShape(statuses) {
  return {
    status: createEnumListParameter(statuses),
    number: codeField.optional(),
    customerId: idField.optional(),
    itemId: idField.optional(),
  };
}

export function applySalesFilters(
  query,
  repository,
  {status, number, customerId, itemId},
) {
  const {table, parentColumn} = repository.children.lines;
  query.where(pickBy({number, customerId}, Boolean));
  if (status) {
    query.whereIn('status', status);
  }
  if (itemId) {
    query.whereIn('id', lines =>
      lines.select(parentColumn).from(table).where({itemId}),
    );
  }
}
