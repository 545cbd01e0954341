import {uniq} from 'es-toolkit';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import FilterChips from '../../../components/base/FilterChips.jsx';
import Notice from '../../../components/base/Notice.jsx';
import CardList from '../../../components/layout/CardList.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import RecordLoader from '../../../components/records/RecordLoader.jsx';
import useDownload from '../../../hooks/records/useDownload.js';
import usePagedList from '../../../hooks/records/usePagedList.js';
import useLayout from '../../../hooks/session/useLayout.js';
import useSession from '../../../hooks/session/useSession.js';
import {describeLot} from '../../../utils/describeStock.js';
import {formatQty} from '../../../utils/format.js';
import ExpiryButton from './ExpiryButton.jsx';
import HoldButton from './HoldButton.jsx';
import LotHistoryCard from './LotHistoryCard.jsx';
import TracedLotCard from './TracedLotCard.jsx';
import TraceRowCard from './TraceRowCard.jsx';

/** Returns `{entries: [{listName, row}], count}` for each tab but the history. */
function buildTabs(trace) {
  function buildTab(listNames, includesRow = () => true) {
    const entries = listNames.flatMap(listName =>
      trace[listName].filter(includesRow).map(row => ({listName, row})),
    );
    return {entries, count: entries.length};
  }
  const {entries: deliveries} = buildTab(['shipments', 'rentals']);
  return {
    customers: {
      entries: deliveries,
      count: uniq(deliveries.map(({row}) => row.customerId)).length,
    },
    stock: buildTab(['balances']),
    openOrders: buildTab(['stagedOrders']),
    products: buildTab(['lots'], lot => lot.direction === 'forward'),
    components: buildTab(['lots'], lot => lot.direction === 'backward'),
    workOrders: buildTab(['workOrders']),
    receipts: buildTab(['receipts']),
  };
}

function Trace({trace, stock}) {
  const {t} = useTranslation('lots');
  const {isWide} = useLayout();
  const {isOnline} = useSession();
  const {downloadFile, isDownloading} = useDownload();
  const tabs = useMemo(() => buildTabs(trace), [trace]);
  const [tabName, setTabName] = useState('customers');
  const historyQuery = usePagedList(tabName === 'history' && '/lots/history', {
    params: stock,
  });
  const [origin] = trace.lots;
  const affectedLots = trace.lots.filter(lot => lot.direction !== 'backward');
  const untrackedSkus = uniq(
    trace.workOrders
      .filter(order => order.qtyUntracked > 0)
      .map(order => order.sku),
  );
  // Customers and stock are the answer to a recall, so they show even when there are none.
  const tabOptions = Object.entries(tabs)
    .filter(
      ([name, {count}]) => count > 0 || ['customers', 'stock'].includes(name),
    )
    .map(([value, {count}]) => ({
      value,
      label: `${t(`trace.tabs.${value}`)} ${formatQty(count)}`,
    }));

  const listProps =
    tabName === 'history'
      ? {
          query: historyQuery,
          renderRecord: entry => (
            <LotHistoryCard
              entry={entry}
              showsQty={origin.tracking === 'lot'}
            />
          ),
        }
      : {
          records: tabs[tabName].entries,
          getKey: (entry, index) => `${tabName}-${index}`,
          renderRecord: entry => <TraceRowCard {...entry} />,
          empty: {
            icon: 'source-branch',
            title: t(
              tabName === 'customers' ? 'trace.noCustomers' : 'trace.noStock',
            ),
          },
        };

  const summary = (
    <>
      <TracedLotCard
        lot={origin}
        actions={
          <>
            <ExpiryButton lot={origin} />
            {affectedLots.length > 1 && (
              <HoldButton lot={origin} isHeld={Boolean(origin.holdReason)} />
            )}
          </>
        }
      />
      {untrackedSkus.length > 0 && (
        <Notice
          tone="warning"
          title={t('trace.untrackedTitle')}
          message={t('trace.untrackedMessage', {
            skus: untrackedSkus.join(', '),
          })}
        />
      )}
    </>
  );

  return (
    <Screen
      hasList
      aside={summary}
      title={t('trace.title')}
      subtitle={describeLot(origin, stock)}
      footer={
        <>
          <AppButton
            variant="outline"
            label={t('trace.export')}
            disabled={!isOnline || tabs.customers.count === 0}
            isLoading={isDownloading}
            onPress={() =>
              downloadFile('/trace/customers', {
                name: t('trace.fileName', {code: stock.lotOrSerial}),
                params: stock,
              })
            }
          />
          <HoldButton
            isCompact={false}
            variant="primary"
            lot={origin}
            scope={affectedLots.length > 1 ? 'trace' : 'lots'}
            lotCount={affectedLots.length}
            isHeld={affectedLots.every(lot => lot.holdReason)}
          />
        </>
      }>
      <CardList
        header={
          <>
            {!isWide && summary}
            <FilterChips
              options={[
                ...tabOptions,
                {value: 'history', label: t('trace.tabs.history')},
              ]}
              value={tabName}
              onChange={setTabName}
            />
          </>
        }
        {...listProps}
      />
    </Screen>
  );
}

export default function TraceScreen({route: {params}}) {
  const {t} = useTranslation('lots');
  const stock = {itemId: params?.itemId, lotOrSerial: params?.lotOrSerial};
  return (
    <RecordLoader title={t('trace.title')} url="/trace" params={stock}>
      {trace => <Trace trace={trace} stock={stock} />}
    </RecordLoader>
  );
}
