import {readFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {createViteConfig} from '../../../web/createViteConfig.js';

const HEAD_PATTERN = /<head>.*<\/head>/s;
const PRODUCTION_PAGE_URL = new URL('../../../web/index.html', import.meta.url);

const productionHeadPlugin = {
  name: 'production-head',
  transformIndexHtml: {
    order: 'pre',
    handler: html =>
      html.replace(
        HEAD_PATTERN,
        () => readFileSync(PRODUCTION_PAGE_URL, 'utf8').match(HEAD_PATTERN)[0],
      ),
  },
};

export function createDevViteConfig({isDevelopment}) {
  return {
    ...createViteConfig({
      root: fileURLToPath(new URL('.', import.meta.url)),
      isDevelopment,
    }),
    plugins: [productionHeadPlugin],
  };
}
