import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import AppButton from '../../components/base/AppButton.jsx';
import AppText from '../../components/base/AppText.jsx';
import Notice from '../../components/base/Notice.jsx';
import useServices from '../../hooks/session/useServices.js';
import {selectOpenEntries} from '../../redux/queue/queueSlice.js';
import {selectProtocolError} from '../../redux/syncSlice.js';
import {colors} from '../../utils/theme.js';
import AuthLayout from './AuthLayout.jsx';

/** Replaces the signed-in screens while app and server have different protocol versions. */
export default function UpdateScreen() {
  const {t} = useTranslation('auth', {keyPrefix: 'update'});
  const {platform, syncEngine} = useServices();
  const code = useSelector(selectProtocolError)?.code;
  const unsentCount = useSelector(selectOpenEntries).length;
  const canUpdate = code === 'APP_OUTDATED' && platform.updateApp;
  return code ? (
    <AuthLayout title={t(`${code}.title`)}>
      <AppText color={colors.muted}>{t(`${code}.message`)}</AppText>
      <Notice
        tone={unsentCount > 0 ? 'info' : 'success'}
        message={
          unsentCount > 0 ? t('workKept', {count: unsentCount}) : t('workSent')
        }
      />
      <AppButton
        label={t(canUpdate ? 'updateNow' : 'checkAgain')}
        onPress={canUpdate ? platform.updateApp : syncEngine.requestSync}
      />
    </AuthLayout>
  ) : null;
}
