import {assertStatus} from '@aisleworks/domain/common/errors.js';
import {isSameValue, mergeEdits} from '@aisleworks/domain/common/mergeEdits.js';
import {pick} from 'es-toolkit';
import {v7 as createUuid} from 'uuid';
import {sendWrite} from './api.js';
import {sendRequest} from './requests.js';

/** Resolves as `request` does, or with `recover(error)` when its version is stale. */
function catchStaleVersion(request, recover) {
  return request.catch(error =>
    error.code === 'STALE_VERSION' ? recover(error) : Promise.reject(error),
  );
}

/**
 * Returns the thunk creator `saveValues(values, reviewMerge)` of one form, which edits `record` or
 * creates one under `url`, by default with a POST to it, or else with `createRequest`.
 *
 * Every request has its own `editId`, so after a lost response the server says which ones it applied.
 * Another user's changes are merged once `reviewMerge({conflicts, storedRecord})` resolves with the
 * keys of the conflicts in which the stored value wins; null cancels the save.
 */
export function createRecordEditor({
  url,
  schema,
  record,
  editableStatuses,
  createRequest = {url},
}) {
  const id = record?.id ?? createUuid();
  const recordUrl = `${url}/${id}`;
  const readValues = storedRecord =>
    schema.safeParse(storedRecord).data ?? storedRecord;
  const formValuesByEditId = new Map();

  return (values, reviewMerge) => async dispatch => {
    function sendEdit(data, version) {
      const editId = createUuid();
      formValuesByEditId.set(editId, values);
      // Unchanged fields are sent too, because the server derives absent ones, such as `shipTo`.
      return dispatch(
        sendWrite(
          version
            ? {
                method: 'PATCH',
                url: recordUrl,
                data: {...data, version, editId},
              }
            : {
                url: createRequest.url,
                data: {...data, ...createRequest.data, id, editId},
              },
        ),
      );
    }

    async function saveOnCurrentVersion(staleError) {
      const storedRecord = await dispatch(sendRequest({url: recordUrl}));
      const ownEditIds = staleError.details.editIds.filter(editId =>
        formValuesByEditId.has(editId),
      );
      const sides = {
        base: formValuesByEditId.get(ownEditIds.at(-1)) ?? readValues(record),
        local: values,
        remote: pick(readValues(storedRecord), Object.keys(values)),
      };
      const {values: mergedValues, conflicts} = mergeEdits(sides);
      if (isSameValue(mergedValues, sides.remote)) {
        return storedRecord;
      }
      if (editableStatuses) {
        assertStatus(storedRecord, editableStatuses);
      }
      if (storedRecord.version === (record?.version ?? 0) + ownEditIds.length) {
        return sendEdit(values, storedRecord.version);
      }
      const remoteKeys = await reviewMerge({conflicts, storedRecord});
      return (
        remoteKeys &&
        sendEdit(mergeEdits(sides, remoteKeys).values, storedRecord.version)
      );
    }

    function saveRecord() {
      return catchStaleVersion(
        sendEdit(values, record?.version),
        async error =>
          (await catchStaleVersion(saveOnCurrentVersion(error), saveRecord)) ??
          Promise.reject(error),
      );
    }

    const isUnchanged =
      record &&
      formValuesByEditId.size === 0 &&
      isSameValue(values, readValues(record));
    return isUnchanged ? record : saveRecord();
  };
}
