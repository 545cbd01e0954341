import {addFields} from '@aisleworks/domain/common/addFields.js';
import {
  assertOrderQuantity,
  getQtyField,
} from '@aisleworks/domain/features/items/orderQuantity.js';
import {assertStockItem} from '@aisleworks/domain/ledger/tracking.js';
import {keyBy} from 'es-toolkit';
import {v7 as createUuid} from 'uuid';
import {assignLineIds} from '../../records/lineIds.js';
import {loadReferences} from '../../records/references.js';
import {ensureItemsLocked} from '../ledger/queries/lockItems.js';
import {itemRepository} from './repository.js';

export function buildItemLine(line, item) {
  return addFields(line, {
    id: line.id ?? createUuid(),
    itemId: item.id,
    sku: item.sku,
    itemName: item.name,
    uom: item.uom,
  });
}

/**
 * Returns document lines with an `id`, the item's `sku`, `itemName` and `uom`, and the fields of
 * `getDefaults(line, item, previousLine)`. A deleted item is refused unless `previousLines` already has it, and a
 * service without `allowsServices`. A caller that has locked the items passes `getItem`.
 */
export async function buildItemLines(
  db,
  repository,
  {lines, previousLines = [], getDefaults, allowsServices, getItem},
) {
  // In id order, before the lines' foreign keys lock them in any other, and before the number counter.
  await ensureItemsLocked(
    db,
    [...lines, ...previousLines].map(line => line.itemId),
  );
  getItem ??= await loadReferences(
    db,
    itemRepository,
    lines.map(line => line.itemId),
  );
  const previousItemIds = new Set(previousLines.map(line => line.itemId));
  const identifiedLines = await assignLineIds(db, repository, {
    lines,
    previousLines,
  });
  const previousLinesById = keyBy(previousLines, line => line.id);
  return identifiedLines.map((line, index) => {
    const item = getItem(line.itemId, `lines.${index}.itemId`, {
      allowDeleted: previousItemIds.has(line.itemId),
    });
    try {
      if (!allowsServices) {
        assertStockItem(item, 'itemId');
      }
      const values = {
        ...line,
        ...getDefaults(line, item, previousLinesById[line.id]),
      };
      const qtyField = getQtyField(values);
      assertOrderQuantity(item, values[qtyField], qtyField);
      return buildItemLine(values, item);
    } catch (error) {
      if (error.details?.field) {
        error.details.field = `lines.${index}.${error.details.field}`;
      }
      throw error;
    }
  });
}
