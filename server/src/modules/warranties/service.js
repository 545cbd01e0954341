import {
  assertStatus,
  createError,
  createValidationError,
} from '@aisleworks/domain/common/errors.js';
import {getCover} from '@aisleworks/domain/features/warranties/cover.js';
import {createWarrantyError} from '@aisleworks/domain/features/warranties/errors.js';
import {partition, pick} from 'es-toolkit';
import {v7 as createUuid} from 'uuid';
import {
  allocateDocumentNumber,
  loadReferences,
} from '../../records/references.js';
import {createRecord, updateRecord} from '../../records/saveRecords.js';
import {itemRepository} from '../items/repository.js';
import {postAllOrThrow} from '../ledger/posting/postStockTransactions.js';
import {
  findLotBalances,
  getLotKey,
  matchStoredLotSpellings,
} from '../ledger/queries/balances.js';
import {lockItems} from '../ledger/queries/lockItems.js';
import {loadWarehouseScope} from '../warehouses/scope.js';
import {creditClaimedUnit, invoiceClaim} from './billing.js';
import {recordClaimLots} from './claimLots.js';
import {
  endOwnerships,
  findLoanedUnits,
  findSerialClaims,
  soldUnitRepository,
  warrantyClaimRepository,
} from './repository.js';

/** Returns the unit that a customer holds of the serial `stock`. The caller holds the item's lock. */
async function getClaimableUnit(trx, stock) {
  const {itemId, lotOrSerial: serial} = stock;
  const details = {field: 'serial', serial};
  const openClaim = (await findSerialClaims(trx, [stock])).find(
    ({status}) => status === 'open',
  );
  if (openClaim) {
    throw createWarrantyError('CLAIM_OPEN', {
      ...details,
      number: openClaim.number,
    });
  }
  const [unit] = await soldUnitRepository.findWhere(trx, query =>
    query.where({itemId, serial, status: 'withCustomer'}),
  );
  if (!unit) {
    throw createWarrantyError('SERIAL_NOT_SOLD', details);
  }
  if ((await findLotBalances(trx, [getLotKey(stock)])).length > 0) {
    throw createWarrantyError('CLAIMED_SERIAL_IN_STOCK', details);
  }
  return unit;
}

/** Takes a sold unit in. It stays the customer's, so the ledger does not record it. */
export async function createClaim(trx, user, input) {
  const {itemId} = input;
  const [item] = await lockItems(trx, [itemId]);
  if (!item) {
    throw createError('UNKNOWN_REFERENCE', {
      field: 'itemId',
      label: 'item',
      id: itemId,
    });
  }
  const {today} = await loadWarehouseScope(trx, user, input.warehouseId);
  const [stock] = await matchStoredLotSpellings(trx, [
    {itemId, lotOrSerial: input.serial},
  ]);
  const unit = await getClaimableUnit(trx, stock);
  const claim = await createRecord(trx, user, warrantyClaimRepository, {
    ...warrantyClaimRepository.defaults,
    ...input,
    ...pick(unit, ['serial', 'customerId', 'salesOrderId']),
    ...getCover(unit, today),
    soldUnitId: unit.id,
    claimDate: today,
    number: await allocateDocumentNumber(trx, warrantyClaimRepository),
  });
  await recordClaimLots(trx, claim);
  return claim;
}

function postForClaim(trx, user, {warehouseId}, transaction) {
  return postAllOrThrow(trx, user, [
    {id: createUuid(), warehouseId, ...transaction},
  ]);
}

async function closeClaim(trx, user, claim, {labourAmount, ...changes}) {
  const closedClaim = await updateRecord(
    trx,
    user,
    warrantyClaimRepository,
    claim,
    {
      ...changes,
      closedAt: new Date().toISOString(),
    },
  );
  await invoiceClaim(trx, user, closedClaim, {labourAmount});
}

async function assertPartsHaveBins(trx, lines) {
  const getItem = await loadReferences(
    trx,
    itemRepository,
    lines.map(line => line.itemId),
  );
  lines.forEach(({itemId, fromBinId}, index) => {
    if (
      getItem(itemId, `lines.${index}.itemId`).kind !== 'service' &&
      !fromBinId
    ) {
      throw createValidationError([
        {
          path: ['lines', index, 'fromBinId'],
          message: 'Choose the bin that the part comes from.',
        },
      ]);
    }
  });
}

export async function repairClaim(trx, user, claim, {lines, ...input}) {
  assertStatus(claim, ['open']);
  if (claim.isCovered && input.labourAmount) {
    throw createWarrantyError('CLAIM_COVERED', {field: 'labourAmount'});
  }
  await lockItems(
    trx,
    [...claim.lines, ...lines].map(line => line.itemId),
  );
  await assertPartsHaveBins(trx, lines);
  const [parts, services] = partition(lines, line => line.fromBinId);
  if (parts.length > 0) {
    await postForClaim(trx, user, claim, {
      type: 'claimIssue',
      refId: claim.id,
      lines: parts,
    });
  }
  const issuedClaim = await warrantyClaimRepository.getById(trx, claim.id);
  await closeClaim(trx, user, issuedClaim, {
    ...input,
    status: 'repaired',
    lines: [
      ...issuedClaim.lines,
      ...services.map(line => pick(line, ['itemId', 'qty'])),
    ],
  });
}

export function replaceClaimedUnit(trx, user, claim, {serial, ...details}) {
  return postForClaim(trx, user, claim, {
    type: 'claimReplacement',
    refId: claim.id,
    lines: [{itemId: claim.itemId, lotOrSerial: serial}],
    ...details,
  });
}

export async function creditClaim(trx, user, claim, {amount, resolution}) {
  assertStatus(claim, ['open']);
  const creditNoteId = await creditClaimedUnit(
    trx,
    user,
    {...claim, resolution},
    amount,
  );
  await endOwnerships(
    trx,
    [{itemId: claim.itemId, lotOrSerial: claim.serial}],
    'credited',
  );
  await closeClaim(trx, user, claim, {
    status: 'credited',
    resolution,
    creditNoteId,
  });
}

export function cancelClaim(trx, user, claim, {resolution}) {
  assertStatus(claim, ['open']);
  return closeClaim(trx, user, claim, {status: 'cancelled', resolution});
}

export async function lendReplacement(
  trx,
  user,
  claim,
  {itemId, serial, dueDate},
) {
  assertStatus(claim, ['open']);
  if ((await findLoanedUnits(trx, [claim])).length > 0) {
    throw createWarrantyError('LOAN_OUT', {serial: claim.loanSerial});
  }
  const [checkout] = await postForClaim(trx, user, claim, {
    type: 'rentalOut',
    rentalType: 'warranty',
    customerId: claim.customerId,
    dueDate,
    note: `In place of ${claim.serial}, claim ${claim.number}`,
    lines: [{itemId: itemId ?? claim.itemId, lotOrSerial: serial}],
  });
  await updateRecord(trx, user, warrantyClaimRepository, claim, {
    checkoutId: checkout.id,
    loanSerial: checkout.entries[0].lotOrSerial,
  });
}

export function overrideCover(trx, user, claim, cover) {
  assertStatus(claim, ['open']);
  // Issued parts are booked to the account of the cover that they had.
  if (claim.lines.length > 0) {
    throw createWarrantyError('PARTS_ISSUED', {number: claim.number});
  }
  return updateRecord(trx, user, warrantyClaimRepository, claim, cover);
}
