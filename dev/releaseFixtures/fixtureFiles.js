import {readdirSync, readFileSync} from 'node:fs';
import {connectDatabase} from '../../server/src/database/connection.js';
import {createMemoryStorage} from '../fakes/memoryStorage.js';
import {createDatabase} from '../testing/database.js';
import TestDevice from '../testing/TestDevice.js';

const VERSIONS_URL = new URL('./versions/', import.meta.url);

// Queue entries belong to a server address, so the fixtures need a constant one.
const STORED_SERVER_URL = 'https://aisleworks.test';

export const listFixtureVersions = () => readdirSync(VERSIONS_URL);

export function getFixtureUrls(version) {
  return {
    database: new URL(`${version}/database.sql`, VERSIONS_URL),
    storage: new URL(`${version}/deviceStorage.json`, VERSIONS_URL),
  };
}

/** Runs the mysqldump output of `version` in `databaseUrl`, which is created if needed. */
export async function loadDatabaseFixture(version, databaseUrl) {
  await createDatabase(databaseUrl);
  const db = connectDatabase(databaseUrl);
  await db
    .raw(readFileSync(getFixtureUrls(version).database, 'utf8'))
    .finally(() => db.destroy());
}

/** Starts `backend` and a device whose requests all go to it, on the storage of `version` if given. */
export async function startFixtureDevice(backend, version) {
  const storedValues = version
    ? JSON.parse(readFileSync(getFixtureUrls(version).storage))
    : {};
  const serverUrl = await backend.app.listen({host: '127.0.0.1', port: 0});
  const device = new TestDevice(
    STORED_SERVER_URL,
    createMemoryStorage(Object.entries(storedValues)),
  );
  device.interceptRequest = forwardRequest =>
    forwardRequest({baseURL: `${serverUrl}/api`});
  await device.restartApp();
  device.services.platform.printing = {};
  return device;
}
