import {useTranslation} from 'react-i18next';
import TextField from '../form/TextField.jsx';

/** The form field `pin`. Its `autoComplete` asks a shared device not to save it as a password. */
export default function PinField(props) {
  const {t} = useTranslation('badges');
  return (
    <TextField
      isCode
      autoFocus
      secureTextEntry
      name="pin"
      label={t('pin')}
      inputMode="numeric"
      autoComplete="one-time-code"
      blurOnSubmit={false}
      {...props}
    />
  );
}
