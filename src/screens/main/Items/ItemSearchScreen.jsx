import {sumDecimals} from '@aisleworks/domain/common/decimal.js';
import {resolveScan} from '@aisleworks/domain/scanning/resolveScan.js';
import {useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import SearchField from '../../../components/base/SearchField.jsx';
import CardList from '../../../components/layout/CardList.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import ScanPanel from '../../../components/scan/ScanPanel.jsx';
import useScanNavigation from '../../../hooks/scan/useScanNavigation.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {selectScannerSettings} from '../../../redux/scannerSettings.js';
import {filterBySearch} from '../../../utils/search.js';
import ItemCard from './ItemCard.jsx';

export default function ItemSearchScreen({navigation, route}) {
  const {t} = useTranslation('items');
  const {state} = useWarehouse();
  const settings = useSelector(selectScannerSettings);
  const scan = useScanNavigation();
  const [search, setSearch] = useState(route.params?.search ?? '');
  const deferredSearch = useDeferredValue(search);
  const items = useMemo(
    () =>
      filterBySearch(state.list('items'), deferredSearch, item => [
        item.sku,
        item.name,
        item.barcode,
      ]),
    [state, deferredSearch],
  );

  // A sled types into the focused search field, so Enter treats its text as a scan.
  function submitSearch() {
    const resolution = resolveScan(
      state,
      {source: 'manual', value: search},
      settings,
    );
    if (resolution.kind !== 'unknown') {
      setSearch('');
      scan.applyResolution(resolution);
    } else if (items.length === 1) {
      navigation.navigate('Item', {id: items[0].id});
    }
  }

  return (
    <Screen
      hasList
      isFullWidth
      worksOffline
      title={t('lookup')}
      toolbar={
        <>
          <ScanPanel scan={scan} prompt={t('scanPrompt')} />
          <SearchField
            autoFocus={!route.params?.search}
            label={t('search')}
            value={search}
            onChange={setSearch}
            onSubmitEditing={submitSearch}
          />
        </>
      }>
      <CardList
        hasColumns
        records={items}
        renderRecord={item => (
          <ItemCard
            item={item}
            onHand={sumDecimals(state.find('balances', 'itemId', item.id))}
          />
        )}
        empty={
          search
            ? {
                icon: 'magnify',
                title: t('common:noMatches'),
                message: t('searchHint'),
              }
            : {icon: 'cube-outline', title: t('noItems')}
        }
      />
    </Screen>
  );
}
