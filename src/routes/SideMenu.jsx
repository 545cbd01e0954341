import {groupBy, sortBy} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import AppText from '../components/base/AppText.jsx';
import Icon from '../components/base/Icon.jsx';
import Touchable from '../components/base/Touchable.jsx';
import useCanSwitchWarehouse from '../hooks/session/useCanSwitchWarehouse.js';
import useLayout from '../hooks/session/useLayout.js';
import useMenuEntries, {
  UNUSED_SECTION,
} from '../hooks/session/useMenuEntries.js';
import useSession from '../hooks/session/useSession.js';
import useWarehouse from '../hooks/session/useWarehouse.js';
import WarehouseDialog from '../screens/main/Home/WarehouseDialog.jsx';
import {colors, metrics} from '../utils/theme.js';
import SideMenuRow from './SideMenuRow.jsx';
import useActiveEntry from './useActiveEntry.js';

const SECTIONS = [
  'top',
  'sell',
  'supply',
  'floor',
  'warehouse',
  'company',
  UNUSED_SECTION,
];

/** A menu with more rows starts with its floor tasks collapsed, so that it fits a laptop's screen. */
const MAX_EXPANDED_ROW_COUNT = 16;

function MenuSection({name, entries, activeEntry, startsCollapsed}) {
  const {t} = useTranslation('home');
  const {isDense} = useLayout();
  const [isCollapsed, setIsCollapsed] = useState(startsCollapsed);
  return (
    <View>
      {name !== 'top' && (
        <Touchable
          aria-expanded={!isCollapsed}
          onPress={() => setIsCollapsed(!isCollapsed)}
          style={[styles.heading, isDense && styles.denseHeading]}>
          <AppText variant="label" color={colors.onMenuMuted}>
            {t(`menu.${name}`)}
          </AppText>
          <Icon
            name={isCollapsed ? 'chevron-right' : 'chevron-down'}
            size={14}
            color={colors.onMenuMuted}
          />
        </Touchable>
      )}
      {entries
        .filter(entry => !isCollapsed || entry === activeEntry)
        .map(entry => (
          <SideMenuRow
            key={entry.label}
            entry={entry}
            isActive={entry === activeEntry}
          />
        ))}
    </View>
  );
}

function WarehouseSwitch() {
  const {t} = useTranslation('home');
  const {isOnline} = useSession();
  const {warehouse} = useWarehouse();
  const {isDense} = useLayout();
  const [isChoosing, setIsChoosing] = useState(false);
  const canSwitch = useCanSwitchWarehouse() && isOnline;
  const Frame = canSwitch ? Touchable : View;
  return (
    <View style={styles.brand}>
      <AppText variant="section" color={colors.onPrimary}>
        {t('common:appName')}
      </AppText>
      <Frame
        style={[styles.warehouse, isDense && styles.denseWarehouse]}
        {...(canSwitch && {
          'aria-label': `${t('account.switchWarehouse')}: ${warehouse.name}`,
          onPress: () => setIsChoosing(true),
        })}>
        <AppText
          variant="caption"
          color={colors.onPrimaryMuted}
          numberOfLines={1}
          style={styles.name}>
          {warehouse.name}
        </AppText>
        {canSwitch && (
          <Icon name="chevron-down" size={14} color={colors.onPrimaryMuted} />
        )}
      </Frame>
      {isChoosing && <WarehouseDialog onClose={() => setIsChoosing(false)} />}
    </View>
  );
}

/** Home's menu, at the left of a wide window. */
export default function SideMenu({routes}) {
  const {t} = useTranslation('home');
  const {top, bottom} = useSafeAreaInsets();
  const entries = useMenuEntries('menuEntries');
  const entriesBySection = groupBy(entries, entry => entry.section);
  const activeEntry = useActiveEntry(entries, routes);

  return (
    <View
      role="navigation"
      aria-label={t('menu.title')}
      style={[styles.menu, {paddingTop: top, paddingBottom: bottom}]}>
      <WarehouseSwitch />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        {SECTIONS.filter(name => entriesBySection[name]).map(name => (
          <MenuSection
            key={name}
            name={name}
            entries={sortBy(entriesBySection[name], [
              entry => entry.position ?? 0,
            ])}
            activeEntry={activeEntry}
            startsCollapsed={
              name === UNUSED_SECTION ||
              (name === 'floor' && entries.length > MAX_EXPANDED_ROW_COUNT)
            }
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  menu: {width: metrics.menuWidth, backgroundColor: colors.headerStart},
  brand: {paddingHorizontal: 22, paddingTop: 16, paddingBottom: 8},
  denseWarehouse: {minHeight: 24},
  warehouse: {
    minHeight: metrics.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  name: {flexShrink: 1},
  content: {paddingHorizontal: 12, paddingBottom: 12},
  heading: {
    minHeight: metrics.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
  },
  denseHeading: {minHeight: 24, marginTop: 8},
});
