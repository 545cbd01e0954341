import {
  createImageError,
  MAX_IMAGE_BYTES,
} from '@aisleworks/domain/features/images/images.js';
import {attemptAsync} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import useWrite from '../../hooks/records/useWrite.js';
import useServices from '../../hooks/session/useServices.js';
import useSession from '../../hooks/session/useSession.js';
import {FILE_TRANSFER_TIMEOUT_MS} from '../../services/http/httpClient.js';
import {metrics} from '../../utils/theme.js';
import {showErrorToast} from '../../utils/toasts.js';
import AppButton from '../base/AppButton.jsx';
import ButtonRow from '../base/ButtonRow.jsx';
import WriteButton from '../records/WriteButton.jsx';
import StoredImage from './StoredImage.jsx';
import useStoredImage from './useStoredImage.js';

/** A StoredImage with the buttons that replace and remove it at once. `kind` is `photo` or `logo`. */
export default function ImageEditor({kind, ...imageProps}) {
  const {t} = useTranslation('common', {keyPrefix: `images.${kind}`});
  const {files} = useServices().platform;
  const {isOnline} = useSession();
  const {runWrite, isWriting} = useWrite();
  const {url, updatedAt} = imageProps;
  const hasImage = Boolean(useStoredImage(imageProps) || updatedAt);

  async function uploadImage(chooseFile) {
    const [error, file] = await attemptAsync(chooseFile);
    if (error || file?.size > MAX_IMAGE_BYTES) {
      showErrorToast(error ?? createImageError('IMAGE_TOO_LARGE'));
    } else if (file) {
      runWrite(
        {
          method: 'PUT',
          url,
          headers: {'Content-Type': 'application/octet-stream'},
          data: file.body,
          transformRequest: [],
          timeout: FILE_TRANSFER_TIMEOUT_MS,
        },
        {successMessage: t('saved')},
      );
    }
  }

  const renderButton = (labelKey, icon, chooseFile) => (
    <AppButton
      isCompact
      variant="outline"
      icon={icon}
      label={t(labelKey)}
      disabled={!isOnline}
      isLoading={isWriting}
      onPress={() => uploadImage(chooseFile)}
    />
  );
  return (
    <View style={styles.editor}>
      <StoredImage {...imageProps} />
      <ButtonRow>
        {kind === 'photo' &&
          files.takePhoto &&
          renderButton('take', 'camera-outline', files.takePhoto)}
        {renderButton(
          hasImage ? 'replace' : 'add',
          'image-outline',
          files.chooseImage,
        )}
        {hasImage && (
          <WriteButton
            isCompact
            variant="danger"
            label={t('remove')}
            request={{method: 'DELETE', url}}
            question={{title: t('removeTitle'), message: t('removeMessage')}}
          />
        )}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({editor: {gap: metrics.gap}});
