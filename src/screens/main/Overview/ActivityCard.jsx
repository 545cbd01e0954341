import {addDays} from '@aisleworks/domain/common/dates.js';
import {
  ACTIVITY_DAY_COUNT,
  ACTIVITY_TYPES,
} from '@aisleworks/domain/features/overview/figures.js';
import {useNavigation} from '@react-navigation/native';
import dayjs from 'dayjs';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/base/AppText.jsx';
import IconButton from '../../../components/base/IconButton.jsx';
import Touchable from '../../../components/base/Touchable.jsx';
import useSession from '../../../hooks/session/useSession.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {formatDate, formatQty} from '../../../utils/format.js';
import {colors, metrics, tones} from '../../../utils/theme.js';
import FigureCard from './FigureCard.jsx';
import useFigure from './useFigure.js';

const BAR_COLORS = {receipt: tones.info.accent, shipment: tones.success.accent};

function DayBar({type, date, count, maxCount}) {
  const {t} = useTranslation('overview');
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t('activity.bar', {
        type: t(`activity.${type}`),
        date: formatDate(date),
        count,
      })}
      onPress={() => navigation.navigate('DayActivity', {type, date})}
      style={[styles.row, styles.cell]}>
      <View style={styles.track}>
        <View
          style={[
            styles.bar,
            {
              width: `${(100 * count) / maxCount}%`,
              backgroundColor: BAR_COLORS[type],
            },
          ]}
        />
      </View>
      <AppText variant={count > 0 ? 'strong' : 'caption'} style={styles.count}>
        {formatQty(count)}
      </AppText>
    </Touchable>
  );
}

function BarChart({days, today}) {
  const {t} = useTranslation('overview');
  const maxCount = Math.max(
    1,
    ...days.flatMap(day => [day.receiptCount, day.shipmentCount]),
  );
  return (
    <View>
      <View style={styles.row}>
        <View style={styles.date} />
        {ACTIVITY_TYPES.map(type => (
          <AppText key={type} variant="label" style={styles.heading}>
            {t(`activity.${type}`)}
          </AppText>
        ))}
      </View>
      {days.map(day => (
        <View key={day.date} style={styles.row}>
          <AppText variant="caption" style={styles.date}>
            {day.date === today
              ? t('activity.today')
              : dayjs(day.date).format('ddd D MMM')}
          </AppText>
          {ACTIVITY_TYPES.map(type => (
            <DayBar
              key={type}
              type={type}
              date={day.date}
              count={day[`${type}Count`]}
              maxCount={maxCount}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

export default function ActivityCard() {
  const {t} = useTranslation('overview');
  const {today} = useWarehouse();
  const {isOnline} = useSession();
  const [dayOffset, setDayOffset] = useState(0);
  const query = useFigure('activity', {to: addDays(today, dayOffset)});
  return (
    <FigureCard
      title={t('activity.title')}
      query={query}
      trailing={
        <>
          <IconButton
            icon="chevron-left"
            label={t('activity.earlier')}
            disabled={!isOnline}
            onPress={() => setDayOffset(dayOffset - ACTIVITY_DAY_COUNT)}
          />
          <IconButton
            icon="chevron-right"
            label={t('activity.later')}
            disabled={!isOnline || dayOffset === 0}
            onPress={() => setDayOffset(dayOffset + ACTIVITY_DAY_COUNT)}
          />
        </>
      }>
      {({days}) => <BarChart days={days} today={today} />}
    </FigureCard>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 6},
  date: {width: 76},
  heading: {flex: 1},
  cell: {flex: 1, minHeight: metrics.touchTarget},
  track: {flex: 1, borderRadius: 6, backgroundColor: colors.background},
  bar: {height: 24, borderRadius: 6},
  count: {minWidth: 28},
});
