import {assertNotDeleted} from '@aisleworks/domain/common/errors.js';
import {reorderRuleRecord} from '@aisleworks/domain/features/planning/reorderRules.js';
import {sumQtyBy} from '@aisleworks/domain/ledger/lines.js';
import {assertStockItem} from '@aisleworks/domain/ledger/tracking.js';
import {isEqual, keyBy, pick} from 'es-toolkit';
import {saveRecords} from '../../../records/saveRecords.js';
import {itemRepository} from '../../items/repository.js';
import {findStockTotals} from '../../ledger/queries/stockTotals.js';
import {ITEM_FIGURES_SHAPE} from '../../reservations/itemFigures.js';
import {listInboundTransit} from '../../transfers/repository.js';
import {warehouseRepository} from '../../warehouses/repository.js';
import {listWarehouseLevels} from '../warehouseLevels.js';
import {reorderRuleRepository} from './repository.js';

/** Returns the item's quantities and levels in every warehouse. `rule` holds the levels that are set there. */
export async function listItemWarehouses(db, itemId) {
  await itemRepository.getById(db, itemId);
  const getWarehouseId = row => row.warehouseId;
  const onHandByWarehouseId = sumQtyBy(
    await findStockTotals(db, [itemId]),
    getWarehouseId,
  );
  const transitQtyByWarehouseId = sumQtyBy(
    await listInboundTransit(db, itemId),
    getWarehouseId,
  );
  const rulesByWarehouseId = keyBy(
    await reorderRuleRepository.findByColumn(db, 'itemId', [itemId]),
    getWarehouseId,
  );
  return (await listWarehouseLevels(db, [itemId])).map(level => ({
    ...pick(level, [
      'itemId',
      'warehouseId',
      'warehouseName',
      'reorderPoint',
      'maxQty',
      ...Object.keys(ITEM_FIGURES_SHAPE),
    ]),
    onHand: onHandByWarehouseId.get(level.warehouseId) ?? 0,
    inTransitQty: transitQtyByWarehouseId.get(level.warehouseId) ?? 0,
    rule: pick(
      rulesByWarehouseId[level.warehouseId] ?? reorderRuleRecord.defaults,
      ['reorderPoint', 'maxQty'],
    ),
  }));
}

/** Replaces the item's levels in one warehouse. The item's lock serializes the creation of its rule. */
export async function putReorderRule(trx, user, {itemId, warehouseId}, levels) {
  await warehouseRepository.getById(trx, warehouseId);
  const item = await itemRepository.getById(trx, itemId, {lock: true});
  assertNotDeleted(item);
  assertStockItem(item);
  const [before = null] = await reorderRuleRepository.findWhere(trx, query =>
    query.where({itemId, warehouseId}).forUpdate(),
  );
  const after = {
    ...before,
    ...reorderRuleRecord.defaults,
    ...levels,
    itemId,
    warehouseId,
  };
  if (!isEqual(before, after)) {
    await saveRecords(trx, reorderRuleRepository, [{before, after, user}]);
  }
}
