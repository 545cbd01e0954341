import {foldCase} from '../../common/codes.js';
import {defineRecord} from '../../common/defineRecord.js';
import {
  createTextField,
  idField,
  makeOptional,
  nameField,
} from '../../common/fields.js';
import {MANUAL_BIN_KINDS} from '../../ledger/bins.js';

export const COUNT_PROGRAMME_STATUSES = ['open', 'closed'];

/** A request to count every bin of a zone, or of the warehouse, once after `startedAt`. */
export const countProgrammeRecord = defineRecord({
  collection: 'countProgrammes',
  label: 'count programme',
  isWarehouseScoped: true,
  replicaPermission: 'moveStock',
  fields: {
    warehouseId: {schema: idField.optional(), replica: false},
    name: {schema: nameField, replica: true},
    zone: {schema: makeOptional(createTextField(64)), replica: true},
    status: {defaultValue: 'open', replica: true},
    startedAt: {type: 'timestamp', replica: true},
    // Stored when it is closed, and calculated until then.
    binCount: {replica: false},
    countedBinCount: {replica: false},
  },
});

export const countProgrammeInputSchema = countProgrammeRecord.inputSchema;

export function isCountableBin(bin) {
  return MANUAL_BIN_KINDS.includes(bin?.kind) && !bin.deleted;
}

/** A zone is a prefix of bin codes that splits no word or number: A-1 has A-1-2, but not A-10. */
export function isInZone({code}, zone) {
  if (!zone) {
    return true;
  }
  const [foldedCode, prefix] = [code, zone].map(foldCase);
  return (
    foldedCode.startsWith(prefix) &&
    !/^(\d\d|[A-Z]{2})/.test(foldedCode.slice(prefix.length - 1))
  );
}

/** Returns `{binCount, countedBinCount}`, given the warehouse's bins with their `countedAt`. */
export function getProgrammeProgress({zone, startedAt}, bins) {
  const zoneBins = bins.filter(
    bin => isCountableBin(bin) && isInZone(bin, zone),
  );
  return {
    binCount: zoneBins.length,
    countedBinCount: zoneBins.filter(bin => bin.countedAt >= startedAt).length,
  };
}
