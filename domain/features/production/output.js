import {z} from 'zod';
import {getLotId} from '../../common/codes.js';
import {
  prorateDecimal,
  subtractDecimals,
  sumDecimals,
} from '../../common/decimal.js';
import {createLinesField} from '../../common/fields.js';
import {
  createReferenceShape,
  createTransactionSchema,
  inboundLineSchema,
} from '../../ledger/schemas.js';
import {
  checkShippedSerials,
  SHIPPED_SERIALS_SHAPE,
} from '../serials/shippedSerials.js';
import {createProductionError} from './errors.js';
import WorkInProgress, {listProductLines} from './WorkInProgress.js';
import {refuseExcess, WORK_ORDER_ACTIONS} from './workOrders.js';

const listTrackedIssues = order =>
  order?.issues.filter(issue => issue.lotOrSerial) ?? [];

/** Returns the held lots and serials that are issued to `order`. */
export function listHeldComponents(state, order) {
  return listTrackedIssues(order)
    .map(issue => state.get('lots', getLotId(issue)))
    .filter(lot => lot?.holdReason);
}

/** Blocks the lot for later transactions of the same queue or batch. The server stores the hold. */
function markLotHeld(state, stock, {holdReason}) {
  const lot = state.get('lots', getLotId(stock));
  state.put('lots', {...lot, holdReason: lot.holdReason ?? holdReason});
}

function postLines(posting, work, {lines, completesStage}) {
  const [heldComponent] = listHeldComponents(posting.state, work.order);
  let remainingQty = sumDecimals(lines);
  let remainingCost = completesStage
    ? work.unabsorbedCost
    : work.getPartialOutputCost(remainingQty);
  for (const line of lines) {
    const {sku} = posting.getItem(line.itemId);
    if (line.itemId !== work.order.itemId) {
      throw createProductionError('NOT_ORDER_PRODUCT', {
        sku,
        number: work.order.number,
      });
    }
    const toBinId = line.toBinId ?? posting.getSystemBin('receiving').id;
    posting.assertManualBin(toBinId);
    // Prorating the remainder gives the last line the rounding difference.
    const totalCost = prorateDecimal(remainingCost, line.qty, remainingQty);
    posting.moveStock({...line, toBinId, totalCost});
    if (heldComponent && line.lotOrSerial) {
      markLotHeld(posting.state, line, heldComponent);
    }
    work.addOutput(line.qty, totalCost);
    remainingQty = subtractDecimals(remainingQty, line.qty);
    remainingCost = subtractDecimals(remainingCost, totalCost);
  }
}

export default {
  schema: createTransactionSchema('output', {
    ...createReferenceShape('workOrder'),
    lines: createLinesField(inboundLineSchema, 0).default([]),
    completesStage: z.boolean().default(false),
    excessConfirmed: z.boolean().optional(),
    ...SHIPPED_SERIALS_SHAPE,
  }).refine(({lines, completesStage}) => completesStage || lines.length > 0, {
    path: ['lines'],
    message: 'Add at least one line, or complete the order.',
  }),
  permission: 'produce',
  category: 'production',
  defaultBinKind: 'receiving',
  isReversible: true,
  listImpliedLines: (state, {refId}) => [
    ...listProductLines(state, {refId}),
    ...listTrackedIssues(state.get('workOrders', refId)),
  ],

  applyEffects(posting, transaction) {
    const {lines, completesStage, excessConfirmed} = transaction;
    const work = new WorkInProgress(posting, transaction);
    postLines(posting, work, transaction);
    checkShippedSerials(posting);
    const {number, qtyCompleted, qtyPlanned} = work.order;
    if (qtyCompleted === 0) {
      throw createProductionError('NO_OUTPUT', {number});
    }
    if (lines.length > 0 && qtyCompleted > qtyPlanned && !excessConfirmed) {
      refuseExcess(
        posting,
        work.order,
        createProductionError('OVER_OUTPUT', {
          number,
          qtyCompleted,
          qtyPlanned,
        }),
      );
    }
    work.saveOrder({completesOrder: completesStage});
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
