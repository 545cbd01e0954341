import {getLotId, parseLotId} from '@aisleworks/domain/common/codes.js';
import {keyBy} from 'es-toolkit';

/** Lots and serials belong to no warehouse, and keep their row after they have left stock. */
export default {
  kind: 'lots',
  permission: 'lookup',
  columns: ['lotOrSerial'],
  selectRows: db => db('lots').select('itemId'),
  getId: getLotId,
  async findRecords(db, ids) {
    const lots = ids.map(id => ({id, ...parseLotId(id)}));
    const items = await db('items')
      .select('id', 'sku', 'name', 'tracking')
      .whereIn(
        'id',
        lots.map(lot => lot.itemId),
      );
    const itemsById = keyBy(items, ({id}) => id);
    return lots.map(lot => ({...lot, item: itemsById[lot.itemId]}));
  },
};
