/** Returns functions that create BOMs and work orders. `components` is `[[item, qtyPer]]`. */
export function createProductionFixtures(manager) {
  const draftBom = (item, components, overrides) =>
    manager.post(`/items/${item.id}/bom-revisions`, {
      lines: components.map(([{id}, qtyPer]) => ({
        componentItemId: id,
        qtyPer,
      })),
      ...overrides,
    });

  return {
    draftBom,

    async releaseBom(item, components, overrides) {
      const {id} = await draftBom(item, components, overrides);
      return manager.post(`/bom-revisions/${id}/release`);
    },

    async releaseWorkOrder(item, qtyPlanned, overrides) {
      const {id} = await manager.post('/work-orders', {
        itemId: item.id,
        qtyPlanned,
        ...overrides,
      });
      return manager.post(`/work-orders/${id}/release`);
    },
  };
}
