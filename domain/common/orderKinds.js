import {kebabCase, mapValues, snakeCase} from 'es-toolkit';

function defineOrderKind(refType, label, numberPrefix) {
  const collection = `${refType}s`;
  return {
    refType,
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
  purchaseOrder: defineOrderKind('purchaseOrder', 'purchase order', 'PO'),
  salesOrder: defineOrderKind('salesOrder', 'sales order', 'SO'),
  workOrder: defineOrderKind('workOrder', 'work order', 'WO'),
  transferOrder: defineOrderKind('transferOrder', 'transfer order', 'TO'),
  warrantyClaim: defineOrderKind('warrantyClaim', 'warranty claim', 'WC'),
};

export const ORDER_COLLECTIONS = mapValues(
  ORDER_KINDS,
  kind => kind.collection,
);
