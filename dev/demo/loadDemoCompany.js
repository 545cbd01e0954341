import {readdirSync} from 'node:fs';
import {addDays, getDateInZone} from '@aisleworks/domain/common/dates.js';
import {storeBadge} from '../../server/src/modules/sharedDevices/badges.js';
import {createFixtures} from '../testing/fixtures.js';
import {TEST_BADGES, TEST_LOGINS} from '../testing/testLogins.js';

const STEPS_URL = new URL('./steps/', import.meta.url);

/**
 * Loads a fictional pump manufacturer through the API. The files in steps/ run in name order and
 * share one context: an API client per role, and the created records by SKU, code or name.
 * `hasHistory` adds six months of trading, which takes several times as long as the rest.
 */
export async function loadDemoCompany(backend, {hasHistory = false} = {}) {
  const {timeZone} = await backend.manager.get(
    `/warehouses/${backend.warehouseId}`,
  );
  const today = getDateInZone(Date.now(), timeZone);
  const demo = {
    fixtures: createFixtures(backend.manager),
    getDate: dayOffset => addDays(today, dayOffset),
    hasHistory,
    openingDayOffset: hasHistory ? -200 : -90,
    pastMovements: [],
    clients: {},
    items: {},
    bins: {},
    customers: {},
    suppliers: {},
  };
  for (const role of Object.keys(TEST_LOGINS)) {
    demo.clients[role] = await backend.signIn(role);
  }
  for (const [role, badge] of Object.entries(TEST_BADGES)) {
    await storeBadge(backend.db, demo.clients[role].user.id, badge);
  }
  for (const fileName of readdirSync(STEPS_URL).sort()) {
    await (await import(new URL(fileName, STEPS_URL))).default(demo);
  }
  return demo;
}
