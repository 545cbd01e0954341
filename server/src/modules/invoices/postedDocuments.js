import {compact, omit, partition} from 'es-toolkit';
import {queryInChunks} from '../../database/bulk.js';
import {creditReturns} from './creditNotes.js';
import {invoiceRepository} from './repository.js';
import {invoiceShippedOrders} from './service.js';

/**
 * Issues the invoices and credit notes of `sources`, `[{transaction, order, user, originalNumber}]`, which are posted
 * shipments and customer returns. A document that a restore lost gets its `originalNumber` again while that is free.
 */
export async function issuePostedDocuments(trx, sources) {
  const takenNumbers = await queryInChunks(
    compact(sources.map(source => source.originalNumber)),
    numbers =>
      trx(invoiceRepository.table).whereIn('number', numbers).pluck('number'),
  );
  const [shipments, returns] = partition(
    sources.map(source =>
      takenNumbers.includes(source.originalNumber)
        ? omit(source, ['originalNumber'])
        : source,
    ),
    ({transaction}) => transaction.type === 'shipment',
  );
  await invoiceShippedOrders(trx, shipments);
  await creditReturns(trx, returns);
}
