import {apiKeyInputSchema} from '@aisleworks/domain/features/integrations/apiKeys.js';
import {useRef, useState} from 'react';
import {useDispatch} from 'react-redux';
import {v7 as createUuid} from 'uuid';
import useUnsavedChangesGuard from '../../../hooks/records/useUnsavedChangesGuard.js';
import useZodForm from '../../../hooks/records/useZodForm.js';
import {sendWrite} from '../../../redux/api.js';

/** A form that creates an API key. `apiKey` holds the token, which never enters the store. */
export default function useApiKeyForm(warehouseId) {
  const dispatch = useDispatch();
  const [apiKey, setApiKey] = useState(null);
  const lastIdRef = useRef(null);

  /** A key whose response was lost has a token that nobody can read, so it is revoked. */
  async function createKey(data) {
    if (lastIdRef.current) {
      await dispatch(
        sendWrite({url: `/api-keys/${lastIdRef.current}/revoke`}),
      ).catch(error => error.code === 'NOT_FOUND' || Promise.reject(error));
    }
    lastIdRef.current = createUuid();
    setApiKey(
      await dispatch(
        sendWrite({url: '/api-keys', data: {...data, id: lastIdRef.current}}),
      ),
    );
  }

  const form = useZodForm({
    schema: apiKeyInputSchema,
    initialValues: {name: '', role: 'sales', warehouseId},
    onSubmit: createKey,
  });
  useUnsavedChangesGuard(form.dirty && !apiKey);
  return {form, apiKey};
}
