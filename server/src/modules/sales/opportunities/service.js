import {hasPermission} from '@aisleworks/domain/common/roles.js';
import {getUserName} from '@aisleworks/domain/common/users.js';
import {createSalesError} from '@aisleworks/domain/features/sales/errors.js';
import {
  assertOpportunityAccess,
  getOpportunityAmount,
  getOpportunityStatus,
  LAST_OPEN_STAGE,
  OPPORTUNITY_DEFAULTS,
  WON_STAGE,
} from '@aisleworks/domain/features/sales/opportunities.js';
import {assertUnique, loadReference} from '../../../records/references.js';
import {createRecord, updateRecord} from '../../../records/saveRecords.js';
import {userRepository} from '../../company/users/repository.js';
import {mergeSalesChanges} from '../mergeSalesChanges.js';
import {opportunityRepository} from './repository.js';

async function loadOwnerName(trx, ownerId) {
  const owner = await loadReference(trx, userRepository, ownerId, 'ownerId');
  if (!owner.active || !hasPermission(owner, 'sell')) {
    throw createSalesError('INVALID_OWNER', {field: 'ownerId'});
  }
  return getUserName(owner);
}

async function completeOpportunity(trx, user, before, changes) {
  const opportunity = await mergeSalesChanges(
    trx,
    opportunityRepository,
    before,
    changes,
    {getLineDefaults: (line, item) => ({price: line.price ?? item.unitPrice})},
  );
  assertOpportunityAccess(user, opportunity);
  await assertUnique(trx, opportunityRepository, opportunity, {
    field: 'externalId',
    label: 'The external ID',
  });
  if (opportunity.ownerId !== before?.ownerId) {
    opportunity.ownerName =
      opportunity.ownerId && (await loadOwnerName(trx, opportunity.ownerId));
  }
  return {...opportunity, amount: getOpportunityAmount(opportunity)};
}

export async function createOpportunity(trx, user, input) {
  const opportunity = await completeOpportunity(trx, user, null, {
    ...OPPORTUNITY_DEFAULTS,
    ...input,
    ownerId: input.ownerId ?? user.id,
  });
  return createRecord(trx, user, opportunityRepository, opportunity);
}

export async function updateOpportunity(trx, user, before, changes) {
  const opportunity = await completeOpportunity(trx, user, before, changes);
  return updateRecord(trx, user, opportunityRepository, before, opportunity);
}

export async function markOpportunityWon(trx, user, id) {
  const opportunity = await opportunityRepository.getById(trx, id, {
    lock: true,
  });
  if (getOpportunityStatus(opportunity) !== 'won') {
    await updateRecord(trx, user, opportunityRepository, opportunity, {
      stage: WON_STAGE,
    });
  }
}

/** Reopens the won opportunity of the quote `quoteId` when every order of its quotes is cancelled. */
export async function reopenOpportunity(trx, user, quoteId) {
  const [opportunity] = await opportunityRepository.findByIds(
    trx,
    await trx('quotes')
      .where({id: quoteId})
      .whereNotNull('opportunityId')
      .pluck('opportunityId'),
    {lock: true},
  );
  if (!opportunity || getOpportunityStatus(opportunity) !== 'won') {
    return;
  }
  const remainingOrder = await trx('quotes')
    .join('sales_orders', 'sales_orders.id', 'salesOrderId')
    .where({opportunityId: opportunity.id})
    .whereNot('sales_orders.status', 'cancelled')
    .first('salesOrderId');
  if (!remainingOrder) {
    await updateRecord(trx, user, opportunityRepository, opportunity, {
      stage: LAST_OPEN_STAGE,
    });
  }
}
