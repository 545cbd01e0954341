import {useTranslation} from 'react-i18next';
import FormButton from './FormButton.jsx';

/** A FormButton for the record `id`. */
export default function EditButton({id, ...buttonProps}) {
  const {t} = useTranslation();
  return (
    <FormButton
      params={{id}}
      variant="outline"
      icon={buttonProps.isCompact ? 'pencil-outline' : undefined}
      label={t('edit')}
      {...buttonProps}
    />
  );
}
