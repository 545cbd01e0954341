import {defineErrors} from '@aisleworks/domain/common/errors.js';
import {queryInChunks} from '../database/bulk.js';
import {lockCounter} from '../database/counters.js';
import {runSql} from '../database/runSql.js';

const createBarcodeError = defineErrors({
  DUPLICATE_BARCODE: [
    409,
    'Barcode {{barcode}} already belongs to {{ownerName}}.',
  ],
});

function listClaims(record) {
  const createClaim = (barcode, field) => ({
    record,
    barcode,
    field,
    ownerId: record.id,
    ownerName: record.sku ?? record.code,
    warehouseId: record.warehouseId,
  });
  return [
    createClaim(record.barcode, 'barcode'),
    ...(record.barcodes ?? []).map(({barcode}, index) =>
      createClaim(barcode, `barcodes.${index}.barcode`),
    ),
  ];
}

function loadStoredClaims(db, barcodes) {
  return queryInChunks(barcodes, part =>
    runSql(
      db,
      `SELECT barcode, id AS ownerId, sku AS ownerName, NULL AS warehouseId FROM items WHERE barcode IN (?)
       UNION ALL SELECT extra.barcode, id, sku, NULL FROM item_barcodes AS extra JOIN items ON id = itemId
         WHERE extra.barcode IN (?)
       UNION ALL SELECT barcode, id, code, warehouseId FROM bins WHERE barcode IN (?)`,
      [part, part, part],
    ),
  );
}

/** Keeps others from storing a barcode until `trx` ends, because no unique key spans the three tables. */
export async function lockBarcodes(trx) {
  await lockCounter(trx, 'barcodes');
}

/**
 * Returns `[{record, error}]` for the items and bins in `records` whose barcodes are taken. Only
 * bins of different warehouses may share a barcode. A writer calls `lockBarcodes` first.
 */
export async function findBarcodeConflicts(db, records) {
  const newClaims = records.flatMap(listClaims);
  const replacedIds = new Set(records.map(record => record.id));
  const storedClaims = await loadStoredClaims(
    db,
    new Set(newClaims.map(claim => claim.barcode)),
  );
  const claimsByBarcode = new Map();
  const conflicts = [];
  for (const claim of [
    ...storedClaims.filter(({ownerId}) => !replacedIds.has(ownerId)),
    ...newClaims,
  ]) {
    const {record, barcode, field, warehouseId} = claim;
    const earlierClaims = claimsByBarcode.get(barcode) ?? [];
    const owner = earlierClaims.find(
      other =>
        !other.warehouseId || !warehouseId || other.warehouseId === warehouseId,
    );
    if (owner && record) {
      conflicts.push({
        record,
        error: createBarcodeError('DUPLICATE_BARCODE', {
          field,
          barcode,
          ownerName: owner.ownerName,
        }),
      });
    } else {
      claimsByBarcode.set(barcode, [...earlierClaims, claim]);
    }
  }
  return conflicts;
}

export async function assertBarcodesAvailable(trx, records) {
  await lockBarcodes(trx);
  const [conflict] = await findBarcodeConflicts(trx, records);
  if (conflict) {
    throw conflict.error;
  }
}
