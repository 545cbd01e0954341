/** Returns an item as the replica holds it, for tests without a database. */
export function buildReplicaItem(barcode, overrides) {
  return {
    id: crypto.randomUUID(),
    sku: `SKU-${barcode}`,
    name: `Part ${barcode}`,
    barcode,
    barcodes: [],
    rfidEpc: null,
    uom: 'EA',
    tracking: 'none',
    deleted: false,
    ...overrides,
  };
}
