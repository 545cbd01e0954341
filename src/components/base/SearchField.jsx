import {useTranslation} from 'react-i18next';
import {colors} from '../../utils/theme.js';
import IconButton from './IconButton.jsx';
import InputBox from './InputBox.jsx';

export const SEARCH_INPUT_PROPS = {
  maxLength: 255,
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  enterKeyHint: 'search',
};

export default function SearchField({label, value, onChange, ...props}) {
  const {t} = useTranslation();
  return (
    <InputBox
      icon="magnify"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      {...SEARCH_INPUT_PROPS}
      trailing={
        value ? (
          <IconButton
            icon="close"
            label={t('clearSearch')}
            color={colors.muted}
            onPress={() => onChange('')}
          />
        ) : null
      }
      {...props}
    />
  );
}
