import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import AppButton from '../../../components/base/AppButton.jsx';
import Card from '../../../components/base/Card.jsx';
import Icon from '../../../components/base/Icon.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import FormDialog from '../../../components/form/FormDialog.jsx';
import {updatePrinterSettings} from '../../../redux/printing/printActions.js';
import {showErrorToast} from '../../../utils/toasts.js';
import PrinterFields, {getPrinterFieldsSchema} from './PrinterFields.jsx';
import usePrinter from './usePrinter.js';
import useTestJob, {TEST_JOB_ID} from './useTestJob.js';

export default function PrinterCard() {
  const {t} = useTranslation('labels');
  const dispatch = useDispatch();
  const {sizeText, resolutionText, createTestJob} = useTestJob();
  const {settings, displayName, usesSocket, needsSetup, isSending, sendJobs} =
    usePrinter();
  const [isEditing, setIsEditing] = useState(false);
  const editLabel = t(needsSetup ? 'printer.setUp' : 'printer.edit');

  function printTestLabel() {
    try {
      sendJobs([createTestJob()]);
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <Card
      title={displayName}
      subtitle={
        usesSocket
          ? needsSetup && t('printer.noneHint')
          : t('printer.browserHint')
      }
      trailing={<Icon name="printer-outline" />}
      actions={
        <>
          <AppButton
            isCompact
            variant="outline"
            label={editLabel}
            onPress={() => setIsEditing(true)}
          />
          {!needsSetup && (
            <AppButton
              isCompact
              variant="outline"
              label={t('printer.test')}
              isLoading={isSending(TEST_JOB_ID)}
              onPress={printTestLabel}
            />
          )}
        </>
      }>
      <KeyValueRow label={t('printer.address')} value={settings.address} />
      <KeyValueRow label={t('printer.labelSize')} value={sizeText} />
      <KeyValueRow label={t('printer.resolution')} value={resolutionText} />
      {isEditing && (
        <FormDialog
          title={editLabel}
          schema={getPrinterFieldsSchema(usesSocket)}
          initialValues={settings}
          submitLabel={t('common:save')}
          onSubmit={values => dispatch(updatePrinterSettings(values))}
          onClose={() => setIsEditing(false)}>
          <PrinterFields hasConnectionFields={usesSocket} />
        </FormDialog>
      )}
    </Card>
  );
}
