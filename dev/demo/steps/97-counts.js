/** Starts a count of zone B. One of its bins agrees with the record, and another waits for approval. */
export default async function loadCounts({
  clients: {manager, operator},
  items,
}) {
  await manager.post('/count-classes/refresh');
  await manager.post('/count-programmes', {name: 'Pump parts', zone: 'B'});
  for (const [sku, variance] of [
    ['ROT-200', 0],
    ['IMP-120', 18],
  ]) {
    const {id: itemId, binId} = items[sku];
    const [{qty}] = (
      await manager.get(`/stock-balances?itemId=${itemId}&binId=${binId}`)
    ).data;
    await operator.postTransaction({
      type: 'count',
      itemId,
      binId,
      expectedQty: qty,
      countedQty: qty + variance,
    });
  }
}
