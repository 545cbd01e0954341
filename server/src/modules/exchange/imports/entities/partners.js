import {partnerInputSchema} from '@aisleworks/domain/features/partners/partners.js';
import {z} from 'zod';
import {hasChanges, mergeAddress} from '../changes.js';
import {createNameMatcher} from '../namedRecords.js';
import {planRecords} from '../planRecords.js';
import {loadPricingReader} from '../references.js';

const exemptionSchema = z.object({
  isTaxExempt: z
    .stringbool('Enter yes or no.')
    .nullable()
    .transform(Boolean)
    .optional(),
});

function buildInput(row, before) {
  return {
    name: row.name,
    externalId: row.externalId ?? undefined,
    email: row.email,
    phone: row.phone,
    paymentDays: row.paymentDays,
    address: mergeAddress(before?.address, row),
  };
}

/** Returns the planner of customers or suppliers. */
export function createPartnerPlanner(repository) {
  return async (rows, context) => {
    const readPricing = await loadPricingReader(context);
    const loadMatcher = createNameMatcher(rows, context, {
      repository,
      isExactMatch: (partner, row) =>
        !hasChanges(partner, buildInput(row, partner)),
    });
    return planRecords(rows, context, {
      repository,
      isInsertOnly: true,
      async prepareBatch(batch) {
        const findPartner = await loadMatcher(batch);
        return row => {
          const before = findPartner(row);
          const values = context.report.parseInput(
            row,
            partnerInputSchema,
            buildInput(row, before),
          );
          return {
            row,
            before,
            values: values && {
              ...values,
              ...readPricing(row),
              ...context.report.parseInput(row, exemptionSchema, row),
            },
          };
        };
      },
    });
  };
}
