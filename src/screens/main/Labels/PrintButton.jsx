import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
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
  const [isOpen, setIsOpen] = useState(false);
  const [jobId, setJobId] = useState(null);
  const label =
    customLabel ??
    t(isReprint ? 'reprint' : 'printLabel', {count: recordCount});
  if (recordCount === 0) {
    return null;
  }
  return (
    <>
      <AppButton
        isCompact
        variant="outline"
        icon={isReprint ? 'printer-check' : 'printer-outline'}
        label={label}
        isLoading={isSending(jobId)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={label}
          onJobCreated={job => setJobId(job.id)}
          onClose={() => setIsOpen(false)}
          {...dialogProps}
        />
      )}
    </>
  );
}
