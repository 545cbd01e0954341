import {useEffect, useState} from 'react';
import useDebouncedValue from '../../hooks/records/useDebouncedValue.js';
import useStableCallback from '../../hooks/session/useStableCallback.js';
import SearchField from '../base/SearchField.jsx';

/** Keeps the typed text itself, and passes it to the view, and so to the URL, once typing pauses. */
export default function ListSearchField({label, view}) {
  const {search = ''} = view.params;
  const [text, setText] = useState(search);
  const debouncedText = useDebouncedValue(text);
  const updateSearch = useStableCallback(value => {
    if (value !== search) {
      view.updateView({search: value});
    }
  });
  const adoptSearch = useStableCallback(value => {
    if (value !== debouncedText) {
      setText(value);
    }
  });
  useEffect(() => updateSearch(debouncedText), [updateSearch, debouncedText]);
  useEffect(() => adoptSearch(search), [adoptSearch, search]);

  return <SearchField label={label} value={text} onChange={setText} />;
}
