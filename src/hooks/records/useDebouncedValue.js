import {useEffect, useState} from 'react';

const DEBOUNCE_MS = 200;

/** Returns `value` once it has been unchanged for as long as a pause in typing. */
export default function useDebouncedValue(value) {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}
