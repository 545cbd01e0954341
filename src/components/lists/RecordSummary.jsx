import {isString, partition} from 'es-toolkit';
import {StyleSheet, View} from 'react-native';
import AppText from '../base/AppText.jsx';
import KeyValueRow from '../base/KeyValueRow.jsx';

/**
 * A record's `columns` at a phone's width: the first as its title, the second as its subtitle unless it
 * is a figure, elements such as badges beside them, and the other values as rows.
 */
export default function RecordSummary({columns, record}) {
  const [title, ...cells] = columns.map(({name, label, renderValue}) => ({
    name,
    label,
    value: renderValue(record),
  }));
  const subtitle = columns[1]?.isNumeric ? undefined : cells.shift();
  const [textCells, elementCells] = partition(
    cells.filter(cell => cell.value),
    cell => isString(cell.value),
  );
  const renderText = (value, variant) =>
    isString(value) ? <AppText variant={variant}>{value}</AppText> : value;
  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        <View style={styles.titles}>
          {renderText(title.value || null, 'strong')}
          {renderText(subtitle?.value || null, 'caption')}
        </View>
        {elementCells.map(({name, value}) => (
          <View key={name}>{value}</View>
        ))}
      </View>
      {textCells.map(({name, ...cell}) => (
        <KeyValueRow key={name} {...cell} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: 6},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
  },
  titles: {flexGrow: 1, flexBasis: '52%', gap: 2},
});
