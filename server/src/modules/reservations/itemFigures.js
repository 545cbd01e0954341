import {addDecimals, getRemainder} from '@aisleworks/domain/common/decimal.js';
import {sumQtyBy} from '@aisleworks/domain/ledger/lines.js';
import {z} from 'zod';
import {queryInChunks} from '../../database/bulk.js';
import {compileQuery} from '../../database/runSql.js';
import {
  selectBinKindQty,
  selectUsableQty,
} from '../ledger/queries/subqueries.js';
import {selectIncomingQty} from './arrivals.js';

export const ITEM_FIGURES_SHAPE = {
  reservedQty: z.number().describe('Includes what is picked'),
  availableQty: z.number(),
  incomingQty: z.number(),
};

const findQuantities = compileQuery(
  ['warehouseId', 'today', 'itemIds'],
  (db, {itemIds, ...scope}) => {
    const {warehouseId} = scope;
    const queries = {
      usableQty: selectUsableQty(db, scope, [itemIds]),
      pickedQty: selectBinKindQty(db, {warehouseId, kind: 'staging'}, [
        itemIds,
      ]),
      incomingQty: selectIncomingQty(db, scope, [itemIds]),
      unpickedQty: db('reservations')
        .select('itemId')
        .sum({qty: 'qty'})
        .where({warehouseId})
        .whereIn('itemId', [itemIds])
        .groupBy('itemId'),
    };
    return db.unionAll(
      Object.entries(queries).map(([name, query]) =>
        query.select(db.raw('? AS name', [name])),
      ),
    );
  },
);

/** Returns `getFigures(itemId)`, which has the fields of ITEM_FIGURES_SHAPE in `scope`: `{warehouseId, today}`. */
export async function loadItemFigures(db, scope, itemIds) {
  const qtyByKey = sumQtyBy(
    await queryInChunks(itemIds, ids =>
      findQuantities(db, {...scope, itemIds: ids}),
    ),
    ({name, itemId}) => name + itemId,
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
