import {defineErrors} from '@aisleworks/domain/common/errors.js';
import {queryInChunks} from '../database/bulk.js';
import {lockCounter} from '../database/counters.js';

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

function loadStoredClaims(trx, barcodes) {
  return queryInChunks(barcodes, async part => {
    const [rows] = await trx.raw(
      `SELECT barcode, id AS ownerId, sku AS ownerName, NULL AS warehouseId FROM items WHERE barcode IN (:part)
       UNION ALL SELECT extra.barcode, id, sku, NULL FROM item_barcodes AS extra JOIN items ON id = itemId
         WHERE extra.barcode IN (:part)
       UNION ALL SELECT barcode, id, code, warehouseId FROM bins WHERE barcode IN (:part)`,
      {part},
    );
    return rows;
  });
}

/**
 * Returns `[{record, error}]` for the items and bins in `records` whose barcodes are taken. Only
 * bins of different warehouses may share a barcode. The lock is held until `trx` ends, because no
 * unique key spans the three tables.
 */
export async function findBarcodeConflicts(trx, records) {
  await lockCounter(trx, 'barcodes');
  const newClaims = records.flatMap(listClaims);
  const replacedIds = new Set(records.map(record => record.id));
  const storedClaims = await loadStoredClaims(
    trx,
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
  const [conflict] = await findBarcodeConflicts(trx, records);
  if (conflict) {
    throw conflict.error;
  }
}
