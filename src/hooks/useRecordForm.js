import {isEqual, pickBy} from 'es-toolkit';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {v7 as createUuid} from 'uuid';
import {sendWrite} from '../redux/api.js';
import {showSuccessToast} from '../utils/toasts.js';
import useConfirm from './useConfirm.js';
import useUnsavedChangesGuard from './useUnsavedChangesGuard.js';
import useZodForm from './useZodForm.js';

/** A form that creates a record under `url`, or edits `record`. */
export default function useRecordForm({
  url,
  record,
  schema,
  initialValues,
  onSaved,
}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  // The id makes a retry after a lost response return the record instead of creating a second one.
  const [{id, version, values: baseValues}] = useState({
    id: record?.id ?? createUuid(),
    version: record?.version,
    values: initialValues,
  });
  const firstSentValuesRef = useRef(null);

  const sendPatch = data =>
    dispatch(sendWrite({method: 'PATCH', url: `${url}/${id}`, data}));

  async function createRecord(values) {
    const earlierValues = firstSentValuesRef.current;
    try {
      const saved = await dispatch(sendWrite({url, data: {...values, id}}));
      return earlierValues && !isEqual(earlierValues, values)
        ? await sendPatch({...values, version: saved.version})
        : saved;
    } catch (error) {
      // Without a response the record may exist, with these values.
      firstSentValuesRef.current ??= error.status === 0 ? values : null;
      throw error;
    }
  }

  async function updateRecord(values) {
    const parsedBase = schema.safeParse(baseValues).data ?? {};
    const changes = pickBy(
      values,
      (value, field) => !isEqual(value, parsedBase[field]),
    );
    try {
      return await sendPatch({...changes, version});
    } catch (error) {
      const question = {
        title: t('form.staleTitle'),
        message: t('form.staleMessage'),
        confirmLabel: t('form.saveMine'),
        cancelLabel: t('form.keepEditing'),
      };
      if (error.code === 'STALE_VERSION' && (await confirm(question))) {
        return sendPatch({...changes, version: error.details.currentVersion});
      }
      throw error;
    }
  }

  const form = useZodForm({
    schema,
    initialValues: baseValues,
    async onSubmit(values) {
      const saved = await (record
        ? updateRecord(values)
        : createRecord(values));
      allowLeaving();
      showSuccessToast(t('form.saved'));
      onSaved(saved);
    },
  });
  const allowLeaving = useUnsavedChangesGuard(form.dirty);
  return form;
}
