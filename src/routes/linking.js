import {getStateFromPath} from '@react-navigation/native';
import {keyBy, mapValues} from 'es-toolkit';
import modules from './modules.js';

const screensByName = keyBy(
  modules.flatMap(module => module.screens ?? []),
  screen => screen.name,
);
const pathsByName = {...mapValues(screensByName, ({name}) => name), Home: ''};

/** Maps the browser's URL `/<screen>?<params>` to that screen above Home. */
export const LINKING = {
  prefixes: [],
  config: {initialRouteName: 'Home', screens: pathsByName},

  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    const {name, params} = state?.routes.at(-1) ?? {};
    const {fallbackScreen, requiredParams = ['id']} = screensByName[name] ?? {};
    return fallbackScreen && requiredParams.some(key => !params?.[key])
      ? getStateFromPath(`/${pathsByName[fallbackScreen]}`, config)
      : state;
  },
};
