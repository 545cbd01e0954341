import {
  getOpportunityStatus,
  opportunityRecord,
} from '@aisleworks/domain/features/sales/opportunities.js';
import Repository from '../../../records/Repository.js';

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
});
