import {createError} from '@aisleworks/domain/common/errors.js';
import {resolveWarehouseId} from '@aisleworks/domain/common/roles.js';
import {
  addCreditableAmounts,
  assertCreditable,
  buildCreditNote,
  matchReturnedLines,
} from '@aisleworks/domain/features/invoices/creditNotes.js';
import {
  getOrderSourceKey,
  getReturnSourceKey,
} from '@aisleworks/domain/features/invoices/invoices.js';
import {isEqual, keyBy} from 'es-toolkit';
import {v7 as createUuid} from 'uuid';
import {lockInvoicingState} from './invoicingState.js';
import {assertNoOpenPause} from './pauses.js';
import {findCreditNotesByInvoiceId, invoiceRepository} from './repository.js';
import {lockInvoicedItems, storeInvoices} from './storeInvoices.js';

/** Issues the credit notes of customer `returns`, `[{transaction, user, originalNumber}]`, which are posted. */
export async function creditReturns(trx, returns) {
  const invoices = await invoiceRepository.findByColumn(
    trx,
    'sourceKey',
    returns.map(({transaction}) => getOrderSourceKey(transaction.refId)),
    {lock: true},
  );
  const invoicesByOrderId = keyBy(invoices, invoice => invoice.sourceId);
  const notesByInvoiceId = await findCreditNotesByInvoiceId(trx, invoices);
  const newNotes = [];
  for (const {transaction, user, originalNumber} of returns) {
    const {id, refId, entries, occurredAt, payload} = transaction;
    const storedInvoice = invoicesByOrderId[refId];
    const notes = (notesByInvoiceId[storedInvoice.id] ??= []);
    const invoice = addCreditableAmounts(storedInvoice, notes);
    const lines = matchReturnedLines(invoice, entries);
    if (lines.length > 0) {
      const note = buildCreditNote(invoice, notes, {
        lines,
        reason: payload.reason,
      });
      notes.push(note);
      newNotes.push({
        ...note,
        number: originalNumber,
        sourceKey: getReturnSourceKey(id),
        occurredAt,
        user,
      });
    }
  }
  await storeInvoices(trx, 'creditNote', newNotes);
}

function isSameCredit(note, invoiceId, {lines, freightAmount, reason}) {
  return isEqual(
    [
      note.creditedInvoiceId,
      note.note,
      note.freightAmount,
      note.lines.map(line => [
        line.id,
        line.isAllowance ? {amount: line.amount} : {qty: line.qty},
      ]),
    ],
    [
      invoiceId,
      reason,
      freightAmount ?? 0,
      lines.map(({id, qty, amount}) => [id, qty ? {qty} : {amount}]),
    ],
  );
}

/** Credits part of an invoice without goods, once per `credit.id`. Returns the credit note's `id`, and `isNew`. */
export async function creditInvoice(
  trx,
  user,
  invoiceId,
  {id = createUuid(), ...credit},
) {
  const storedInvoice = await invoiceRepository.getById(trx, invoiceId);
  resolveWarehouseId(user, storedInvoice.warehouseId);
  if (storedInvoice.kind !== 'invoice') {
    throw createError('INVALID_STATUS', {
      number: storedInvoice.number,
      status: 'a credit note',
    });
  }
  await lockInvoicedItems(trx, storedInvoice.lines);
  assertNoOpenPause((await lockInvoicingState(trx)).pauses);
  await trx(invoiceRepository.table)
    .where({id: invoiceId})
    .forUpdate()
    .first('id');
  const [existingNote] = await invoiceRepository.findByIds(trx, [id]);
  if (existingNote) {
    if (!isSameCredit(existingNote, invoiceId, credit)) {
      throw createError('ALREADY_DONE');
    }
    return {id, isNew: false};
  }

  const {[invoiceId]: notes = []} = await findCreditNotesByInvoiceId(trx, [
    storedInvoice,
  ]);
  const invoice = addCreditableAmounts(storedInvoice, notes);
  assertCreditable(invoice, credit);
  await storeInvoices(trx, 'creditNote', [
    {
      ...buildCreditNote(invoice, notes, credit),
      id,
      sourceKey: `credit:${id}`,
      user,
    },
  ]);
  return {id, isNew: true};
}
