import {useTranslation} from 'react-i18next';
import WriteButton from '../../../components/records/WriteButton.jsx';

export default function TakeOverKeyButton({
  apiKey: {id, name},
  ...buttonProps
}) {
  const {t} = useTranslation('integrations', {keyPrefix: 'keys'});
  return (
    <WriteButton
      isCompact
      variant="outline"
      label={t('takeOver')}
      request={{url: `/api-keys/${id}/take-over`}}
      question={{
        title: t('takeOverTitle', {name}),
        message: t('takeOverMessage'),
      }}
      successMessage={t('takenOver', {name})}
      {...buttonProps}
    />
  );
}
