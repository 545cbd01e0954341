import {DEMO_GTINS} from '../scanSamples.js';

export default async function addSupplierGtins({clients: {manager}, items}) {
  for (const [sku, barcode] of Object.entries(DEMO_GTINS)) {
    const url = `/items/${items[sku].id}`;
    const {version, barcodes} = await manager.get(url);
    await manager.patch(url, {version, barcodes: [...barcodes, {barcode}]});
  }
}
