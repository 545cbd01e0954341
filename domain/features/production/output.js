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
  outboundLineSchema,
} from '../../ledger/schemas.js';
import {
  checkShippedSerials,
  SHIPPED_SERIALS_SHAPE,
} from '../serials/shippedSerials.js';
import {getConsumedLines} from './backflush.js';
import {createProductionError} from './errors.js';
import {assertWithinRequirement, issueLines} from './issue.js';
import {assertScrapValid, scrapLineSchema} from './scrap.js';
import WorkInProgress, {listProductLines} from './WorkInProgress.js';
import {
  assertRequirementLimit,
  refuseExcess,
  WORK_ORDER_ACTIONS,
} from './workOrders.js';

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

/** Returns the components that the `output` may take from stock. */
export function listConsumableLines(state, {refId, consumedLines}) {
  const order = state.get('workOrders', refId);
  return consumedLines ?? (order?.isBackflushed ? order.components : []);
}

export default {
  schema: createTransactionSchema('output', {
    ...createReferenceShape('workOrder'),
    lines: createLinesField(inboundLineSchema, 0).default([]),
    scrapLines: createLinesField(scrapLineSchema, 0).optional(),
    consumedLines: createLinesField(
      outboundLineSchema.omit({lotOrSerial: true}),
      0,
    ).optional(),
    completesStage: z.boolean().default(false),
    excessConfirmed: z.boolean().optional(),
    ...SHIPPED_SERIALS_SHAPE,
  }).refine(
    ({lines, scrapLines, completesStage}) =>
      completesStage || lines.length > 0 || scrapLines?.length > 0,
    {
      path: ['lines'],
      message: 'Add at least one line, or complete the order.',
    },
  ),
  permission: 'produce',
  category: 'production',
  defaultBinKind: 'receiving',
  isReversible: true,
  listImpliedLines: (state, transaction) => [
    ...listProductLines(state, transaction),
    ...listTrackedIssues(state.get('workOrders', transaction.refId)),
    ...listConsumableLines(state, transaction),
    ...(transaction.scrapLines ?? []),
  ],

  applyEffects(posting, transaction) {
    const {
      lines,
      scrapLines = [],
      completesStage,
      excessConfirmed,
    } = transaction;
    const work = new WorkInProgress(posting, transaction);
    assertScrapValid(posting, work.order, scrapLines);
    issueLines(
      posting,
      work,
      transaction.consumedLines ??
        getConsumedLines(posting, work.order, transaction),
    );
    work.addScrap(scrapLines);
    assertRequirementLimit(work.order);
    postLines(posting, work, transaction);
    checkShippedSerials(posting);
    const {number, qtyCompleted, qtyPlanned} = work.order;
    if (completesStage && qtyCompleted === 0) {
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
    const order = work.saveOrder({completesOrder: completesStage});
    // Queued work names what its device knew to be unissued, and those goods are used.
    if (transaction.consumedLines && !excessConfirmed && !posting.position) {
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
    work.addScrap(
      original.payload.scrapLines?.map(line => ({...line, qty: -line.qty})),
    );
    work.saveOrder();
  },
};
