/**
 * Returns the `searchKinds` entry of an order collection. Users with `screenPermission` open an order on
 * `screen`, and others wherever its scanned number leads.
 */
export function createOrderSearchKind({
  screen,
  screenPermission,
  detailField,
  ...entry
}) {
  const {kind: collection} = entry;
  return {
    listTexts: order => [order.number],
    describeRecord: order => ({
      title: order.number,
      detail: order[detailField],
      status: order.status,
    }),
    getRoute(order, {state, isPermitted, getScanRoute}) {
      const replicaOrder = state.get(collection, order.id);
      return isPermitted(screenPermission)
        ? [screen, {id: order.id}]
        : getScanRoute({
            kind: 'document',
            collection,
            record: replicaOrder ?? order,
            isRemote: !replicaOrder,
          });
    },
    ...entry,
  };
}
