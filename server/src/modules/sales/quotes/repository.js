import {createError} from '@aisleworks/domain/common/errors.js';
import {getUserName} from '@aisleworks/domain/common/users.js';
import {
  QUOTE_STATUSES,
  quoteRecord,
} from '@aisleworks/domain/features/sales/quotes.js';
import {addDocumentTotals} from '@aisleworks/domain/features/sales/totals.js';
import {pick} from 'es-toolkit';
import {diffRecords} from '../../../records/history.js';
import {fetchPage} from '../../../records/paging.js';
import Repository from '../../../records/Repository.js';
import {createEnumSort} from '../../../records/sorting.js';

export const quoteRepository = new Repository(quoteRecord, {
  children: {
    lines: {table: 'quote_lines', parentColumn: 'quoteId', historyLabel: 'sku'},
  },
  searchColumns: [
    'number',
    'customerName',
    'customerReference',
    'opportunityName',
  ],
  sorts: {
    number: {},
    customerName: {isIndexed: true},
    customerReference: {isNullable: true},
    status: createEnumSort('status', QUOTE_STATUSES),
    validUntil: {isNullable: true},
    createdAt: {},
    revision: {},
    total: {},
  },
  sums: {total: 'total'},
});

// A revision stores names as well as ids, so that it outlives a renamed or deleted item or customer.
const REVISION_FIELDS = [
  'customerId',
  'customerName',
  'customerReference',
  'validUntil',
  'shipTo',
  'discountPct',
  'freightAmount',
  'paymentDays',
  'taxCodeId',
  'taxRates',
  'total',
  'note',
  'lines',
];

function readRevisionRow({content, changes, createdAt, ...row}) {
  return {
    ...Object.fromEntries(REVISION_FIELDS.map(field => [field, null])),
    ...addDocumentTotals(JSON.parse(content)),
    ...row,
    changes: JSON.parse(changes),
    createdAt: createdAt.toISOString(),
  };
}

/** Stores the immutable copy of the saved `quote`, with its differences from `before`. */
export async function insertQuoteRevision(trx, user, before, quote) {
  const changes = (
    before ? diffRecords(quoteRepository, before, quote) : []
  ).filter(({line, field}) => line || REVISION_FIELDS.includes(field));
  await trx('quote_revisions').insert({
    quoteId: quote.id,
    revision: quote.revision,
    content: JSON.stringify(pick(quote, REVISION_FIELDS)),
    changes: JSON.stringify(changes),
    userName: getUserName(user),
    createdAt: new Date(quote.updatedAt),
  });
}

/**
 * Returns `quote` with the content of `revision`, or throws a 404. `createdAt`, `userName` and
 * `changes` describe that revision; `status` and `currentRevision` describe the quote.
 */
export async function getQuoteRevision(db, quote, revision = quote.revision) {
  const row = await db('quote_revisions')
    .where({quoteId: quote.id, revision})
    .first();
  if (!row) {
    throw createError('NOT_FOUND', {label: 'revision'});
  }
  return {...quote, ...readRevisionRow(row), currentRevision: quote.revision};
}

export async function listQuoteRevisions(db, quoteId, pageQuery) {
  const page = await fetchPage(
    db('quote_revisions').select('*').where({quoteId}),
    {columns: ['revision'], direction: 'desc'},
    pageQuery,
  );
  return {...page, data: page.data.map(readRevisionRow)};
}
