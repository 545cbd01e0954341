import {MAX_MERGED_DOCUMENT_COUNT} from '@aisleworks/domain/common/limits.js';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import SelectField from '../../../components/form/SelectField.jsx';
import BulkButton from '../../../components/lists/BulkButton.jsx';
import useDownload from '../../../hooks/records/useDownload.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';

const schema = z.object({path: z.string()});

/**
 * Returns the slot component that saves the selected records of `url` as one PDF. `labelKeysByPath` names
 * their kinds of document. Each record is checked alone first, so that a refusal leaves out only that one.
 */
export default function createBulkPrintButton(url, labelKeysByPath) {
  const paths = Object.keys(labelKeysByPath);

  return function BulkPrintButton({selection}) {
    const {t} = useTranslation('documents');
    const {today} = useWarehouse();
    const {downloadFile} = useDownload();
    const getLabel = path => t(`bulk.kinds.${labelKeysByPath[path]}`);

    return (
      <BulkButton
        selection={selection}
        icon="printer-outline"
        label={t('bulk.print')}
        message={t('bulk.printMessage', {maxCount: MAX_MERGED_DOCUMENT_COUNT})}
        maxCount={MAX_MERGED_DOCUMENT_COUNT}
        schema={schema}
        initialValues={{path: paths[0]}}
        buildRequest={({id}, {path}) => ({
          method: 'GET',
          url: `${url}/${path}`,
          params: {ids: id, dryRun: true},
        })}
        onFinish={(records, {path}) =>
          downloadFile(`${url}/${path}`, {
            name: `${getLabel(path)} ${today}.pdf`,
            params: {ids: records.map(({id}) => id).join()},
          })
        }>
        {paths.length > 1 && (
          <SelectField
            name="path"
            label={t('bulk.kind')}
            options={paths.map(value => ({value, label: getLabel(value)}))}
          />
        )}
      </BulkButton>
    );
  };
}
