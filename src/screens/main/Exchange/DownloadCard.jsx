import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import Card from '../../../components/base/Card.jsx';
import Icon from '../../../components/base/Icon.jsx';
import useDownload from '../../../hooks/records/useDownload.js';
import {colors} from '../../../utils/theme.js';

/** Downloads `url` as `fileName` when pressed. */
export default function DownloadCard({url, fileName, params, ...cardProps}) {
  const {t} = useTranslation();
  const {downloadFile, isDownloading} = useDownload();
  return (
    <Card
      {...cardProps}
      trailing={
        isDownloading ? (
          <ActivityIndicator
            aria-label={t('loading')}
            color={colors.emphasis}
          />
        ) : (
          <Icon name="download-outline" />
        )
      }
      onPress={() =>
        isDownloading || downloadFile(url, {name: fileName, params})
      }
    />
  );
}
