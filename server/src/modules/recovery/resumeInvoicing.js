import {EXPORT_FAMILIES} from '@aisleworks/domain/features/exchange/accountingExports.js';
import {INVOICE_KINDS} from '@aisleworks/domain/features/invoices/invoices.js';
import {createRecoveryError} from '@aisleworks/domain/features/recovery/recovery.js';
import {compact, isEqual, keyBy, uniq} from 'es-toolkit';
import {loadRecordsById} from '../../records/references.js';
import {CHECK_IN_ISSUER} from '../billing/checkInDocuments.js';
import {
  isPauseOpen,
  listPauses,
  raiseCounters,
  readLastNumbers,
} from '../invoices/pauses.js';
import {ORDER_ISSUER} from '../invoices/postedDocuments.js';
import {lockInvoicedItems} from '../invoices/storeInvoices.js';
import {findTransactionsWithEntries} from '../ledger/queries/transactions.js';
import {salesOrderRepository} from '../sales/orders/repository.js';
import {REPLACEMENT_ISSUER} from '../warranties/billing.js';

const ISSUERS = [ORDER_ISSUER, CHECK_IN_ISSUER, REPLACEMENT_ISSUER];

const getIssuer = ({transaction}) =>
  ISSUERS.find(({types}) => types.includes(transaction.type));

/** Returns the sources that `issueOrDeferDocuments` has stored, in posting order. */
async function loadDeferredSources(trx) {
  const rows = await trx('deferred_invoices').orderBy('id');
  const transactions = await findTransactionsWithEntries(
    trx,
    rows.map(row => row.txnId),
  );
  const transactionsById = keyBy(transactions, ({id}) => id);
  const ordersById = await loadRecordsById(
    trx,
    salesOrderRepository,
    uniq(compact(transactions.map(({refId}) => refId))),
  );
  return rows.map(({txnId, originalNumber, details}) => {
    const transaction = transactionsById[txnId];
    return {
      transaction,
      order: ordersById[transaction.refId],
      user: {
        id: transaction.userId,
        name: transaction.userName,
        warehouseId: transaction.warehouseId,
      },
      originalNumber,
      details: JSON.parse(details),
    };
  });
}

/** Orders are still numbered during the pause, so their counter may have passed the manager's number. */
function raiseOrderNumber(lastNumbers, {salesOrder}) {
  return {
    ...lastNumbers,
    salesOrder: Math.max(lastNumbers.salesOrder, salesOrder),
  };
}

/** Ends the pause, continues each series after `lastNumbers` and issues the deferred documents. Repeating it changes nothing. */
export async function resumeInvoicing(trx, manager, lastNumbers) {
  // A posting locks its items before the pause.
  await lockInvoicedItems(
    trx,
    (await loadDeferredSources(trx)).flatMap(source =>
      getIssuer(source).listItemLines(source),
    ),
  );
  await trx('invoicing_pauses').forUpdate().pluck('id');
  const pause = (await listPauses(trx)).at(-1);
  if (!pause || !isPauseOpen(pause)) {
    if (
      pause &&
      isEqual(
        pause.lastNumbers,
        raiseOrderNumber(lastNumbers, pause.lastNumbers),
      )
    ) {
      return;
    }
    throw createRecoveryError('NOT_PAUSED');
  }
  const knownNumbers = await readLastNumbers(trx);
  for (const field of INVOICE_KINDS) {
    if (lastNumbers[field] < knownNumbers[field]) {
      throw createRecoveryError('NUMBER_ALREADY_ISSUED', {
        field,
        lastNumber: knownNumbers[field],
      });
    }
  }
  await raiseCounters(trx, lastNumbers);
  await trx('invoicing_pauses')
    .where({id: pause.id})
    .update({
      confirmedAt: new Date(),
      confirmedById: manager.id,
      lastNumbers: JSON.stringify(raiseOrderNumber(lastNumbers, knownNumbers)),
    });
  const sources = await loadDeferredSources(trx);
  for (const issuer of ISSUERS) {
    await issuer.issueDocuments(
      trx,
      sources.filter(source => getIssuer(source) === issuer),
    );
  }
  await trx('deferred_invoices').delete();
  // The records of the exports since the backup are lost too.
  await trx('unstated_export_families')
    .insert(EXPORT_FAMILIES.map(family => ({family})))
    .onConflict('family')
    .ignore();
}
