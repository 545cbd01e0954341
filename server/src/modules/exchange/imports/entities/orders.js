import {addFields} from '@aisleworks/domain/common/addFields.js';
import {foldCase} from '@aisleworks/domain/common/codes.js';
import {sumDecimals} from '@aisleworks/domain/common/decimal.js';
import {indexRecords} from '@aisleworks/domain/common/indexRecords.js';
import {MESSAGES} from '@aisleworks/domain/features/exchange/messages.js';
import {getDiscountConvention} from '@aisleworks/domain/features/exchange/orderDiscounts.js';
import {
  getShippedSkipReason,
  getStatusSkipReason,
} from '@aisleworks/domain/features/exchange/orderRows.js';
import {
  assertTotalInRange,
  calculateTotals,
} from '@aisleworks/domain/features/sales/totals.js';
import {isNil, partial, pick} from 'es-toolkit';
import {groupRows, listValues} from '../batches.js';
import {hasChanges, pickChanges} from '../changes.js';
import {
  buildLines,
  mergeDocumentRow,
  planWithNewCustomers,
  removeSkippedRows,
  skipDeletedItems,
} from '../documents.js';
import {MAX_LISTED_COUNT} from '../ImportReport.js';
import {loadPartnerResolver} from '../partnerReferences.js';
import {planRecords} from '../planRecords.js';
import {createItemResolver, findRowItems} from '../references.js';
import {applyDiscounts, summarizeOrder} from './orderAmounts.js';
import {PURCHASE_ORDERS, SALES_ORDERS} from './orderDefinitions.js';

export const getNumberKey = ({number}) => foldCase(number ?? '');

/** A refund may have removed a line, so it is raised before the order can be picked. */
function getRefundSkipReason(row, before, {report, options}) {
  if (!row.refundedAmount) {
    return null;
  }
  const message = MESSAGES.refundedOrder(row.number, row.refundedAmount);
  const isImported = options.refundedOrders === 'import';
  report.questions.add('refundedOrders');
  if (before || isImported) {
    report.addWarning(row, message);
  }
  return isImported ? null : message;
}

/** Beside a pack's name, the quantity column could be meant as packs or as units. */
function checkPackCounts(report, rows) {
  rows
    .filter(row => row.packName && isNil(row.packCount))
    .forEach(row =>
      report.addError(row, 'packName', MESSAGES.packCountRequired),
    );
}

function planOrder(orderRows, before, context, definition) {
  const {user, report, format} = context;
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
  const row = mergeDocumentRow(report, group, [
    ...definition.lineColumns,
    ...(format?.lineColumns ?? []),
    'discountPct',
    'discountPctUnit',
    'fileTotal',
    'qtyShipped',
    'uom',
  ]);
  const skipReason =
    getStatusSkipReason(row, {before, hasDrafts: definition.hasDrafts}) ??
    getShippedSkipReason(group) ??
    getRefundSkipReason(row, before, context);
  if (skipReason) {
    group.forEach(line => report.skipRow(line, skipReason));
    return null;
  }
  checkPackCounts(report, group);
  const partner = resolvePartner(row, before);
  const pricing = definition.getPricing(partner);
  const resolveLine = (line, item, storedLine) =>
    pricing.resolveLine(line, {
      item,
      storedLine,
      fieldNames: definition.fieldNames,
      keepsPrice: true,
    });
  const {discountPct, netRows} = applyDiscounts(report, group, {
    ...definition,
    resolveLine,
  });
  row.discountPct = discountPct;
  if (before && before.warehouseId !== user.warehouseId) {
    report.addError(row, 'number', MESSAGES.otherWarehouse(before.number));
  }

  const header = report.parseInput(
    row,
    definition.headerSchema,
    definition.buildInput(row, before),
  );
  const lines = buildLines(report, netRows, {
    ...definition,
    storedLines: before?.lines,
    getDefaults: line => definition.getLineDefaults(line, before),
    resolveLine,
    assertLines: assertTotalInRange,
  });
  if (!group.every(line => report.isAccepted(line))) {
    return null;
  }
  const partnerField = `${partnerRepository.label}Id`;
  const values = addFields(header, {
    ...(partner.id !== before?.[partnerField] &&
      definition.getPartnerValues?.(row, partner)),
    number: before?.number ?? header.number,
    warehouseId: user.warehouseId,
    [partnerField]: partner.id,
    [`${partnerRepository.label}Name`]: partner.name,
    lines,
  });
  if (partner.id !== before?.[partnerField] || hasChanges(before, {lines})) {
    Object.assign(values, pricing.applyTaxes?.({lines}));
  }
  const order = {...before, ...pickChanges(undefined, values)};
  definition.summaries.push(
    summarizeOrder(report, row, orderRows, {
      number: order.number,
      partnerName: partner.name,
      lineCount: lines.length,
      totals: calculateTotals(order),
    }),
  );
  for (const line of group) {
    report.reviseSample(line, {
      discountPct: order.discountPct,
      [partnerRepository.label]: partner.name,
    });
  }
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

async function prepareOrders(groups, context, definition) {
  const {repository, partnerRepository, newCustomersByKey} = definition;
  const batch = groups.flat();
  const ordersByKey = indexRecords(
    await repository.findByColumn(
      context.db,
      'number',
      listValues(batch, 'number'),
    ),
    getNumberKey,
  );
  const items = await findRowItems(context.db, batch);
  const batchDefinition = {
    ...definition,
    resolveItem: createItemResolver(context.report, items),
    getPricing: await definition.loadPricing(
      context.db,
      items.map(item => item.id),
      [...ordersByKey.values()].flat(),
    ),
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
}

async function planOrders(definition, rows, context) {
  const {report, options} = context;
  const groups = await groupRows(rows, getNumberKey);
  const summaries = [];
  const discountConvention = getDiscountConvention(groups, {
    ...options,
    header: report.layout.mapping.discountPct,
  });
  const plan = await planWithNewCustomers(context, newCustomersByKey =>
    planRecords(groups, context, {
      ...pick(definition, ['repository', 'uniqueField']),
      checkRevisions: revisions =>
        definition.checkRevisions?.(context, revisions),
      prepareBatch: batch =>
        prepareOrders(batch, context, {
          ...definition,
          discountConvention,
          newCustomersByKey,
          summaries,
        }),
    }),
  );
  const orders = summaries.filter(({row}) =>
    report.isAccepted({rowNumber: row}),
  );
  return {
    ...plan,
    totals: {
      orders: orders.slice(0, MAX_LISTED_COUNT),
      orderTotal: sumDecimals(orders, order => order.total),
    },
  };
}

export const planPurchaseOrders = partial(planOrders, PURCHASE_ORDERS);
export const planSalesOrders = partial(planOrders, SALES_ORDERS);
