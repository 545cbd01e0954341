import {z} from 'zod';
import {
  addDecimals,
  getRemainder,
  subtractDecimals,
  sumDecimals,
} from '../../common/decimal.js';
import {defineFields, defineRecord} from '../../common/defineRecord.js';
import {
  dateField,
  documentNumberField,
  idField,
  makeOptional,
  noteField,
  quantityField,
} from '../../common/fields.js';
import {MAX_DECIMAL_SUM} from '../../common/limits.js';
import {ORDER_KINDS} from '../../common/orderKinds.js';
import {createItemLookups, STOCK_FIELDS} from '../../common/sharedFields.js';
import {sumQtyBy} from '../../ledger/lines.js';
import {listUnseenEdits, reportOrderEdit} from '../../ledger/orderEdits.js';
import {RESERVING_FIELDS} from '../../ledger/reservations.js';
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

export const workOrderRecord = defineRecord({
  ...ORDER_KINDS.workOrder,
  replicaPermission: 'produce',
  listDemands: ({status, components}) =>
    OPEN_WORK_ORDER_STATUSES.includes(status)
      ? components.map(({itemId, qtyRequired, qtyIssued}) => ({
          itemId,
          qtyRequired,
          qtyTaken: qtyIssued,
        }))
      : [],
  fields: {
    number: {schema: makeOptional(documentNumberField), replica: true},
    warehouseId: {schema: idField.optional(), replica: true},
    itemId: {schema: idField, replica: true},
    ...createItemLookups('itemId', true),
    bomRevisionId: {defaultValue: null, replica: true},
    revision: {
      lookup: ['bomRevisionId', 'bomRevisions', 'revision'],
      defaultValue: null,
      replica: true,
    },
    status: {defaultValue: 'draft', replica: true},
    qtyPlanned: {schema: quantityField, replica: true},
    qtyCompleted: {defaultValue: 0, replica: true},
    dueDate: {schema: makeOptional(dateField), replica: true},
    note: {schema: makeOptional(noteField), replica: true},
    // Output consumes the untracked components, which then need no issue.
    isBackflushed: {
      schema: z.boolean().optional(),
      type: 'boolean',
      replica: true,
    },
    ...RESERVING_FIELDS,
    issuedCost: {defaultValue: 0, permission: 'viewCosts'},
    outputCost: {defaultValue: 0, permission: 'viewCosts'},
    // Copied from the BOM on release.
    components: {
      child: defineFields({
        itemId: {replica: true},
        qtyPer: {replica: true},
        qtyRequired: {replica: true},
        qtyIssued: {replica: true},
        ...createItemLookups(),
      }),
      defaultValue: [],
      replica: true,
    },
    // The issued stock, net of returns.
    issues: {
      child: defineFields({
        ...STOCK_FIELDS,
        fromBinId: {replica: true},
        issuedCost: {permission: 'viewCosts'},
      }),
      defaultValue: [],
      replica: true,
    },
    // Spoiled units of the product or of a component, per reason.
    scrapLines: {
      child: defineFields({
        itemId: {replica: true},
        qty: {replica: true},
        reason: {replica: true},
        ...createItemLookups(),
      }),
      defaultValue: [],
      replica: true,
    },
  },
});

export const workOrderInputSchema = workOrderRecord.inputSchema;

export function getQtyToIssue(component) {
  return getRemainder(component.qtyRequired, component.qtyIssued);
}

export function getQtyToMake(order) {
  return getRemainder(order.qtyPlanned, order.qtyCompleted);
}

/** Returns the order's components with the `qtyRequired` for `goodQty` of its product and for its scrap. */
export function scaleComponents(
  {itemId, components, scrapLines = []},
  goodQty,
) {
  const getScrapQty = id =>
    sumDecimals(scrapLines.filter(line => line.itemId === id));
  const builtQty = addDecimals(goodQty, getScrapQty(itemId));
  return components.map(component => ({
    ...component,
    qtyRequired: addDecimals(
      getRequiredQty(component.qtyPer, builtQty),
      getScrapQty(component.itemId),
    ),
  }));
}

export function buildComponents(bomLines, qtyPlanned) {
  const components = bomLines.map(({id, componentItemId, ...line}) => ({
    ...line,
    itemId: componentItemId,
    qtyIssued: 0,
  }));
  return scaleComponents({components}, qtyPlanned);
}

/** An order that has exceeded its plan can keep that plan. */
export function assertPlanCoversOutput(
  {number, qtyPlanned, qtyCompleted},
  newQtyPlanned = qtyPlanned,
) {
  if (newQtyPlanned !== qtyPlanned && newQtyPlanned < qtyCompleted) {
    throw createProductionError('PLAN_BELOW_OUTPUT', {
      field: 'qtyPlanned',
      number,
      qtyCompleted,
    });
  }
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
      order.issues.length > 0 ||
      order.scrapLines.length > 0 ||
      order.qtyCompleted > 0
        ? 'in_progress'
        : 'released',
  };
}

/** Returns the components whose issued quantity differs from what `qtyCompleted` needs. */
export function listVariances(order, qtyCompleted) {
  return scaleComponents(order, qtyCompleted)
    .map(component => ({
      ...component,
      varianceQty: subtractDecimals(component.qtyIssued, component.qtyRequired),
    }))
    .filter(component => component.varianceQty !== 0);
}

/** Throws `error`, unless an edit that the device had not seen changed the plan. */
export function refuseExcess(posting, order, error) {
  if (listUnseenEdits(posting, ['qtyPlanned']).length === 0) {
    throw error;
  }
  reportOrderEdit(posting, order);
}

/** Returns true when returning `lines` leaves less of a component issued than the reported output and scrap need. */
export function returnsConsumedStock(order, lines) {
  const qtyByItemId = sumQtyBy(lines, line => line.itemId);
  return scaleComponents(order, order.qtyCompleted).some(
    ({itemId, qtyRequired, qtyIssued}) =>
      qtyByItemId.has(itemId) &&
      getRemainder(qtyIssued, qtyByItemId.get(itemId)) < qtyRequired,
  );
}
