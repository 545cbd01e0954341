import {getLastTwelveMonths} from '@aisleworks/domain/features/reports/figures.js';
import {createItemFilter} from '../../../components/lists/commonFilters.js';
import i18n from '../../../locales/i18n.js';
import {joinDetails} from '../../../utils/format.js';

const getLotName = row => row.lotCode ?? i18n.t('reports:noLot');

/** See createReportScreen.jsx. */
export const CLAIM_REPORT = {
  name: 'claims',
  screen: 'ClaimReport',
  section: 'orders',
  icon: 'shield-check-outline',
  permission: 'audit',
  url: '/reports/warranty-claims',
  isPerWarehouse: true,
  getDefaultPeriod: getLastTwelveMonths,
  figures: [
    ...[
      'claimCount',
      'coveredCount',
      'repairedCount',
      'replacedCount',
      'creditedCount',
    ].map(name => ({
      name,
      type: 'number',
      width: 90,
      isSecondary: name === 'coveredCount',
    })),
    {name: 'issuedCost', labelName: 'claimCost', type: 'money'},
  ],
  chartFigures: ['claimCount', 'coveredCount'],
  listFilters: () => [createItemFilter()],
  views: {
    item: {nextView: 'lot'},
    lot: {
      getLabel: row => joinDetails(getLotName(row), row.sku),
      listColumns: () => [
        {
          name: 'lotCode',
          label: i18n.t('reports:groupings.lot'),
          type: 'code',
          render: getLotName,
        },
        {name: 'name', label: i18n.t('fields.itemName'), width: 200},
      ],
      getRoute: ({lotCode, lotItemId}, {from, to, itemId}) =>
        lotCode
          ? [
              'WarrantyClaims',
              {
                lotCode,
                lotItemId,
                createdFrom: from,
                createdTo: to,
                ...(itemId && {itemId}),
              },
            ]
          : undefined,
    },
    month: {nextView: 'item'},
  },
};
