import {foldCase} from '@aisleworks/domain/common/codes.js';
import {defineErrors} from '@aisleworks/domain/common/errors.js';
import {
  buildRangeBins,
  expandBinRange,
} from '@aisleworks/domain/features/warehouses/binRange.js';
import {binRecord} from '@aisleworks/domain/features/warehouses/warehouses.js';
import {lockCounter} from '../../../database/counters.js';
import {assertBarcodesAvailable} from '../../../records/barcodes.js';
import {assertUnique} from '../../../records/references.js';
import {
  createRecord,
  deleteRecord,
  saveRecords,
  updateRecord,
} from '../../../records/saveRecords.js';
import {hasBinStock} from '../../ledger/queries/balances.js';
import {binRepository} from './repository.js';

const createBinError = defineErrors({
  SYSTEM_BIN: [
    409,
    '{{code}} is a system bin and cannot be renamed or deleted.',
  ],
  BIN_NOT_EMPTY: [409, '{{code}} still holds stock. Move it first.'],
});

/** Returns `input` with the defaults of a new bin. */
export function buildBin(input) {
  return {
    ...binRecord.defaults,
    ...input,
    barcode: input.barcode ?? input.code,
    usage: input.usage ?? binRecord.defaults.usage,
  };
}

async function assertCodesAvailable(trx, bin) {
  await assertUnique(trx, binRepository, bin, {
    field: 'code',
    label: 'Bin code',
    where: {warehouseId: bin.warehouseId, codeKey: foldCase(bin.code)},
  });
  await assertBarcodesAvailable(trx, [bin]);
}

export async function createBin(trx, user, input) {
  const bin = buildBin(input);
  await assertCodesAvailable(trx, bin);
  return createRecord(trx, user, binRepository, bin);
}

/** Creates the range's missing bins and restores its deleted ones. Repeating it changes nothing. */
export async function createBinRange(trx, user, {warehouseId, ...binRange}) {
  const {codes, error} = expandBinRange(binRange);
  if (error) {
    throw error;
  }
  await lockCounter(trx, 'binRanges');
  const storedBins = await binRepository.findWhere(trx, query =>
    query
      .where({warehouseId})
      .whereIn('codeKey', codes.map(foldCase))
      .forUpdate(),
  );
  const binsByKey = new Map(storedBins.map(bin => [foldCase(bin.code), bin]));
  const revisions = buildRangeBins(codes, binRange).flatMap(
    ({code, ...values}) => {
      const before = binsByKey.get(foldCase(code)) ?? null;
      const after = buildBin({
        warehouseId,
        code,
        ...before,
        ...values,
        deleted: false,
      });
      return !before || before.deleted ? {before, after, user} : [];
    },
  );
  await assertBarcodesAvailable(
    trx,
    revisions.map(({after}) => after),
  );
  await saveRecords(trx, binRepository, revisions);
  return {
    createdCount: revisions.length,
    unchangedCount: codes.length - revisions.length,
  };
}

export async function updateBin(trx, user, bin, changes) {
  const changedBin = buildBin({...bin, ...changes});
  if (bin.kind !== 'storage' && changedBin.code !== bin.code) {
    throw createBinError('SYSTEM_BIN', {field: 'code', code: bin.code});
  }
  await assertCodesAvailable(trx, changedBin);
  return updateRecord(trx, user, binRepository, bin, changedBin);
}

export async function deleteBin(trx, user, bin) {
  if (bin.kind !== 'storage') {
    throw createBinError('SYSTEM_BIN', {code: bin.code});
  }
  if (await hasBinStock(trx, bin.id)) {
    throw createBinError('BIN_NOT_EMPTY', {code: bin.code});
  }
  await deleteRecord(trx, user, binRepository, bin);
}
