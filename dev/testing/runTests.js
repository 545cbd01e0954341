// Runs the *.test.js files under the given directories. Node 20's test runner has no glob support.
// With --retry, the files that failed run once more, one at a time, and are named in the output.
import {readdirSync} from 'node:fs';
import {resolve} from 'node:path';
import {pipeline} from 'node:stream/promises';
import {run} from 'node:test';
import {spec} from 'node:test/reporters';
import {parseArgs} from 'node:util';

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

const {values, positionals} = parseArgs({
  options: {retry: {type: 'boolean'}},
  allowPositionals: true,
});
const testFiles = positionals.flatMap(directory =>
  readdirSync(directory, {recursive: true})
    .filter(path => path.endsWith('.test.js') && !path.includes('node_modules'))
    .map(path => resolve(directory, path)),
);

let failedFiles = await runFiles(testFiles, true);
if (values.retry && failedFiles.length > 0) {
  console.log(`\nRetrying:\n${failedFiles.join('\n')}\n`);
  failedFiles = await runFiles(failedFiles, 1);
}
if (failedFiles.length > 0) {
  console.log(`\nFailed:\n${failedFiles.join('\n')}`);
  process.exitCode = 1;
}
