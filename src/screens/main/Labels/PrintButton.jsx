import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import DialogButton from '../../../components/base/DialogButton.jsx';
import PrintDialog from './PrintDialog.jsx';
import usePrinter from './usePrinter.js';

/** Opens `Dialog` with the remaining props, and shows a spinner while its job is being sent. */
export default function PrintButton({
  recordCount = 1,
  isReprint,
  label: customLabel,
  Dialog = PrintDialog,
  ...dialogProps
}) {
  const {t} = useTranslation('labels');
  const {isSending} = usePrinter();
  const [jobId, setJobId] = useState(null);
  const label =
    customLabel ??
    t(isReprint ? 'reprint' : 'printLabel', {count: recordCount});
  if (recordCount === 0) {
    return null;
  }
  return (
    <DialogButton
      isCompact
      variant="outline"
      icon={isReprint ? 'printer-check' : 'printer-outline'}
      label={label}
      isLoading={isSending(jobId)}
      renderDialog={onClose => (
        <Dialog
          title={label}
          onJobCreated={job => setJobId(job.id)}
          onClose={onClose}
          {...dialogProps}
        />
      )}
    />
  );
}
