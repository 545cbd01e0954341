import {useTranslation} from 'react-i18next';
import {CODE_INPUT_PROPS} from '../../utils/codeInputProps.js';
import InputBox from '../base/InputBox.jsx';

/** The input for a typed code. `entry` is a `useManualEntry` result. */
export default function ManualEntryField({entry, ...props}) {
  const {t} = useTranslation('scan');
  return (
    <InputBox
      aria-label={t('code')}
      {...CODE_INPUT_PROPS}
      blurOnSubmit={false}
      enterKeyHint="go"
      value={entry.value}
      onChangeText={entry.setValue}
      onSubmitEditing={entry.submitCode}
      {...props}
    />
  );
}
