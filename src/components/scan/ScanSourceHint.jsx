import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import useScannerStatus from '../../hooks/scan/useScannerStatus.js';
import useServices from '../../hooks/session/useServices.js';
import {colors} from '../../utils/theme.js';
import AppText from '../base/AppText.jsx';
import IconButton from '../base/IconButton.jsx';

/** The line in the scan bar that explains a fallback from the chosen scan source. */
export default function ScanSourceHint() {
  const {t} = useTranslation('scan');
  const {openSettings} = useServices().platform.camera;
  const {scanSource, activeSource, cameraPermission} = useScannerStatus();
  const hint =
    activeSource === 'none'
      ? cameraPermission
      : scanSource === 'sled' && activeSource === 'camera' && 'noSled';
  return hint ? (
    <View style={styles.row}>
      <AppText
        variant="caption"
        color={colors.onPrimaryMuted}
        style={styles.text}>
        {t(`hints.${hint}`)}
      </AppText>
      {hint === 'denied' && openSettings ? (
        <IconButton
          isFilled
          icon="cog-outline"
          label={t('camera.openSettings')}
          onPress={openSettings}
        />
      ) : null}
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  text: {flex: 1, paddingHorizontal: 8, paddingBottom: 4},
});
