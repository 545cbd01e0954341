import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import * as Animatable from 'react-native-animatable';
import useLayout from '../../hooks/session/useLayout.js';
import {colors} from '../../utils/theme.js';
import AppText from '../base/AppText.jsx';
import Badge from '../base/Badge.jsx';
import {cardStyles} from '../base/Card.jsx';
import Icon from '../base/Icon.jsx';
import Touchable from '../base/Touchable.jsx';
import CardGrid from './CardGrid.jsx';

const FADE_UP = {
  from: {opacity: 0, translateY: 12},
  to: {opacity: 1, translateY: 0},
};

let isMotionReduced = true;
AccessibilityInfo.isReduceMotionEnabled().then(isEnabled => {
  isMotionReduced = isEnabled;
});

/** `entries` is `[{icon, label, description, count, onPress}]`. A wide window shows them in columns. */
export default function MenuList({entries, minCellWidth = 370}) {
  const {isWide} = useLayout();
  const [textColor, mutedColor] = isWide
    ? [colors.text, colors.muted]
    : [colors.onPrimary, colors.onPrimaryMuted];
  return (
    <Animatable.View
      animation={isMotionReduced ? undefined : FADE_UP}
      duration={180}>
      <CardGrid minWidth={isWide ? minCellWidth : Infinity}>
        {entries.map(({icon, label, description, count, onPress}) => (
          <Touchable
            key={label}
            onPress={onPress}
            style={[styles.row, isWide && [cardStyles.card, styles.card]]}>
            <View style={[styles.iconCircle, isWide && styles.filledCircle]}>
              <Icon name={icon} size={22} color={colors.onPrimary} />
            </View>
            <View style={styles.texts}>
              <AppText variant="strong" color={textColor}>
                {label}
              </AppText>
              {description ? (
                <AppText variant="caption" color={mutedColor}>
                  {description}
                </AppText>
              ) : null}
            </View>
            {count > 0 && (
              <View>
                <Badge tone="warning" label={String(count)} />
              </View>
            )}
            <Icon name="chevron-right" color={mutedColor} />
          </Touchable>
        ))}
      </CardGrid>
    </Animatable.View>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1},
  filledCircle: {backgroundColor: colors.primary},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 18,
    paddingVertical: 14,
    borderRadius: 12,
    backgroundColor: colors.primary,
  },
  iconCircle: {
    padding: 10,
    borderRadius: 21,
    backgroundColor: colors.onPrimaryFill,
  },
  texts: {flex: 1, gap: 2},
});
