import {mapValues} from 'es-toolkit';
import {queryInChunks} from '../../database/bulk.js';
import Repository from '../../records/Repository.js';
import {LINE_ITEM_LOOKUPS} from '../../records/rows.js';

export const bomRepository = new Repository({
  collection: 'bomRevisions',
  table: 'bom_revisions',
  label: 'BOM revision',
  columns: ['itemId', 'revision', 'status', 'releasedAt', 'note'],
  columnTypes: {releasedAt: 'timestamp'},
  lookups: LINE_ITEM_LOOKUPS,
  children: {
    lines: {
      table: 'bom_lines',
      parentColumn: 'bomRevisionId',
      columns: ['id', 'componentItemId', 'qtyPer'],
      lookups: mapValues(LINE_ITEM_LOOKUPS, lookup =>
        lookup.with(0, 'componentItemId'),
      ),
      historyLabel: 'sku',
    },
  },
  searchColumns: ['sku', 'itemName'],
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

function addLines(graph, lines) {
  for (const line of lines) {
    if (!graph.has(line.itemId)) {
      graph.set(line.itemId, []);
    }
    graph.get(line.itemId).push(line);
  }
  return graph;
}

/** Returns the graph (domain/production/bomGraph.js) of all released revisions. */
export async function loadReleasedGraph(db) {
  return addLines(new Map(), await selectReleasedLines(db));
}

/** Returns the graph of `boms` and of the released revisions below them, with one query per level. */
export async function loadGraphBelow(db, boms) {
  const graph = new Map(boms.map(bom => [bom.itemId, bom.lines]));
  const visitedIds = new Set(graph.keys());
  let lines = boms.flatMap(bom => bom.lines);
  while (lines.length > 0) {
    const itemIds = new Set(
      lines.map(line => line.componentItemId).filter(id => !visitedIds.has(id)),
    );
    itemIds.forEach(id => visitedIds.add(id));
    lines = await queryInChunks(itemIds, ids =>
      selectReleasedLines(db).whereIn('itemId', ids).orderBy('position'),
    );
    addLines(graph, lines);
  }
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
