import {stat} from 'node:fs/promises';
import {
  CSV_MEDIA_TYPE,
  XLSX_MEDIA_TYPE,
} from '@aisleworks/domain/features/exchange/importOptions.js';
import {createLimiter} from '../../../createLimiter.js';
import {createWorkerRunner} from '../../../workers/createWorkerRunner.js';
import {runImport} from './runImport.js';

/** A workbook is compressed to about an eighth. */
const MAX_SMALL_FILE_BYTES = {
  [CSV_MEDIA_TYPE]: 4 * 1024 * 1024,
  [XLSX_MEDIA_TYPE]: 512 * 1024,
};

// One import at a time bounds a process's memory and connections.
const runWithImportLock = createLimiter({concurrency: 1});

/** Each file gets a new thread, which returns all its memory when it exits. */
function runInNewWorker(task, signal) {
  return createWorkerRunner(new URL('./worker.js', import.meta.url), {
    idleTimeout: 0,
    resourceLimits: {
      maxYoungGenerationSizeMb: 12,
      maxOldGenerationSizeMb: 1024,
    },
  })(task, {signal});
}

/**
 * Calls `runImport` after the earlier imports. A large file gets a worker thread, whose start-up time is then negligible.
 * `disconnectSignal` drops an import that has not started, and stops a dry run.
 */
export async function importFile(
  {db, config},
  user,
  request,
  disconnectSignal,
) {
  const {size} = await stat(request.path);
  const signal = request.options.dryRun ? disconnectSignal : undefined;
  return runWithImportLock(
    () =>
      size > MAX_SMALL_FILE_BYTES[request.mediaType]
        ? runInNewWorker(
            {databaseUrl: config.DATABASE_URL, user, request},
            signal,
          )
        : runImport(db, user, {...request, signal}),
    {signal: disconnectSignal},
  );
}
