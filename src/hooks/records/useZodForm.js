import {getIn, setIn, useFormik} from 'formik';
import {useEffect, useRef, useState} from 'react';
import {isTransientError} from '../../services/http/httpClient.js';
import {getErrorMessage} from '../../utils/errorMessages.js';
import {showErrorToast} from '../../utils/toasts.js';
import useRetainedValue from '../session/useRetainedValue.js';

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
 * Its second argument is formik's helpers plus `unconfirmedValues`: the values of the earlier
 * submissions that got no answer, and so may have been stored.
 * After an expired session, the form with the same `retentionKey` gets its input back.
 * `requestSubmit` waits while `isIncomplete(values)`, which means that values are still being loaded.
 */
export default function useZodForm({
  schema,
  initialValues,
  retentionKey = JSON.stringify(initialValues),
  isIncomplete,
  onSubmit,
}) {
  const input = useRetainedValue(`form:${retentionKey}`, () => ({
    unconfirmedValues: [],
  }));
  const [restoredValues] = useState(input.isDirty ? input.values : undefined);
  const hideRetryToastRef = useRef(null);
  const isMountedRef = useRef(false);
  const renderedFormRef = useRef(null);
  const form = useFormik({
    // formik uses `initialValues` only on mount, but deep-clones them on every render.
    initialValues: renderedFormRef.current
      ? NO_VALUES
      : (restoredValues ?? initialValues),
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
      const parsedValues = schema.parse(values);
      const {unconfirmedValues} = input;
      hideRetryToastRef.current?.();
      helpers.setStatus(undefined);
      try {
        await onSubmit(parsedValues, {...helpers, unconfirmedValues});
      } catch (error) {
        if (isTransientError(error)) {
          unconfirmedValues.push(parsedValues);
          hideRetryToastRef.current = showErrorToast(
            error,
            isMountedRef.current ? helpers.submitForm : undefined,
          );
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
  const dirty = form.dirty || Boolean(restoredValues);
  useEffect(() => {
    renderedFormRef.current = form;
    Object.assign(input, {values: form.values, isDirty: dirty});
  });
  // A retry must not save input that the user has discarded.
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      hideRetryToastRef.current?.();
    };
  }, []);
  const [isSubmitQueued, setIsSubmitQueued] = useState(false);
  const mustWait = isIncomplete?.(form.values);
  const {submitForm} = form;
  useEffect(() => {
    if (isSubmitQueued && !mustWait) {
      setIsSubmitQueued(false);
      submitForm();
    }
  }, [isSubmitQueued, mustWait, submitForm]);
  const isSubmitting = form.isSubmitting || isSubmitQueued;
  return {
    ...form,
    isSubmitting,
    dirty,
    requestSubmit: () =>
      isSubmitting || (mustWait ? setIsSubmitQueued(true) : submitForm()),
  };
}
