import {useNavigation} from '@react-navigation/native';
import {useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import useRouteBuilder from '../../hooks/session/useRouteBuilder.js';
import {colors, metrics} from '../../utils/theme.js';
import AppText from '../base/AppText.jsx';
import Icon from '../base/Icon.jsx';
import KeyValueRow, {DetailGridContext} from '../base/KeyValueRow.jsx';
import Touchable from '../base/Touchable.jsx';
import RecordLink from './RecordLink.jsx';

/**
 * A KeyValueRow that opens the related record `id` in `screen`, when the user may. `params` default to
 * `{id}`. Renders nothing without an `id`.
 */
export default function RecordLinkRow({
  label,
  value,
  screen,
  id,
  params = {id},
}) {
  const navigation = useNavigation();
  const isInGrid = useContext(DetailGridContext);
  const route = useRouteBuilder()(screen, params);
  if (!id || !route) {
    return <KeyValueRow label={label} value={id && value} />;
  }
  return isInGrid ? (
    <View style={styles.cell}>
      <AppText variant="label">{label}</AppText>
      <RecordLink text={value} screen={screen} params={params} />
    </View>
  ) : (
    <Touchable
      aria-label={`${label}: ${value}`}
      style={styles.row}
      onPress={() => navigation.push(...route)}>
      <View style={styles.texts}>
        <KeyValueRow label={label} value={value} />
      </View>
      <Icon name="chevron-right" color={colors.muted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: metrics.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    padding: 10,
    borderRadius: 10,
    backgroundColor: colors.inset,
  },
  texts: {flex: 1},
  cell: {width: 200, gap: 2},
});
