import {createContext, useContext, useMemo} from 'react';
import {useWindowDimensions} from 'react-native';
import {metrics} from '../../utils/theme.js';
import useServices from './useServices.js';

export const NARROW_LAYOUT = {isWide: false, isDense: false};
export const LayoutContext = createContext(NARROW_LAYOUT);

/** Returns the value of LayoutContext for the window and the device's pointer. */
export function useWindowLayout() {
  const {hasMouse = false} = useServices().platform;
  const isWide = useWindowDimensions().width >= metrics.wideWindowWidth;
  return useMemo(
    () => ({isWide, isDense: isWide && hasMouse}),
    [isWide, hasMouse],
  );
}

/** Returns the width of the window beside the side menu. */
export function useContentWidth() {
  const {isWide} = useLayout();
  return useWindowDimensions().width - (isWide ? metrics.menuWidth : 0);
}

/** Returns `isWide`, which selects the side menu and tables, and `isDense`, which selects controls sized for a mouse. */
export default function useLayout() {
  return useContext(LayoutContext);
}
