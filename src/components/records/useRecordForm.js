import {containsValues} from '@aisleworks/domain/common/containsValues.js';
import {assertStatus} from '@aisleworks/domain/common/errors.js';
import {isEqual, pickBy} from 'es-toolkit';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {v7 as createUuid} from 'uuid';
import useUnsavedChangesGuard from '../../hooks/records/useUnsavedChangesGuard.js';
import useZodForm from '../../hooks/records/useZodForm.js';
import useConfirm from '../../hooks/session/useConfirm.js';
import {sendWrite} from '../../redux/api.js';
import {sendRequest} from '../../redux/requests.js';
import {isTransientError} from '../../services/http/httpClient.js';
import {showSuccessToast} from '../../utils/toasts.js';

/** A form that creates a record under `url`, or edits `record`. */
export default function useRecordForm({
  url,
  record,
  schema,
  initialValues,
  editableStatuses,
  onSaved,
}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const requestConfirmation = useConfirm();
  // The id makes a retry after a lost response return the record instead of creating a second one.
  const [{id, ...initial}] = useState({
    id: record?.id ?? createUuid(),
    version: record?.version,
    values: initialValues,
  });
  const firstSentValuesRef = useRef(null);
  const unconfirmedEditsRef = useRef([]);

  const sendPatch = data =>
    dispatch(sendWrite({method: 'PATCH', url: `${url}/${id}`, data}));

  async function createRecord(values) {
    const earlierValues = firstSentValuesRef.current;
    try {
      const savedRecord = await dispatch(
        sendWrite({url, data: {...values, id}}),
      );
      return earlierValues && !isEqual(earlierValues, values)
        ? await sendPatch({...values, version: savedRecord.version})
        : savedRecord;
    } catch (error) {
      // Without a response the record may exist, with these values.
      firstSentValuesRef.current ??= isTransientError(error) ? values : null;
      throw error;
    }
  }

  /** Saves the fields in which `values` differs from `base.values`, on top of `base.version`. */
  async function updateRecord(values, base) {
    const changes = pickBy(
      values,
      (value, field) => !isEqual(value, base.values[field]),
    );
    try {
      return await sendPatch({...changes, version: base.version});
    } catch (error) {
      if (isTransientError(error)) {
        unconfirmedEditsRef.current.unshift({
          version: base.version + 1,
          values,
          changes,
        });
      }
      if (error.code !== 'STALE_VERSION') {
        throw error;
      }
      const {currentVersion} = error.details;
      const storedRecord = await dispatch(sendRequest({url: `${url}/${id}`}));
      const edit = unconfirmedEditsRef.current.find(
        other =>
          other.version === currentVersion &&
          containsValues(storedRecord, other.changes),
      );
      if (edit) {
        return isEqual(values, edit.values)
          ? storedRecord
          : updateRecord(values, edit);
      }
      if (editableStatuses) {
        assertStatus(storedRecord, editableStatuses);
      }
      const question = {
        title: t('form.staleTitle'),
        message: t('form.staleMessage'),
        confirmLabel: t('form.saveMine'),
        cancelLabel: t('form.keepEditing'),
      };
      if (await requestConfirmation(question)) {
        return updateRecord(values, {...base, version: currentVersion});
      }
      throw error;
    }
  }

  const form = useZodForm({
    schema,
    initialValues: initial.values,
    async onSubmit(values) {
      const savedRecord = await (record
        ? updateRecord(values, {
            version: initial.version,
            values: schema.safeParse(initial.values).data ?? {},
          })
        : createRecord(values));
      allowLeaving();
      showSuccessToast(t('form.saved'));
      onSaved(savedRecord);
    },
  });
  const allowLeaving = useUnsavedChangesGuard(form.dirty);
  return form;
}
