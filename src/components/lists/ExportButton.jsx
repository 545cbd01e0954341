import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import useDownload from '../../hooks/records/useDownload.js';
import useSession from '../../hooks/session/useSession.js';
import useWarehouse from '../../hooks/session/useWarehouse.js';
import ChoiceDialog from '../base/ChoiceDialog.jsx';
import ToolbarButton from './ToolbarButton.jsx';

/** Saves every record that the list route `url` has for `params`, with `columns`, as a file named `title`. */
export default function ExportButton({title, url, params, columns}) {
  const {t} = useTranslation('lists');
  const {isOnline} = useSession();
  const {today} = useWarehouse();
  const {downloadFile, isDownloading} = useDownload();
  const [isChoosing, setIsChoosing] = useState(false);

  function exportFile({value: format}) {
    const fileColumns = columns.map(
      ({name, label, exportLabel = label, exportType, valueLabels}) => ({
        name,
        label: exportLabel,
        type: exportType,
        valueLabels,
      }),
    );
    downloadFile(url, {
      name: `${title} ${today}.${format}`,
      params: {...params, format, columns: JSON.stringify(fileColumns)},
    });
  }

  return (
    <>
      <ToolbarButton
        icon="download"
        label={t('export')}
        disabled={!isOnline}
        isLoading={isDownloading}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <ChoiceDialog
          title={t('export')}
          options={['xlsx', 'csv'].map(value => ({
            value,
            label: t(`formats.${value}`),
          }))}
          onChoose={exportFile}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
