import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import useSession from '../../hooks/session/useSession.js';
import {tones} from '../../utils/theme.js';
import AppText from '../base/AppText.jsx';
import Icon from '../base/Icon.jsx';

function OfflineBanner({worksOffline}) {
  const {t} = useTranslation();
  const {isOnline} = useSession();
  return isOnline ? null : (
    <View role="status" style={styles.banner}>
      <Icon name="cloud-off-outline" size={16} color={tones.warning.text} />
      <AppText style={styles.text}>
        {t(worksOffline ? 'offlineSaved' : 'offlineReadOnly')}
      </AppText>
    </View>
  );
}

export default memo(OfflineBanner);

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: 8,
    backgroundColor: tones.warning.fill,
  },
  text: {
    flexShrink: 1,
    fontSize: 13,
    fontWeight: '700',
    color: tones.warning.text,
  },
});
