import {readdirSync} from 'node:fs';
import {basename} from 'node:path';

const MODULES_URL = new URL('./modules/', import.meta.url);

/**
 * Returns the default exports of every `fileName` below `modules/`, flattened. A module takes part in
 * the server by having one of `routes.js`, `jobs.js`, `replica.js`, `posting.js`, `counts.js` or `search.js`.
 */
export async function loadModuleExports(fileName) {
  const moduleExports = [];
  for (const path of readdirSync(MODULES_URL, {recursive: true}).sort()) {
    if (basename(path) === fileName) {
      moduleExports.push((await import(new URL(path, MODULES_URL))).default);
    }
  }
  return moduleExports.flat();
}
