import {createContext, useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, metrics, tones} from '../../utils/theme.js';
import AppText from './AppText.jsx';
import ButtonRow from './ButtonRow.jsx';
import Touchable from './Touchable.jsx';

/** True where cards stand side by side, and so take the height of their row. */
export const CardGridContext = createContext(false);

/**
 * `trailing` is a badge or other element, or a string shown as a bold value. `actions` are buttons
 * below the pressable area. `tone` adds a coloured left border.
 */
export default function Card({
  title,
  subtitle,
  trailing,
  actions,
  tone,
  isHighlighted,
  onPress,
  style,
  children,
}) {
  const isInGrid = useContext(CardGridContext);
  const Body = onPress ? Touchable : View;
  return (
    <View
      style={[
        cardStyles.card,
        isInGrid && styles.inGrid,
        isHighlighted && styles.highlighted,
        tone && [styles.toned, {borderLeftColor: tones[tone].accent}],
        style,
      ]}>
      <Body style={styles.body} {...(onPress && {onPress})}>
        {title ? (
          <View style={styles.heading}>
            <View style={styles.titles}>
              <AppText variant="strong">{title}</AppText>
              {subtitle ? (
                <AppText variant="caption">{subtitle}</AppText>
              ) : null}
            </View>
            {typeof trailing === 'string' ? (
              <AppText variant="strong">{trailing}</AppText>
            ) : (
              trailing
            )}
          </View>
        ) : null}
        {children}
      </Body>
      {actions ? <ButtonRow style={styles.actions}>{actions}</ButtonRow> : null}
    </View>
  );
}

export const cardStyles = StyleSheet.create({
  card: {
    backgroundColor: colors.surface,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: '0 1px 2px rgba(15, 23, 42, 0.05)',
  },
});

const styles = StyleSheet.create({
  inGrid: {flexGrow: 1},
  highlighted: {
    borderColor: colors.emphasis,
    boxShadow: `0 0 0 1px ${colors.emphasis}`,
  },
  toned: {borderLeftWidth: 4},
  body: {flexGrow: 1, padding: metrics.gutter, gap: metrics.gap},
  // A wide `trailing` moves below the titles instead of squeezing them.
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: metrics.gap,
    rowGap: 6,
  },
  titles: {flexGrow: 1, flexBasis: '52%', gap: 2},
  actions: {paddingHorizontal: metrics.gutter, paddingBottom: metrics.gutter},
});
