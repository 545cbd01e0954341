import {sortBy} from 'es-toolkit';
import useModuleEntries from '../session/useModuleEntries.js';

/**
 * Returns `getScanRoute(resolution, state)`, the route of the first of the modules' `scanTargets` that has
 * one. A document that the replica does not hold is offered only to targets with `acceptsRemote`.
 */
export default function useScanRoute() {
  const targets = sortBy(useModuleEntries('scanTargets'), [
    target => target.priority ?? 0,
  ]);
  return (resolution, state) =>
    targets
      .filter(target => target.acceptsRemote || !resolution.isRemote)
      .map(target => target.getRoute(resolution, state))
      .find(Boolean);
}
