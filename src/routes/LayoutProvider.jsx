import {useCallback, useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {
  FreezeLayoutContext,
  LayoutContext,
  NARROW_LAYOUT,
  useLayoutForWidth,
  WindowSizeContext,
} from '../hooks/session/useLayout.js';

/** Provides the window's size and its layout, with `isNarrow` always the narrow one. A change waits for `useFrozenLayout`. */
export default function LayoutProvider({isNarrow, children}) {
  const currentSize = useWindowDimensions();
  const [size, setSize] = useState(currentSize);
  const [freezeCount, setFreezeCount] = useState(0);
  if (freezeCount === 0 && size !== currentSize) {
    setSize(currentSize);
  }
  const layout = useLayoutForWidth(size.width);
  const freezeLayout = useCallback(() => {
    setFreezeCount(count => count + 1);
    return () => setFreezeCount(count => count - 1);
  }, []);
  return (
    <FreezeLayoutContext value={freezeLayout}>
      <WindowSizeContext value={size}>
        <LayoutContext value={isNarrow ? NARROW_LAYOUT : layout}>
          {children}
        </LayoutContext>
      </WindowSizeContext>
    </FreezeLayoutContext>
  );
}
