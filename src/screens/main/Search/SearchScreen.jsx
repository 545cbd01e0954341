import {sumDecimals} from '@aisleworks/domain/common/decimal.js';
import {summarizeBalances} from '@aisleworks/domain/ledger/balanceSummaries.js';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import SearchField from '../../../components/base/SearchField.jsx';
import CardList from '../../../components/layout/CardList.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import ScanPanel from '../../../components/scan/ScanPanel.jsx';
import useScanNavigation from '../../../hooks/scan/useScanNavigation.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {metrics} from '../../../utils/theme.js';
import ItemCard from '../Items/ItemCard.jsx';
import SearchResults from './SearchResults.jsx';
import useSearch from './useSearch.js';

const RESULT_LIMIT = 25;

export default function SearchScreen({route}) {
  const {t} = useTranslation('search');
  const {state} = useWarehouse();
  const scan = useScanNavigation();
  const search = useSearch({
    initialText: route.params?.search,
    limit: RESULT_LIMIT,
  });
  const items = useMemo(
    () => state.list('items').filter(item => !item.deleted),
    [state],
  );
  return (
    <Screen
      hasList
      isFullWidth
      worksOffline
      title={t('common:search')}
      toolbar={
        <>
          <ScanPanel scan={scan} prompt={t('scanPrompt')} />
          <SearchField
            {...search.inputProps}
            autoFocus={!route.params?.search}
            label={t('field')}
            onChange={search.setText}
          />
        </>
      }>
      {search.text ? (
        <SearchResults search={search} style={styles.results} />
      ) : (
        <CardList
          hasColumns
          records={items}
          renderRecord={item => (
            <ItemCard
              item={item}
              onHand={sumDecimals(summarizeBalances(state, 'itemId', item.id))}
            />
          )}
          empty={{icon: 'cube-outline', title: t('items:noItems')}}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  results: {margin: metrics.gutter, marginTop: metrics.gap / 2},
});
