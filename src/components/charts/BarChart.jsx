import {StyleSheet, View} from 'react-native';
import AppText from '../base/AppText.jsx';
import createValueScale from './createValueScale.js';

const DIGIT_WIDTH = 7.5;

/** A horizontal bar per row and `series`, which is `[{name, color, formatCell}]`. The first one's value is written. */
export default function BarChart({label, rows, series, getLabel}) {
  const scale = createValueScale(rows, series).range([0, 100]);
  const texts = rows.map(row => series[0].formatCell(row[series[0].name]));
  // Equal widths keep the bars on one scale.
  const minWidth = Math.max(...texts.map(text => text.length)) * DIGIT_WIDTH;
  const getBarStyle = (value, backgroundColor) => ({
    backgroundColor,
    left: `${scale(Math.min(value, 0))}%`,
    width: `${Math.abs(scale(value) - scale(0))}%`,
  });
  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      {rows.map((row, index) => (
        <View key={index} style={styles.row}>
          <AppText variant="caption" numberOfLines={1} style={styles.label}>
            {getLabel(row)}
          </AppText>
          <View style={styles.track}>
            {series.map(({name, color}) => (
              <View
                key={name}
                style={[styles.bar, getBarStyle(row[name] ?? 0, color)]}
              />
            ))}
          </View>
          <AppText variant="caption" style={[styles.value, {minWidth}]}>
            {texts[index]}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {gap: 4},
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
  label: {width: '38%', maxWidth: 220},
  track: {flex: 1, height: 14},
  bar: {flex: 1, borderRadius: 2},
  value: {textAlign: 'right', fontVariant: ['tabular-nums']},
});
