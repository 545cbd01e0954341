import {useTranslation} from 'react-i18next';
import AppButton from '../base/AppButton.jsx';
import AppDialog from '../base/AppDialog.jsx';
import FieldFrame from '../form/FieldFrame.jsx';
import ManualEntryField from './ManualEntryField.jsx';
import useManualEntry from './useManualEntry.js';

export default function ManualEntryDialog({prompt, onClose}) {
  const {t} = useTranslation('scan');
  const entry = useManualEntry(onClose);
  return (
    <AppDialog
      forwardsScans
      title={t('typeCode')}
      onClose={onClose}
      actions={
        <AppButton
          isCompact
          label={t('useCode')}
          disabled={entry.isEmpty}
          onPress={entry.submitCode}
        />
      }>
      <FieldFrame label={t('code')} hint={prompt}>
        <ManualEntryField autoFocus entry={entry} />
      </FieldFrame>
    </AppDialog>
  );
}
