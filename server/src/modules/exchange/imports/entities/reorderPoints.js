import {reorderRuleInputSchema} from '@aisleworks/domain/features/planning/reorderRules.js';
import {assertStockItem} from '@aisleworks/domain/ledger/tracking.js';
import {compact, keyBy} from 'es-toolkit';
import {reorderRuleRepository} from '../../../planning/reorderRules/repository.js';
import {pickChanges} from '../changes.js';
import {planRecords} from '../planRecords.js';
import {loadItemResolver} from '../references.js';

export function planReorderPoints(rows, context) {
  const {db, report} = context;
  const {warehouseId} = context.user;
  const claimSku = report.createDuplicateCheck('SKU');
  return planRecords(rows, context, {
    repository: reorderRuleRepository,
    async prepareBatch(batch) {
      const resolveItem = await loadItemResolver(context, batch);
      const itemsByRow = new Map(
        batch.map(row => [row, resolveItem(row, 'sku')]),
      );
      const rules = await reorderRuleRepository.findWhere(db, query =>
        query.where({warehouseId}).whereIn(
          'itemId',
          compact([...itemsByRow.values()]).map(item => item.id),
        ),
      );
      const rulesByItemId = keyBy(rules, rule => rule.itemId);
      return row => {
        const item = itemsByRow.get(row);
        if (!item || !claimSku(row, 'sku', row.sku, item.id)) {
          return null;
        }
        report.captureError(row, 'sku', () => assertStockItem(item));
        const before = rulesByItemId[item.id];
        const levels = report.parseInput(row, reorderRuleInputSchema, {
          ...before,
          ...pickChanges(undefined, row),
        });
        return {
          row,
          before,
          values: levels && {...levels, itemId: item.id, warehouseId},
        };
      };
    },
  });
}
