import {z} from 'zod';
import {multiplyDecimals, subtractDecimals} from '../../common/decimal.js';
import {defineErrors} from '../../common/errors.js';
import {
  createLinesField,
  decimalField,
  idField,
  noteField,
} from '../../common/fields.js';
import {changeStockValue} from '../../ledger/entries.js';
import {createTransactionSchema} from '../../ledger/schemas.js';
import {getValuation} from '../../ledger/valuation.js';

const createRevaluationError = defineErrors({
  NOTHING_TO_REVALUE: [409, '{{sku}} has no stock to revalue.'],
});

export const revaluationInputSchema = z.object({
  unitCost: decimalField,
  reason: noteField,
});

export default {
  schema: createTransactionSchema('revaluation', {
    reason: revaluationInputSchema.shape.reason,
    lines: createLinesField(
      revaluationInputSchema.pick({unitCost: true}).extend({itemId: idField}),
    ),
  }),
  permission: 'manage',
  category: 'revaluation',

  applyEffects(posting, {lines}) {
    // The change is calculated from the current stock, so it cannot be backdated.
    posting.occurredAt = posting.now;
    for (const {itemId, unitCost} of lines) {
      const {sku} = posting.getItem(itemId);
      const {qty, stockValue} = getValuation(posting.state, itemId);
      if (qty === 0) {
        throw createRevaluationError('NOTHING_TO_REVALUE', {sku});
      }
      changeStockValue(posting, {
        itemId,
        unitCost,
        valueChange: subtractDecimals(
          multiplyDecimals(qty, unitCost),
          stockValue,
        ),
      });
    }
  },
};
