import {getIn, setIn, useFormik} from 'formik';
import {useEffect, useRef} from 'react';
import {isTransientError} from '../../services/http/httpClient.js';
import {getErrorMessage} from '../../utils/errorMessages.js';
import {showErrorToast} from '../../utils/toasts.js';

const NO_VALUES = {};

function nestErrors(fieldErrors) {
  return fieldErrors.reduce(
    (errors, {field, error}) =>
      getIn(errors, field) ? errors : setIn(errors, field, error),
    {},
  );
}

/**
 * A formik form validated by a zod `schema`. `onSubmit` receives the parsed values. When it throws,
 * the message appears beside the fields that the error names and in `form.status`.
 */
export default function useZodForm({schema, initialValues, onSubmit}) {
  const renderedFormRef = useRef(null);
  const form = useFormik({
    // formik uses `initialValues` only on mount, but deep-clones them on every render.
    initialValues: renderedFormRef.current ? NO_VALUES : initialValues,
    // Errors are not shown before the first submission.
    validateOnChange: renderedFormRef.current?.submitCount > 0,
    validateOnBlur: false,

    validate(values) {
      const issues = schema.safeParse(values).error?.issues ?? [];
      return nestErrors(
        issues.map(issue => ({
          field: issue.path.join('.') || 'form',
          error: issue.message,
        })),
      );
    },

    async onSubmit(values, helpers) {
      helpers.setStatus(undefined);
      try {
        await onSubmit(schema.parse(values), helpers);
      } catch (error) {
        if (isTransientError(error)) {
          showErrorToast(error, helpers.submitForm);
          return;
        }
        const message = getErrorMessage(error);
        const {field, errors = field ? [{field, error: message}] : []} =
          error.details ?? {};
        helpers.setErrors(nestErrors(errors));
        helpers.setStatus(message);
      }
    },
  });
  useEffect(() => {
    renderedFormRef.current = form;
  });
  return {...form, requestSubmit: () => form.isSubmitting || form.submitForm()};
}
