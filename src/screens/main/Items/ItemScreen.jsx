import {getLotId, getNaturalSortKey} from '@aisleworks/domain/codes.js';
import {useNavigation} from '@react-navigation/native';
import {sortBy} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import CardList from '../../../components/CardList.jsx';
import Deferred from '../../../components/Deferred.jsx';
import FilterChips from '../../../components/FilterChips.jsx';
import ReplicaRecordLoader from '../../../components/scan/ReplicaRecordLoader.jsx';
import ScanPanel from '../../../components/scan/ScanPanel.jsx';
import Screen from '../../../components/Screen.jsx';
import usePagedList from '../../../hooks/usePagedList.js';
import useScanNavigation from '../../../hooks/useScanNavigation.js';
import useScrollReset from '../../../hooks/useScrollReset.js';
import useWarehouse from '../../../hooks/useWarehouse.js';
import BalanceCard from './BalanceCard.jsx';
import ItemSummary from './ItemSummary.jsx';
import LedgerEntryCard from './LedgerEntryCard.jsx';

/** A scan of another item updates this screen in place, its summary first. Mounting it again would take twice as long. */
function ItemDetail({item, lotOrSerial}) {
  const {t} = useTranslation('items');
  const navigation = useNavigation();
  const {state} = useWarehouse();
  const scan = useScanNavigation();
  const lotId = getLotId({itemId: item.id, lotOrSerial});
  const [selection, setSelection] = useState(null);
  if (selection && selection.lotId !== lotId) {
    setSelection(null);
  }
  const tab = selection?.tab ?? 'stock';
  const historyQuery = usePagedList(tab === 'history' && '/ledger-entries', {
    params: {itemId: item.id, lotOrSerial},
    keepsPreviousResult: false,
  });
  const scrollProps = useScrollReset(lotId);
  const getBinCode = balance => state.get('bins', balance.binId).code;
  const balances = sortBy(
    state
      .find('balances', 'itemId', item.id)
      .filter(balance => !lotOrSerial || balance.lotOrSerial === lotOrSerial),
    [balance => getNaturalSortKey(getBinCode(balance)), 'id'],
  );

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
        <Deferred>
          <BalanceCard
            balance={balance}
            title={getBinCode(balance)}
            onPress={() => openBalance(balance)}
          />
        </Deferred>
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
            <Deferred>
              <FilterChips
                options={Object.keys(listPropsByTab).map(value => ({
                  value,
                  label: t(`tabs.${value}`),
                }))}
                value={tab}
                onChange={value => setSelection({lotId, tab: value})}
              />
            </Deferred>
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
      {item => <ItemDetail item={item} lotOrSerial={params.lotOrSerial} />}
    </ReplicaRecordLoader>
  );
}
