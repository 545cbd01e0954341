import {pinSchema} from '@aisleworks/domain/features/sharedDevices/badges.js';
import {FormikProvider} from 'formik';
import {useId} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import useZodForm from '../../hooks/records/useZodForm.js';
import useScannerStatus from '../../hooks/scan/useScannerStatus.js';
import {colors} from '../../utils/theme.js';
import AppButton from '../base/AppButton.jsx';
import AppText from '../base/AppText.jsx';
import Icon from '../base/Icon.jsx';
import Notice from '../base/Notice.jsx';
import CameraViewfinder from '../scan/CameraViewfinder.jsx';
import PinField from './PinField.jsx';

function BadgePrompt({prompt}) {
  const {t} = useTranslation('scan');
  const {canUseCamera, isCameraOpen, openCamera, closeCamera} =
    useScannerStatus();
  return (
    <>
      <View style={styles.prompt}>
        <Icon name="badge-account-horizontal-outline" size={56} />
        <AppText variant="strong" style={styles.promptText}>
          {prompt}
        </AppText>
      </View>
      {isCameraOpen && <CameraViewfinder />}
      {canUseCamera && (
        <AppButton
          isCompact
          variant="outline"
          icon="camera-outline"
          label={t(isCameraOpen ? 'camera.close' : 'camera.open')}
          onPress={isCameraOpen ? closeCamera : openCamera}
        />
      )}
    </>
  );
}

function PinForm({badge: {code, clearBadge}, submitLabel, onSubmit}) {
  const {t} = useTranslation('badges');
  const form = useZodForm({
    schema: pinSchema,
    initialValues: {pin: ''},
    // No later form gets this PIN back.
    retentionKey: useId(),
    async onSubmit({pin}, {setFieldValue}) {
      try {
        await onSubmit({code, pin});
        clearBadge();
      } finally {
        setFieldValue('pin', '', false);
      }
    },
  });
  return (
    <FormikProvider value={form}>
      <PinField onSubmitEditing={form.requestSubmit} />
      {form.status && !form.errors.pin && !form.values.pin ? (
        <Notice tone="danger" message={form.status} />
      ) : null}
      <AppButton
        label={submitLabel}
        isLoading={form.isSubmitting}
        onPress={form.requestSubmit}
      />
      <AppButton
        isCompact
        variant="text"
        label={t('otherBadge')}
        onPress={clearBadge}
      />
    </FormikProvider>
  );
}

/** Asks for a badge (`useScannedBadge`) and then for its PIN, and calls `onSubmit({code, pin})`. */
export default function BadgeForm({prompt, ...formProps}) {
  const {code} = formProps.badge;
  return code ? (
    <PinForm key={code} {...formProps} />
  ) : (
    <BadgePrompt prompt={prompt} />
  );
}

const styles = StyleSheet.create({
  prompt: {
    alignItems: 'center',
    gap: 8,
    padding: 20,
    borderRadius: 12,
    backgroundColor: colors.inset,
  },
  promptText: {textAlign: 'center'},
});
