import {createContext, useContext, useEffect, useMemo} from 'react';
import {metrics} from '../../utils/theme.js';
import useServices from './useServices.js';

export const NARROW_LAYOUT = {isWide: false, isDense: false};
export const LayoutContext = createContext(NARROW_LAYOUT);
export const WindowSizeContext = createContext(null);
export const FreezeLayoutContext = createContext(null);

/** Returns the window's size for a choice of layout. Unlike `useWindowDimensions`, it obeys `useFrozenLayout`. */
export function useWindowSize() {
  return useContext(WindowSizeContext);
}

/** Returns the value of LayoutContext for a window of `width` and the device's pointer. */
export function useLayoutForWidth(width) {
  const {hasMouse = false} = useServices().platform;
  const isWide = width >= metrics.wideWindowWidth;
  return useMemo(
    () => ({isWide, isDense: isWide && hasMouse}),
    [isWide, hasMouse],
  );
}

/** Keeps the layout while the caller is mounted. Another layout would mount the screen's parts again, without their state. */
export function useFrozenLayout() {
  const freezeLayout = useContext(FreezeLayoutContext);
  useEffect(() => freezeLayout(), [freezeLayout]);
}

/** Returns the width of the window beside the side menu. */
export function useContentWidth() {
  const {isWide} = useLayout();
  return useWindowSize().width - (isWide ? metrics.menuWidth : 0);
}

/** Returns `isWide`, which selects the side menu and tables, and `isDense`, which selects controls sized for a mouse. */
export default function useLayout() {
  return useContext(LayoutContext);
}
