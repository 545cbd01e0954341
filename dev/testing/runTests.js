// Runs the *.test.js files under the given directories. Node 20's test runner has no glob support.
// --script NAME runs that npm script beside the files; several run one after the other.
// --retry DIRECTORY runs its failed files once more, one at a time, and names them in the output.
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {readdirSync} from 'node:fs';
import {availableParallelism} from 'node:os';
import {resolve} from 'node:path';
import {text} from 'node:stream/consumers';
import {pipeline} from 'node:stream/promises';
import {run} from 'node:test';
import {spec} from 'node:test/reporters';
import {parseArgs} from 'node:util';
import {difference, intersection, union} from 'es-toolkit';
import {dropUnusedDatabases} from './databasePool.js';

// More files than this could exceed MySQL's default limit of 151 connections.
const MAX_CONCURRENCY = 6;

// These start first, so that no core is idle while the last file runs.
const SLOW_FILES = [
  'e2e/formTable.test.js',
  'server/src/invalidInput.test.js',
  'src/redux/sync/simulation.test.js',
  'server/src/database/upgrade.test.js',
  'server/src/routeAccess.test.js',
  'domain/draftValidity.test.js',
  'domain/features/labels/labels.test.js',
  'e2e/screens.test.js',
].map(path => resolve(path));

function listTestFiles(directory) {
  return readdirSync(directory, {recursive: true})
    .filter(path => path.endsWith('.test.js') && !path.includes('node_modules'))
    .map(path => resolve(directory, path));
}

/** Prints the report of `files`, and resolves with those that did not pass. */
async function runFiles(files, concurrency) {
  const passedNames = new Set();
  const events = run({files, concurrency}).on('test:complete', event => {
    if (event.details.passed) {
      passedNames.add(event.name);
    }
  });
  await pipeline(events, spec(), process.stdout, {end: false});
  return files.filter(file => !passedNames.has(file));
}

/** Prints the output of each script in one block when it exits, and resolves with the failed commands. */
async function runScripts(names) {
  const failedCommands = [];
  for (const command of names.map(name => `npm run ${name}`)) {
    const child = spawn(`${command} 2>&1`, {
      shell: true,
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const [output, [exitCode]] = await Promise.all([
      text(child.stdout),
      once(child, 'exit'),
    ]);
    console.log(output);
    if (exitCode !== 0) {
      failedCommands.push(command);
    }
  }
  return failedCommands;
}

const {values, positionals} = parseArgs({
  options: {
    retry: {type: 'string', multiple: true, default: []},
    script: {type: 'string', multiple: true, default: []},
  },
  allowPositionals: true,
});
const testFiles = positionals.flatMap(listTestFiles);

const [failedFiles, failedCommands] = await Promise.all([
  runFiles(
    union(intersection(SLOW_FILES, testFiles), testFiles),
    Math.min(availableParallelism(), MAX_CONCURRENCY),
  ),
  runScripts(values.script),
]);
const retriedFiles = intersection(
  failedFiles,
  values.retry.flatMap(listTestFiles),
);
const failures = [...failedCommands, ...difference(failedFiles, retriedFiles)];
if (retriedFiles.length > 0) {
  console.log(`\nRetrying:\n${retriedFiles.join('\n')}\n`);
  failures.push(...(await runFiles(retriedFiles, 1)));
}
if (failures.length > 0) {
  console.log(`\nFailed:\n${failures.join('\n')}`);
  process.exitCode = 1;
}
await dropUnusedDatabases();
