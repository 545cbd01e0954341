import {useDeferredValue} from 'react';

/** Renders changes to `children` in the background, after the rest of the screen has updated. */
export default function Deferred({children}) {
  return useDeferredValue(children);
}
