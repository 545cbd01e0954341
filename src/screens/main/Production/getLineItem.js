/** Returns the item of an order or component, which a server response can name before it syncs. */
export function getLineItem(state, {itemId, sku, itemName, uom}) {
  return state.get('items', itemId) ?? {id: itemId, sku, name: itemName, uom};
}
