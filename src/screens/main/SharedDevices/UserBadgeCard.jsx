import {getUserName} from '@aisleworks/domain/common/users.js';
import {canHoldBadge} from '@aisleworks/domain/features/sharedDevices/badges.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import Badge from '../../../components/base/Badge.jsx';
import Card from '../../../components/base/Card.jsx';
import Notice from '../../../components/base/Notice.jsx';
import WriteButton from '../../../components/records/WriteButton.jsx';
import useResource from '../../../hooks/records/useResource.js';
import useSession from '../../../hooks/session/useSession.js';
import {formatTimestamp} from '../../../utils/format.js';
import PrintButton from '../Labels/PrintButton.jsx';
import IssueBadgeDialog from './IssueBadgeDialog.jsx';

/** The badge of the user `account`. A new badge's code stays in memory until the screen closes. */
export default function UserBadgeCard({account}) {
  const {t} = useTranslation('badges', {keyPrefix: 'card'});
  const {isOnline} = useSession();
  const url = `/users/${account.id}/badge`;
  const {data} = useResource(canHoldBadge(account) && url);
  const [isIssuing, setIsIssuing] = useState(false);
  const [code, setCode] = useState(null);
  if (!data) {
    return null;
  }
  const {badge} = data;
  const name = getUserName(account);
  return (
    <Card
      title={t('title')}
      subtitle={
        badge
          ? t('issuedAt', {time: formatTimestamp(badge.issuedAt)})
          : t('none')
      }
      trailing={
        badge?.isLocked && (
          <Badge tone="danger" icon="lock-outline" label={t('locked')} />
        )
      }
      actions={
        <>
          {code && (
            <PrintButton
              isSecret
              label={t('print')}
              buildLabels={({buildBadgeLabel}) => [
                buildBadgeLabel({name, code}),
              ]}
            />
          )}
          {badge?.isLocked && (
            <WriteButton
              isCompact
              label={t('unlock')}
              request={{url: `${url}/unlock`}}
              successMessage={t('unlocked')}
            />
          )}
          <AppButton
            isCompact
            variant="outline"
            label={t(badge ? 'replace' : 'issue')}
            disabled={!isOnline}
            onPress={() => setIsIssuing(true)}
          />
          {badge && (
            <WriteButton
              isCompact
              variant="danger"
              label={t('revoke')}
              request={{method: 'DELETE', url}}
              question={{
                title: t('revokeTitle', {name}),
                message: t('revokeMessage'),
              }}
              successMessage={t('revoked')}
              onSuccess={() => setCode(null)}
            />
          )}
        </>
      }>
      {code && <Notice tone="warning" message={t('printNow')} />}
      {isIssuing && (
        <IssueBadgeDialog
          url={url}
          isReplacement={Boolean(badge)}
          onIssued={setCode}
          onClose={() => setIsIssuing(false)}
        />
      )}
    </Card>
  );
}
