import {assertStatus} from '@aisleworks/domain/common/errors.js';
import {
  countProgrammeRecord,
  getProgrammeProgress,
} from '@aisleworks/domain/features/counts/countProgrammes.js';
import {createCountError} from '@aisleworks/domain/features/counts/errors.js';
import {loadReference} from '../../records/references.js';
import {createRecord, updateRecord} from '../../records/saveRecords.js';
import {fetchWithLastCount} from '../ledger/queries/binCounts.js';
import {warehouseRepository} from '../warehouses/repository.js';
import {countProgrammeRepository} from './repository.js';

function listCountedBins(db, warehouseId) {
  return fetchWithLastCount(
    db,
    db('bins').select('code', 'kind', 'deleted').where({warehouseId}),
  );
}

async function assertZoneHasBins(trx, {warehouseId, zone}) {
  await loadReference(trx, warehouseRepository, warehouseId, 'warehouseId');
  if (
    getProgrammeProgress({zone}, await listCountedBins(trx, warehouseId))
      .binCount === 0
  ) {
    throw createCountError('EMPTY_ZONE', {field: 'zone', zone});
  }
}

export async function startProgramme(trx, user, input) {
  await assertZoneHasBins(trx, input);
  return createRecord(trx, user, countProgrammeRepository, {
    ...countProgrammeRecord.defaults,
    ...input,
    startedAt: new Date().toISOString(),
  });
}

export async function updateProgramme(trx, user, programme, changes) {
  assertStatus({...programme, number: programme.name}, ['open']);
  await assertZoneHasBins(trx, {...programme, ...changes});
  return updateRecord(trx, user, countProgrammeRepository, programme, changes);
}

/** Takes the uncounted bins off the due list, and fixes the programme's progress. */
export async function closeProgramme(trx, user, programme) {
  if (programme.status === 'open') {
    await updateRecord(trx, user, countProgrammeRepository, programme, {
      status: 'closed',
      ...getProgrammeProgress(
        programme,
        await listCountedBins(trx, programme.warehouseId),
      ),
    });
  }
}

/** Adds the current progress to the open ones of one warehouse's `programmes`. */
export async function presentProgrammes(db, user, programmes) {
  const isOpen = ({status}) => status === 'open';
  const bins = programmes.some(isOpen)
    ? await listCountedBins(db, programmes[0].warehouseId)
    : [];
  return programmes.map(programme => ({
    ...programme,
    ...(isOpen(programme) && getProgrammeProgress(programme, bins)),
  }));
}
