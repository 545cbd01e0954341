import {z} from 'zod';
import {
  addDecimals,
  getRemainder,
  subtractDecimals,
} from '../../common/decimal.js';
import {codeField, createLinesField, idField} from '../../common/fields.js';
import {MAX_DECIMAL} from '../../common/limits.js';
import {PICKABLE_BIN_KINDS} from '../../ledger/bins.js';

export const SUPPLY_TYPES = ['buy', 'make'];

/** Bin kinds whose stock planning counts. Staged stock counts until it ships. */
export const PLANNED_BIN_KINDS = [...PICKABLE_BIN_KINDS, 'staging'];

/** Selects suggestions of one list. `supplierId` applies to bought items that have no supplier. */
export const draftRequestSchema = z.object({
  list: z.enum(['shortfalls', 'requirements']),
  itemIds: createLinesField(idField).optional(),
  supplyType: z.enum(SUPPLY_TYPES).optional(),
  search: z.string().trim().max(255).optional(),
  category: codeField.optional(),
  itemSupplierId: idField.optional(),
  supplierId: idField.optional(),
});

export function getSupplyQty({onHand, openPoQty, openWoQty}) {
  return addDecimals(addDecimals(onHand, openPoQty), openWoQty);
}

/**
 * Returns the planning row of a `position`: an item with its stock and order quantities in one
 * warehouse. Drafts reduce `suggestedQty` but not `shortfall`.
 */
export function calculateShortfall(position, componentDemandQty = 0) {
  const projectedQty = subtractDecimals(
    getSupplyQty(position),
    position.openSoQty,
  );
  const shortfall = getRemainder(
    addDecimals(position.reorderPoint, componentDemandQty),
    projectedQty,
  );
  const draftQty = addDecimals(position.draftPoQty, position.draftWoQty);
  const uncoveredQty = position.deleted
    ? 0
    : Math.min(getRemainder(shortfall, draftQty), MAX_DECIMAL);
  return {
    position,
    projectedQty,
    shortfall,
    suggestedQty:
      position.tracking === 'serial' ? Math.ceil(uncoveredQty) : uncoveredQty,
    supplyType: position.currentRevision > 0 ? 'make' : 'buy',
    needsSupplier: position.currentRevision === 0 && !position.supplierId,
  };
}

export function isDraftable(row) {
  return row.suggestedQty > 0 && !row.needsSupplier;
}

/** Returns the number of rows of `supplyType`, by default of all rows, from the `counts` of a page. */
export function countPlanningRows(counts, supplyType) {
  return counts[supplyType] ?? counts.buy + counts.make;
}
