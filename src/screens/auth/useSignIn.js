import {emailField} from '@aisleworks/domain/common/fields.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {z} from 'zod';
import useZodForm from '../../hooks/records/useZodForm.js';
import useServices from '../../hooks/session/useServices.js';
import {startSession} from '../../redux/auth/authSlice.js';
import {sendRequest} from '../../redux/requests.js';
import {normalizeServerUrl} from '../../utils/serverUrl.js';
import {hideToast, showErrorToast} from '../../utils/toasts.js';

/** The two-step sign-in form: request a code, then verify it. */
export default function useSignIn() {
  const {t} = useTranslation('auth');
  const dispatch = useDispatch();
  const {platform} = useServices();
  const storedServerUrl = useSelector(state => state.auth.serverUrl);
  const [isCodeSent, setIsCodeSent] = useState(false);

  const schema = z.object({
    serverUrl: z
      .string()
      .transform(normalizeServerUrl)
      .pipe(z.string(t('invalidServer'))),
    email: emailField,
    code: isCodeSent
      ? z
          .string()
          .transform(code => code.replace(/\s/g, ''))
          .pipe(z.string().min(1))
      : z.string(),
  });

  async function submitStep({serverUrl, email, code}, {resetForm}) {
    const sendPost = (url, data) =>
      dispatch(sendRequest({method: 'POST', url, data}, {serverUrl}));
    hideToast();
    if (isCodeSent) {
      dispatch(
        startSession({
          serverUrl,
          ...(await sendPost('/auth/verify', {email, code})),
        }),
      );
    } else {
      await sendPost('/auth/request', {email});
      resetForm({values: {serverUrl, email, code: ''}});
      setIsCodeSent(true);
    }
  }

  const form = useZodForm({
    schema,
    initialValues: {
      serverUrl: platform.serverUrl ?? storedServerUrl ?? '',
      email: '',
      code: '',
    },
    onSubmit: (values, helpers) =>
      submitStep(values, helpers).catch(error =>
        // At the bottom it would cover the field on a small phone.
        showErrorToast(error, helpers.submitForm, {position: 'top'}),
      ),
  });

  return {
    form,
    isCodeSent,
    asksServerUrl: !platform.serverUrl,
    restartSignIn: () => setIsCodeSent(false),
  };
}
