import {StackActions} from '@react-navigation/native';
import {uniq} from 'es-toolkit';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/base/AppText.jsx';
import Icon from '../../../components/base/Icon.jsx';
import StatusBadge from '../../../components/base/StatusBadge.jsx';
import RowFrame from '../../../components/lists/RowFrame.jsx';
import useLayout from '../../../hooks/session/useLayout.js';
import {joinDetails} from '../../../utils/format.js';
import {colors, metrics} from '../../../utils/theme.js';

export default function ResultRow({row, id, isHighlighted}) {
  const {heading, icon, title, detail, matchedText, status, figure, route} =
    row;
  const {isDense} = useLayout();
  const details = joinDetails(
    ...uniq([detail, matchedText]).filter(text => text !== title),
  );
  return (
    <View>
      {heading ? (
        <AppText
          role="heading"
          aria-level={2}
          variant="label"
          style={styles.heading}>
          {heading}
        </AppText>
      ) : null}
      <RowFrame
        id={id}
        {...(route && {route, action: StackActions.push(...route)})}
        aria-current={isHighlighted}
        hoverStyle={!isHighlighted && styles.hovered}
        style={[
          styles.row,
          isDense && styles.denseRow,
          isHighlighted && styles.highlighted,
        ]}>
        <Icon name={icon} size={isDense ? 18 : 22} color={colors.muted} />
        <View style={[styles.texts, isDense && styles.denseTexts]}>
          <AppText
            numberOfLines={1}
            style={[styles.title, isDense && details && styles.denseTitle]}>
            {title}
          </AppText>
          {details ? (
            <AppText
              variant="caption"
              numberOfLines={1}
              style={isDense && styles.texts}>
              {details}
            </AppText>
          ) : null}
        </View>
        {figure ? <AppText>{figure}</AppText> : null}
        {status ? (
          <View>
            <StatusBadge status={status} />
          </View>
        ) : null}
      </RowFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {paddingHorizontal: 10, paddingTop: 10, paddingBottom: 4},
  row: {
    minHeight: metrics.fieldHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: metrics.gap,
    paddingHorizontal: 10,
    borderRadius: 9,
    outlineOffset: -2,
  },
  denseRow: {minHeight: metrics.denseRowHeight},
  hovered: {backgroundColor: colors.inset},
  highlighted: {backgroundColor: colors.selection},
  texts: {flex: 1},
  denseTexts: {flexDirection: 'row', alignItems: 'baseline', gap: 8},
  title: {fontWeight: '700'},
  denseTitle: {maxWidth: '65%'},
});
