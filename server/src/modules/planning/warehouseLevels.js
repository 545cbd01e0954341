import {indexRecords} from '@aisleworks/domain/common/indexRecords.js';
import {suggestTransfer} from '@aisleworks/domain/features/planning/shortfall.js';
import {queryInChunks} from '../../database/bulk.js';
import {loadItemFigures} from '../reservations/itemFigures.js';
import {warehouseRepository} from '../warehouses/repository.js';
import {listWarehouseScopes} from '../warehouses/scope.js';
import {selectPositions} from './repository.js';

/** Returns the position and the figures (itemFigures.js) of each of `itemIds` in every warehouse but `excludedId`. */
export async function listWarehouseLevels(db, itemIds, excludedId) {
  const levels = [];
  for (const scope of await listWarehouseScopes(db)) {
    const {warehouseId} = scope;
    if (warehouseId !== excludedId) {
      const {name: warehouseName} = await warehouseRepository.getById(
        db,
        warehouseId,
      );
      const getFigures = await loadItemFigures(db, scope, itemIds);
      const positions = await queryInChunks(itemIds, ids =>
        selectPositions(db, scope, ids),
      );
      levels.push(
        positions.map(position => ({
          ...position,
          ...getFigures(position.itemId),
          warehouseId,
          warehouseName,
        })),
      );
    }
  }
  return levels.flat();
}

/** Returns the planning `rows` of `scope`, each with its `suggestedTransfer`. */
export async function addSuggestedTransfers(db, scope, rows) {
  const itemIds = rows
    .filter(row => row.neededQty > 0)
    .map(row => row.position.itemId);
  const sourcesByItemId = indexRecords(
    await listWarehouseLevels(db, itemIds, scope.warehouseId),
    level => level.itemId,
  );
  return rows.map(row => ({
    ...row,
    suggestedTransfer: suggestTransfer(
      row,
      sourcesByItemId.get(row.position.itemId) ?? [],
    ),
  }));
}
