import {mkdtempSync, rmSync} from 'node:fs';
import {join} from 'node:path';
import {findFreePort, startMysqlProcess} from '../simulation/processes.js';
import {createBackend} from '../testing/backend.js';
import {readGuideBlocks} from '../testing/deploymentGuide.js';
import {createFixtures} from '../testing/fixtures.js';

/** Starts the `mysqld` on PATH with `args` below `parentDirectory`, and a backend with the deployment guide's login. */
export async function startPrivateBackend(parentDirectory, args) {
  const directory = mkdtempSync(join(parentDirectory, 'aisleworks-recovery-'));
  const port = await findFreePort();
  const mysql = await startMysqlProcess({
    command: 'mysqld',
    directory,
    port,
    args: ['--performance-schema=OFF', ...args],
  });
  await mysql.runAdminSql(readGuideBlocks('2. Create the database')[0]);
  const backend = await createBackend({
    databaseUrl: `mysql://aisleworks:password@127.0.0.1:${port}/aisleworks`,
    environment: {LOG_LEVEL: 'silent'},
  });
  return {
    ...backend,
    fixtures: createFixtures(backend.manager),
    mysql,
    directory,
    port,
    async close() {
      await backend.close();
      await mysql.killProcess();
      rmSync(directory, {recursive: true});
    },
  };
}
