import {foldCase} from '@aisleworks/domain/common/codes.js';
import {MESSAGES} from '@aisleworks/domain/features/exchange/messages.js';
import {assertOrderQuantity} from '@aisleworks/domain/features/items/orderQuantity.js';
import {
  bomInputSchema,
  bomLineSchema,
  compareBomLines,
} from '@aisleworks/domain/features/production/boms.js';
import {assertStockItem} from '@aisleworks/domain/ledger/tracking.js';
import {findReleasedBoms} from '../../../production/boms/repository.js';
import {
  createReleasedBoms,
  loadAcyclicGraph,
} from '../../../production/boms/service.js';
import {generateBatches, groupRows} from '../batches.js';
import {checkRowUnit, loadItemResolver} from '../references.js';

const SKU_COLUMNS = ['parentSku', 'componentSku'];
const quantitySchema = bomLineSchema.pick({qtyPer: true});

export const getParentKey = row => foldCase(row.parentSku ?? '');

function readBom(report, group, resolveItem) {
  const claimComponent = report.createDuplicateCheck('component');
  const lines = group.map(row => {
    const component = resolveItem(row, 'componentSku');
    if (component) {
      claimComponent(row, 'componentSku', component.sku);
      report.captureError(row, 'componentSku', () =>
        assertStockItem(component),
      );
      checkRowUnit(report, row, component);
    }
    if (report.parseInput(row, quantitySchema, row) && component) {
      report.captureError(row, 'qtyPer', () =>
        assertOrderQuantity(component, row.qtyPer),
      );
    }
    return {componentItemId: component?.id, qtyPer: row.qtyPer};
  });
  const parent = resolveItem(group[0], 'parentSku');
  if (parent) {
    report.captureError(group[0], 'parentSku', () => assertStockItem(parent));
  }
  const bom =
    group.every(row => report.isAccepted(row)) &&
    report.parseInput(group[0], bomInputSchema, {itemId: parent.id, lines});
  return bom ? {...bom, group} : [];
}

function reportDeletedItems(report, group, resolveItem) {
  for (const row of group) {
    for (const column of SKU_COLUMNS.filter(
      name => resolveItem(row, name).deleted,
    )) {
      report.addError(row, column, MESSAGES.deleted(row[column]));
    }
  }
}

/** Returns `boms` with components first, so that no partly written state has a cycle. */
async function sortBoms({db, report}, boms) {
  const bomsByItemId = new Map(boms.map(bom => [bom.itemId, bom]));
  try {
    const {sortedIds} = await loadAcyclicGraph(db, boms);
    return sortedIds.flatMap(id => bomsByItemId.get(id) ?? []);
  } catch (error) {
    if (error.code !== 'BOM_CYCLE') {
      throw error;
    }
    const {itemIds} = error.details;
    const index = itemIds
      .slice(0, -1)
      .findLastIndex(id => bomsByItemId.has(id));
    const {rowNumbers, lines} = bomsByItemId.get(itemIds[index]);
    const lineIndex = lines.findIndex(
      line => line.componentItemId === itemIds[index + 1],
    );
    report.addError(
      {rowNumber: rowNumbers[lineIndex]},
      'componentSku',
      error.message,
    );
    return [];
  }
}

export async function planBoms(rows, context) {
  const {db, trx, user, report} = context;
  const counts = {createdCount: 0, updatedCount: 0, unchangedCount: 0};
  const changedBoms = [];
  const groups = await groupRows(rows, getParentKey);
  for await (const batch of generateBatches(groups, context.onProgress)) {
    const resolveItem = await loadItemResolver(
      context,
      batch.flat(),
      SKU_COLUMNS,
    );
    const boms = batch.flatMap(group => readBom(report, group, resolveItem));
    const releasedBoms = await findReleasedBoms(
      db,
      boms.map(bom => bom.itemId),
    );
    for (const bom of boms) {
      const releasedBom = releasedBoms.get(bom.itemId);
      if (
        releasedBom &&
        compareBomLines(releasedBom.lines, bom.lines).length === 0
      ) {
        counts.unchangedCount += 1;
      } else {
        counts[releasedBom ? 'updatedCount' : 'createdCount'] += 1;
        reportDeletedItems(report, bom.group, resolveItem);
        changedBoms.push({
          itemId: bom.itemId,
          lines: bom.lines,
          rowNumbers: bom.group.map(row => row.rowNumber),
        });
      }
    }
  }
  const sortedBoms = await sortBoms(context, changedBoms);
  return {
    counts,
    async writeRecords(onProgress) {
      for await (const batch of generateBatches(sortedBoms, onProgress)) {
        await createReleasedBoms(
          trx,
          user,
          batch.map(({itemId, lines}) => ({itemId, lines})),
        );
      }
    },
  };
}
