import {OPEN_QUOTE_STATUSES} from '@aisleworks/domain/features/sales/quotes.js';

export default {
  name: 'openQuotes',
  permission: 'sell',
  selectRows: (db, {warehouseId}) =>
    db('quotes').where({warehouseId}).whereIn('status', OPEN_QUOTE_STATUSES),
};
