import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import useServices from '../../hooks/session/useServices.js';
import {colors} from '../../utils/theme.js';
import IconButton from '../base/IconButton.jsx';
import Notice from '../base/Notice.jsx';

/** The preview's share of the window's height, which leaves the scan feedback visible below it. */
const HEIGHT_RATIO = 0.22;

/** The platform's camera preview with an aiming frame and a torch button. */
export default function CameraViewfinder() {
  const {t} = useTranslation('scan');
  const {scanner, platform} = useServices();
  const {height} = useWindowDimensions();
  const [capabilities, setCapabilities] = useState({});
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [error, setError] = useState(null);
  if (error) {
    return (
      <Notice
        tone="warning"
        title={t('camera.failed')}
        message={t('camera.failedHint')}
        action={{label: t('common:retry'), onPress: () => setError(null)}}
      />
    );
  }
  return (
    <View
      role="group"
      aria-label={t('camera.preview')}
      style={[styles.viewfinder, {height: height * HEIGHT_RATIO}]}>
      <platform.camera.Preview
        isTorchOn={isTorchOn}
        onReady={setCapabilities}
        onCodes={scanner.emitCameraFrame}
        onError={setError}
      />
      <View style={styles.aimingFrame} />
      {capabilities.hasTorch ? (
        <View style={styles.torch}>
          <IconButton
            isFilled
            icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
            label={t(isTorchOn ? 'camera.torchOff' : 'camera.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 8,
    backgroundColor: colors.onPrimaryFill,
  },
  aimingFrame: {
    width: '64%',
    height: '72%',
    pointerEvents: 'none',
    borderRadius: 12,
    borderWidth: 2,
    borderColor: colors.onPrimary,
    boxShadow: `0 0 0 200px ${colors.scrim}`,
  },
  torch: {position: 'absolute', right: 4, bottom: 4},
});
