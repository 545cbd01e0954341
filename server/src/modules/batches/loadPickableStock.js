import RecordStore from '@aisleworks/domain/common/RecordStore.js';
import {queryInChunks} from '../../database/bulk.js';
import {findBalances, findLots} from '../ledger/queries/balances.js';
import {rentalUnitRepository} from '../rentals/repository.js';
import {binRepository} from '../warehouses/bins/repository.js';

/** Returns the RecordStore that `listUsableStock` reads for `itemIds`. */
export async function loadPickableStock(db, warehouseId, itemIds) {
  const findByItem = (findRecords, condition = {}) =>
    queryInChunks(new Set(itemIds), ids =>
      findRecords(db, query => query.whereIn('itemId', ids).where(condition)),
    );
  const balances = await findByItem(findBalances, {warehouseId});
  return RecordStore.from({
    balances,
    bins: await binRepository.findByIds(
      db,
      balances.map(balance => balance.binId),
    ),
    // A lot with neither an expiry date nor a hold does not affect what is picked.
    lots: await findByItem(findLots, query =>
      query.whereNotNull('expiryDate').orWhereNotNull('holdReason'),
    ),
    rentalUnits: await findByItem((trx, modifyQuery) =>
      rentalUnitRepository.findWhere(trx, modifyQuery),
    ),
  });
}
