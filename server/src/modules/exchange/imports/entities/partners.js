import {partnerInputSchema} from '@aisleworks/domain/features/partners/partners.js';
import {hasChanges, mergeAddress} from '../changes.js';
import {createNameMatcher} from '../namedRecords.js';
import {planRecords} from '../planRecords.js';

function buildInput(row, before) {
  return {
    name: row.name,
    externalId: row.externalId ?? undefined,
    email: row.email,
    phone: row.phone,
    address: mergeAddress(before?.address, row),
  };
}

/** Returns the planner of customers or suppliers. */
export function createPartnerPlanner(repository) {
  return (rows, context) => {
    const loadMatcher = createNameMatcher(rows, context, {
      repository,
      isExactMatch: (partner, row) =>
        !hasChanges(partner, buildInput(row, partner)),
    });
    return planRecords(rows, context, {
      repository,
      async prepareBatch(batch) {
        const findPartner = await loadMatcher(batch);
        return row => {
          const before = findPartner(row);
          const values = context.report.parseInput(
            row,
            partnerInputSchema,
            buildInput(row, before),
          );
          return {row, before, values};
        };
      },
    });
  };
}
