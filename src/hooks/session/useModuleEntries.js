import {createContext, useContext} from 'react';
import useSession from './useSession.js';

export const ModulesContext = createContext([]);

/** Returns the entries that the feature modules list under `name` and that the user's role may use. */
export default function useModuleEntries(name) {
  const {isPermitted} = useSession();
  return useContext(ModulesContext)
    .flatMap(module => module[name] ?? [])
    .filter(entry => isPermitted(entry.permission));
}
