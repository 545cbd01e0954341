import {useEffect, useRef} from 'react';

/** Returns the props that scroll a CardList to its top whenever `trigger` changes to a truthy value. */
export default function useScrollReset(trigger) {
  const ref = useRef(null);
  const offsetRef = useRef(0);

  useEffect(() => {
    // Scrolling forces a layout, also when the list is at its top.
    if (trigger && offsetRef.current > 0) {
      ref.current.scrollToOffset({offset: 0, animated: false});
    }
  }, [trigger]);

  return {
    ref,
    onScroll: event => (offsetRef.current = event.nativeEvent.contentOffset.y),
  };
}
