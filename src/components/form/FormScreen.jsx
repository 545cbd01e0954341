import {FormikProvider} from 'formik';
import {useTranslation} from 'react-i18next';
import AppButton from '../base/AppButton.jsx';
import Notice from '../base/Notice.jsx';
import Screen from '../layout/Screen.jsx';
import useErrorScroll, {InvalidViewsContext} from './useErrorScroll.js';

/** A screen around a `useZodForm` form, with its submit button in the footer. */
export default function FormScreen({
  form,
  submitLabel,
  isSubmitDisabled,
  footer,
  children,
  ...screenProps
}) {
  const {t} = useTranslation();
  const {scrollRef, invalidViews} = useErrorScroll(form);
  const hasFailed =
    Boolean(form.status) || (form.submitCount > 0 && !form.isValid);
  return (
    <FormikProvider value={form}>
      <Screen
        scrollRef={scrollRef}
        toolbar={
          hasFailed && (
            <Notice tone="danger" message={form.status ?? t('form.invalid')} />
          )
        }
        footer={
          <>
            {footer}
            <AppButton
              label={submitLabel ?? t('save')}
              disabled={isSubmitDisabled}
              isLoading={form.isSubmitting}
              onPress={form.requestSubmit}
            />
          </>
        }
        {...screenProps}>
        <InvalidViewsContext value={invalidViews}>
          {children}
        </InvalidViewsContext>
      </Screen>
    </FormikProvider>
  );
}
