import {
  createLinesField,
  idField,
  makeOptional,
  palletCodeField,
} from '../../common/fields.js';
import {createStockError} from '../../ledger/errors.js';
import {hasUnitMovedSince} from '../../ledger/lateUnitWork.js';
import {
  createTransactionSchema,
  outboundLineSchema,
} from '../../ledger/schemas.js';

export default {
  schema: createTransactionSchema('transfer', {
    lines: createLinesField(
      outboundLineSchema.extend({
        toBinId: idField,
        toPalletCode: makeOptional(palletCodeField),
      }),
    ),
  }),
  permission: 'moveStock',
  category: 'move',
  isReversible: true,

  applyEffects(posting, {lines}) {
    for (const line of lines) {
      posting.assertManualBin(line.fromBinId);
      posting.assertManualBin(line.toBinId);
      if (
        line.fromBinId === line.toBinId &&
        (line.palletCode ?? null) === (line.toPalletCode ?? null)
      ) {
        throw createStockError('SAME_BIN', {
          binCode: posting.getBin(line.toBinId).code,
        });
      }
      if (!hasUnitMovedSince(posting, line)) {
        posting.moveStock(
          line.toPalletCode && line.fromBinId === line.toBinId
            ? {...line, excludedPalletCodes: [line.toPalletCode]}
            : line,
        );
      }
    }
  },
};
