import {MAX_DATE} from '@aisleworks/domain/common/dates.js';
import {createError} from '@aisleworks/domain/common/errors.js';
import {getUserName} from '@aisleworks/domain/common/users.js';
import {
  EXPORT_FORMATS,
  planExportFiles,
  summarizeHeaders,
} from '@aisleworks/domain/features/exchange/accountingExports.js';
import {isEqual, pick, range} from 'es-toolkit';
import {v7 as createUuid} from 'uuid';
import {insertRows} from '../../database/bulk.js';
import {lockCounter} from '../../database/counters.js';
import {runInSnapshot} from '../../database/transactions.js';
import {createRecord} from '../../records/saveRecords.js';
import {getCompany} from '../company/repository.js';
import {assertInvoicingActive} from '../invoices/pauses.js';
import {findEscapedNames} from './partners.js';
import {accountingExportRepository} from './repository.js';
import {DOCUMENT_SOURCES, DOCUMENTS_PER_QUERY} from './sources.js';

/** Stores a copy of each document, so that later changes do not reach the files. Returns their summaries. */
async function storeFiles(trx, exportId, format, allHeaders) {
  const files = [];
  for (const {headers, ...file} of planExportFiles(allHeaders, format)) {
    const part = files.length + 1;
    for (const offset of range(0, headers.length, DOCUMENTS_PER_QUERY)) {
      const documents = await DOCUMENT_SOURCES[format.family].loadDocuments(
        trx,
        headers.slice(offset, offset + DOCUMENTS_PER_QUERY),
      );
      await insertRows(
        trx,
        'accounting_export_documents',
        documents.map((document, index) => ({
          exportId,
          part,
          position: offset + index,
          content: JSON.stringify(document),
        })),
      );
    }
    files.push({part, ...file});
  }
  return files;
}

/**
 * Records the unexported documents of `family` up to the date `through` as exported, once per `id`. With a `format`
 * it stores their files, and no `through` means all documents; without one, none. Returns `{record, isNew}`.
 */
export async function recordExport(
  db,
  user,
  {
    id = createUuid(),
    format = null,
    family = EXPORT_FORMATS[format].family,
    through = null,
    ...settings
  },
) {
  const source = DOCUMENT_SOURCES[family];
  const request = {family, format, through, settings};
  await source.refreshData?.(db);
  return runInSnapshot(db, async trx => {
    // The snapshot starts with the first plain read, so it includes the export that held this lock before.
    await lockCounter(trx, `accountingExports.${family}`);
    const [existingRecord] = await accountingExportRepository.findByIds(trx, [
      id,
    ]);
    if (existingRecord) {
      if (!isEqual(pick(existingRecord, Object.keys(request)), request)) {
        throw createError('ALREADY_DONE');
      }
      return {record: existingRecord, isNew: false};
    }

    await assertInvoicingActive(trx);
    const {headers, markExported} =
      format || through
        ? await source.listPending(trx, through ?? MAX_DATE)
        : {headers: []};
    const record = await createRecord(trx, user, accountingExportRepository, {
      id,
      ...request,
      ...pick(summarizeHeaders(headers), ['documentCount', 'total']),
      currency: (await getCompany(trx)).currency,
      files: format
        ? await storeFiles(trx, id, EXPORT_FORMATS[format], headers)
        : [],
      escapedTexts: format ? await findEscapedNames(trx, source, headers) : [],
      userName: getUserName(user),
    });
    await markExported?.(id);
    await trx('unstated_export_families').where({family}).delete();
    return {record, isNew: true};
  });
}

/** Returns what the next export of `family` would take, and the format and settings of its last one. */
export async function summarizePending(db, family) {
  const source = DOCUMENT_SOURCES[family];
  await source.refreshData?.(db);
  const summary =
    (await source.summarizePending?.(db)) ??
    summarizeHeaders((await source.listPending(db, MAX_DATE)).headers);
  const [lastExport] = await accountingExportRepository.findWhere(db, query =>
    query
      .where({family})
      .whereNotNull('format')
      .orderBy('createdAt', 'desc')
      .limit(1),
  );
  return {
    family,
    ...summary,
    needsStatement: Boolean(
      await db('unstated_export_families').where({family}).first(),
    ),
    lastOptions: lastExport
      ? {format: lastExport.format, ...lastExport.settings}
      : null,
  };
}

export async function* generateExportRows(
  db,
  {id, format, settings, currency},
  {part, documentCount},
) {
  for (const offset of range(0, documentCount, DOCUMENTS_PER_QUERY)) {
    const contents = await db('accounting_export_documents')
      .where({exportId: id, part})
      .where('position', '>=', offset)
      .orderBy('position')
      .limit(DOCUMENTS_PER_QUERY)
      .pluck('content');
    for (const content of contents) {
      yield* EXPORT_FORMATS[format].buildRows(JSON.parse(content), {
        ...settings,
        currency,
      });
    }
  }
}
