import {sortBy} from 'es-toolkit';
import {getBalanceId, getBinStockId} from '../../common/codes.js';
import {
  createLinesField,
  decimalField,
  idField,
  makeOptional,
  timestampField,
} from '../../common/fields.js';
import {indexRecords} from '../../common/indexRecords.js';
import {locatePalletAt} from '../../ledger/balanceHistory.js';
import {buildVarianceMovement} from '../../ledger/countCorrections.js';
import {getEffectiveTime} from '../../ledger/effectiveTime.js';
import {createStockError} from '../../ledger/errors.js';
import {getObservationId} from '../../ledger/observations.js';
import {
  createTransactionSchema,
  inboundLineSchema,
} from '../../ledger/schemas.js';
import {
  assertTracking,
  findOpenClaim,
  registerLot,
} from '../../ledger/tracking.js';
import {getAverageCost, getValuationAt} from '../../ledger/valuation.js';
import {createDraft} from '../../scanning/draft.js';
import {exceedsApprovalThreshold} from './approvalThreshold.js';
import {
  assertNoConcurrentCount,
  describeCountLine,
  getVariance,
  isSuperseded,
} from './countVariance.js';

const lineSchema = inboundLineSchema.omit({qty: true, toBinId: true}).extend({
  binId: idField,
  expectedQty: decimalField,
  countedQty: decimalField,
  startedAt: makeOptional(timestampField),
});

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
        describeCountLine(posting, line),
      );
    }
    balanceIds.add(getBalanceId(line));
  }
}

/** A device that missed a pallet's move counts that pallet in its former bin. */
function relocateLine({state, mayBeLate, occurredAt}, line) {
  return mayBeLate && line.palletCode
    ? locatePalletAt(state, line, occurredAt)
    : line;
}

/** `palletLines` are those of the count that name a pallet of the same lot and bin. */
function buildObservation(posting, line, palletLines = []) {
  const {transaction, occurredAt} = posting;
  return {
    ...line,
    excludedPalletCodes: palletLines.map(({palletCode}) => palletCode),
    id: getObservationId(transaction.id, line),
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

/** A finished count may include a unit whose claim its author could not know of. That is no surplus. */
function omitCustomerProperty({state, mayBeLate, isApproved}, lines) {
  return mayBeLate || isApproved
    ? lines.filter(line => !findOpenClaim(state, line))
    : lines;
}

/** Takes the bin off the device's due list. The server stores its own record of the count. */
function markBinCounted(posting, id) {
  const {state, occurredAt} = posting;
  posting.assertManualBin(id);
  if (!posting.hasHistory) {
    state.put('countSchedules', {
      id,
      ...state.get('countSchedules', id),
      countedAt: occurredAt,
    });
  }
}

export default {
  schema: createTransactionSchema('count', {
    lines: createLinesField(lineSchema, 0),
    // The bin that held nothing but the counted lines.
    completedBinId: makeOptional(idField),
  }).refine(({lines, completedBinId}) => completedBinId || lines.length > 0, {
    path: ['lines'],
    message: 'Add at least one line.',
  }),
  permission: 'moveStock',
  category: 'count',
  isReversible: true,

  /** A count's figures describe the shelf at its time, so they are counted again instead of edited. */
  reopenDraft: draft => ({...createDraft(draft.id), binId: draft.binId}),

  applyEffects(posting, transaction) {
    const {completedBinId} = transaction;
    const lines = omitCustomerProperty(posting, transaction.lines).map(line =>
      relocateLine(posting, line),
    );
    if (completedBinId) {
      markBinCounted(posting, completedBinId);
    }
    assertLinesValid(posting, lines);
    lines
      .filter(line => line.expiryDate)
      .forEach(line => registerLot(posting, line, {reportsConflict: true}));
    const palletLinesByStockId = indexRecords(
      lines.filter(line => line.palletCode),
      getBinStockId,
    );
    const submittedObservations = lines.map(line =>
      buildObservation(
        posting,
        line,
        palletLinesByStockId.get(getBinStockId(line)),
      ),
    );
    submittedObservations.forEach(observation =>
      assertNoConcurrentCount(posting, observation),
    );
    const observations = submittedObservations
      .filter(observation => !isSuperseded(posting.state, observation))
      .map(observation => ({
        ...observation,
        variance: getVariance(posting, observation),
      }));
    // Losses go first, so that a serial missing from one bin can be found in another.
    for (const observation of sortBy(observations, [
      ({variance}) => Math.sign(variance),
    ])) {
      if (observation.variance !== 0) {
        posting.moveStock({
          ...buildVarianceMovement(observation, observation.variance),
          excludedPalletCodes: observation.excludedPalletCodes,
        });
      }
      if (posting.hasHistory) {
        posting.state.put('observations', observation);
      }
    }
    posting.needsApproval = exceedsApprovalThreshold(posting);
    posting.approvalDetails = {
      countedAt: posting.occurredAt,
      balanceIds: observations
        .filter(({variance}) => variance !== 0)
        .map(getBalanceId),
    };
  },
};
