import {sortBy} from 'es-toolkit';
import {getBalanceId, getBinStockId} from '../../common/codes.js';
import {subtractDecimals, sumDecimals} from '../../common/decimal.js';
import {
  createLinesField,
  decimalField,
  idField,
  makeOptional,
  timestampField,
} from '../../common/fields.js';
import {indexRecords} from '../../common/indexRecords.js';
import {getBalanceQty} from '../../ledger/availability.js';
import {
  buildVarianceMovement,
  requestRecount,
} from '../../ledger/countCorrections.js';
import {getEffectiveTime} from '../../ledger/effectiveTime.js';
import {createStockError, describeStock} from '../../ledger/errors.js';
import {
  findFormerBinId,
  findLaterObservation,
  followPallet,
  getBalanceQtyAt,
  getObservationId,
  isConcurrent,
  isPhysicalMovement,
  listBalanceEntries,
  listBinKeys,
  listObservations,
  wasCorrectedDownstream,
} from '../../ledger/observations.js';
import {relocateToPallet} from '../../ledger/pallets.js';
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

const lineSchema = inboundLineSchema.omit({qty: true, toBinId: true}).extend({
  binId: idField,
  expectedQty: decimalField,
  countedQty: decimalField,
  startedAt: makeOptional(timestampField),
});

function describeLine(posting, line) {
  return {
    ...describeStock(
      posting.getItem(line.itemId),
      line.lotOrSerial,
      line.palletCode,
    ),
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

/** A device that missed a pallet's move counts that pallet in its former bin. */
function relocateLine({state, mayBeLate, occurredAt}, line) {
  return mayBeLate && line.palletCode
    ? {
        ...line,
        binId:
          findFormerBinId(state, line, occurredAt) ??
          relocateToPallet(state, line).binId,
      }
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

/** Returns the keys of the balances that `observation` covers. */
function listCountedKeys(state, observation) {
  return observation.palletCode
    ? [observation]
    : listBinKeys(state, observation).filter(
        key => !observation.excludedPalletCodes.includes(key.palletCode),
      );
}

/** Returns the recorded quantity of what `observation` covers: the current one, or that at `time`. */
function getRecordedQty(state, observation, time) {
  return sumDecimals(listCountedKeys(state, observation), key =>
    time
      ? getBalanceQtyAt(state, key, time)
      : getBalanceQty(state, followPallet(state, key, observation.occurredAt)),
  );
}

function createRecountError(posting, observation) {
  return createStockError('RECOUNT_NEEDED', {
    ...describeLine(posting, observation),
    expectedQty: observation.expectedQty,
    currentQty: getRecordedQty(posting.state, observation),
  });
}

const isTimed = posting => posting.hasHistory && posting.transaction.createdAt;

/** Returns true when the author knew of `event`, a ledger entry or another count, before counting. */
function wasSeen({state, position}, observation, event) {
  return (
    event.occurredAt <= observation.startedAt &&
    (position
      ? event.postedAt <= position.time
      : observation.expectedQty ===
        getRecordedQty(state, observation, observation.occurredAt))
  );
}

/** Throws when the newest count of the balance has another result, and may be the earlier or the later one. */
function assertNoConcurrentCount(posting, observation) {
  const other = listObservations(posting.state, observation).at(-1);
  if (
    isTimed(posting) &&
    !posting.isApproved &&
    other &&
    other.countedQty !== observation.countedQty &&
    (isConcurrent(observation, other) || isConcurrent(other, observation)) &&
    !wasSeen(posting, observation, other)
  ) {
    throw createRecountError(posting, observation);
  }
}

/**
 * An approved count passed the checks when it arrived. A movement since then that it may or may not include
 * asks for a recount, as it would after a posted count. Only a device's clock makes a later time uncertain.
 */
function reportUncertainMovements(posting, observation, entries) {
  const {occurredAt} = observation;
  if (
    entries.some(
      entry =>
        entry.postedAt > occurredAt &&
        (entry.deviceId || entry.occurredAt <= occurredAt),
    )
  ) {
    requestRecount(posting, observation);
  }
}

/**
 * Returns the counted quantity less the balance at the count's time. Without that time or the history,
 * the balance must still be the expected one. Throws when a movement may or may not have been counted.
 */
function getVariance(posting, observation) {
  const {state, occurredAt} = posting;
  const currentQty = getRecordedQty(state, observation);
  const variance = subtractDecimals(
    observation.countedQty,
    getRecordedQty(state, observation, occurredAt),
  );
  const uncertainEntries = listCountedKeys(state, observation)
    .flatMap(key => listBalanceEntries(state, key))
    .filter(
      entry =>
        isPhysicalMovement(entry) &&
        isConcurrent(observation, entry) &&
        !wasSeen(posting, observation, entry),
    );
  if (posting.isApproved) {
    reportUncertainMovements(posting, observation, uncertainEntries);
  }
  const isUncertain = isTimed(posting)
    ? !posting.isApproved && uncertainEntries.length > 0
    : currentQty !== observation.expectedQty;
  if (
    isUncertain ||
    variance < -currentQty ||
    (variance !== 0 && wasCorrectedDownstream(state, observation))
  ) {
    throw createRecountError(posting, observation);
  }
  return variance;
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
      .filter(
        observation =>
          !findLaterObservation(posting.state, observation, posting.occurredAt),
      )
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
