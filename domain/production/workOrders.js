import {z} from 'zod';
import {getRemainder, subtractDecimals} from '../decimal.js';
import {
  dateField,
  documentNumberField,
  idField,
  makeOptional,
  noteField,
  quantityField,
} from '../fields.js';
import {MAX_DECIMAL_SUM} from '../limits.js';
import {sumQtyBy} from '../stock/lines.js';
import {getRequiredQty} from './boms.js';
import {createProductionError} from './errors.js';

export const OPEN_WORK_ORDER_STATUSES = ['released', 'in_progress'];
export const WORK_ORDER_STATUSES = [
  'draft',
  ...OPEN_WORK_ORDER_STATUSES,
  'completed',
];

/** The statuses that allow each action. Issue, return and output need an open order. */
export const WORK_ORDER_ACTIONS = {
  edit: ['draft', ...OPEN_WORK_ORDER_STATUSES],
  changeItem: ['draft'],
  delete: ['draft'],
  release: ['draft'],
  unrelease: ['released'],
  reversal: [...OPEN_WORK_ORDER_STATUSES, 'completed'],
};

export const workOrderInputSchema = z.object({
  number: makeOptional(documentNumberField),
  itemId: idField,
  warehouseId: idField.optional(),
  qtyPlanned: quantityField,
  dueDate: makeOptional(dateField),
  note: makeOptional(noteField),
});

export function getQtyToIssue(component) {
  return getRemainder(component.qtyRequired, component.qtyIssued);
}

export function getQtyToMake(order) {
  return getRemainder(order.qtyPlanned, order.qtyCompleted);
}

/** Returns `components` with the `qtyRequired` for `qtyPlanned`. */
export function scaleComponents(components, qtyPlanned) {
  return components.map(component => ({
    ...component,
    qtyRequired: getRequiredQty(component.qtyPer, qtyPlanned),
  }));
}

export function buildComponents(bomLines, qtyPlanned) {
  return scaleComponents(
    bomLines.map(({id, componentItemId, ...line}) => ({
      ...line,
      itemId: componentItemId,
      qtyIssued: 0,
    })),
    qtyPlanned,
  );
}

export function assertRequirementLimit({sku, components}) {
  if (components.some(({qtyRequired}) => qtyRequired > MAX_DECIMAL_SUM)) {
    throw createProductionError('REQUIREMENT_LIMIT', {
      field: 'qtyPlanned',
      sku,
      limit: MAX_DECIMAL_SUM,
    });
  }
}

/** Returns `order` with the issued quantities and the open status that its issues and output imply. */
export function updateProgress(order) {
  const issuedQtyByItemId = sumQtyBy(order.issues, issue => issue.itemId);
  return {
    ...order,
    components: order.components.map(component => ({
      ...component,
      qtyIssued: issuedQtyByItemId.get(component.itemId) ?? 0,
    })),
    status:
      order.issues.length > 0 || order.qtyCompleted > 0
        ? 'in_progress'
        : 'released',
  };
}

/** Returns the components whose issued quantity differs from what `qtyCompleted` needs. */
export function listVariances(order, qtyCompleted) {
  return scaleComponents(order.components, qtyCompleted)
    .map(component => ({
      ...component,
      varianceQty: subtractDecimals(component.qtyIssued, component.qtyRequired),
    }))
    .filter(component => component.varianceQty !== 0);
}
