import {maxBy, pick} from 'es-toolkit';
import {z} from 'zod';
import {
  addDecimals,
  getRemainder,
  roundUpToMultiple,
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

/** Returns what remains of `shortfall` after drafts and transfers, raised to reach the position's maximum. */
function getNeededQty(position, shortfall) {
  const uncoveredQty = getRemainder(
    addDecimals(shortfall, position.transferOutQty),
    addDecimals(
      addDecimals(position.draftPoQty, position.draftWoQty),
      position.transferInQty,
    ),
  );
  return shortfall > 0 && uncoveredQty > 0 && !position.deleted
    ? addDecimals(
        uncoveredQty,
        getRemainder(position.maxQty ?? 0, position.reorderPoint),
      )
    : 0;
}

function limitToOrderable({tracking}, qty) {
  return Math.min(tracking === 'serial' ? Math.ceil(qty) : qty, MAX_DECIMAL);
}

function applyOrderRules({minOrderQty, orderMultiple}, neededQty) {
  const qty = Math.max(neededQty, minOrderQty ?? 0);
  return orderMultiple ? roundUpToMultiple(qty, orderMultiple) : qty;
}

/**
 * Returns the planning row of a `position`: an item with its stock and order quantities in one warehouse.
 * Drafts, transfers and the maximum change `neededQty` but not `shortfall`. `suggestedQty` is `neededQty`
 * rounded up to the minimum order and the multiple.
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
  const neededQty = limitToOrderable(
    position,
    getNeededQty(position, shortfall),
  );
  return {
    position,
    projectedQty,
    shortfall,
    neededQty,
    suggestedQty:
      neededQty &&
      limitToOrderable(position, applyOrderRules(position, neededQty)),
    supplyType: position.currentRevision > 0 ? 'make' : 'buy',
    needsSupplier: position.currentRevision === 0 && !position.supplierId,
  };
}

/**
 * Returns `{warehouseId, warehouseName, qty}` for the one of `sources` with the largest surplus, or null. A
 * source is another warehouse with the item's `availableQty` and `reorderPoint` there.
 */
export function suggestTransfer({position, neededQty}, sources) {
  const getSurplusQty = source =>
    getRemainder(source.availableQty, source.reorderPoint);
  const source = maxBy(sources, getSurplusQty);
  const surplusQty = source ? getSurplusQty(source) : 0;
  const qty = Math.min(
    neededQty,
    position.tracking === 'serial' ? Math.floor(surplusQty) : surplusQty,
  );
  return qty > 0
    ? {...pick(source, ['warehouseId', 'warehouseName']), qty}
    : null;
}

export function isDraftable(row) {
  return row.suggestedQty > 0 && !row.needsSupplier;
}

/** Returns the number of rows of `supplyType`, by default of all rows, from the `counts` of a page. */
export function countPlanningRows(counts, supplyType) {
  return counts[supplyType] ?? counts.buy + counts.make;
}
