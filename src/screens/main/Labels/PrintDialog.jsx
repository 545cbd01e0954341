import {
  copyCountField,
  countLabels,
} from '@aisleworks/domain/features/labels/printJobs.js';
import {memoize} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import AppText from '../../../components/base/AppText.jsx';
import FormDialog from '../../../components/form/FormDialog.jsx';
import NumberField from '../../../components/form/NumberField.jsx';
import {
  createPrintJob,
  printLabels,
  updatePrinterSettings,
} from '../../../redux/printing/printActions.js';
import {joinDetails} from '../../../utils/format.js';
import PrinterFields, {getPrinterFieldsSchema} from './PrinterFields.jsx';
import usePrinter, {useLabelBuilders} from './usePrinter.js';

/**
 * Asks for the copy count and size, and prints `buildLabels(builders, values)`. `children` are more
 * fields, whose values start as `initialValues` and are checked by `shape`.
 * It closes without waiting for the printer, unless `isSecret` keeps the labels out of the stored jobs.
 */
export default function PrintDialog({
  title,
  buildLabels,
  initialValues,
  shape,
  carton,
  isSecret,
  onJobCreated,
  onClose,
  children,
}) {
  const {t} = useTranslation('labels');
  const dispatch = useDispatch();
  const builders = useLabelBuilders();
  const {settings, needsSetup, sendJobs} = usePrinter();
  const settingsSchema = getPrinterFieldsSchema(needsSetup);
  const getLabels = memoize(values => buildLabels(builders, values), {
    getCacheKey: ({copyCount, ...options}) => JSON.stringify(options),
  });

  function buildJob(values) {
    const labels = getLabels(values);
    const firstTitle = labels[0].title;
    return {
      title:
        labels.length > 1
          ? t('titleAndMore', {title: firstTitle, count: labels.length - 1})
          : firstTitle,
      labels,
      copyCount: values.copyCount,
      carton,
    };
  }

  function describeJob(job) {
    return joinDetails(
      job.title,
      copyCountField.safeParse(job.copyCount).success &&
        t('labelCount', {count: countLabels(job)}),
    );
  }

  async function submitJob(values) {
    dispatch(updatePrinterSettings(settingsSchema.parse(values)));
    if (isSecret) {
      await dispatch(printLabels(buildJob(values)));
      return;
    }
    const job = dispatch(createPrintJob(buildJob(values)));
    onJobCreated(job);
    sendJobs([job]);
  }

  return (
    <FormDialog
      title={title}
      schema={settingsSchema
        .extend({copyCount: copyCountField, ...shape})
        .loose()}
      initialValues={{...settings, copyCount: 1, ...initialValues}}
      submitLabel={t('print')}
      onSubmit={submitJob}
      onClose={onClose}>
      {form => (
        <>
          <AppText aria-live="polite">
            {describeJob(buildJob(form.values))}
          </AppText>
          {children}
          <NumberField
            name="copyCount"
            label={t('copies')}
            inputMode="numeric"
            onSubmitEditing={form.requestSubmit}
          />
          <PrinterFields hasConnectionFields={needsSetup} />
        </>
      )}
    </FormDialog>
  );
}
