import {assertStatus} from '@aisleworks/domain/common/errors.js';
import {
  hasPermission,
  resolveWarehouseId,
} from '@aisleworks/domain/common/roles.js';
import {QUOTE_LINE_NAMES} from '@aisleworks/domain/features/pricing/linePrices.js';
import {SALES_LINE_FIELDS} from '@aisleworks/domain/features/pricing/pricingFields.js';
import {createSalesError} from '@aisleworks/domain/features/sales/errors.js';
import {QUOTE_ACTIONS} from '@aisleworks/domain/features/sales/quotes.js';
import {SALES_TERMS_FIELDS} from '@aisleworks/domain/features/sales/salesOrders.js';
import {calculateDocumentTotal} from '@aisleworks/domain/features/sales/totals.js';
import {pick} from 'es-toolkit';
import {createStaleVersionError, storeEditId} from '../../../records/edits.js';
import {allocateDocumentNumber} from '../../../records/references.js';
import {saveRecords, updateRecord} from '../../../records/saveRecords.js';
import {userRepository} from '../../company/users/repository.js';
import {mergePricedChanges} from '../mergePricedChanges.js';
import {markOpportunityWon} from '../opportunities/service.js';
import {salesOrderRepository} from '../orders/repository.js';
import {createSalesOrder} from '../orders/service.js';
import {insertQuoteRevision, quoteRepository} from './repository.js';

/** Returns the quote, or throws a 404, or a 403 when `user` may not use its warehouse. */
export async function getQuote(db, user, id, options) {
  const quote = await quoteRepository.getById(db, id, options);
  resolveWarehouseId(user, quote.warehouseId);
  return quote;
}

/** Throws a 409 when the caller names a `revision` other than the current one. */
export function assertCurrentRevision(quote, revision = quote.revision) {
  if (revision !== quote.revision) {
    throw createSalesError('STALE_REVISION', {
      number: quote.number,
      currentRevision: quote.revision,
    });
  }
}

async function saveRevision(trx, user, before, changes) {
  const quote = await mergePricedChanges(trx, user, {
    repository: quoteRepository,
    before,
    changes,
    fieldNames: QUOTE_LINE_NAMES,
  });
  const after = {
    ...quote,
    number:
      before?.number ?? (await allocateDocumentNumber(trx, quoteRepository)),
    revision: (before?.revision ?? 0) + 1,
    status: 'draft',
    total: calculateDocumentTotal(quote),
  };
  const [savedQuote] = await saveRecords(trx, quoteRepository, [
    {before, after, user},
  ]);
  await insertQuoteRevision(trx, user, before, savedQuote);
  return savedQuote;
}

export function createQuote(trx, user, input) {
  return saveRevision(trx, user, null, {discountPct: 0, ...input});
}

/** An opportunity's quotes belong to its owner's warehouse, the only one that a sales user sees. */
export async function getQuoteWarehouseId(db, user, {ownerId}) {
  const owner =
    ownerId && ownerId !== user.id
      ? await userRepository.getById(db, ownerId)
      : user;
  return hasPermission(owner, 'manage') ? user.warehouseId : owner.warehouseId;
}

export function createQuoteFromOpportunity(
  trx,
  user,
  opportunity,
  {id, warehouseId},
) {
  if (opportunity.lines.length === 0) {
    throw createSalesError('OPPORTUNITY_EMPTY', {field: 'lines'});
  }
  return createQuote(trx, user, {
    id,
    warehouseId,
    opportunityId: opportunity.id,
    customerId: opportunity.customerId,
    lines: opportunity.lines.map(({itemId, qty, price}) => ({
      itemId,
      qty,
      unitPrice: price,
    })),
  });
}

/** Saves the next revision as a draft. Empty `changes` keep the revision and the status. */
export function reviseQuote(trx, user, quote, changes) {
  assertStatus(quote, QUOTE_ACTIONS.edit);
  return Object.keys(changes).length > 0
    ? saveRevision(trx, user, quote, changes)
    : quote;
}

function createStatusAction(action, status) {
  return (trx, user, quote, {revision} = {}) => {
    assertCurrentRevision(quote, revision);
    assertStatus(quote, QUOTE_ACTIONS[action]);
    return updateRecord(trx, user, quoteRepository, quote, {status});
  };
}

export const sendQuote = createStatusAction('send', 'sent');
export const acceptQuote = createStatusAction('accept', 'accepted');
export const rejectQuote = createStatusAction('reject', 'rejected');

/** Returns the new sales order. `quote` must be locked, which makes the conversion happen once. */
export async function convertQuote(
  trx,
  user,
  quote,
  {revision, editId, ...orderFields},
) {
  if (editId && quote.salesOrderId === orderFields.id) {
    throw await createStaleVersionError(
      trx,
      salesOrderRepository,
      await salesOrderRepository.getById(trx, quote.salesOrderId),
      {editId},
    );
  }
  if (quote.salesOrderId) {
    throw createSalesError(
      'QUOTE_ALREADY_CONVERTED',
      pick(quote, ['number', 'salesOrderId', 'salesOrderNumber']),
    );
  }
  assertCurrentRevision(quote, revision);
  assertStatus(quote, QUOTE_ACTIONS.convert);
  const order = await createSalesOrder(trx, user, {
    ...pick(quote, Object.keys(SALES_TERMS_FIELDS)),
    ...orderFields,
    quoteId: quote.id,
    lines: quote.lines.map(line => ({
      itemId: line.itemId,
      qtyOrdered: line.qty,
      ...pick(line, Object.keys(SALES_LINE_FIELDS)),
    })),
  });
  await storeEditId(trx, salesOrderRepository, order, {editId});
  await updateRecord(trx, user, quoteRepository, quote, {
    status: 'converted',
    salesOrderId: order.id,
  });
  if (quote.opportunityId) {
    await markOpportunityWon(trx, user, quote.opportunityId);
  }
  return order;
}
