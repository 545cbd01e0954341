import {memoize} from 'es-toolkit';
import {StyleSheet, View} from 'react-native';
import {colors, metrics} from '../../utils/theme.js';
import FigureCell from './FigureCell.jsx';

/** Constant props keep a cell whose figure is unchanged from rendering again. */
const getCellProps = memoize(isPressable => ({
  style: [styles.cell, isPressable && styles.pressableCell],
  labelProps: {
    variant: 'caption',
    style: [styles.label, isPressable && styles.link],
  },
  valueProps: {variant: 'section', style: styles.value},
}));

/** `values` is `[[label, value, onPress]]`, with `onPress` optional. */
export default function QuantityStrip({values}) {
  return (
    <View style={styles.strip}>
      {values.map(([label, value, onPress]) => (
        <FigureCell
          key={label}
          label={label}
          value={value}
          onPress={onPress}
          {...getCellProps(Boolean(onPress))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    padding: 10,
    borderRadius: 10,
    backgroundColor: colors.inset,
  },
  cell: {flexGrow: 1, alignItems: 'center'},
  pressableCell: {
    minWidth: metrics.touchTarget,
    minHeight: metrics.touchTarget,
    justifyContent: 'center',
    marginVertical: -4,
  },
  label: {fontSize: 12},
  value: {paddingHorizontal: 4},
  link: {textDecorationLine: 'underline'},
});
