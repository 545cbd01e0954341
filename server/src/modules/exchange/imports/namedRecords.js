import {MESSAGES} from '@aisleworks/domain/features/exchange/messages.js';
import {listValues} from './batches.js';
import {getNameKey, loadNameIndex} from './recordIndexes.js';

/**
 * For records that an external ID identifies, or else their name. Returns `loadMatcher(batchRows)`,
 * which resolves to `findRecord(row)`: the stored record of that row, if any. Records that share a
 * name are told apart by `isExactMatch(record, row)`. `getScope(recordOrRow)` is a second part of the name.
 */
export function createNameMatcher(
  rows,
  context,
  {repository, isExactMatch, getScope = () => ''},
) {
  const {db, report} = context;
  const fileExternalIds = new Set(listValues(rows, 'externalId'));
  const matchedIds = new Set();
  const claimExternalId = report.createDuplicateCheck('external ID');
  const firstRowsByName = new Map();

  function findByName(row, nameMatches) {
    const hasActiveMatch = nameMatches.some(record => !record.deleted);
    const candidates = nameMatches.filter(
      record =>
        !(record.deleted && hasActiveMatch) &&
        !matchedIds.has(record.id) &&
        getScope(record) === getScope(row) &&
        !(
          record.externalId &&
          (row.externalId || fileExternalIds.has(record.externalId))
        ),
    );
    const match =
      candidates.length > 1 && hasActiveMatch
        ? candidates.find(record => isExactMatch(record, row))
        : candidates[0];
    matchedIds.add(match?.id);
    if (row.externalId) {
      return match;
    }
    const key = `${getScope(row)}\n${getNameKey(row.name)}`;
    const firstRowNumber = firstRowsByName.get(key);
    firstRowsByName.set(key, firstRowNumber ?? row.rowNumber);
    if (!match && candidates.length > 1) {
      report.addError(
        row,
        'name',
        MESSAGES.ambiguousName(repository.label, row.name),
      );
    } else if (!match && firstRowNumber) {
      report.addConflict(
        row,
        'name',
        MESSAGES.duplicate('name', row.name, firstRowNumber),
      );
    }
    return match;
  }

  return async batchRows => {
    const identifiedRecords = await repository.findByColumn(
      db,
      'externalId',
      listValues(batchRows, 'externalId'),
    );
    const recordsByExternalId = new Map(
      identifiedRecords.map(record => [record.externalId, record]),
    );
    const findNameMatches = await loadNameIndex(
      context,
      repository,
      listValues(
        batchRows.filter(row => !recordsByExternalId.has(row.externalId)),
        'name',
      ),
      {includeDeleted: true},
    );
    return row => {
      if (row.externalId) {
        claimExternalId(row, 'externalId', row.externalId);
      }
      const record =
        recordsByExternalId.get(row.externalId) ??
        (row.name ? findByName(row, findNameMatches(row.name)) : undefined);
      if (record?.deleted) {
        report.skipRow(row, MESSAGES.deleted(record.name));
      }
      return record;
    };
  };
}
