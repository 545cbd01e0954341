import {keyBy} from 'es-toolkit';
import {multiplyDecimals} from '../../common/decimal.js';
import {getRequiredQty} from './boms.js';

/**
 * Flattens the nodes of a BOM tree to its visible rows, root first. `qty` and `totalCost` are for one
 * unit of the root; `totalCost` is undefined when the nodes carry no costs.
 */
export function listTreeRows({itemId, nodes}, expandedKeys) {
  const nodesById = keyBy(nodes, node => node.itemId);

  function expandRow(row) {
    const {node, key, depth, qty} = row;
    const lines = depth === 0 || expandedKeys.includes(key) ? node.lines : [];
    return [
      {
        ...row,
        totalCost: node.unitCost && multiplyDecimals(node.unitCost, qty),
      },
      ...lines.flatMap(({componentItemId, qtyPer}) =>
        expandRow({
          node: nodesById[componentItemId],
          key: `${key}/${componentItemId}`,
          depth: depth + 1,
          parentSku: node.sku,
          qtyPer,
          qty: getRequiredQty(qtyPer, qty),
        }),
      ),
    ];
  }

  return expandRow({node: nodesById[itemId], key: '', depth: 0, qty: 1});
}
