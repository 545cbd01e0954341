import {fileURLToPath} from 'node:url';
import {build} from 'vite';
import productionConfig from '../../../web/vite.config.js';

const MODULES_PATH = fileURLToPath(
  new URL('../../../src/routes/modules.js', import.meta.url),
);

/** Returns `{name, permission, requiresParams}` for every screen. Node cannot load the modules, so they run in `page`. */
export async function listRegisteredScreens(page) {
  const [{output}] = await build({
    ...productionConfig,
    configFile: false,
    logLevel: 'error',
    plugins: [],
    define: {
      ...productionConfig.define,
      'process.env.NODE_ENV': '"production"',
    },
    build: {
      ...productionConfig.build,
      write: false,
      minify: false,
      lib: {entry: MODULES_PATH, name: 'featureModules', formats: ['iife']},
    },
  });
  await page.evaluate(output[0].code);
  return page.evaluate(() =>
    window.featureModules.flatMap(({screens = []}) =>
      screens.map(({name, permission, fallbackScreen}) => ({
        name,
        permission,
        requiresParams: Boolean(fallbackScreen),
      })),
    ),
  );
}
