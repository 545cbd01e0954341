import {fileURLToPath} from 'node:url';
import {createViteConfig} from '../../../web/createViteConfig.js';

export function createDevViteConfig({isDevelopment}) {
  return createViteConfig({
    root: fileURLToPath(new URL('.', import.meta.url)),
    isDevelopment,
  });
}
