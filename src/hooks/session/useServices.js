import {createContext, useContext} from 'react';

export const ServicesContext = createContext(null);

/** Returns the result of `createAppServices`: `platform`, `scanner`, `syncEngine`, `store` and others. */
export default function useServices() {
  return useContext(ServicesContext);
}
