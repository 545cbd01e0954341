import {getNaturalSortKey} from '@aisleworks/domain/common/codes.js';
import {useNavigation} from '@react-navigation/native';
import {sortBy} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import FilterChips from '../../../components/base/FilterChips.jsx';
import CardList from '../../../components/layout/CardList.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import ReplicaRecordLoader from '../../../components/scan/ReplicaRecordLoader.jsx';
import ScanPanel from '../../../components/scan/ScanPanel.jsx';
import usePagedList from '../../../hooks/records/usePagedList.js';
import useScanNavigation from '../../../hooks/scan/useScanNavigation.js';
import useScrollReset from '../../../hooks/scan/useScrollReset.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import BalanceCard from './BalanceCard.jsx';
import ItemSummary from './ItemSummary.jsx';
import LedgerEntryCard from './LedgerEntryCard.jsx';

/** Each scan replaces `params`. Balances are keyed by index, so that their rows are updated and not mounted. */
function ItemDetail({item, params}) {
  const {lotOrSerial} = params;
  const {t} = useTranslation('items');
  const navigation = useNavigation();
  const {state} = useWarehouse();
  const scan = useScanNavigation();
  const [tabSelection, setTabSelection] = useState(null);
  const getBinCode = balance => state.get('bins', balance.binId).code;
  const balances = sortBy(
    state
      .find('balances', 'itemId', item.id)
      .filter(balance => !lotOrSerial || balance.lotOrSerial === lotOrSerial),
    [balance => getNaturalSortKey(getBinCode(balance)), 'id'],
  );
  const defaultTab = lotOrSerial && balances.length === 0 ? 'history' : 'stock';
  const tab = tabSelection?.params === params ? tabSelection.tab : defaultTab;
  const historyQuery = usePagedList(tab === 'history' && '/ledger-entries', {
    params: {itemId: item.id, lotOrSerial},
    keepsPreviousResult: false,
  });
  const scrollProps = useScrollReset(params);

  function openBalance(balance) {
    if (balance.lotOrSerial && !lotOrSerial) {
      navigation.push('Item', {id: item.id, lotOrSerial: balance.lotOrSerial});
    } else {
      navigation.push('Bin', {id: balance.binId});
    }
  }

  const listPropsByTab = {
    stock: {
      records: balances,
      getKey: (balance, index) => index,
      renderRecord: balance => (
        <BalanceCard
          balance={balance}
          title={getBinCode(balance)}
          onPress={() => openBalance(balance)}
        />
      ),
      empty: {icon: 'tray', title: t('noStock')},
    },
    history: {
      query: historyQuery,
      renderRecord: entry => <LedgerEntryCard item={item} entry={entry} />,
      empty: {icon: 'history', title: t('history.empty')},
    },
  };

  return (
    <Screen
      hasList
      worksOffline
      title={t('lookup')}
      subtitle={item.sku}
      toolbar={<ScanPanel scan={scan} prompt={t('scanPrompt')} />}>
      <CardList
        {...scrollProps}
        header={
          <>
            <ItemSummary
              item={item}
              lotOrSerial={lotOrSerial}
              balances={balances}
            />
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

export default function ItemScreen({route: {params}}) {
  const {t} = useTranslation('items');
  return (
    <ReplicaRecordLoader title={t('lookup')} collection="items" id={params?.id}>
      {item => <ItemDetail item={item} params={params} />}
    </ReplicaRecordLoader>
  );
}
