import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import FilterChips from '../../../components/base/FilterChips.jsx';
import CardList from '../../../components/layout/CardList.jsx';
import ModuleSlot from '../../../components/layout/ModuleSlot.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import ScanPanel from '../../../components/scan/ScanPanel.jsx';
import usePagedList from '../../../hooks/records/usePagedList.js';
import useResource from '../../../hooks/records/useResource.js';
import useScrollReset from '../../../hooks/scan/useScrollReset.js';
import BalanceCard from './BalanceCard.jsx';
import ItemDetailsCard from './ItemDetailsCard.jsx';
import ItemSummary from './ItemSummary.jsx';
import ItemWarehouseTable from './ItemWarehouseTable.jsx';
import LedgerEntryCard from './LedgerEntryCard.jsx';
import ProjectionChart from './ProjectionChart.jsx';
import SupplyDemandTable from './SupplyDemandTable.jsx';

/** Each scan replaces `params`. Balances are keyed by index, so that their rows are updated and not mounted. */
export default function PhoneItemPage({
  item,
  params,
  balances,
  getBalanceRoute,
  scanProps,
}) {
  const {lotOrSerial} = params;
  const {t} = useTranslation('items');
  const navigation = useNavigation();
  const [tabSelection, setTabSelection] = useState(null);
  const defaultTab = lotOrSerial && balances.length === 0 ? 'history' : 'stock';
  const tab = tabSelection?.params === params ? tabSelection.tab : defaultTab;
  const historyQuery = usePagedList(tab === 'history' && '/ledger-entries', {
    params: {itemId: item.id, lotOrSerial},
    keepsPreviousResult: false,
  });
  const projectionQuery = useResource(
    tab === 'projection' && `/items/${item.id}/projection`,
  );
  const scrollProps = useScrollReset(params);

  const listPropsByTab = {
    stock: {
      records: balances,
      getKey: (balance, index) => index,
      renderRecord: balance => (
        <BalanceCard
          balance={balance}
          title={balance.binCode}
          onPress={() => navigation.push(...getBalanceRoute(balance))}
        />
      ),
      empty: {icon: 'tray', title: t('noStock')},
      footer: !lotOrSerial && <ItemWarehouseTable item={item} />,
    },
    history: {
      query: historyQuery,
      renderRecord: entry => <LedgerEntryCard item={item} entry={entry} />,
      empty: {icon: 'history', title: t('history.empty')},
    },
    ...(!lotOrSerial && {
      projection: {
        records: [],
        footer: (
          <>
            <ProjectionChart item={item} query={projectionQuery} />
            {projectionQuery.data && (
              <SupplyDemandTable query={projectionQuery} />
            )}
          </>
        ),
      },
    }),
    details: {records: [], footer: <ItemDetailsCard item={item} />},
  };

  return (
    <Screen
      hasList
      worksOffline
      title={t('lookup')}
      subtitle={item.sku}
      toolbar={<ScanPanel {...scanProps} />}>
      <CardList
        {...scrollProps}
        header={
          <>
            <ItemSummary
              item={item}
              lotOrSerial={lotOrSerial}
              balances={balances}
            />
            {lotOrSerial ? (
              <ModuleSlot
                name="lotSections"
                item={item}
                lotOrSerial={lotOrSerial}
              />
            ) : null}
            <FilterChips
              options={Object.keys(listPropsByTab).map(value => ({
                value,
                label: t(`tabs.${value}`),
              }))}
              value={tab}
              onChange={value => setTabSelection({params, tab: value})}
            />
          </>
        }
        {...listPropsByTab[tab]}
      />
    </Screen>
  );
}
