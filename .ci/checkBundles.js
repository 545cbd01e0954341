// Builds the release bundles with source maps, compiles the native ones to Hermes bytecode, and
// fails when any of them contains a module from dev/.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readdirSync, readFileSync, statSync} from 'node:fs';
import {dirname, join, resolve, sep} from 'node:path';

const OUTPUT_DIRECTORY = resolve('build/release');
const HERMESC = 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc';

function runCommand(executable, args) {
  execFileSync(executable, args, {stdio: ['ignore', 'ignore', 'inherit']});
}

function assertNoDevModules(name, sourceMapPaths) {
  const sources = sourceMapPaths.flatMap(path =>
    JSON.parse(readFileSync(path, 'utf8')).sources.map(source =>
      resolve(dirname(path), source),
    ),
  );
  const devSources = sources.filter(source =>
    source.startsWith(resolve('dev') + sep),
  );
  if (!sources.includes(resolve('src/App.jsx'))) {
    throw new Error(
      `The source maps of the ${name} bundle do not list src/App.jsx`,
    );
  }
  if (devSources.length > 0) {
    throw new Error(`The ${name} bundle contains ${devSources.join(', ')}`);
  }
  console.log(`${name}: ${sources.length} modules, none from dev/`);
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});

for (const platform of ['android', 'ios']) {
  const bundlePath = join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  runCommand('npx', [
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  assertNoDevModules(platform, [`${bundlePath}.map`]);
  runCommand(HERMESC, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ]);
  console.log(
    `${platform}: ${statSync(`${bundlePath}.hbc`).size} bytes of Hermes bytecode`,
  );
}

const webDirectory = join(OUTPUT_DIRECTORY, 'web');
runCommand('npm', [
  'run',
  'build',
  '--',
  '--sourcemap',
  '--outDir',
  webDirectory,
]);
assertNoDevModules(
  'web',
  readdirSync(webDirectory, {recursive: true})
    .filter(path => path.endsWith('.map'))
    .map(path => join(webDirectory, path)),
);
