import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/base/AppText.jsx';
import HeaderBackground from '../../../components/layout/HeaderBackground.jsx';
import ModuleSlot from '../../../components/layout/ModuleSlot.jsx';
import useSession from '../../../hooks/session/useSession.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {describeRoles} from '../../../utils/describeRoles.js';
import {joinDetails} from '../../../utils/format.js';
import {colors, metrics} from '../../../utils/theme.js';
import AccountButton from './AccountButton.jsx';
import QueueChip from './QueueChip.jsx';

export default function HomeHeader() {
  const {t} = useTranslation('home');

  const {user} = useSession();
  const {warehouse} = useWarehouse();

  return (
    <HeaderBackground>
      <View style={styles.column}>
        <View style={styles.topRow}>
          <AppText variant="section" color={colors.onPrimary}>
            {t('common:appName')}
          </AppText>
          <AccountButton />
        </View>
        <AppText
          role="heading"
          variant="title"
          color={colors.onPrimary}
          numberOfLines={1}>
          {warehouse.name}
        </AppText>
        <AppText
          variant="caption"
          color={colors.onPrimaryMuted}
          numberOfLines={1}>
          {joinDetails(user.name, describeRoles(user))}
        </AppText>
        <View style={styles.chips}>
          <QueueChip />
          <ModuleSlot name="homeStatus" />
        </View>
      </View>
    </HeaderBackground>
  );
}

const styles = StyleSheet.create({
  column: {
    paddingHorizontal: metrics.gutter,
    paddingVertical: 8,
  },
  topRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -10,
  },
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginTop: 6},
});
