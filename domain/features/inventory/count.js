import {sortBy} from 'es-toolkit';
import {getBalanceId, getLotId} from '../../common/codes.js';
import {subtractDecimals} from '../../common/decimal.js';
import {
  createLinesField,
  decimalField,
  idField,
  makeOptional,
  timestampField,
} from '../../common/fields.js';
import {getBalanceQty} from '../../ledger/availability.js';
import {getEffectiveTime} from '../../ledger/effectiveTime.js';
import {createStockError, describeStock} from '../../ledger/errors.js';
import {buildVarianceMovement} from '../../ledger/movements.js';
import {
  findLaterObservation,
  getBalanceQtyAt,
  isConcurrent,
  listBalanceEntries,
} from '../../ledger/observations.js';
import {
  createTransactionSchema,
  inboundLineSchema,
} from '../../ledger/schemas.js';
import {assertTracking, registerLot} from '../../ledger/tracking.js';
import {getAverageCost, getValuationAt} from '../../ledger/valuation.js';
import {createDraft} from '../../scanning/scanTask.js';

const lineSchema = inboundLineSchema.omit({qty: true, toBinId: true}).extend({
  binId: idField,
  expectedQty: decimalField,
  countedQty: decimalField,
  startedAt: makeOptional(timestampField),
});

function describeLine(posting, line) {
  return {
    ...describeStock(posting.getItem(line.itemId), line.lotOrSerial),
    binCode: posting.getBin(line.binId).code,
  };
}

function assertLinesValid(posting, lines) {
  const balanceIds = new Set();
  for (const line of lines) {
    assertTracking(posting.getItem(line.itemId), {
      ...line,
      qty: line.countedQty || 1,
    });
    posting.assertManualBin(line.binId);
    if (balanceIds.has(getBalanceId(line))) {
      throw createStockError(
        'DUPLICATE_COUNT_LINE',
        describeLine(posting, line),
      );
    }
    balanceIds.add(getBalanceId(line));
  }
}

function buildObservation(posting, line) {
  const {transaction, occurredAt} = posting;
  return {
    ...line,
    id: `${transaction.id}|${getBalanceId(line)}`,
    txnId: transaction.id,
    warehouseId: posting.warehouse.id,
    deviceId: posting.position?.deviceId,
    unitCost: getAverageCost(
      getValuationAt(posting.state, line.itemId, occurredAt),
      posting.getItem(line.itemId),
    ),
    startedAt: getEffectiveTime(line.startedAt, null, occurredAt),
    occurredAt,
    postedAt: posting.now,
  };
}

/**
 * Returns the counted quantity less the balance at the count's time. Without that time or the history,
 * the balance must still be the expected one. Throws when a movement may or may not have been counted.
 */
function getVariance(posting, observation) {
  const {state, position, occurredAt} = posting;
  const {expectedQty, countedQty} = observation;
  const currentQty = getBalanceQty(state, observation);
  const recordedQty = getBalanceQtyAt(state, observation, occurredAt);
  const wasSeen = entry =>
    entry.occurredAt <= occurredAt &&
    (expectedQty === recordedQty || entry.postedAt < position?.time);
  const variance = subtractDecimals(countedQty, recordedQty);
  const isUncertain =
    posting.hasHistory && posting.transaction.createdAt
      ? listBalanceEntries(state, observation).some(
          entry =>
            entry.category !== 'count' &&
            isConcurrent(observation, entry) &&
            !wasSeen(entry),
        )
      : currentQty !== expectedQty;
  if (isUncertain || variance < -currentQty) {
    throw createStockError('RECOUNT_NEEDED', {
      ...describeLine(posting, observation),
      expectedQty,
      currentQty,
    });
  }
  return variance;
}

/** A count supplies a missing expiry date. One that differs from the recorded date goes to a manager. */
function checkExpiryDate(posting, {itemId, lotOrSerial, expiryDate}) {
  const recordedDate = posting.state.get(
    'lots',
    getLotId({itemId, lotOrSerial}),
  )?.expiryDate;
  if (expiryDate && !recordedDate) {
    registerLot(posting.state, {itemId, lotOrSerial, expiryDate});
  } else if (expiryDate && expiryDate !== recordedDate) {
    posting.raiseException('expiryConflict', {
      itemId,
      lotOrSerial,
      details: {expiryDate, recordedDate},
    });
  }
}

export default {
  schema: createTransactionSchema('count', {
    lines: createLinesField(lineSchema),
  }),
  permission: 'moveStock',
  category: 'count',
  isReversible: true,

  /** A count's figures describe the shelf at its time, so they are counted again instead of edited. */
  reopenDraft: draft => ({...createDraft(draft.id), binId: draft.binId}),

  applyEffects(posting, {lines}) {
    assertLinesValid(posting, lines);
    lines.forEach(line => checkExpiryDate(posting, line));
    const observations = lines
      .filter(
        line => !findLaterObservation(posting.state, line, posting.occurredAt),
      )
      .map(line => buildObservation(posting, line))
      .map(observation => ({
        ...observation,
        variance: getVariance(posting, observation),
      }));
    // Losses go first, so that a serial missing from one bin can be found in another.
    for (const observation of sortBy(observations, [
      ({variance}) => Math.sign(variance),
    ])) {
      if (observation.variance !== 0) {
        posting.moveStock(
          buildVarianceMovement(observation, observation.variance),
        );
      }
      if (posting.hasHistory) {
        posting.state.put('observations', observation);
      }
    }
  },
};
