import {MESSAGES} from '@aisleworks/domain/features/exchange/messages.js';
import {
  getOpportunityAmount,
  OPPORTUNITY_DEFAULTS,
  OPPORTUNITY_STAGES,
  opportunityInputSchema,
  opportunityLineSchema,
} from '@aisleworks/domain/features/sales/opportunities.js';
import {assertTotalInRange} from '@aisleworks/domain/features/sales/totals.js';
import {customerRepository} from '../../../partners/repository.js';
import {opportunityRepository} from '../../../sales/opportunities/repository.js';
import {groupRows} from '../batches.js';
import {hasChanges, matchSpelling, pickChanges} from '../changes.js';
import {
  buildLines,
  mergeDocumentRow,
  planWithNewCustomers,
  removeSkippedRows,
  skipDeletedItems,
} from '../documents.js';
import {createNameMatcher} from '../namedRecords.js';
import {loadPartnerResolver} from '../partnerReferences.js';
import {planRecords} from '../planRecords.js';
import {getNameKey} from '../recordIndexes.js';
import {loadItemResolver} from '../references.js';

const LINE_COLUMNS = ['sku', 'qty', 'price'];
const headerSchema = opportunityInputSchema.omit({
  customerId: true,
  lines: true,
});
const LINE_DEFINITION = {
  lineSchema: opportunityLineSchema.omit({itemId: true}),
  getDefaults: (row, item) => ({price: row.price ?? item.unitPrice}),
  assertLines: assertTotalInRange,
};

const getCustomerKey = source =>
  getNameKey(source.customerName ?? source.customer ?? '');

export function getOpportunityKey(row) {
  return (
    row.externalId ??
    [row.groupKey, getNameKey(row.name ?? ''), getCustomerKey(row)].join('\n')
  );
}

function planOpportunity(
  rows,
  {user, report},
  {findOpportunity, resolveCustomer, resolveItem},
) {
  const mergedRow = mergeDocumentRow(report, rows, LINE_COLUMNS);
  const before = findOpportunity(mergedRow);
  const group = skipDeletedItems(report, rows, resolveItem, before?.lines);
  if (group.length === 0) {
    return null;
  }
  const row = {...mergedRow, rowNumber: group[0].rowNumber};
  const customer = resolveCustomer(row, before);
  const header = report.parseInput(row, headerSchema, {
    ...row,
    stage: matchSpelling(row.stage, OPPORTUNITY_STAGES),
  });
  for (const line of group.filter(({sku, qty}) => qty && !sku)) {
    report.addError(line, 'sku', MESSAGES.required);
  }
  const lines = group.some(line => line.sku !== undefined)
    ? buildLines(
        report,
        group.filter(line => line.sku),
        {...LINE_DEFINITION, resolveItem, storedLines: before?.lines},
      )
    : (before?.lines ?? []);
  if (!group.every(line => report.isAccepted(line))) {
    return null;
  }
  const values = {
    ...(!before && {...OPPORTUNITY_DEFAULTS, ownerId: user.id}),
    ...pickChanges(undefined, header),
    customerId: customer.id,
    customerName: customer.name,
    amount: getOpportunityAmount({
      lines,
      amount: header.amount ?? before?.amount,
    }),
    lines,
  };
  return {row, before, values};
}

export function planOpportunities(rows, context) {
  const loadMatcher = createNameMatcher(rows, context, {
    repository: opportunityRepository,
    getScope: getCustomerKey,
    isExactMatch: (opportunity, {stage, amount, note}) =>
      !hasChanges(opportunity, {stage, amount, note}),
  });
  return planWithNewCustomers(context, async newCustomersByKey =>
    planRecords(await groupRows(rows, getOpportunityKey), context, {
      repository: opportunityRepository,
      async prepareBatch(groups) {
        const batch = groups.flat();
        const resolvers = {
          findOpportunity: await loadMatcher(batch),
          resolveItem: await loadItemResolver(context, batch),
          resolveCustomer: await loadPartnerResolver(
            context,
            customerRepository,
            batch,
            newCustomersByKey,
          ),
        };
        return allRows => {
          const group = removeSkippedRows(
            context.report,
            allRows,
            resolvers.resolveItem,
          );
          return group.length > 0 && planOpportunity(group, context, resolvers);
        };
      },
    }),
  );
}
