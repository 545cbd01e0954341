import {useTranslation} from 'react-i18next';
import useDownload from '../../hooks/records/useDownload.js';
import useSession from '../../hooks/session/useSession.js';
import AppButton from '../base/AppButton.jsx';

/** Downloads the PDF at the API path `url` as the file `name`, whose extension is optional. */
export default function PdfButton({url, name, label}) {
  const {t} = useTranslation('documents');
  const {isOnline} = useSession();
  const {downloadFile, isDownloading} = useDownload();
  return (
    <AppButton
      isCompact
      variant="outline"
      icon="file-pdf-box"
      label={label ?? t('pdf')}
      disabled={!isOnline}
      isLoading={isDownloading}
      onPress={() =>
        downloadFile(url, {name: name.replace(/(\.pdf)?$/, '.pdf')})
      }
    />
  );
}
