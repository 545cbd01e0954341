import {useState} from 'react';
import useServices from '../../hooks/session/useServices.js';

/** Holds a typed code. `submitCode` calls `onSubmit` and then emits the code as a scan. */
export default function useManualEntry(onSubmit) {
  const {scanner} = useServices();
  const [value, setValue] = useState('');

  function submitCode() {
    onSubmit?.();
    setValue('');
    scanner.emitScan({source: 'manual', value});
  }

  return {value, setValue, submitCode, isEmpty: !value.trim()};
}
