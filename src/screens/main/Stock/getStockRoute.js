/** Returns the route of the item's page, narrowed to the lot or serial when there is one. */
export default function getStockRoute({itemId, lotOrSerial}) {
  return ['Item', {id: itemId, ...(lotOrSerial && {lotOrSerial})}];
}
