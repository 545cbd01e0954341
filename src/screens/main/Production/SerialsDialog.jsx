import {MAX_LINE_COUNT} from '@aisleworks/domain/common/limits.js';
import {
  generateSerialLines,
  getUnreportedQty,
} from '@aisleworks/domain/features/production/outputTask.js';
import {addDraftLines} from '@aisleworks/domain/scanning/draft.js';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import FormDialog from '../../../components/form/FormDialog.jsx';
import NumberField from '../../../components/form/NumberField.jsx';

/** Adds units with new serial numbers to an output draft. */
export default function SerialsDialog({scan, onClose}) {
  const {t} = useTranslation('production');
  const maxCount = MAX_LINE_COUNT - scan.draft.lines.length;
  const [{lotOrSerial}] = generateSerialLines(scan.context, 1);
  return (
    <FormDialog
      title={t('output.assignSerials')}
      schema={z.object({count: z.int().positive().max(maxCount)})}
      initialValues={{
        count: Math.min(getUnreportedQty(scan.context), maxCount) || 1,
      }}
      submitLabel={t('output.assign')}
      onSubmit={({count}) =>
        scan.changeDraft(context =>
          addDraftLines(context.draft, generateSerialLines(context, count)),
        )
      }
      onClose={onClose}>
      {form => (
        <NumberField
          autoFocus
          name="count"
          label={t('output.unitCount')}
          hint={t('output.firstSerial', {serial: lotOrSerial})}
          onSubmitEditing={form.requestSubmit}
        />
      )}
    </FormDialog>
  );
}
