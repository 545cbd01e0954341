import {NavigationRouteContext} from '@react-navigation/native';
import {createContext, useContext, useEffect, useState} from 'react';
import {useSelector, useStore} from 'react-redux';
import {selectSessionOwner} from '../../redux/auth/authSlice.js';

/** A Map of the values whose components were unmounted by an expired session. */
export const RetainedValuesContext = createContext(null);

/** Returns the value of RetainedValuesContext, which is emptied by a sign-out or a change of user or warehouse. */
export function useRetainedValues() {
  const owner = useSelector(selectSessionOwner);
  const [retention, setRetention] = useState({owner, values: new Map()});
  if (retention.owner !== owner) {
    setRetention({owner, values: new Map()});
  }
  return retention.values;
}

/**
 * Returns `createValue()`, called once. When the session expires and its user signs in again, the
 * first component with the same `name` on the same route gets the same value.
 */
export default function useRetainedValue(name, createValue) {
  const store = useStore();
  const retainedValues = useContext(RetainedValuesContext);
  const route = useContext(NavigationRouteContext);
  const [key] = useState(name && `${route?.key}:${name}`);
  const [value] = useState(() => retainedValues.get(key) ?? createValue());

  useEffect(() => {
    retainedValues.delete(key);
    return () => {
      if (key && store.getState().auth.hasExpired) {
        retainedValues.set(key, value);
      }
    };
  }, [store, retainedValues, key, value]);

  return value;
}
