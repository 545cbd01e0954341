/** Returns the route of the item's page, narrowed to the lot or serial when there is one. */
export function getStockRoute({itemId, lotOrSerial}) {
  return ['Item', {id: itemId, ...(lotOrSerial && {lotOrSerial})}];
}

export function getItemRoute({itemId}) {
  return ['Item', {id: itemId}];
}
