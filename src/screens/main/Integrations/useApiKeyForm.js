import {apiKeyInputSchema} from '@aisleworks/domain/features/integrations/apiKeys.js';
import {useState} from 'react';
import {useDispatch} from 'react-redux';
import useUnsavedChangesGuard from '../../../hooks/records/useUnsavedChangesGuard.js';
import useZodForm from '../../../hooks/records/useZodForm.js';
import {sendWrite} from '../../../redux/api.js';

/** A form that creates an API key. `apiKey` holds the token, which never enters the store. */
export default function useApiKeyForm(warehouseId) {
  const dispatch = useDispatch();
  const [apiKey, setApiKey] = useState(null);
  const form = useZodForm({
    schema: apiKeyInputSchema,
    initialValues: {name: '', role: 'sales', warehouseId},
    onSubmit: async data =>
      setApiKey(await dispatch(sendWrite({url: '/api-keys', data}))),
  });
  useUnsavedChangesGuard(form.dirty && !apiKey);
  return {form, apiKey};
}
