import {createLinesField, idField} from '../../common/fields.js';
import {createStockError} from '../../ledger/errors.js';
import {hasUnitMovedSince} from '../../ledger/observations.js';
import {
  createTransactionSchema,
  outboundLineSchema,
} from '../../ledger/schemas.js';

export default {
  schema: createTransactionSchema('transfer', {
    lines: createLinesField(outboundLineSchema.extend({toBinId: idField})),
  }),
  permission: 'moveStock',
  category: 'move',
  isReversible: true,

  applyEffects(posting, {lines}) {
    for (const line of lines) {
      posting.assertManualBin(line.fromBinId);
      posting.assertManualBin(line.toBinId);
      if (line.fromBinId === line.toBinId) {
        throw createStockError('SAME_BIN', {
          binCode: posting.getBin(line.toBinId).code,
        });
      }
      if (!hasUnitMovedSince(posting, line)) {
        posting.moveStock(line);
      }
    }
  },
};
