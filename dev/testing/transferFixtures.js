/** Adds a second warehouse with an operator to `backend`, and returns functions for transfers to it. */
export async function createTransferFixtures(backend) {
  const {manager, fixtures} = backend;
  const depot = await fixtures.createWarehouse({name: 'Depot'});
  return {
    depot,
    depotBin: await fixtures.createBin({warehouseId: depot.id, code: 'D-1'}),
    receiver: await backend.signIn('operator', {
      email: 'depot@aisleworks.test',
      warehouseId: depot.id,
    }),

    /** `quantities` is `[[item, qtyOrdered]]`. */
    createTransfer: quantities =>
      manager.post('/transfer-orders', {
        toWarehouseId: depot.id,
        lines: quantities.map(([item, qtyOrdered]) => ({
          itemId: item.id,
          qtyOrdered,
        })),
      }),

    getTransfer: ({id}) => manager.get(`/transfer-orders/${id}`),

    /** Returns the item's quantities `[at the source, in transit, at the depot]`. */
    async locateItem({id}) {
      const [source, destination] = (
        await manager.get(`/items/${id}/warehouses`)
      ).data;
      return [source.onHand, destination.inTransitQty, destination.onHand];
    },
  };
}
