import {
  ENTITY_COLUMNS,
  WAREHOUSE_ENTITIES,
} from '@aisleworks/domain/features/exchange/entities.js';
import {noop, partial, pick} from 'es-toolkit';
import {lockCounter} from '../../../database/counters.js';
import {runInTransaction} from '../../../database/transactions.js';
import {getCompany} from '../../company/repository.js';
import {warehouseRepository} from '../../warehouses/repository.js';
import {ENTITY_PLANNERS, getRecordKeyFunction} from './entities/index.js';
import {readRows} from './files/readRows.js';
import ImportReport, {listRowReasons} from './ImportReport.js';
import {runWithProgress} from './progress.js';
import {formatRefusedFile, planValidRecords} from './refusedRows.js';

function buildResult({entity, options}, {file, plan, report, refusalsByRow}) {
  const {layout} = report;
  const mappedHeaders = Object.values(layout.mapping);
  return {
    ...plan.counts,
    ...plan.totals,
    skippedRows: listRowReasons(report.skipReasonsByRow),
    ...(options.partial && {refusedRows: listRowReasons(refusalsByRow)}),
    warnings: report.listWarnings(),
    questions: [...report.questions],
    ignoredColumns: layout.headers
      .map(header => header.name)
      .filter(name => !mappedHeaders.includes(name)),
    format: layout.format,
    ...(layout.sheets && {
      sheet: layout.sheet,
      ignoredSheets: layout.sheets.filter(name => name !== layout.sheet),
    }),
    ...(file.imageRowCount > 0 && {imageRowCount: file.imageRowCount}),
    ...(options.includeLayout && {
      layout,
      sampleRows: report.listSampleRows(Object.keys(ENTITY_COLUMNS[entity])),
    }),
    ...(options.includeRefusedFile && {
      refusedFile: formatRefusedFile(file.source, refusalsByRow),
    }),
  };
}

async function importRows(db, user, request, onProgress) {
  const {entity, options, signal} = request;
  const warehouse = await warehouseRepository.getById(db, user.warehouseId);
  const {currency} = await getCompany(db);
  const file = await readRows(
    {...request, options: {...options, currency}},
    new ImportReport(options),
  );

  const planImport = trx =>
    planValidRecords(
      file,
      {
        isPartial: options.partial,
        getRecordKey: getRecordKeyFunction(entity, options, file.format),
      },
      (rows, report) =>
        ENTITY_PLANNERS[entity](rows, {
          db,
          trx,
          nameCache: new Map(),
          user,
          options,
          format: file.format,
          report,
          onProgress(fraction, phase = 'checking') {
            signal?.throwIfAborted();
            return onProgress(phase, fraction);
          },
        }),
    );

  async function applyImport(trx) {
    // A second process that imports the same file plans after this one has committed.
    await lockCounter(trx, 'imports');
    const outcome = await planImport(trx);
    await outcome.plan.writeRecords(fraction => onProgress('saving', fraction));
    return outcome;
  }

  const outcome = await (options.dryRun
    ? planImport()
    : runInTransaction(db, applyImport));
  return {
    ...buildResult(request, {file, ...outcome}),
    ...(WAREHOUSE_ENTITIES.includes(entity) && {
      warehouse: pick(warehouse, ['id', 'name']),
    }),
  };
}

/**
 * Imports `request`: `{entity, path, mediaType, options, signal}`, with a `progressId` or an
 * `onProgress(phase, fraction)`. The entity's planner checks every row without locking a record and returns
 * `{counts, writeRecords}`. A dry run stops there, so it equals the result; otherwise everything is stored
 * in one transaction.
 */
export function runImport(
  db,
  user,
  {progressId, onProgress = noop, ...request},
) {
  const importWithProgress = partial(importRows, db, user, request);
  return progressId
    ? runWithProgress(db, progressId, importWithProgress)
    : importWithProgress(onProgress);
}
