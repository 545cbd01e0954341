import {existsSync, readdirSync} from 'node:fs';

const MODULES_URL = new URL('./modules/', import.meta.url);

/**
 * Returns the default exports of `modules/<module>/<fileName>`, flattened. A module takes part in
 * the server by having one of `routes.js`, `jobs.js`, `replica.js`, `posting.js` or `counts.js`.
 */
export async function loadModuleExports(fileName) {
  const exported = [];
  for (const moduleName of readdirSync(MODULES_URL).sort()) {
    const fileUrl = new URL(`${moduleName}/${fileName}`, MODULES_URL);
    if (existsSync(fileUrl)) {
      exported.push((await import(fileUrl)).default);
    }
  }
  return exported.flat();
}
