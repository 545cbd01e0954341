import {getLotId} from '@aisleworks/domain/common/codes.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import FilterChips from '../../../components/base/FilterChips.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import SearchField from '../../../components/base/SearchField.jsx';
import CardList from '../../../components/layout/CardList.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import ScanPanel from '../../../components/scan/ScanPanel.jsx';
import usePagedList from '../../../hooks/records/usePagedList.js';
import useNavigationScheduler from '../../../hooks/scan/useNavigationScheduler.js';
import useScanHandler, {
  rejectResolution,
} from '../../../hooks/scan/useScanHandler.js';
import {formatQty} from '../../../utils/format.js';
import HoldButton from './HoldButton.jsx';
import LotCard from './LotCard.jsx';

const FILTERS = ['expiring', 'held', 'all'];

export default function LotListScreen({navigation, route: {params}}) {
  const {t} = useTranslation('lots');
  const [search, setSearch] = useState('');
  const scheduleNavigation = useNavigationScheduler();
  const filter = FILTERS.includes(params?.filter) ? params.filter : 'all';
  const query = usePagedList('/lots', {
    params: {filter, itemId: params?.itemId},
    search,
  });
  const selectFilter = value => navigation.setParams({filter: value});
  const openTrace = ({itemId, lotOrSerial}) =>
    navigation.push('Trace', {itemId, lotOrSerial});

  // The replica knows only lots in stock, so any other code is searched for on the server.
  const scan = useScanHandler(resolution => {
    const {kind, item, lotOrSerial, value} = resolution;
    if (kind === 'item' && lotOrSerial) {
      scheduleNavigation(resolution, () =>
        openTrace({itemId: item.id, lotOrSerial}),
      );
    } else if (kind === 'item' || kind === 'unknown') {
      setSearch(item?.sku ?? value);
      selectFilter('all');
    } else {
      return rejectResolution(resolution);
    }
  });

  return (
    <Screen
      hasList
      isFullWidth
      title={t(`lists.${filter}.title`)}
      toolbar={
        <>
          <ScanPanel scan={scan} prompt={t('scanPrompt')} />
          <SearchField
            label={t('search')}
            value={search}
            onChange={setSearch}
          />
        </>
      }>
      <CardList
        hasColumns
        query={query}
        getKey={getLotId}
        header={
          <FilterChips
            options={FILTERS.map(value => ({
              value,
              label: t(`lists.${value}.filter`),
            }))}
            value={filter}
            onChange={selectFilter}
          />
        }
        renderRecord={lot => (
          <LotCard
            lot={lot}
            actions={
              filter === 'held' && (
                <HoldButton lot={lot} isHeld={Boolean(lot.holdReason)} />
              )
            }
            onPress={() => openTrace(lot)}>
            <KeyValueRow
              label={t('inWarehouse')}
              value={`${formatQty(lot.qtyOnHand)} ${lot.uom}`}
            />
          </LotCard>
        )}
        empty={
          search
            ? {icon: 'magnify', title: t('common:noMatches')}
            : {icon: 'tag-outline', title: t(`lists.${filter}.empty`)}
        }
      />
    </Screen>
  );
}
