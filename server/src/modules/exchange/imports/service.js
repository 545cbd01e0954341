import {Mutex} from 'es-toolkit';
import {runInTransaction} from '../../../database/connection.js';
import {lockCounter} from '../../../database/counters.js';
import {warehouseRepository} from '../../warehouses/repository.js';
import {ENTITY_PLANNERS} from './entities/index.js';
import {readRows} from './files/readRows.js';
import ImportReport from './ImportReport.js';

// One import at a time bounds a process's memory and connections.
const importMutex = new Mutex();

async function runImport(db, user, {onProgress = () => {}, ...request}) {
  const {dryRun, includeLayout} = request.options;
  const report = new ImportReport({includeLayout});
  await warehouseRepository.getById(db, user.warehouseId);
  const {layout, format, rows, sampleRows, imageRowCount} = await readRows(
    request,
    report,
  );
  report.skipsConflicts = Boolean(format);

  async function planImport(trx) {
    const plan = await ENTITY_PLANNERS[request.entity](rows, {
      db: trx,
      pool: db,
      nameCache: new Map(),
      user,
      format,
      report,
      onProgress: fraction => onProgress('checking', fraction),
    });
    report.assertValid(layout);
    return plan;
  }

  async function applyImport(trx) {
    // A second process that imports the same file plans after this one has committed.
    await lockCounter(trx, 'imports');
    const plan = await planImport(trx);
    await plan.writeRecords(trx, fraction => onProgress('saving', fraction));
    return plan;
  }

  const {counts} = await (dryRun
    ? planImport(db)
    : runInTransaction(db, applyImport));
  const mappedHeaders = Object.values(layout.mapping);
  return {
    ...counts,
    skippedRows: report.listSkippedRows(),
    ignoredColumns: layout.headers
      .map(header => header.name)
      .filter(name => !mappedHeaders.includes(name)),
    format: layout.format,
    ...(layout.sheets && {
      sheet: layout.sheet,
      ignoredSheets: layout.sheets.filter(name => name !== layout.sheet),
    }),
    ...(imageRowCount > 0 && {imageRowCount}),
    ...(includeLayout && {
      layout,
      sampleRows: sampleRows.filter(row => !report.isSkipped(row)),
    }),
  };
}

/**
 * Imports `request`: `{entity, content, mediaType, options, onProgress(phase, fraction)}`. The
 * entity's planner checks every row without locking a record and returns `{counts, writeRecords}`. A dry
 * run stops there, so it equals the result; otherwise `writeRecords` stores everything in one transaction.
 */
export async function importFile(db, user, request) {
  await importMutex.acquire();
  try {
    return await runImport(db, user, request);
  } finally {
    importMutex.release();
  }
}
