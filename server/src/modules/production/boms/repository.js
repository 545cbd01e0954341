import {indexRecords} from '@aisleworks/domain/common/indexRecords.js';
import {
  BOM_STATUSES,
  bomRecord,
} from '@aisleworks/domain/features/production/boms.js';
import {queryInChunks} from '../../../database/bulk.js';
import Repository from '../../../records/Repository.js';
import {createEnumSort} from '../../../records/sorting.js';

export const bomRepository = new Repository(bomRecord, {
  children: {
    lines: {
      table: 'bom_lines',
      parentColumn: 'bomRevisionId',
      historyLabel: 'sku',
    },
  },
  searchColumns: ['sku', 'itemName'],
  sorts: {
    sku: {},
    itemName: {},
    revision: {},
    status: createEnumSort('status', BOM_STATUSES),
    releasedAt: {isNullable: true},
    createdAt: {},
  },
});

/** Returns a Map from each of `itemIds` that has a released revision to that revision. */
export async function findReleasedBoms(db, itemIds) {
  const boms = await queryInChunks(new Set(itemIds), ids =>
    bomRepository.findWhere(db, query =>
      query.where({status: 'released'}).whereIn('itemId', ids),
    ),
  );
  return new Map(boms.map(bom => [bom.itemId, bom]));
}

export function selectReleasedLines(db) {
  return db('bom_revisions')
    .join('bom_lines', 'bomRevisionId', 'bom_revisions.id')
    .where('bom_revisions.status', 'released')
    .select('itemId', 'componentItemId', 'qtyPer');
}

/**
 * Adds to `graph` (domain/features/production/bomGraph.js) the lines of `lineQuery` below `rootIds`, with
 * one query per level. Returns `{graph, itemIds}`, where `itemIds` is the Set of all items reached.
 */
export async function loadReachableGraph(
  lineQuery,
  rootIds,
  graph = new Map(),
) {
  const itemIds = new Set(graph.keys());
  let levelIds = rootIds;
  while (levelIds.length > 0) {
    const newIds = new Set(levelIds.filter(id => !itemIds.has(id)));
    newIds.forEach(id => itemIds.add(id));
    const lines = await queryInChunks(newIds, ids =>
      lineQuery.clone().whereIn('itemId', ids).orderBy('position'),
    );
    for (const [id, bomLines] of indexRecords(lines, line => line.itemId)) {
      graph.set(id, bomLines);
    }
    levelIds = lines.map(line => line.componentItemId);
  }
  return {graph, itemIds};
}

/** Returns the graph of `boms` and of the released revisions below them. */
export async function loadGraphBelow(db, boms) {
  const {graph} = await loadReachableGraph(
    selectReleasedLines(db),
    boms.flatMap(bom => bom.lines).map(line => line.componentItemId),
    new Map(boms.map(bom => [bom.itemId, bom.lines])),
  );
  return graph;
}

/** Returns a Map from item id to its highest revision number. */
export async function findLatestRevisionNumbers(db, itemIds) {
  const rows = await queryInChunks(itemIds, ids =>
    db('bom_revisions')
      .select('itemId')
      .max({revision: 'revision'})
      .whereIn('itemId', ids)
      .groupBy('itemId'),
  );
  return new Map(rows.map(row => [row.itemId, row.revision]));
}
