import {getDateInZone} from '@aisleworks/domain/common/dates.js';
import {
  getInvoiceDueDate,
  INVOICE_NUMBER_PREFIXES,
} from '@aisleworks/domain/features/invoices/invoices.js';
import {getOpenDate} from '@aisleworks/domain/features/journal/periods.js';
import {compact, keyBy, omit, uniq} from 'es-toolkit';
import {queryInChunks, selectByKeys} from '../../database/bulk.js';
import {lockCounter} from '../../database/counters.js';
import {allocateDocumentNumbers} from '../../records/references.js';
import {saveRecords} from '../../records/saveRecords.js';
import {lockInvoicingState} from './invoicingState.js';
import {invoiceRepository} from './repository.js';

const getSeries = kind => ({
  table: invoiceRepository.table,
  counterName: `${kind}s`,
  numberPrefix: INVOICE_NUMBER_PREFIXES[kind],
});

/** Serializes the issuers of documents of `kind` until `trx` ends. */
export function lockInvoiceSeries(trx, kind) {
  return lockCounter(trx, getSeries(kind).counterName);
}

/** Returns the items of `lines` by id. Their foreign key's lock must precede those of invoices and counters. */
export async function lockInvoicedItems(trx, lines) {
  const items = await selectByKeys(
    trx,
    'SELECT id, sku, name, uom, taxCodeId FROM items WHERE id IN (?) ORDER BY id LOCK IN SHARE MODE',
    uniq(compact(lines.map(line => line.itemId))).sort(),
  );
  return keyBy(items, item => item.id);
}

/** Removes each `originalNumber`, that of a document which a restore lost, from `records` unless it is still free. */
export async function omitTakenNumbers(trx, records) {
  const takenNumbers = await queryInChunks(
    compact(records.map(record => record.originalNumber)),
    numbers =>
      trx(invoiceRepository.table).whereIn('number', numbers).pluck('number'),
  );
  return records.map(record =>
    takenNumbers.includes(record.originalNumber)
      ? omit(record, ['originalNumber'])
      : record,
  );
}

/** Dates and saves `documents` of one `kind`, and numbers those without a `number`. Returns the records. */
export async function storeInvoices(trx, kind, documents) {
  if (documents.length === 0) {
    return [];
  }
  const {scopes, firstOpenDate} = await lockInvoicingState(trx);
  const scopesById = keyBy(scopes, scope => scope.warehouseId);
  const numberCount = documents.filter(({number}) => !number).length;
  const numbers = (
    await allocateDocumentNumbers(trx, getSeries(kind), numberCount)
  ).values();
  return saveRecords(
    trx,
    invoiceRepository,
    documents.map(({user, occurredAt = Date.now(), ...document}) => {
      const occurredOn =
        document.occurredOn ??
        getDateInZone(occurredAt, scopesById[document.warehouseId].timeZone);
      const invoiceDate = getOpenDate(occurredOn, firstOpenDate);
      return {
        before: null,
        after: {
          ...document,
          kind,
          number: document.number ?? numbers.next().value,
          occurredOn,
          invoiceDate,
          dueDate: getInvoiceDueDate({...document, invoiceDate}),
        },
        user,
      };
    }),
  );
}
