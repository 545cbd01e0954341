import {sortBy} from 'es-toolkit';
import {getBalanceId} from '../../common/codes.js';
import {subtractDecimals} from '../../common/decimal.js';
import {createLinesField, decimalField, idField} from '../../common/fields.js';
import {getBalanceQty} from '../../ledger/availability.js';
import {createStockError, describeStock} from '../../ledger/errors.js';
import {
  createTransactionSchema,
  inboundLineSchema,
} from '../../ledger/schemas.js';
import {assertTracking} from '../../ledger/tracking.js';

const lineSchema = inboundLineSchema.omit({qty: true, toBinId: true}).extend({
  binId: idField,
  expectedQty: decimalField,
  countedQty: decimalField,
});

function assertCountsCurrent(posting, lines) {
  const balanceIds = new Set();
  for (const line of lines) {
    const item = posting.getItem(line.itemId);
    assertTracking(item, {...line, qty: line.countedQty || 1});
    posting.assertManualBin(line.binId);
    const details = {
      ...describeStock(item, line.lotOrSerial),
      binCode: posting.getBin(line.binId).code,
    };
    if (balanceIds.has(getBalanceId(line))) {
      throw createStockError('DUPLICATE_COUNT_LINE', details);
    }
    balanceIds.add(getBalanceId(line));
    const currentQty = getBalanceQty(posting.state, line);
    if (currentQty !== line.expectedQty) {
      throw createStockError('RECOUNT_NEEDED', {
        ...details,
        expectedQty: line.expectedQty,
        currentQty,
      });
    }
  }
}

export default {
  schema: createTransactionSchema('count', {
    lines: createLinesField(lineSchema),
  }),
  permission: 'moveStock',
  category: 'count',
  isReversible: true,

  applyEffects(posting, {lines}) {
    assertCountsCurrent(posting, lines);
    // Losses go first, so that a serial missing from one bin can be found in another.
    for (const line of sortBy(lines, [
      ({countedQty, expectedQty}) => Math.sign(countedQty - expectedQty),
    ])) {
      const difference = subtractDecimals(line.countedQty, line.expectedQty);
      if (difference !== 0) {
        const binField = difference > 0 ? 'toBinId' : 'fromBinId';
        posting.moveStock({
          ...line,
          qty: Math.abs(difference),
          [binField]: line.binId,
        });
      }
    }
  },
};
