import {priceListRecord} from '@aisleworks/domain/features/pricing/priceLists.js';
import {taxCodeRecord} from '@aisleworks/domain/features/pricing/taxCodes.js';
import Repository from '../../records/Repository.js';

export const taxCodeRepository = new Repository(taxCodeRecord, {
  searchColumns: ['name', 'accountingName'],
  sortColumn: 'name',
  sorts: {name: {}, ratePct: {}},
});

export const priceListRepository = new Repository(priceListRecord, {
  children: {
    prices: {
      table: 'price_list_prices',
      parentColumn: 'priceListId',
      historyLabel: 'sku',
    },
  },
  omitsChildrenInLists: true,
  searchColumns: ['name'],
  sortColumn: 'name',
  sorts: {name: {}, priceCount: {}, updatedAt: {}},
});
