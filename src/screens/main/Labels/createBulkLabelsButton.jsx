import {MAX_LABEL_COUNT} from '@aisleworks/domain/features/labels/printJobs.js';
import {useTranslation} from 'react-i18next';
import SelectionDialogButton from '../../../components/lists/SelectionDialogButton.jsx';
import PrintDialog from './PrintDialog.jsx';

/** Returns the slot component that prints `buildLabel(builders, record)` for each selected record. */
export default function createBulkLabelsButton(buildLabel) {
  return function BulkLabelsButton({selection}) {
    const {t} = useTranslation('labels');
    const label = t('printLabel', {count: selection.count});
    return (
      <SelectionDialogButton
        selection={selection}
        maxCount={MAX_LABEL_COUNT}
        icon="printer-outline"
        label={label}
        renderDialog={(records, onClose) => (
          <PrintDialog
            title={label}
            buildLabels={builders =>
              records.map(record => buildLabel(builders, record))
            }
            onJobCreated={selection.clearSelection}
            onClose={onClose}
          />
        )}
      />
    );
  };
}
