// Runs the *.test.js files under the given directories. Node 20's test runner has no glob support.
import {spawnSync} from 'node:child_process';
import {readdirSync} from 'node:fs';
import {join} from 'node:path';

const testFiles = process.argv.slice(2).flatMap(directory =>
  readdirSync(directory, {recursive: true})
    .filter(path => path.endsWith('.test.js') && !path.includes('node_modules'))
    .map(path => join(directory, path)),
);

const {status} = spawnSync(
  process.execPath,
  ['--test', '--test-reporter=spec', ...testFiles],
  {stdio: 'inherit'},
);
process.exit(status ?? 1);
