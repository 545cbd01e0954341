import {indexRecords} from '@aisleworks/domain/common/indexRecords.js';
import {v7 as createUuid} from 'uuid';
import {queryInChunks} from '../database/bulk.js';

/**
 * Returns the input `lines` of a `repository` record, each with a unique `id`. A line keeps the id
 * that it was sent with, unless that belongs to another record's or another item's line. Any other
 * line takes the id of an unclaimed previous line of its item, or else a new one.
 */
export async function assignLineIds(
  db,
  repository,
  {lines, previousLines = [], itemField = 'itemId'},
) {
  const itemIdsByLineId = new Map(
    previousLines.map(line => [line.id, line[itemField]]),
  );
  const claimedIds = new Set(
    await queryInChunks(
      lines.map(line => line.id).filter(id => id && !itemIdsByLineId.has(id)),
      ids => db(repository.children.lines.table).whereIn('id', ids).pluck('id'),
    ),
  );
  const keptIds = lines.map(({id, [itemField]: itemId}) => {
    if (
      !id ||
      claimedIds.has(id) ||
      (itemIdsByLineId.get(id) ?? itemId) !== itemId
    ) {
      return undefined;
    }
    claimedIds.add(id);
    return id;
  });
  const unclaimedByItemId = indexRecords(
    previousLines.filter(line => !claimedIds.has(line.id)),
    line => line[itemField],
  );
  return lines.map((line, index) => ({
    ...line,
    id:
      keptIds[index] ??
      unclaimedByItemId.get(line[itemField])?.shift()?.id ??
      createUuid(),
  }));
}
