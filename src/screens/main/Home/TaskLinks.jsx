import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppLink from '../../../components/base/AppLink.jsx';
import AppText from '../../../components/base/AppText.jsx';
import Badge from '../../../components/base/Badge.jsx';
import {cardStyles} from '../../../components/base/Card.jsx';
import Icon from '../../../components/base/Icon.jsx';
import useMenuCount from '../../../hooks/records/useMenuCount.js';
import {formatQty} from '../../../utils/format.js';
import {colors, metrics} from '../../../utils/theme.js';

function TaskLink({entry}) {
  const {label, icon, screen, params} = entry;
  const {t} = useTranslation();
  const count = useMenuCount(entry);
  return (
    <AppLink
      route={[screen, params]}
      aria-label={count > 0 ? `${t(label)}, ${count}` : t(label)}
      style={[cardStyles.card, styles.link]}
      hoverStyle={styles.hovered}>
      <Icon name={icon} size={22} />
      <AppText style={styles.label}>{t(label)}</AppText>
      {count > 0 && (
        <View>
          <Badge label={formatQty(count)} />
        </View>
      )}
    </AppLink>
  );
}

/** A row of links to some of the modules' `menuEntries` or `homeActions`. */
export default function TaskLinks({entries}) {
  return (
    <View style={styles.row}>
      {entries.map(entry => (
        <TaskLink key={entry.label} entry={entry} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: metrics.gap},
  link: {
    flexGrow: 1,
    maxWidth: 220,
    minHeight: metrics.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 8,
    borderRadius: 12,
  },
  hovered: {backgroundColor: colors.inset},
  label: {fontWeight: '700'},
});
