import {countCalendarDays} from '@aisleworks/domain/common/dates.js';
import {TIMELINE_DAY_COUNT} from '@aisleworks/domain/features/rentals/timeline.js';
import dayjs from 'dayjs';
import {memoize, range} from 'es-toolkit';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppLink from '../../../components/base/AppLink.jsx';
import AppText from '../../../components/base/AppText.jsx';
import Icon from '../../../components/base/Icon.jsx';
import useLayout from '../../../hooks/session/useLayout.js';
import {
  formatDate,
  formatDateRange,
  formatQty,
  joinDetails,
} from '../../../utils/format.js';
import {colors, metrics, tones} from '../../../utils/theme.js';

const TONES_BY_BAR_KIND = {
  booked: 'success',
  rented: 'info',
  loaned: 'info',
  overdue: 'danger',
  short: 'danger',
  repair: 'warning',
  restricted: 'warning',
  turnaround: 'neutral',
};

const WEEKEND_DAYS = [0, 6];

const getTrackWidth = dayCount => `${(100 * dayCount) / TIMELINE_DAY_COUNT}%`;

const listDays = memoize(firstDate =>
  range(TIMELINE_DAY_COUNT).map(offset => dayjs(firstDate).add(offset, 'day')),
);

function Bar({bar, firstDate}) {
  const {t} = useTranslation('bookings');
  const {kind, startDate, endDate, bookingId} = bar;
  const {fill, text, accent} = tones[TONES_BY_BAR_KIND[kind]];
  const label = joinDetails(
    bar.number ?? t(`timeline.bars.${kind}`),
    bar.customerName,
  );
  const Frame = bookingId ? AppLink : View;
  return (
    <Frame
      {...(bookingId
        ? {route: ['RentalBooking', {id: bookingId}]}
        : {role: 'img'})}
      aria-label={joinDetails(label, formatDateRange(startDate, endDate))}
      style={[
        styles.bar,
        kind === 'turnaround' && styles.iconBar,
        {
          left: getTrackWidth(countCalendarDays(firstDate, startDate) - 1),
          width: getTrackWidth(countCalendarDays(startDate, endDate)),
          backgroundColor: fill,
          borderColor: accent,
        },
      ]}>
      {kind === 'turnaround' ? (
        <Icon name="autorenew" size={14} color={text} />
      ) : (
        <AppText variant="label" numberOfLines={1} color={text}>
          {label}
        </AppText>
      )}
    </Frame>
  );
}

function RowLabel({row}) {
  const {t} = useTranslation('bookings');
  if (row.shortQty) {
    return (
      <AppText color={tones.danger.text}>
        {t('timeline.short', {count: row.shortQty})}
      </AppText>
    );
  }
  return (
    <AppLink
      route={[row.serial ? 'RentalUnit' : 'Item', {id: row.id}]}
      style={styles.link}>
      <AppText numberOfLines={1} style={!row.serial && styles.itemName}>
        {row.serial ?? row.name}
      </AppText>
      {row.units && (
        <AppText variant="label" numberOfLines={1}>
          {joinDetails(
            row.sku,
            t('timeline.freeOf', {count: row.units.length}),
          )}
        </AppText>
      )}
    </AppLink>
  );
}

function DayHeading({day, showsMonth}) {
  return (
    <>
      <AppText variant="label">{day.format(showsMonth ? 'MMM' : 'dd')}</AppText>
      <AppText style={styles.itemName}>{day.date()}</AppText>
    </>
  );
}

function FreeQty({day, freeQty}) {
  const {t} = useTranslation('bookings');
  return (
    <AppText
      role="img"
      aria-label={t('timeline.freeOn', {freeQty, date: formatDate(day)})}
      variant="label"
      color={freeQty > 0 ? colors.text : tones.danger.text}>
      {formatQty(freeQty)}
    </AppText>
  );
}

/** `row` is an item with `freeQtys`, or a unit or a shortage with `bars`. Without one, this is the heading. */
function TimelineRow({row, firstDate}) {
  const {isDense} = useLayout();
  return (
    <View
      style={[
        styles.row,
        isDense && row?.bars && styles.denseRow,
        row?.freeQtys && styles.shaded,
      ]}>
      <View style={styles.label}>{row && <RowLabel row={row} />}</View>
      <View style={styles.track}>
        {listDays(firstDate).map((day, index) => (
          <View
            key={index}
            style={[
              styles.day,
              WEEKEND_DAYS.includes(day.day()) && styles.shaded,
            ]}>
            {!row && (
              <DayHeading
                day={day}
                showsMonth={index === 0 || day.date() === 1}
              />
            )}
            {row?.freeQtys && (
              <FreeQty day={day} freeQty={row.freeQtys[index]} />
            )}
          </View>
        ))}
        {row?.bars?.map(bar => (
          <Bar key={bar.startDate} bar={bar} firstDate={firstDate} />
        ))}
      </View>
    </View>
  );
}

export default memo(TimelineRow);

const styles = StyleSheet.create({
  row: {
    minHeight: metrics.touchTarget + 8,
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  denseRow: {minHeight: metrics.denseRowHeight},
  shaded: {backgroundColor: colors.inset},
  label: {width: '18%', paddingHorizontal: 12, justifyContent: 'center'},
  link: {flexGrow: 1, justifyContent: 'center'},
  itemName: {fontWeight: '700'},
  track: {flex: 1, flexDirection: 'row'},
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
  iconBar: {alignItems: 'center', paddingHorizontal: 0},
  bar: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    justifyContent: 'center',
    overflow: 'hidden',
    paddingHorizontal: 4,
    borderRadius: 6,
    borderWidth: 1,
  },
});
