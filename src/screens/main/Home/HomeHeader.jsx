import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import AppText from '../../../components/base/AppText.jsx';
import IconButton from '../../../components/base/IconButton.jsx';
import StatusChip from '../../../components/base/StatusChip.jsx';
import HeaderBackground from '../../../components/layout/HeaderBackground.jsx';
import ModuleSlot from '../../../components/layout/ModuleSlot.jsx';
import useSession from '../../../hooks/session/useSession.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {isFailing} from '../../../redux/queue/queueDependencies.js';
import {selectOpenEntries} from '../../../redux/queue/queueSlice.js';
import {joinDetails} from '../../../utils/format.js';
import {colors, metrics} from '../../../utils/theme.js';
import AccountDialog from './AccountDialog.jsx';
import useReopenedDrafts from './useReopenedDrafts.js';

export default function HomeHeader() {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  const {user} = useSession();
  const {warehouse} = useWarehouse();
  const openEntries = useSelector(selectOpenEntries);
  const [isAccountOpen, setIsAccountOpen] = useState(false);
  const rejectedCount = openEntries.filter(
    entry => entry.syncState === 'rejected',
  ).length;
  const failedCount = openEntries.filter(isFailing).length;
  const reopenedCount = useReopenedDrafts().length;
  const [icon, tone] =
    (rejectedCount + failedCount > 0 && ['cloud-alert-outline', 'danger']) ||
    (openEntries.length + reopenedCount > 0
      ? ['cloud-upload-outline', 'warning']
      : ['cloud-check-outline']);
  return (
    <HeaderBackground>
      <View style={styles.column}>
        <View style={styles.topRow}>
          <AppText variant="section" color={colors.onPrimary}>
            {t('common:appName')}
          </AppText>
          <IconButton
            icon="account-circle-outline"
            label={t('account.title')}
            color={colors.onPrimary}
            onPress={() => setIsAccountOpen(true)}
          />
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
          {joinDetails(user.name, t(`common:roles.${user.role}`))}
        </AppText>
        <View style={styles.chips}>
          <StatusChip
            icon={icon}
            tone={tone}
            label={joinDetails(
              t('toSend', {count: openEntries.length}),
              rejectedCount > 0 && t('rejected', {count: rejectedCount}),
              failedCount > 0 && t('failed', {count: failedCount}),
              reopenedCount > 0 && t('toConfirm', {count: reopenedCount}),
            )}
            onPress={() => navigation.navigate('Queue')}
          />
          <ModuleSlot name="homeStatus" />
        </View>
      </View>
      {isAccountOpen && (
        <AccountDialog onClose={() => setIsAccountOpen(false)} />
      )}
    </HeaderBackground>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: metrics.wideContentWidth,
    alignSelf: 'center',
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
