import {pick} from 'es-toolkit';
import {z} from 'zod';
import {subtractDecimals, sumDecimals} from '../../common/decimal.js';
import {
  codeField,
  createLinesField,
  idField,
  quantityField,
} from '../../common/fields.js';
import {getEntryCost} from '../../ledger/entries.js';
import {
  createReferenceShape,
  createTransactionSchema,
  outboundLineSchema,
} from '../../ledger/schemas.js';
import {findSerialBalance} from '../../ledger/tracking.js';
import {replacementDetailsSchema} from './claims.js';
import {createWarrantyError} from './errors.js';

const CLAIM_HANDLER = {
  permission: 'handleClaims',
  category: 'warranty',
  takesReservedStock: true,
};

/** Takes `lines` out of stock, and returns `claim` with them and their cost. */
function issueLines(posting, claim, lines) {
  const category = claim.isCovered ? 'warranty' : 'paidRepair';
  const entries = lines.map(line => {
    posting.assertItemActive(line.itemId);
    posting.assertPickable(line);
    return posting.moveStock({...line, category});
  });
  posting.assertUnreserved(lines);
  return {
    ...claim,
    lines: [
      ...claim.lines,
      ...lines.map(line => pick(line, ['itemId', 'lotOrSerial', 'qty'])),
    ],
    issuedCost: subtractDecimals(
      claim.issuedCost,
      sumDecimals(entries, getEntryCost),
    ),
  };
}

export const claimIssueHandler = {
  ...CLAIM_HANDLER,
  schema: createTransactionSchema('claimIssue', {
    ...createReferenceShape('warrantyClaim'),
    lines: createLinesField(outboundLineSchema),
  }),

  applyEffects(posting, transaction) {
    const claim = posting.getOrder(transaction, ['open']);
    posting.state.put(
      'warrantyClaims',
      issueLines(posting, claim, transaction.lines),
    );
  },
};

export const claimReplacementHandler = {
  ...CLAIM_HANDLER,
  schema: createTransactionSchema('claimReplacement', {
    ...createReferenceShape('warrantyClaim'),
    ...replacementDetailsSchema.shape,
    lines: createLinesField(
      z.object({
        itemId: idField,
        lotOrSerial: codeField,
        qty: quantityField.default(1),
      }),
    ),
  }),

  /** The invoice names the earlier parts too, so their items are locked in the same order. */
  listImpliedLines: (state, {refId}) =>
    state.get('warrantyClaims', refId)?.lines ?? [],

  applyEffects(posting, transaction) {
    const claim = posting.getOrder(transaction, ['open']);
    const [line] = transaction.lines;
    if (transaction.lines.length > 1 || line.itemId !== claim.itemId) {
      throw createWarrantyError('REPLACEMENT_MISMATCH', {sku: claim.sku});
    }
    const balance = findSerialBalance(posting.state, line);
    if (
      posting.state.get('bins', balance?.binId)?.warehouseId !==
      claim.warehouseId
    ) {
      throw createWarrantyError('REPLACEMENT_NOT_IN_STOCK', {
        field: 'serial',
        serial: line.lotOrSerial,
      });
    }
    posting.state.put('warrantyClaims', {
      ...issueLines(posting, claim, [{...line, fromBinId: balance.binId}]),
      ...pick(transaction, Object.keys(replacementDetailsSchema.shape)),
      status: 'replaced',
      replacementSerial: line.lotOrSerial,
      closedAt: posting.occurredAt,
    });
  },
};
