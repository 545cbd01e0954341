import {readdirSync} from 'node:fs';
import {parseArgs} from 'node:util';
import {loadEnvironment, parseConfig} from '../config.js';
import {connectDatabase} from '../database/connection.js';
import {migrateDatabase} from '../database/migrate.js';

// Each file in commands/ exports `{name, usage, options, run({config, db, values, positionals})}`.
const COMMANDS_URL = new URL('./commands/', import.meta.url);

async function runCommand([name, ...args]) {
  const modules = await Promise.all(
    readdirSync(COMMANDS_URL).map(
      fileName => import(new URL(fileName, COMMANDS_URL)),
    ),
  );
  const commands = modules.map(module => module.default);
  const command = commands.find(candidate => candidate.name === name);
  if (!command) {
    const usages = commands.map(candidate =>
      `  npm run admin -- ${candidate.name} ${candidate.usage}`.trimEnd(),
    );
    throw new Error(['Usage:', ...usages].join('\n'));
  }
  const {values, positionals} = parseArgs({
    args,
    options: command.options,
    allowPositionals: true,
  });
  const config = parseConfig(loadEnvironment());
  const db = connectDatabase(config.DATABASE_URL);
  try {
    await migrateDatabase(db);
    await command.run({config, db, values, positionals});
  } finally {
    await db.destroy();
  }
}

runCommand(process.argv.slice(2)).catch(error => {
  console.error(error.message || error.code);
  process.exitCode = 1;
});
