import {
  ACCOUNTING_DEFAULTS,
  ACCOUNTING_FORMATS,
} from '@aisleworks/domain/features/exchange/accounting.js';
import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import useZodForm from '../../../hooks/records/useZodForm.js';
import {sendRequest} from '../../../redux/requests.js';
import {updateSettings} from '../../../redux/settingsSlice.js';

/**
 * The options form of an accounting export, whose settings the device remembers. Submitting it sets
 * `result` to `{options, files, escapedTexts}`.
 */
export default function useAccountingExport(format, dateRange) {
  const dispatch = useDispatch();
  const settingsKey = `export:${format}`;
  const savedSettings = useSelector(state => state.settings[settingsKey]);
  const [result, setResult] = useState(null);
  const form = useZodForm({
    schema: ACCOUNTING_FORMATS[format].optionsSchema,
    initialValues: {...ACCOUNTING_DEFAULTS, ...savedSettings, ...dateRange},
    async onSubmit(options) {
      const {from, to, ...settings} = options;
      dispatch(updateSettings({[settingsKey]: settings}));
      const fileList = await dispatch(
        sendRequest({url: `/exports/${format}/files`, params: {from, to}}),
      );
      setResult({options, ...fileList});
    },
  });
  return {form, result, clearResult: () => setResult(null)};
}
