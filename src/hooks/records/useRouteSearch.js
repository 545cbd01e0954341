import {useNavigation, useRoute} from '@react-navigation/native';
import {isString} from 'es-toolkit';
import {useEffect, useState} from 'react';
import useStableCallback from '../session/useStableCallback.js';
import useDebouncedValue from './useDebouncedValue.js';

/**
 * Returns `[text, setText]` of a list's search. Once typing pauses, the text goes to the route's `search`
 * param, and so to the URL and to the list that replaces this one in another layout or offline.
 */
export default function useRouteSearch() {
  const navigation = useNavigation();
  const param = useRoute().params?.search;
  const search = isString(param) ? param : '';
  const [text, setText] = useState(search);
  const debouncedText = useDebouncedValue(text);
  const updateSearch = useStableCallback(value => {
    if (value !== search) {
      navigation.setParams({search: value || undefined});
    }
  });
  const adoptSearch = useStableCallback(value => {
    if (value !== debouncedText) {
      setText(value);
    }
  });
  useEffect(() => updateSearch(debouncedText), [updateSearch, debouncedText]);
  useEffect(() => adoptSearch(search), [adoptSearch, search]);
  return [text, setText];
}
