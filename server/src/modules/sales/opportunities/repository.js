import {
  getOpportunityStatus,
  OPPORTUNITY_STAGES,
  opportunityRecord,
} from '@aisleworks/domain/features/sales/opportunities.js';
import Repository from '../../../records/Repository.js';
import {createEnumSort} from '../../../records/sorting.js';

export const opportunityRepository = new Repository(opportunityRecord, {
  derivedColumns: {status: getOpportunityStatus},
  children: {
    lines: {
      table: 'opportunity_lines',
      parentColumn: 'opportunityId',
      historyLabel: 'sku',
    },
  },
  searchColumns: ['name', 'customerName', 'stage', 'externalId'],
  sorts: {
    name: {},
    customerName: {isIndexed: true},
    ownerName: {isNullable: true},
    // A CRM's own stages sort by name, before those that the app offers.
    stage: {
      sql: `CONCAT(${createEnumSort('stage', OPPORTUNITY_STAGES).sql}, stage)`,
    },
    createdAt: {},
    amount: {},
  },
  sums: {amount: 'amount'},
});
