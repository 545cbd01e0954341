import {kebabCase, mapValues, snakeCase} from 'es-toolkit';

function defineOrderKind(collection, label, numberPrefix) {
  return {
    collection,
    label,
    numberPrefix,
    table: snakeCase(collection),
    path: `/${kebabCase(collection)}`,
    isWarehouseScoped: true,
  };
}

/** The orders that a stock transaction can refer to, by `refType` and in lock order. */
export const ORDER_KINDS = {
  purchaseOrder: defineOrderKind('purchaseOrders', 'purchase order', 'PO'),
  salesOrder: defineOrderKind('salesOrders', 'sales order', 'SO'),
  workOrder: defineOrderKind('workOrders', 'work order', 'WO'),
};

export const ORDER_COLLECTIONS = mapValues(
  ORDER_KINDS,
  kind => kind.collection,
);
