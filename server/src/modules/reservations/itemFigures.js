import {addDecimals, getRemainder} from '@aisleworks/domain/common/decimal.js';
import {sumQtyBy} from '@aisleworks/domain/ledger/lines.js';
import {z} from 'zod';
import {queryInChunks} from '../../database/bulk.js';
import {
  selectBinKindQty,
  selectUsableQty,
} from '../ledger/queries/subqueries.js';
import {listArrivals} from './arrivals.js';

export const ITEM_FIGURES_SHAPE = {
  reservedQty: z.number().describe('Includes what is picked'),
  availableQty: z.number(),
  incomingQty: z.number(),
};

/** Returns `getFigures(itemId)`, which has the fields of ITEM_FIGURES_SHAPE in `scope`: `{warehouseId, today}`. */
export async function loadItemFigures(db, scope, itemIds) {
  const {warehouseId} = scope;
  const selectQueries = ids => ({
    usableQty: selectUsableQty(db, scope, ids),
    pickedQty: selectBinKindQty(db, {warehouseId, kind: 'staging'}, ids),
    unpickedQty: db('reservations')
      .select('itemId')
      .sum({qty: 'qty'})
      .where({warehouseId})
      .whereIn('itemId', ids)
      .groupBy('itemId'),
  });
  const [rows, arrivals] = await Promise.all([
    queryInChunks(itemIds, ids =>
      db.unionAll(
        Object.entries(selectQueries(ids)).map(([name, query]) =>
          query.select(db.raw('? AS name', [name])),
        ),
      ),
    ),
    listArrivals(db, scope, itemIds),
  ]);
  const qtyByKey = sumQtyBy(
    [...rows, ...arrivals],
    ({name = 'incomingQty', itemId}) => name + itemId,
  );

  return itemId => {
    const getQty = name => qtyByKey.get(name + itemId) ?? 0;
    return {
      reservedQty: addDecimals(getQty('unpickedQty'), getQty('pickedQty')),
      availableQty: getRemainder(getQty('usableQty'), getQty('unpickedQty')),
      incomingQty: getQty('incomingQty'),
    };
  };
}
