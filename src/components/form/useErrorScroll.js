import {createContext, useEffect, useRef, useState} from 'react';
import {metrics} from '../../utils/theme.js';

/** The Set of the mounted views of the fields that show an error. */
export const InvalidViewsContext = createContext(null);

function measureTop(view, ancestor) {
  return new Promise(resolve =>
    view.measureLayout(
      ancestor,
      (left, top) => resolve(top),
      () => resolve(0),
    ),
  );
}

/** Scrolls `scrollRef` to the topmost of `invalidViews` after each refused submission of `form`. */
export default function useErrorScroll({isSubmitting, submitCount}) {
  const scrollRef = useRef(null);
  const [invalidViews] = useState(() => new Set());

  useEffect(() => {
    // The timer runs after useLineEditor has mounted the page with the invalid line.
    const timer = setTimeout(async () => {
      if (!isSubmitting && invalidViews.size > 0) {
        const content = scrollRef.current.getInnerViewRef();
        const tops = await Promise.all(
          [...invalidViews].map(view => measureTop(view, content)),
        );
        scrollRef.current?.scrollTo({
          y: Math.max(0, Math.min(...tops) - metrics.touchTarget * 2),
          animated: false,
        });
      }
    });
    return () => clearTimeout(timer);
  }, [isSubmitting, submitCount, invalidViews]);

  return {scrollRef, invalidViews};
}
