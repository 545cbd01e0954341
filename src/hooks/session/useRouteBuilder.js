import useModuleEntries from './useModuleEntries.js';

/** Returns `buildRoute(screen, params)`: `[screen, params]`, or undefined when the user may not open `screen`. */
export default function useRouteBuilder() {
  const screenNames = useModuleEntries('screens').map(({name}) => name);
  return (screen, params) =>
    screenNames.includes(screen) ? [screen, params] : undefined;
}
