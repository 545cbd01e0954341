import {dateRangeSchema} from '@aisleworks/domain/features/exchange/accounting.js';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import QueryStatus from '../../../components/base/QueryStatus.jsx';
import SearchField from '../../../components/base/SearchField.jsx';
import DateRangeFields, {
  getMonthToDate,
} from '../../../components/form/DateRangeFields.jsx';
import FormDialog from '../../../components/form/FormDialog.jsx';
import CardList from '../../../components/layout/CardList.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import useDownload from '../../../hooks/records/useDownload.js';
import usePagedList from '../../../hooks/records/usePagedList.js';
import useResource from '../../../hooks/records/useResource.js';
import useSession from '../../../hooks/session/useSession.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {formatDate} from '../../../utils/format.js';
import ValuationCard from './ValuationCard.jsx';

function ValuationList({period, search}) {
  const {t} = useTranslation('overview');
  const navigation = useNavigation();
  const totalsQuery = useResource('/valuation/totals', {params: period});
  const query = usePagedList('/valuation', {params: period, search});
  const totals = totalsQuery.data ? (
    <ValuationCard
      tone="info"
      title={t('valuation.allItems')}
      subtitle={t('stock.subtitle')}
      valuation={totalsQuery.data}
    />
  ) : (
    <QueryStatus query={totalsQuery} />
  );
  return (
    <CardList
      hasColumns
      query={query}
      getKey={row => row.itemId}
      header={!search && query.data?.length > 0 && totals}
      renderRecord={row => (
        <ValuationCard
          title={row.itemName}
          subtitle={row.sku}
          valuation={row}
          onPress={() => navigation.navigate('Item', {id: row.itemId})}
        />
      )}
      empty={
        search
          ? {icon: 'magnify', title: t('common:noMatches')}
          : {
              icon: 'scale-balance',
              title: t('valuation.empty'),
              message: t('valuation.emptyHint'),
            }
      }
    />
  );
}

export default function ValuationScreen({navigation, route}) {
  const {t} = useTranslation('overview', {keyPrefix: 'valuation'});
  const {today} = useWarehouse();
  const {isOnline} = useSession();
  const {downloadFile, isDownloading} = useDownload();
  const [search, setSearch] = useState('');
  const [isPeriodOpen, setIsPeriodOpen] = useState(false);
  const period =
    dateRangeSchema.safeParse(route.params).data ?? getMonthToDate(today);
  const periodName = `${period.from}-to-${period.to}`;
  return (
    <Screen
      hasList
      isFullWidth
      title={t('title')}
      subtitle={t('period', {
        from: formatDate(period.from),
        to: formatDate(period.to),
      })}
      toolbar={
        <SearchField label={t('search')} value={search} onChange={setSearch} />
      }
      footer={
        <>
          <AppButton
            variant="outline"
            label={t('changePeriod')}
            onPress={() => setIsPeriodOpen(true)}
          />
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
        </>
      }>
      <ValuationList key={periodName} period={period} search={search} />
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
    </Screen>
  );
}
