import {sumBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import pieChartModule from 'react-native-pie-chart';
import AppText from '../../../components/base/AppText.jsx';
import Touchable from '../../../components/base/Touchable.jsx';
import {formatQty} from '../../../utils/format.js';
import {colors, metrics, tones} from '../../../utils/theme.js';
import FigureRow from './FigureRow.jsx';

// The package is CommonJS: Metro imports its default export, and Vite its exports object.
const PieChart = pieChartModule.default ?? pieChartModule;

const DIAMETER = 140;
const SLICE_TONES = ['neutral', 'warning', 'info', 'success'];

// PieChart throws for a series whose sum is zero.
const EMPTY_SERIES = [{value: 1, color: colors.border}];

/** `stages` is up to four `{status, count, detail}`. `onOpen` gets a status, or `totalFilter`. */
export default function DonutChart({stages, totalLabel, totalFilter, onOpen}) {
  const {t} = useTranslation();
  const total = sumBy(stages, stage => stage.count);
  const stageTones = SLICE_TONES.slice(-stages.length);
  const series = stages
    .map(({count}, index) => ({
      value: count,
      color: tones[stageTones[index]].accent,
    }))
    .filter(slice => slice.value > 0);
  return (
    <View style={styles.chart}>
      <Touchable
        aria-label={`${totalLabel}: ${formatQty(total)}`}
        onPress={() => onOpen(totalFilter)}>
        <PieChart
          widthAndHeight={DIAMETER}
          series={total > 0 ? series : EMPTY_SERIES}
          cover={0.7}
          padAngle={0.03}
        />
        <View style={[StyleSheet.absoluteFill, styles.total]}>
          <AppText variant="label">{totalLabel}</AppText>
          <AppText variant="title">{formatQty(total)}</AppText>
        </View>
      </Touchable>
      <View style={styles.rows}>
        {stages.map(({status, count, detail}, index) => (
          <FigureRow
            key={status}
            label={t(`status.${status}`)}
            detail={detail}
            value={formatQty(count)}
            tone={stageTones[index]}
            onPress={() => onOpen(status)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: metrics.gutter,
  },
  total: {
    flexDirection: 'column-reverse',
    alignItems: 'center',
    justifyContent: 'center',
  },
  rows: {flexGrow: 1, flexBasis: 220, gap: 6},
});
