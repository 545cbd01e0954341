import {MAX_PAGE_SIZE} from '@aisleworks/domain/common/limits.js';
import {useTranslation} from 'react-i18next';
import AppText from '../../../components/base/AppText.jsx';
import Notice from '../../../components/base/Notice.jsx';
import SectionTitle from '../../../components/base/SectionTitle.jsx';
import useResource from '../../../hooks/records/useResource.js';
import ApiKeyCard from './ApiKeyCard.jsx';

/** The active API keys of the user `account`. `losesAccess` says that saving will revoke them. */
export default function OwnedKeyList({account, losesAccess}) {
  const {t} = useTranslation('integrations', {keyPrefix: 'keys'});
  const {data: page} = useResource('/api-keys', {
    params: {ownerId: account.id, limit: MAX_PAGE_SIZE},
  });
  const apiKeys = page?.data.filter(apiKey => apiKey.active) ?? [];
  if (apiKeys.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle>{t('title')}</SectionTitle>
      {losesAccess ? (
        <Notice
          tone="warning"
          message={t('revokedOnSave', {count: apiKeys.length})}
        />
      ) : (
        <AppText variant="caption">{t('ownedHint')}</AppText>
      )}
      {apiKeys.map(apiKey => (
        <ApiKeyCard key={apiKey.id} apiKey={apiKey} />
      ))}
    </>
  );
}
