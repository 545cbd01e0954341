import {useNavigation} from '@react-navigation/native';
import {groupBy, sortBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/base/AppText.jsx';
import Icon from '../../../components/base/Icon.jsx';
import Touchable from '../../../components/base/Touchable.jsx';
import useMenuCount from '../../../hooks/records/useMenuCount.js';
import {useContentWidth} from '../../../hooks/session/useLayout.js';
import useMenuEntries, {
  UNUSED_SECTION,
} from '../../../hooks/session/useMenuEntries.js';
import useSession from '../../../hooks/session/useSession.js';
import {formatQty} from '../../../utils/format.js';
import {colors, metrics} from '../../../utils/theme.js';

const MIN_TILE_WIDTH = 165;

/** With more entries, only the first LARGE_TILE_COUNT stay large, and the others are grouped as in the side menu. */
const MAX_TILE_COUNT = 12;
const LARGE_TILE_COUNT = 6;

/** A phone is mostly used on the floor, so those tiles come first. */
const SECTIONS = [
  'floor',
  'sell',
  'supply',
  'warehouse',
  'top',
  'company',
  UNUSED_SECTION,
];

function Tile({entry, isCompact}) {
  const {label, icon, screen, params, isCountUrgent} = entry;
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  const count = useMenuCount(entry);
  return (
    <Touchable
      aria-label={count > 0 ? `${t(label)}, ${count}` : t(label)}
      onPress={() => navigation.navigate(screen, params)}
      style={[styles.tile, isCompact && styles.compactTile]}>
      <Icon name={icon} size={isCompact ? 22 : 35} />
      <AppText style={[styles.label, isCompact && styles.compactLabel]}>
        {t(label)}
      </AppText>
      {count > 0 && (
        <View
          style={[
            styles.count,
            !isCompact && styles.cornerCount,
            isCountUrgent && styles.urgentCount,
          ]}>
          <AppText variant="label" color={colors.onPrimary}>
            {formatQty(count)}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

function TileRows({entries, isCompact}) {
  const width = useContentWidth();
  const columnCount = Math.max(
    isCompact ? 2 : 3,
    Math.floor(Math.min(width, metrics.wideContentWidth) / MIN_TILE_WIDTH),
  );
  return (
    <View style={styles.grid}>
      {entries.map(entry => (
        <View
          key={entry.label}
          style={[styles.cell, {width: `${99.99 / columnCount}%`}]}>
          <Tile entry={entry} isCompact={isCompact} />
        </View>
      ))}
    </View>
  );
}

export default function TileGrid() {
  const {t} = useTranslation('home');
  const {isPermitted} = useSession();
  // A manager has too many entries for tiles, and reaches the wide-only ones through Manage.
  const hasTile = ({isWideOnly, screen}) =>
    !isWideOnly || (screen !== 'Home' && !isPermitted('manage'));
  const entries = sortBy(useMenuEntries('menuEntries').filter(hasTile), [
    entry => SECTIONS.indexOf(entry.section),
    entry => entry.position ?? 0,
  ]);
  if (entries.length <= MAX_TILE_COUNT) {
    return <TileRows entries={entries} />;
  }
  const entriesBySection = groupBy(
    entries.slice(LARGE_TILE_COUNT),
    ({section}) => (section === 'top' ? 'company' : section),
  );
  return (
    <>
      <TileRows entries={entries.slice(0, LARGE_TILE_COUNT)} />
      {Object.entries(entriesBySection).map(([name, sectionEntries]) => (
        <View key={name} style={styles.section}>
          <AppText role="heading" aria-level={2} variant="label">
            {t(`menu.${name}`)}
          </AppText>
          <TileRows isCompact entries={sectionEntries} />
        </View>
      ))}
    </>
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
  compactTile: {
    minHeight: metrics.touchTarget,
    flexDirection: 'row',
    gap: 6,
    paddingTop: 0,
    paddingHorizontal: 10,
    borderRadius: 14,
  },
  section: {gap: 6, marginTop: 4},
  compactLabel: {flex: 1, textAlign: 'left'},
  label: {fontSize: 13, fontWeight: '700', textAlign: 'center'},
  cornerCount: {position: 'absolute', top: 8, right: 8},
  count: {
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
