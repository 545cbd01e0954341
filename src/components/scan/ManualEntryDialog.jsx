import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import useServices from '../../hooks/useServices.js';
import AppButton from '../AppButton.jsx';
import AppDialog from '../AppDialog.jsx';
import FieldFrame from '../form/FieldFrame.jsx';
import InputBox from '../InputBox.jsx';

export default function ManualEntryDialog({prompt, onClose}) {
  const {t} = useTranslation('scan');
  const {scanner} = useServices();
  const [value, setValue] = useState('');

  function submitCode() {
    onClose();
    scanner.emitScan({source: 'manual', value});
  }

  return (
    <AppDialog
      title={t('typeCode')}
      onClose={onClose}
      actions={
        <AppButton
          isCompact
          label={t('useCode')}
          disabled={!value.trim()}
          onPress={submitCode}
        />
      }>
      <FieldFrame label={t('code')} hint={prompt}>
        <InputBox
          autoFocus
          aria-label={t('code')}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          value={value}
          onChangeText={setValue}
          onSubmitEditing={submitCode}
        />
      </FieldFrame>
    </AppDialog>
  );
}
