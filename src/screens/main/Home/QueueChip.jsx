import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import StatusChip from '../../../components/base/StatusChip.jsx';
import {isFailing} from '../../../redux/queue/queueDependencies.js';
import {selectOpenEntries} from '../../../redux/queue/queueSlice.js';
import {joinDetails} from '../../../utils/format.js';
import useReopenedDrafts from './useReopenedDrafts.js';

export default function QueueChip() {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  const openEntries = useSelector(selectOpenEntries);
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
  );
}
