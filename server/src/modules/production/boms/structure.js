import {rollUpCosts} from '@aisleworks/domain/features/production/bomGraph.js';
import {getAverageCost} from '@aisleworks/domain/ledger/valuation.js';
import {keyBy, pick} from 'es-toolkit';
import {fetchPage} from '../../../records/paging.js';
import {applySearch} from '../../../records/search.js';
import {itemRepository} from '../../items/repository.js';
import {findValuations} from '../../ledger/queries/balances.js';
import {selectReleasedLines} from './repository.js';
import {loadAcyclicGraph} from './service.js';

/**
 * Returns every item at any level of `bom` once, with its lines and rolled-up `unitCost`. Nested
 * nodes would grow exponentially when sub-assemblies are shared.
 */
export async function listTreeNodes(db, bom) {
  const {graph, sortedIds} = await loadAcyclicGraph(db, [bom]);
  const items = await itemRepository.findByIds(db, sortedIds);
  const itemsById = keyBy(items, item => item.id);
  const valuationsById = keyBy(
    await findValuations(db, sortedIds),
    ({id}) => id,
  );
  const costsById = rollUpCosts(graph, sortedIds, id =>
    getAverageCost(valuationsById[id] ?? {qty: 0}, itemsById[id]),
  );
  return items.map(({id, sku, name, uom}) => ({
    itemId: id,
    sku,
    itemName: name,
    uom,
    unitCost: costsById.get(id),
    lines: (graph.get(id) ?? []).map(line =>
      pick(line, ['componentItemId', 'qtyPer']),
    ),
  }));
}

/** Returns a page of the items whose released revision has `componentItemId` as a line. */
export function listParentItems(db, componentItemId, pageQuery) {
  const query = selectReleasedLines(db)
    .join('items', 'items.id', 'itemId')
    .select('bomRevisionId', 'revision', 'sku', {itemName: 'name'})
    .where({componentItemId, deleted: false});
  applySearch(query, ['sku', 'name'], pageQuery.search);
  return fetchPage(query, {columns: ['skuKey']}, pageQuery);
}
