import {useTranslation} from 'react-i18next';
import WriteButton from '../../../components/records/WriteButton.jsx';
import useSession from '../../../hooks/session/useSession.js';
import TakeOverKeyButton from './TakeOverKeyButton.jsx';

export default function ApiKeyActions({apiKey, ...buttonProps}) {
  const {t} = useTranslation('integrations');
  const {user} = useSession();
  const {id, name} = apiKey;
  return (
    <>
      {apiKey.ownerId !== user.id && (
        <TakeOverKeyButton apiKey={apiKey} {...buttonProps} />
      )}
      <WriteButton
        isCompact
        variant="danger"
        label={t('keys.revoke')}
        request={{url: `/api-keys/${id}/revoke`}}
        question={{
          title: t('keys.revokeTitle', {name}),
          message: t('keys.revokeMessage'),
          isDestructive: true,
        }}
        successMessage={t('keys.revokedMessage', {name})}
        {...buttonProps}
      />
    </>
  );
}
