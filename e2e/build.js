// Builds the pages that the browser tests open: the production app, and the dev page with its fakes.
import {build} from 'vite';
import {createDevViteConfig} from '../dev/app/web/viteConfig.js';
import productionConfig from '../web/vite.config.js';
import {WEB_ROOTS} from './support/webRoots.js';

const configs = {
  production: productionConfig,
  dev: createDevViteConfig({isDevelopment: false}),
};

for (const name of process.argv.length > 2
  ? process.argv.slice(2)
  : Object.keys(configs)) {
  const config = configs[name];
  await build({
    ...config,
    configFile: false,
    logLevel: 'warn',
    build: {...config.build, outDir: WEB_ROOTS[name]},
  });
}
