import {groupBy} from 'es-toolkit';
import {z} from 'zod';
import {
  addDecimals,
  getRemainder,
  subtractDecimals,
} from '../../common/decimal.js';
import {
  codeField,
  createLinesField,
  idField,
  makeOptional,
  nameField,
} from '../../common/fields.js';
import {occupiesTote} from '../../common/totes.js';
import {getUserName} from '../../common/users.js';
import {createStockError} from '../../ledger/errors.js';
import {
  copyOrder,
  distributeQty,
  dropExhaustedTargets,
  mergeLines,
} from '../../ledger/lines.js';
import {
  createReferenceShape,
  createTransactionSchema,
  outboundLineSchema,
} from '../../ledger/schemas.js';
import {SALES_ORDER_ACTIONS} from '../sales/salesOrders.js';
import {applyClaim, settleClaim} from './claims.js';
import {createFulfilmentError} from './errors.js';
import {
  assertNotHeld,
  getStageOrder,
  listAddedLineReasons,
  restorePickedLines,
  saveUnshippedOrder,
} from './lateWork.js';

export function getQtyToPick(orderLine) {
  return orderLine.isService
    ? 0
    : getRemainder(orderLine.qtyOrdered, orderLine.qtyPicked);
}

function fillOrderLines(orderLines, qty, errorDetails) {
  if (!orderLines) {
    throw createStockError('NOT_ON_ORDER', errorDetails);
  }
  const {portions, excessQty} = distributeQty(qty, orderLines, getQtyToPick);
  if (excessQty > 0) {
    throw createFulfilmentError('OVER_PICK', {
      ...errorDetails,
      remainingQty: subtractDecimals(qty, excessQty),
    });
  }
  for (const portion of portions) {
    portion.target.qtyPicked = addDecimals(
      portion.target.qtyPicked,
      portion.qty,
    );
  }
  dropExhaustedTargets(orderLines, portions);
}

const indexReasons = shortReasons =>
  new Map(shortReasons.map(({itemId, reason}) => [itemId, reason]));

function completePick(posting, order, shortReasons) {
  const hasPickedStock = order.pickedStock.length > 0;
  const reasonsByItemId = indexReasons(shortReasons);
  for (const line of order.lines) {
    const isShort = getQtyToPick(line) > 0;
    line.shortReason = (isShort && reasonsByItemId.get(line.itemId)) || null;
    if (isShort && !line.shortReason && hasPickedStock) {
      throw createFulfilmentError('SHORT_REASON_REQUIRED', {
        sku: posting.getItem(line.itemId).sku,
      });
    }
  }
  const mustWait =
    order.shipComplete && order.lines.some(line => getQtyToPick(line) > 0);
  return hasPickedStock
    ? {...order, ...(mustWait ? {pickerName: null} : {status: 'packing'})}
    : {...order, status: 'open', pickerName: null};
}

/** Asks for a count of each bin in which the picker did not find an item of `order`. */
function reportShortBins(posting, order, {shortBins = [], shortReasons}) {
  if (shortBins.length === 0) {
    return;
  }
  const orderedItemIds = new Set(order.lines.map(line => line.itemId));
  const reasonsByItemId = indexReasons(shortReasons);
  for (const {itemId, binId} of shortBins) {
    const bin = posting.state.get('bins', binId);
    if (bin?.warehouseId === order.warehouseId && orderedItemIds.has(itemId)) {
      posting.raiseException('shortPick', {
        itemId,
        details: {
          binId,
          binCode: bin.code,
          reason: reasonsByItemId.get(itemId),
          movedAt: posting.occurredAt,
        },
      });
    }
  }
}

/** A queued pick without lines has moved nothing, so it needs no decision once its order is past picking. */
function isObsolete({mayBeLate, state}, {refId, lines}) {
  const status = state.get('salesOrders', refId)?.status;
  return (
    mayBeLate &&
    lines.length === 0 &&
    status &&
    !SALES_ORDER_ACTIONS.pick.includes(status)
  );
}

export default {
  schema: createTransactionSchema('pick', {
    ...createReferenceShape('salesOrder'),
    lines: createLinesField(outboundLineSchema, 0).default([]),
    completesStage: z.boolean().default(false),
    shortReasons: createLinesField(
      z.object({itemId: idField, reason: nameField}),
      0,
    ).default([]),
    shortBins: createLinesField(
      z.object({itemId: idField, binId: idField}),
      0,
    ).optional(),
    toteCode: makeOptional(codeField),
    claim: z.enum(['takeOver', 'release']).optional(),
  }),
  permission: 'fulfil',
  category: 'move',
  takesReservedStock: true,

  listImpliedLines: (state, {refId, completesStage, shortBins = []}) => [
    ...((completesStage && state.get('salesOrders', refId)?.lines) || []),
    ...shortBins,
  ],

  applyEffects(posting, transaction) {
    if (isObsolete(posting, transaction)) {
      return;
    }
    if (transaction.lines.length === 0 && !transaction.completesStage) {
      applyClaim(posting);
      return;
    }
    const order = copyOrder(getStageOrder(posting));
    if (transaction.lines.length > 0) {
      assertNotHeld(posting, order);
    }
    restorePickedLines(posting, order, transaction.lines);
    const linesByItemId = groupBy(order.lines, line => line.itemId);
    const toBinId = posting.getSystemBin('staging').id;
    for (const line of transaction.lines) {
      const {sku} = posting.getItem(line.itemId);
      fillOrderLines(linesByItemId[line.itemId], line.qty, {
        sku,
        number: order.number,
      });
      posting.assertPickable(line);
      posting.moveStock({...line, toBinId});
    }
    posting.assertUnreserved(transaction.lines);
    order.toteCode =
      transaction.toteCode ?? (occupiesTote(order) ? order.toteCode : null);
    order.pickedStock = mergeLines([
      ...order.pickedStock,
      ...posting.entries.map(({itemId, lotOrSerial, fromBinId, qty}) => ({
        itemId,
        lotOrSerial,
        fromBinId,
        qty,
      })),
    ]);
    order.status = 'picking';
    order.pickerName = getUserName(posting.user);
    reportShortBins(posting, order, transaction);
    const pickedOrder = transaction.completesStage
      ? completePick(posting, order, [
          ...listAddedLineReasons(posting, order),
          ...transaction.shortReasons,
        ])
      : order;
    saveUnshippedOrder(posting, settleClaim(posting, pickedOrder));
  },
};
