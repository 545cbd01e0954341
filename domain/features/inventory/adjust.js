import {z} from 'zod';
import {
  createLinesField,
  decimalField,
  idField,
  makeOptional,
  noteField,
} from '../../common/fields.js';
import {assertPermission} from '../../common/roles.js';
import {
  createTransactionSchema,
  inboundLineSchema,
} from '../../ledger/schemas.js';
import {
  checkShippedSerials,
  SHIPPED_SERIALS_SHAPE,
} from '../serials/shippedSerials.js';
import {exceedsApprovalThreshold} from './approvalThreshold.js';

const lineSchema = inboundLineSchema
  .extend({fromBinId: makeOptional(idField), unitCost: decimalField.optional()})
  .refine(
    line => !line.fromBinId !== !line.toBinId,
    'Give either toBinId to add stock or fromBinId to remove it.',
  )
  .refine(
    line => line.toBinId || line.unitCost === undefined,
    'Only added stock can have a unitCost.',
  );

export default {
  schema: createTransactionSchema('adjust', {
    reason: noteField,
    isOpeningStock: z.boolean().optional(),
    lines: createLinesField(lineSchema),
    ...SHIPPED_SERIALS_SHAPE,
  }),
  permission: 'moveStock',
  category: 'adjustment',
  isReversible: true,

  applyEffects(posting, {lines, isOpeningStock}) {
    if (isOpeningStock) {
      assertPermission(posting.user, 'manage');
      posting.category = 'opening';
    }
    for (const line of lines) {
      // The author's permission was checked before the transaction was held.
      if (line.unitCost !== undefined && !posting.isApproved) {
        assertPermission(posting.user, 'viewCosts');
      }
      posting.assertManualBin(line.fromBinId ?? line.toBinId);
      posting.moveStock(line);
    }
    checkShippedSerials(posting);
    posting.needsApproval = exceedsApprovalThreshold(posting);
  },
};
