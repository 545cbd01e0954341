import {foldCase} from '@aisleworks/domain/common/codes.js';
import {decimalField} from '@aisleworks/domain/common/fields.js';
import {indexRecords} from '@aisleworks/domain/common/indexRecords.js';
import {MESSAGES} from '@aisleworks/domain/features/exchange/messages.js';
import {
  assertTotalCostInRange,
  PURCHASE_ORDER_ACTIONS,
  purchaseOrderInputSchema,
  purchaseOrderLineSchema,
  updateReceiptStatus,
} from '@aisleworks/domain/features/purchasing/purchaseOrders.js';
import {
  SALES_ORDER_ACTIONS,
  salesOrderInputSchema,
  salesOrderLineSchema,
  salesOrderRecord,
} from '@aisleworks/domain/features/sales/salesOrders.js';
import {assertTotalInRange} from '@aisleworks/domain/features/sales/totals.js';
import {keyBy} from 'es-toolkit';
import {
  customerRepository,
  supplierRepository,
} from '../../../partners/repository.js';
import {purchaseOrderRepository} from '../../../purchasing/repository.js';
import {
  createPurchaseError,
  findReceivedOrderIds,
  getPurchaseLineDefaults,
} from '../../../purchasing/service.js';
import {salesOrderRepository} from '../../../sales/orders/repository.js';
import {getSalesLineDefaults} from '../../../sales/orders/service.js';
import {groupRows, listValues} from '../batches.js';
import {hasChanges, mergeAddress, pickChanges} from '../changes.js';
import {
  buildLines,
  mergeDocumentRow,
  planWithNewCustomers,
  removeSkippedRows,
  skipDeletedItems,
} from '../documents.js';
import {loadPartnerResolver} from '../partnerReferences.js';
import {planRecords} from '../planRecords.js';
import {loadItemResolver} from '../references.js';

const FINISHED_STATUS =
  /^(received|closed|shipped|fulfilled|completed?|cancell?ed)$/i;

const PURCHASE_ORDERS = {
  repository: purchaseOrderRepository,
  partnerRepository: supplierRepository,
  editableStatuses: PURCHASE_ORDER_ACTIONS.edit,
  headerSchema: purchaseOrderInputSchema.omit({supplierId: true, lines: true}),
  lineColumns: ['sku', 'qtyOrdered', 'qtyReceived', 'dueDate', 'unitCost'],
  // qtyReceived only starts a new order; afterwards receipts alone change it.
  lineSchema: purchaseOrderLineSchema
    .omit({itemId: true})
    .extend({qtyReceived: decimalField.nullish()})
    .transform(({qtyReceived, ...line}) => line),
  getLineDefaults: (row, item, before) => ({
    ...getPurchaseLineDefaults(row, item),
    ...(!before && row.qtyReceived && {qtyReceived: row.qtyReceived}),
  }),
  assertLines: assertTotalCostInRange,
  buildInput: row => row,

  async checkRevisions({db, report}, revisions) {
    const affectedRevisions = revisions.filter(
      ({before, changes}) => before && changes.supplierId,
    );
    const revisionsById = keyBy(affectedRevisions, ({before}) => before.id);
    for (const id of await findReceivedOrderIds(
      db,
      Object.keys(revisionsById),
    )) {
      const {row, before} = revisionsById[id];
      const {message} = createPurchaseError('SUPPLIER_LOCKED', before);
      report.addError(row, 'supplier', message);
    }
  },

  buildOrder(values, row) {
    const order = updateReceiptStatus(values);
    const isDraft =
      order.status === 'open' && row.status?.toLowerCase() === 'draft';
    return isDraft ? {...order, status: 'draft'} : order;
  },
};

const SALES_ORDERS = {
  repository: salesOrderRepository,
  partnerRepository: customerRepository,
  uniqueField: 'externalId',
  editableStatuses: SALES_ORDER_ACTIONS.edit,
  headerSchema: salesOrderInputSchema.omit({customerId: true, lines: true}),
  lineColumns: ['sku', 'qtyOrdered', 'unitPrice', 'lineStatus'],
  lineSchema: salesOrderLineSchema.omit({itemId: true}),
  getLineDefaults: getSalesLineDefaults,
  assertLines: assertTotalInRange,
  buildInput: (row, before) => ({
    ...row,
    externalId: row.externalId ?? undefined,
    discountPct: row.discountPct ?? undefined,
    shipTo: mergeAddress(before?.shipTo, row),
  }),
  getPartnerValues: (row, customer) => ({
    shipTo: mergeAddress(null, row) ?? customer.address ?? null,
  }),
  buildOrder: values => ({...salesOrderRecord.defaults, ...values}),
};

const getNumberKey = ({number}) => foldCase(number ?? '');

function planOrder(orderRows, before, {user, report}, definition) {
  const {partnerRepository, resolveItem, resolvePartner} = definition;
  const group = skipDeletedItems(
    report,
    removeSkippedRows(report, orderRows, resolveItem),
    resolveItem,
    before?.lines,
  );
  if (group.length === 0) {
    return null;
  }
  const row = mergeDocumentRow(report, group, definition.lineColumns);
  if (
    FINISHED_STATUS.test(row.status) &&
    !FINISHED_STATUS.test(before?.status)
  ) {
    const reason = before
      ? MESSAGES.statusDiffers(before.number, before.status)
      : MESSAGES.finishedOrder(row.status);
    group.forEach(line => report.skipRow(line, reason));
    return null;
  }
  if (before && before.warehouseId !== user.warehouseId) {
    report.addError(row, 'number', MESSAGES.otherWarehouse(before.number));
  }
  const partner = resolvePartner(row, before);
  const header = report.parseInput(
    row,
    definition.headerSchema,
    definition.buildInput(row, before),
  );
  const lines = buildLines(report, group, {
    ...definition,
    storedLines: before?.lines,
    getDefaults: (line, item) => definition.getLineDefaults(line, item, before),
  });
  if (!group.every(line => report.isAccepted(line))) {
    return null;
  }
  const partnerField = `${partnerRepository.label}Id`;
  const values = {
    ...header,
    ...(partner.id !== before?.[partnerField] &&
      definition.getPartnerValues?.(row, partner)),
    number: before?.number ?? header.number,
    warehouseId: user.warehouseId,
    [partnerField]: partner.id,
    [`${partnerRepository.label}Name`]: partner.name,
    lines,
  };
  if (!before) {
    return {
      row,
      values: definition.buildOrder(pickChanges(undefined, values), row),
    };
  }
  if (
    !definition.editableStatuses.includes(before.status) &&
    hasChanges(before, values)
  ) {
    const message = MESSAGES.notEditable(before.number, before.status);
    group.forEach(line => report.addConflict(line, 'number', message));
  }
  return {row, before, values};
}

function createOrderPlanner(definition) {
  const {repository, partnerRepository, uniqueField} = definition;
  return (rows, context) =>
    planWithNewCustomers(context, async newCustomersByKey =>
      planRecords(await groupRows(rows, getNumberKey), context, {
        repository,
        uniqueField,
        checkRevisions: revisions =>
          definition.checkRevisions?.(context, revisions),
        async prepareBatch(groups) {
          const batch = groups.flat();
          const ordersByKey = indexRecords(
            await repository.findByColumn(
              context.db,
              'number',
              listValues(batch, 'number'),
            ),
            getNumberKey,
          );
          const batchDefinition = {
            ...definition,
            resolveItem: await loadItemResolver(context, batch),
            resolvePartner: await loadPartnerResolver(
              context,
              partnerRepository,
              batch,
              newCustomersByKey,
            ),
          };
          return group =>
            planOrder(
              group,
              ordersByKey.get(getNumberKey(group[0]))?.[0],
              context,
              batchDefinition,
            );
        },
      }),
    );
}

export const planPurchaseOrders = createOrderPlanner(PURCHASE_ORDERS);
export const planSalesOrders = createOrderPlanner(SALES_ORDERS);
