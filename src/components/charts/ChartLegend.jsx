import {StyleSheet, View} from 'react-native';
import AppText from '../base/AppText.jsx';

/** Names each of `series`, `[{label, color}]`, in the order of its marks. */
export default function ChartLegend({series}) {
  return (
    <View style={styles.legend}>
      {series.map(({label, color}) => (
        <View key={label} style={styles.entry}>
          <View style={[styles.swatch, {backgroundColor: color}]} />
          <AppText variant="label">{label}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 16},
  entry: {flexDirection: 'row', alignItems: 'center', gap: 6},
  swatch: {width: 10, height: 10, borderRadius: 2},
});
