import {createDueDateColumn, createStatusColumn} from '../lists/columns.jsx';

/** Returns the columns of a WorkPanel of open orders, with the field `detailName` after the number. */
export function listOrderColumns(detailName, statuses) {
  return [
    {name: 'number', type: 'code', width: 90},
    {name: detailName},
    createDueDateColumn(() => true),
    createStatusColumn(statuses),
  ];
}
