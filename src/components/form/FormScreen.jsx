import {FormikProvider} from 'formik';
import {useTranslation} from 'react-i18next';
import Notice from '../base/Notice.jsx';
import Screen from '../layout/Screen.jsx';
import SubmitButton from './SubmitButton.jsx';
import Surface from '../layout/Surface.jsx';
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
            <SubmitButton
              form={form}
              label={submitLabel ?? t('save')}
              disabled={isSubmitDisabled}
            />
          </>
        }
        {...screenProps}>
        <InvalidViewsContext value={invalidViews}>
          {screenProps.isFullWidth ? children : <Surface>{children}</Surface>}
        </InvalidViewsContext>
      </Screen>
    </FormikProvider>
  );
}
