import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import QueryStatus from '../../../components/base/QueryStatus.jsx';
import PeriodButton, {
  usePeriod,
} from '../../../components/form/PeriodButton.jsx';
import {createUnitColumn} from '../../../components/lists/columns.jsx';
import RecordListScreen from '../../../components/lists/RecordListScreen.jsx';
import {getItemRoute} from '../../../components/pages/itemRoutes.js';
import useDownload from '../../../hooks/records/useDownload.js';
import useResource from '../../../hooks/records/useResource.js';
import useLayout from '../../../hooks/session/useLayout.js';
import useSession from '../../../hooks/session/useSession.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {listStockFilters} from '../Reports/reports.js';
import ValuationCard, {VALUATION_PARTS} from './ValuationCard.jsx';

function ValuationTotals({period}) {
  const {t} = useTranslation('overview');
  const query = useResource('/valuation/totals', {params: period});
  if (!query.data) {
    return <QueryStatus query={query} />;
  }
  return (
    Object.values(query.data).some(Boolean) && (
      <ValuationCard
        tone="info"
        title={t('valuation.allItems')}
        subtitle={t('stock.subtitle')}
        valuation={query.data}
      />
    )
  );
}

function listColumns(t, isNarrowed) {
  return [
    {name: 'sku', type: 'code', width: 105, isSortable: true},
    {name: 'itemName', width: 190},
    ...VALUATION_PARTS.map(part => ({
      name: `${part}Qty`,
      label: t(`quantities.${part}`),
      type: 'number',
      width: 120,
      isSecondary: true,
      isHidden: part !== 'closing',
    })),
    createUnitColumn({isSecondary: true}),
    ...VALUATION_PARTS.map(part => ({
      name: `${part}Value`,
      label: t(part),
      type: 'money',
      isHidden: part === 'moved' && !isNarrowed,
    })),
    {
      name: 'stockValue',
      label: t('today'),
      type: 'money',
      isSortable: true,
      isSecondary: true,
    },
  ];
}

export default function ValuationScreen({navigation, route}) {
  const {t} = useTranslation('overview', {keyPrefix: 'valuation'});
  const {state} = useWarehouse();
  const {isOnline} = useSession();
  const {downloadFile, isDownloading} = useDownload();
  const {isWide} = useLayout();
  const {period, periodLabel} = usePeriod();
  const filters = listStockFilters(state);
  const isNarrowed = filters.some(({name}) => route.params?.[name]);
  const periodName = `${period.from}-to-${period.to}`;
  return (
    <RecordListScreen
      key={periodName}
      title={t('title')}
      subtitle={periodLabel}
      url="/valuation"
      params={period}
      searchLabel={t('search')}
      columns={listColumns(t, isNarrowed)}
      filters={filters}
      getKey={row => row.itemId}
      getRoute={getItemRoute}
      header={
        !isWide &&
        !route.params?.search &&
        !isNarrowed && <ValuationTotals period={period} />
      }
      renderRecord={row => (
        <ValuationCard
          title={row.itemName}
          subtitle={row.sku}
          valuation={row}
          onPress={() => navigation.navigate('Item', {id: row.itemId})}
        />
      )}
      empty={{
        icon: 'scale-balance',
        title: t('empty'),
        message: t('emptyHint'),
      }}
      footer={
        <>
          <PeriodButton period={period} />
          {!isWide && (
            <AppButton
              label={t('download')}
              disabled={!isOnline}
              isLoading={isDownloading}
              onPress={() =>
                downloadFile('/exports/valuation', {
                  name: `valuation-${periodName}.csv`,
                  params: period,
                })
              }
            />
          )}
        </>
      }
    />
  );
}
