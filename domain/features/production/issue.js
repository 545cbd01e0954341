import {z} from 'zod';
import {createLinesField} from '../../common/fields.js';
import {getEntryCost} from '../../ledger/entries.js';
import {createStockError} from '../../ledger/errors.js';
import {
  createReferenceShape,
  createTransactionSchema,
  outboundLineSchema,
} from '../../ledger/schemas.js';
import {createProductionError} from './errors.js';
import WorkInProgress, {listProductLines} from './WorkInProgress.js';
import {refuseExcess, WORK_ORDER_ACTIONS} from './workOrders.js';

export function assertWithinRequirement(posting, order) {
  const itemIds = new Set(posting.entries.map(entry => entry.itemId));
  for (const {itemId, qtyIssued, qtyRequired} of order.components) {
    if (itemIds.has(itemId) && qtyIssued > qtyRequired) {
      refuseExcess(
        posting,
        order,
        createProductionError('OVER_ISSUE', {
          sku: posting.getItem(itemId).sku,
          number: order.number,
          qtyIssued,
          qtyRequired,
        }),
      );
    }
  }
}

/** Moves the components in `lines` from stock into the WorkInProgress `work`. */
export function issueLines(posting, work, lines) {
  const {number, components} = work.order;
  const componentIds = new Set(components.map(({itemId}) => itemId));
  for (const line of lines) {
    const {sku} = posting.getItem(line.itemId);
    if (!componentIds.has(line.itemId)) {
      throw createStockError('NOT_ON_ORDER', {sku, number});
    }
    posting.assertItemActive(line.itemId);
    posting.assertPickable(line);
    const entry = posting.moveStock({...line, category: 'consumption'});
    work.addIssue(entry, -getEntryCost(entry));
  }
  posting.assertUnreserved(lines);
}

export default {
  schema: createTransactionSchema('issue', {
    ...createReferenceShape('workOrder'),
    lines: createLinesField(outboundLineSchema),
    excessConfirmed: z.boolean().optional(),
  }),
  permission: 'produce',
  category: 'consumption',
  isReversible: true,
  takesReservedStock: true,
  listImpliedLines: listProductLines,

  applyEffects(posting, transaction) {
    const work = new WorkInProgress(posting, transaction);
    issueLines(posting, work, transaction.lines);
    const order = work.saveOrder();
    if (!transaction.excessConfirmed) {
      assertWithinRequirement(posting, order);
    }
  },

  reverseEffects(posting, original) {
    const work = new WorkInProgress(
      posting,
      original,
      WORK_ORDER_ACTIONS.reversal,
    );
    work.reverseEntries(original.entries);
    work.saveOrder();
  },
};
