import {useIsFocused} from '@react-navigation/native';
import {memo, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import useScannerStatus from '../../hooks/scan/useScannerStatus.js';
import {colors, metrics} from '../../utils/theme.js';
import Icon from '../base/Icon.jsx';
import IconButton from '../base/IconButton.jsx';
import Touchable from '../base/Touchable.jsx';
import CameraViewfinder from './CameraViewfinder.jsx';
import ManualEntryDialog from './ManualEntryDialog.jsx';
import ManualEntryField from './ManualEntryField.jsx';
import ScanPrompt from './ScanPrompt.jsx';
import ScanSourceHint from './ScanSourceHint.jsx';
import useManualEntry from './useManualEntry.js';

function InlineManualEntry() {
  const {t} = useTranslation('scan');
  const entry = useManualEntry();
  return (
    <ManualEntryField
      entry={entry}
      placeholder={t('typeCode')}
      trailing={
        <IconButton
          icon="keyboard-return"
          label={t('useCode')}
          disabled={entry.isEmpty}
          onPress={entry.submitCode}
        />
      }
    />
  );
}

/**
 * Says what to scan next and offers the other scan sources. `onPress` makes the prompt a button, as
 * on Home. The camera stays open from screen to screen, and closes on returning to such a bar.
 */
function ScanBar({prompt, onPress}) {
  const {t} = useTranslation('scan');
  const isFocused = useIsFocused();
  const {scanSource, canUseCamera, isCameraOpen, openCamera, closeCamera} =
    useScannerStatus();
  const [isTyping, setIsTyping] = useState(false);
  const isTask = !onPress;
  const isManual = scanSource === 'manual';

  useEffect(() => {
    if (isFocused && !isTask) {
      closeCamera();
    } else if (isFocused && scanSource === 'camera') {
      openCamera();
    }
  }, [isFocused, isTask, scanSource, openCamera, closeCamera]);

  const Prompt = onPress ? Touchable : View;
  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <Prompt style={styles.prompt} {...(onPress && {onPress})}>
          <Icon name="barcode-scan" color={colors.onPrimary} />
          <ScanPrompt prompt={prompt} />
        </Prompt>
        {canUseCamera && (
          <IconButton
            isFilled
            icon={isCameraOpen ? 'camera-off-outline' : 'camera-outline'}
            label={t(isCameraOpen ? 'camera.close' : 'camera.open')}
            onPress={isCameraOpen ? closeCamera : openCamera}
          />
        )}
        {!isManual && (
          <IconButton
            isFilled
            icon="keyboard-outline"
            label={t('typeCode')}
            onPress={() => setIsTyping(true)}
          />
        )}
      </View>
      {isFocused && isManual && <InlineManualEntry />}
      {isFocused && isCameraOpen && <CameraViewfinder />}
      {!isCameraOpen && (isTask || !canUseCamera) && <ScanSourceHint />}
      {isTyping && (
        <ManualEntryDialog prompt={prompt} onClose={() => setIsTyping(false)} />
      )}
    </View>
  );
}

export default memo(ScanBar);

const styles = StyleSheet.create({
  bar: {gap: 6, padding: 6, borderRadius: 12, backgroundColor: colors.primary},
  row: {flexDirection: 'row', alignItems: 'center', gap: 6, paddingLeft: 8},
  prompt: {
    flex: 1,
    minHeight: metrics.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
});
