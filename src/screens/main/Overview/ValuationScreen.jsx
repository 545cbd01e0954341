import {dateRangeSchema} from '@aisleworks/domain/features/exchange/accounting.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import QueryStatus from '../../../components/base/QueryStatus.jsx';
import DateRangeFields, {
  getMonthToDate,
} from '../../../components/form/DateRangeFields.jsx';
import FormDialog from '../../../components/form/FormDialog.jsx';
import {createUnitColumn} from '../../../components/lists/columns.jsx';
import {createCategoryFilter} from '../../../components/lists/commonFilters.js';
import RecordListScreen from '../../../components/lists/RecordListScreen.jsx';
import useDownload from '../../../hooks/records/useDownload.js';
import useResource from '../../../hooks/records/useResource.js';
import useLayout from '../../../hooks/session/useLayout.js';
import useSession from '../../../hooks/session/useSession.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {formatDate} from '../../../utils/format.js';
import useValueFormatter from './useValueFormatter.js';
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

function listColumns(t, formatValue) {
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
      formatValue,
    })),
    {
      name: 'stockValue',
      label: t('today'),
      type: 'money',
      formatValue,
      isSortable: true,
      isSecondary: true,
    },
  ];
}

export default function ValuationScreen({navigation, route}) {
  const {t} = useTranslation('overview', {keyPrefix: 'valuation'});
  const {today} = useWarehouse();
  const {isOnline} = useSession();
  const {downloadFile, isDownloading} = useDownload();
  const {isWide} = useLayout();
  const formatValue = useValueFormatter();
  const {search, category} = route.params ?? {};
  const [isPeriodOpen, setIsPeriodOpen] = useState(false);
  const period =
    dateRangeSchema.safeParse(route.params).data ?? getMonthToDate(today);
  const periodName = `${period.from}-to-${period.to}`;
  return (
    <>
      <RecordListScreen
        key={periodName}
        title={t('title')}
        subtitle={t('period', {
          from: formatDate(period.from),
          to: formatDate(period.to),
        })}
        url="/valuation"
        params={period}
        searchLabel={t('search')}
        columns={listColumns(t, formatValue)}
        filters={[createCategoryFilter()]}
        getKey={row => row.itemId}
        getRoute={({itemId}) => ['Item', {id: itemId}]}
        header={
          !isWide && !search && !category && <ValuationTotals period={period} />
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
            <AppButton
              variant="outline"
              label={t('changePeriod')}
              onPress={() => setIsPeriodOpen(true)}
            />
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
      {isPeriodOpen && (
        <FormDialog
          title={t('changePeriod')}
          submitLabel={t('show')}
          schema={dateRangeSchema}
          initialValues={period}
          onSubmit={navigation.setParams}
          onClose={() => setIsPeriodOpen(false)}>
          <DateRangeFields />
        </FormDialog>
      )}
    </>
  );
}
