import {fileURLToPath} from 'node:url';

export const WEB_ROOTS = {
  production: fileURLToPath(
    new URL('../../build/web-production', import.meta.url),
  ),
  dev: fileURLToPath(new URL('../../build/web-dev', import.meta.url)),
};
