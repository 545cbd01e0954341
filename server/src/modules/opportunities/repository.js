import {getOpportunityStatus} from '@aisleworks/domain/sales/opportunities.js';
import Repository from '../../records/Repository.js';
import {createUserNameLookup, LINE_ITEM_LOOKUPS} from '../../records/rows.js';

export const opportunityRepository = new Repository({
  collection: 'opportunities',
  table: 'opportunities',
  label: 'opportunity',
  columns: [
    'name',
    'externalId',
    'customerId',
    'ownerId',
    'stage',
    'amount',
    'note',
  ],
  derivedColumns: {status: getOpportunityStatus},
  lookups: {
    customerName: ['customerId', 'customers', 'name'],
    ownerName: createUserNameLookup('ownerId'),
  },
  children: {
    lines: {
      table: 'opportunity_lines',
      parentColumn: 'opportunityId',
      columns: ['itemId', 'qty', 'price'],
      lookups: {
        ...LINE_ITEM_LOOKUPS,
        listPrice: ['itemId', 'items', 'referenced.unitPrice'],
      },
      historyLabel: 'sku',
    },
  },
  searchColumns: ['name', 'customerName', 'stage', 'externalId'],
});
