import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import AppText from '../../../components/base/AppText.jsx';
import Icon from '../../../components/base/Icon.jsx';
import Touchable from '../../../components/base/Touchable.jsx';
import useWorkCounts from '../../../hooks/records/useWorkCounts.js';
import useModuleEntries from '../../../hooks/session/useModuleEntries.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {formatQty} from '../../../utils/format.js';
import {colors, metrics} from '../../../utils/theme.js';

const MIN_TILE_WIDTH = 165;

function Tile({
  tile: {label, icon, screen, getCount, isCountUrgent, countsUrl},
  isLarge,
}) {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  const {state, today} = useWarehouse();
  const workCounts = useWorkCounts(countsUrl);
  const count = getCount?.({state, today, workCounts});
  return (
    <Touchable
      aria-label={count > 0 ? `${t(label)}, ${count}` : t(label)}
      onPress={() => navigation.navigate(screen)}
      style={[styles.tile, isLarge && styles.largeTile]}>
      <Icon name={icon} size={35} />
      <AppText style={styles.label}>{t(label)}</AppText>
      {count > 0 && (
        <View style={[styles.count, isCountUrgent && styles.urgentCount]}>
          <AppText variant="label" color={colors.onPrimary}>
            {formatQty(count)}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

export default function TileGrid() {
  const {width} = useWindowDimensions();
  const columnCount = Math.max(
    3,
    Math.floor(Math.min(width, metrics.wideContentWidth) / MIN_TILE_WIDTH),
  );
  return (
    <View style={styles.grid}>
      {useModuleEntries('tiles').map(tile => (
        <View
          key={tile.screen}
          style={[styles.cell, {width: `${99.99 / columnCount}%`}]}>
          <Tile tile={tile} isLarge={columnCount > 3} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -metrics.gap / 2},
  cell: {padding: metrics.gap / 2},
  tile: {
    flexGrow: 1,
    minHeight: 112,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 9,
    paddingTop: 8,
    borderRadius: 20,
    backgroundColor: colors.surface,
  },
  largeTile: {minHeight: 156},
  label: {fontSize: 13, fontWeight: '700', textAlign: 'center'},
  count: {
    position: 'absolute',
    top: 8,
    right: 8,
    minWidth: 24,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: 12,
    backgroundColor: colors.primary,
  },
  urgentCount: {backgroundColor: colors.urgent},
});
