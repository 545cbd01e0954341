// SKU, bulk bin, quantity moved there, minimum, maximum, pallet
const PICK_FACES = [
  ['WSH-M8', 'D-03-1', 1200, 300, 800, 'PL-7K3M9QXB2'],
  ['CLP-040', 'D-06-1', 100, 90, 150],
];

export default async function loadReplenishment(demo) {
  const {manager} = demo.clients;
  await manager.post('/bins/range', {
    firstCode: 'D-01-1',
    lastCode: 'D-10-1',
    usage: 'bulk',
  });
  for (const [sku, bulkCode, qty, minQty, maxQty, toPalletCode] of PICK_FACES) {
    const {id: itemId, binId} = demo.items[sku];
    const [bulkBin] = (await manager.get(`/bins?code=${bulkCode}`)).data;
    await manager.postTransaction({
      type: 'transfer',
      itemId,
      fromBinId: binId,
      toBinId: bulkBin.id,
      toPalletCode,
      qty,
    });
    await manager.post('/pick-faces', {itemId, binId, minQty, maxQty});
  }
}
