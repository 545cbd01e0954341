import {StyleSheet, View} from 'react-native';
import useLayout from '../../hooks/session/useLayout.js';
import {metrics} from '../../utils/theme.js';
import {cardStyles} from '../base/Card.jsx';
import FigureCell from '../base/FigureCell.jsx';

/** On a phone, a longer label or value needs half of the card instead of a third. */
const MAX_SHORT_LABEL_LENGTH = 15;
const MAX_SHORT_VALUE_LENGTH = 10;

/** A card of headline `values`, as QuantityStrip takes them. */
export default function FigureStrip({values}) {
  const {isWide} = useLayout();
  const hasLongText = values.some(
    ([label, value]) =>
      label.length > MAX_SHORT_LABEL_LENGTH ||
      String(value).length > MAX_SHORT_VALUE_LENGTH,
  );
  return (
    <View style={[cardStyles.card, styles.strip]}>
      {values.map(([label, value, onPress]) => (
        <FigureCell
          key={label}
          label={label}
          value={value}
          onPress={onPress}
          style={
            isWide
              ? styles.wideCell
              : [styles.cell, hasLongText && styles.halfCell]
          }
          labelProps={{variant: 'label'}}
          valueProps={{variant: isWide ? 'title' : 'section'}}
        />
      ))}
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
  halfCell: {minWidth: '50%'},
  wideCell: {flexGrow: 1, minWidth: 90, paddingRight: 12},
});
