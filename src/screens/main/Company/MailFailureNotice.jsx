import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Notice from '../../../components/base/Notice.jsx';
import useResource from '../../../hooks/records/useResource.js';
import useWrite from '../../../hooks/records/useWrite.js';
import usePollingInterval from '../../../hooks/session/usePollingInterval.js';
import useSession from '../../../hooks/session/useSession.js';
import {FILE_TRANSFER_TIMEOUT_MS} from '../../../services/http/httpClient.js';
import {formatTimestamp} from '../../../utils/format.js';

const POLL_INTERVAL_MS = 60_000;

/** Tells a manager that sign-in codes are not being delivered, which the sign-in screen cannot say. */
export default function MailFailureNotice() {
  const {t} = useTranslation('manage', {keyPrefix: 'mail'});
  const navigation = useNavigation();
  const {user} = useSession();
  const {runWrite, isWriting} = useWrite();
  const {data} = useResource('/mail-status', {
    pollingInterval: usePollingInterval(true, POLL_INTERVAL_MS),
  });
  if (!data?.failures.length) {
    return null;
  }
  const serverFailure = data.failures.find(
    ({reason}) => reason !== 'recipient',
  );
  return serverFailure ? (
    <Notice
      tone="danger"
      title={t('failing')}
      message={t('failure', {
        reason: t(`reasons.${serverFailure.reason}`),
        time: formatTimestamp(serverFailure.failedAt),
      })}
      action={{
        label: t(isWriting ? 'testing' : 'test'),
        onPress: () =>
          runWrite(
            {url: '/mail-status/test', timeout: FILE_TRANSFER_TIMEOUT_MS},
            {successMessage: t('testSent', {email: user.email})},
          ),
      }}
    />
  ) : (
    <Notice
      tone="warning"
      title={t('refusedTitle', {count: data.failures.length})}
      message={t('refused', {
        addresses: data.failures.map(({email}) => email).join(', '),
      })}
      action={{
        label: t('openUsers'),
        onPress: () => navigation.navigate('Users'),
      }}
    />
  );
}
