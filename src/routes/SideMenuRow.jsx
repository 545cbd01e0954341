import {CommonActions} from '@react-navigation/native';
import {uniqBy} from 'es-toolkit';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppLink from '../components/base/AppLink.jsx';
import AppText from '../components/base/AppText.jsx';
import Icon from '../components/base/Icon.jsx';
import useMenuCount from '../hooks/records/useMenuCount.js';
import useLayout from '../hooks/session/useLayout.js';
import {formatQty} from '../utils/format.js';
import {colors, metrics} from '../utils/theme.js';

function SideMenuRow({entry, isActive}) {
  const {label, icon, screen, params, isCountUrgent} = entry;
  const {t} = useTranslation();
  const {isDense} = useLayout();
  const count = useMenuCount(entry);
  const routes = uniqBy(
    [{name: 'Home'}, {name: screen, params}],
    ({name}) => name,
  );
  return (
    <AppLink
      route={[screen, params]}
      action={CommonActions.reset({routes})}
      aria-label={count > 0 ? `${t(label)}, ${count}` : t(label)}
      aria-current={isActive && 'page'}
      style={[
        styles.row,
        isDense && styles.denseRow,
        isActive && styles.active,
      ]}
      hoverStyle={!isActive && styles.hovered}>
      <Icon name={icon} size={18} color={colors.onPrimaryMuted} />
      <AppText
        color={colors.onPrimary}
        numberOfLines={1}
        style={[styles.label, isActive && styles.activeLabel]}>
        {t(label)}
      </AppText>
      {count > 0 && (
        <AppText
          variant="label"
          color={colors.onPrimary}
          style={[styles.count, isCountUrgent && styles.urgentCount]}>
          {formatQty(count)}
        </AppText>
      )}
    </AppLink>
  );
}

export default memo(SideMenuRow);

const styles = StyleSheet.create({
  row: {
    minHeight: metrics.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 10,
    borderRadius: 9,
  },
  denseRow: {minHeight: 32},
  active: {backgroundColor: colors.onPrimaryFill},
  hovered: {backgroundColor: colors.onPrimaryHover},
  label: {flex: 1},
  activeLabel: {fontWeight: '700'},
  count: {
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 10,
    overflow: 'hidden',
    backgroundColor: colors.onPrimaryFill,
  },
  urgentCount: {backgroundColor: colors.urgent},
});
