import {addDays} from '@aisleworks/domain/common/dates.js';
import {TIMELINE_DAY_COUNT} from '@aisleworks/domain/features/rentals/timeline.js';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {cardStyles} from '../../../components/base/Card.jsx';
import EmptyState from '../../../components/base/EmptyState.jsx';
import FilterChips from '../../../components/base/FilterChips.jsx';
import IconButton from '../../../components/base/IconButton.jsx';
import QueryStatus from '../../../components/base/QueryStatus.jsx';
import SearchField from '../../../components/base/SearchField.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import ScanNavigationFeedback from '../../../components/scan/ScanNavigationFeedback.jsx';
import usePagedList from '../../../hooks/records/usePagedList.js';
import usePollingInterval from '../../../hooks/session/usePollingInterval.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {formatDateRange} from '../../../utils/format.js';
import {metrics} from '../../../utils/theme.js';
import BookingButtons from './BookingButtons.jsx';
import TimelineRow from './TimelineRow.jsx';

const ITEMS_PER_PAGE = 10;
const SHIFT_DAY_COUNT = 14;

function listRows(item, showsUnits) {
  const shortRows = item.shortBars.map(bar => ({
    id: item.id + bar.bookingId,
    shortQty: bar.shortQty,
    bars: [bar],
  }));
  return [item, ...shortRows, ...(showsUnits ? item.units : [])];
}

/** Four weeks of each item's free units per day, and of each unit's rentals and planned bookings. */
export default function FleetTimeline() {
  const {t} = useTranslation('bookings');
  const {today} = useWarehouse();
  const [search, setSearch] = useState('');
  const [dayOffset, setDayOffset] = useState(0);
  const [detail, setDetail] = useState('units');
  const from = addDays(today, dayOffset);
  const query = usePagedList('/rental-timeline', {
    params: {from, limit: ITEMS_PER_PAGE},
    search,
    pollingInterval: usePollingInterval(true),
  });
  const items = query.data;
  const rows = useMemo(
    () => items?.flatMap(item => listRows(item, detail === 'units')),
    [items, detail],
  );
  // The previous weeks stay visible while the next ones load.
  const firstDate = items?.[0]?.firstDate ?? from;

  return (
    <Screen
      hasList
      isFullWidth
      title={t('title')}
      subtitle={formatDateRange(
        firstDate,
        addDays(firstDate, TIMELINE_DAY_COUNT - 1),
      )}
      toolbar={
        <>
          <ScanNavigationFeedback />
          <View style={styles.controls}>
            <View style={styles.search}>
              <SearchField
                label={t('timeline.search')}
                value={search}
                onChange={setSearch}
              />
            </View>
            <FilterChips
              isWrapped
              options={['units', 'items'].map(value => ({
                value,
                label: t(`timeline.${value}`),
              }))}
              value={detail}
              onChange={setDetail}
            />
            <View style={styles.paging}>
              <IconButton
                icon="chevron-left"
                label={t('timeline.earlier')}
                disabled={dayOffset === 0}
                onPress={() => setDayOffset(dayOffset - SHIFT_DAY_COUNT)}
              />
              <IconButton
                icon="chevron-right"
                label={t('timeline.later')}
                onPress={() => setDayOffset(dayOffset + SHIFT_DAY_COUNT)}
              />
            </View>
            <BookingButtons screens={['RentalDay', 'Bookings']} />
          </View>
        </>
      }>
      <View style={[cardStyles.card, styles.card]}>
        <FlatList
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          data={rows}
          renderItem={({item}) => (
            <TimelineRow row={item} firstDate={firstDate} />
          )}
          ListHeaderComponent={<TimelineRow firstDate={firstDate} />}
          stickyHeaderIndices={[0]}
          ListEmptyComponent={
            rows && (
              <EmptyState
                icon="calendar-check-outline"
                title={t(search ? 'common:noMatches' : 'rentals:empty.all')}
              />
            )
          }
          ListFooterComponent={
            !rows || query.error || query.hasNextPage ? (
              <QueryStatus query={query} />
            ) : null
          }
          onEndReached={query.loadNextPage}
          initialNumToRender={24}
          windowSize={5}
          style={styles.list}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
  },
  search: {width: 170},
  paging: {flexGrow: 1, flexDirection: 'row'},
  card: {
    flex: 1,
    overflow: 'hidden',
    marginHorizontal: metrics.wideGutter,
    marginBottom: metrics.gutter,
  },
  list: {flexBasis: 0},
});
