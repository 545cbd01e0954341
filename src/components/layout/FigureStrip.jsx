import {StyleSheet, View} from 'react-native';
import useLayout from '../../hooks/session/useLayout.js';
import {formatQty} from '../../utils/format.js';
import {metrics, tones} from '../../utils/theme.js';
import AppText from '../base/AppText.jsx';
import {cardStyles} from '../base/Card.jsx';
import Touchable from '../base/Touchable.jsx';

/** A card of headline `values`, as QuantityStrip takes them. */
export default function FigureStrip({values}) {
  const {isWide} = useLayout();
  return (
    <View style={[cardStyles.card, styles.strip]}>
      {values.map(([label, value, onPress]) => {
        const text = typeof value === 'number' ? formatQty(value) : value;
        const Cell = onPress ? Touchable : View;
        return (
          <Cell
            key={label}
            accessible
            aria-label={`${label} ${text}`}
            {...(onPress ? {onPress} : {role: 'group'})}
            style={isWide ? styles.wideCell : styles.cell}>
            <AppText variant="label">{label}</AppText>
            <AppText
              variant={isWide ? 'title' : 'section'}
              color={onPress && tones.info.text}>
              {text}
            </AppText>
          </Cell>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 6,
    paddingHorizontal: metrics.gutter,
    paddingVertical: 12,
  },
  cell: {
    minWidth: '33%',
    minHeight: metrics.touchTarget,
    justifyContent: 'center',
    paddingRight: 8,
  },
  wideCell: {flexGrow: 1, minWidth: 90, paddingRight: 12},
});
