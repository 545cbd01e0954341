import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import BadgeForm from '../../components/badges/BadgeForm.jsx';
import AppButton from '../../components/base/AppButton.jsx';
import Notice from '../../components/base/Notice.jsx';
import ScannerProvider from '../../components/scan/ScannerProvider.jsx';
import {signInWithBadge} from '../../redux/badges/badgeActions.js';
import {selectOpenEntries} from '../../redux/queue/queueSlice.js';
import AuthLayout from './AuthLayout.jsx';
import SignInScreen from './SignInScreen.jsx';

/** The signed-out screen of an enrolled device. `badge` is a `useScannedBadge` result. */
export default function LockScreen({badge, deviceName}) {
  const {t} = useTranslation('badges');
  const dispatch = useDispatch();
  const unsentCount = useSelector(selectOpenEntries).filter(
    entry => entry.syncState === 'pending',
  ).length;
  const [usesEmail, setUsesEmail] = useState(false);
  const methodButton = (
    <AppButton
      isCompact
      variant="text"
      label={t(usesEmail ? 'useBadge' : 'useEmail')}
      onPress={() => setUsesEmail(!usesEmail)}
    />
  );
  return usesEmail ? (
    <SignInScreen footer={methodButton} />
  ) : (
    <ScannerProvider>
      <AuthLayout title={badge.code ? t('enterPin') : deviceName}>
        <BadgeForm
          badge={badge}
          prompt={t('scanPrompt')}
          submitLabel={t('auth:signIn')}
          onSubmit={credentials => dispatch(signInWithBadge(credentials))}
        />
        {!badge.code && methodButton}
        {!badge.code && unsentCount > 0 && (
          <Notice tone="warning" message={t('unsent', {count: unsentCount})} />
        )}
      </AuthLayout>
    </ScannerProvider>
  );
}
