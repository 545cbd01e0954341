import {describe, mock} from 'node:test';
import {pathToFileURL} from 'node:url';
import {difference} from 'es-toolkit';

const EXIT_DELAY_MS = 2000;

function restoreEnvironment(environment) {
  for (const name of difference(
    Object.keys(process.env),
    Object.keys(environment),
  )) {
    delete process.env[name];
  }
  Object.assign(process.env, environment);
}

/**
 * Runs test `files` in this process, one after the other, so that they import the server only once.
 * Each becomes a suite, which limits its top-level hooks to its own tests.
 */
export async function runTestBatch(files) {
  const environment = {...process.env};
  for (const file of files) {
    await describe(file, () => import(pathToFileURL(file)));
    mock.reset();
    restoreEnvironment(environment);
  }
  // A file whose setup or teardown failed may have left a socket open.
  setTimeout(() => process.exit(), EXIT_DELAY_MS).unref();
}
