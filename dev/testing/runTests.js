// Runs the *.test.js files under the given directories. Node 20's test runner has no glob support.
// --script NAME runs that npm script beside the files; several run one after the other.
// --retry DIRECTORY runs its failed files once more, one at a time, and names them in the output.
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, readdirSync, rmSync, writeFileSync} from 'node:fs';
import {availableParallelism, tmpdir} from 'node:os';
import {join, normalize} from 'node:path';
import {text} from 'node:stream/consumers';
import {pipeline} from 'node:stream/promises';
import {run} from 'node:test';
import {spec} from 'node:test/reporters';
import {parseArgs} from 'node:util';
import {chunk, difference, intersection} from 'es-toolkit';
import {dropUnusedDatabases} from './databasePool.js';

// More processes than this could exceed MySQL's default limit of 151 connections.
const MAX_CONCURRENCY = 6;

const BATCH_SIZE = 8;
const BATCH_MODULE_URL = new URL('./runTestBatch.js', import.meta.url);

// These are slow or replace a global. Each has its own process, and they start first, so that no core is idle at the end.
const ISOLATED_FILES = [
  'e2e/formTable.test.js',
  'server/src/invalidInput.test.js',
  'src/redux/sync/simulation.test.js',
  'server/src/routeAccess.test.js',
  'domain/draftValidity.test.js',
  'domain/features/labels/labels.test.js',
  'e2e/screens.test.js',
].map(normalize);

function listTestFiles(directory) {
  return readdirSync(directory, {recursive: true})
    .filter(path => path.endsWith('.test.js') && !path.includes('node_modules'))
    .map(path => join(directory, path))
    .sort();
}

/** Node's test runner passes no arguments to a file, so each batch needs its own entry point. */
function writeEntryPoint(path, files) {
  writeFileSync(
    path,
    `import {runTestBatch} from ${JSON.stringify(BATCH_MODULE_URL)};
     await runTestBatch(${JSON.stringify(files)});`,
  );
  return path;
}

/** Runs each batch of files in one process, prints the report, and resolves with the files that did not pass. */
async function runBatches(batches, concurrency) {
  const directory = mkdtempSync(join(tmpdir(), 'aisleworks-tests-'));
  const entryPaths = batches.map((files, index) =>
    writeEntryPoint(join(directory, `batch-${index}.mjs`), files),
  );
  const passedNames = new Set();
  const events = run({files: entryPaths, concurrency}).on(
    'test:complete',
    event => {
      if (event.details.passed) {
        passedNames.add(event.name);
      }
    },
  );
  await pipeline(events, spec(), process.stdout, {end: false});
  rmSync(directory, {recursive: true});
  return batches.flatMap((files, index) => {
    const failedFiles = files.filter(file => !passedNames.has(file));
    // An error outside every test fails the process, but no suite.
    return failedFiles.length > 0 || passedNames.has(entryPaths[index])
      ? failedFiles
      : files;
  });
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
const testBatches = [
  ...chunk(intersection(ISOLATED_FILES, testFiles), 1),
  ...chunk(difference(testFiles, ISOLATED_FILES), BATCH_SIZE),
];

const [failedTestFiles, failedCommands] = await Promise.all([
  runBatches(testBatches, Math.min(availableParallelism(), MAX_CONCURRENCY)),
  runScripts(values.script),
]);
const retriedFiles = intersection(
  failedTestFiles,
  values.retry.flatMap(listTestFiles),
);
const failures = [
  ...failedCommands,
  ...difference(failedTestFiles, retriedFiles),
];
if (retriedFiles.length > 0) {
  console.log(`\nRetrying:\n${retriedFiles.join('\n')}\n`);
  failures.push(...(await runBatches(chunk(retriedFiles, 1), 1)));
}
if (failures.length > 0) {
  console.log(`\nFailed:\n${failures.join('\n')}`);
  process.exitCode = 1;
}
await dropUnusedDatabases();
