import {FormikProvider} from 'formik';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import AppButton from '../../components/base/AppButton.jsx';
import AppText from '../../components/base/AppText.jsx';
import Notice from '../../components/base/Notice.jsx';
import TextField from '../../components/form/TextField.jsx';
import {selectOpenEntries} from '../../redux/queue/queueSlice.js';
import {colors} from '../../utils/theme.js';
import AuthLayout from './AuthLayout.jsx';
import useSignIn from './useSignIn.js';

export default function SignInScreen({footer}) {
  const {t} = useTranslation('auth');
  const {form, isCodeSent, asksServerUrl, restartSignIn} = useSignIn();
  const unsentCount = useSelector(selectOpenEntries).length;
  const hasExpired = useSelector(state => state.auth.hasExpired);
  return (
    <FormikProvider value={form}>
      {isCodeSent ? (
        <AuthLayout title={t('codeTitle')}>
          <AppText color={colors.muted}>
            {t('codeMessage', {email: form.values.email})}
          </AppText>
          <TextField
            key="code"
            isCode
            autoFocus
            name="code"
            label={t('code')}
            inputMode="numeric"
            autoComplete="one-time-code"
            onSubmitEditing={form.requestSubmit}
          />
          <AppButton
            label={t('signIn')}
            isLoading={form.isSubmitting}
            onPress={form.requestSubmit}
          />
          <AppButton
            isCompact
            variant="text"
            label={t('requestAgain')}
            onPress={restartSignIn}
          />
        </AuthLayout>
      ) : (
        <AuthLayout title={t('signIn')}>
          {hasExpired && (
            <Notice title={t('expiredTitle')} message={t('expiredMessage')} />
          )}
          <AppText color={colors.muted}>{t('emailMessage')}</AppText>
          {asksServerUrl && (
            <TextField
              isCode
              name="serverUrl"
              label={t('server')}
              placeholder={t('serverPlaceholder')}
              inputMode="url"
            />
          )}
          <TextField
            isCode
            name="email"
            label={t('email')}
            inputMode="email"
            autoComplete="email"
            onSubmitEditing={form.requestSubmit}
          />
          <AppButton
            label={t('sendCode')}
            isLoading={form.isSubmitting}
            onPress={form.requestSubmit}
          />
          {footer}
          {unsentCount > 0 && (
            <Notice
              tone="warning"
              message={t('unsent', {count: unsentCount})}
            />
          )}
        </AuthLayout>
      )}
    </FormikProvider>
  );
}
