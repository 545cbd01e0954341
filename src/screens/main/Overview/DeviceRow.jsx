import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/base/AppText.jsx';
import Badge from '../../../components/base/Badge.jsx';
import {formatTimestamp} from '../../../utils/format.js';
import {metrics} from '../../../utils/theme.js';

export default function DeviceRow({device}) {
  const {t} = useTranslation('overview');
  const {userName, deviceName, lastSyncAt, unsentCount} = device;
  return (
    <View style={styles.row}>
      <View style={styles.names}>
        <AppText numberOfLines={2}>{userName}</AppText>
        <AppText variant="caption" numberOfLines={2}>
          {deviceName}
        </AppText>
      </View>
      <View style={styles.status}>
        <AppText variant="caption">
          {t('devices.synced', {time: formatTimestamp(lastSyncAt)})}
        </AppText>
        {unsentCount > 0 && (
          <Badge
            tone="warning"
            icon="cloud-upload-outline"
            label={t('devices.unsent', {count: unsentCount})}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: metrics.gap},
  names: {flex: 1},
  status: {maxWidth: '50%', gap: 4},
});
