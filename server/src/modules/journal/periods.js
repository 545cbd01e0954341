import {addDays, getStartOfDay} from '@aisleworks/domain/common/dates.js';
import {timestampField} from '@aisleworks/domain/common/fields.js';
import {createUserNameLookup} from '@aisleworks/domain/common/users.js';
import {
  assertClosable,
  periodInputSchema,
} from '@aisleworks/domain/features/journal/periods.js';
import {z} from 'zod';
import {fetchPage} from '../../records/paging.js';
import {selectColumns} from '../../records/rows.js';
import {fetchTotals} from '../../records/totals.js';
import {lockPeriods} from '../company/repository.js';
import {DEVICE_LIST} from '../devices/repository.js';
import {getClosedThrough} from '../rollups/closedPeriods.js';
import {refreshRollups} from '../rollups/refreshRollups.js';
import {loadTimeZonesById} from '../rollups/timeZones.js';
import {sumInventoryBalances} from './journal.js';

const PERIOD_VIEW = {
  table: 'closed_periods',
  columns: ['through', 'closingValue', 'closedAt'],
  lookups: {closedByName: createUserNameLookup('closedById')},
};

export const periodSchema = z.object({
  through: z.iso.date(),
  closingValue: z.number(),
  closedAt: timestampField,
  closedByName: z.string(),
});

/** Closes every day up to `through`. Repeating the latest close changes nothing. */
export async function closePeriod(db, user, {through}) {
  // The backlog is booked first, because `lockPeriods` blocks shipments.
  await refreshRollups(db);
  await refreshRollups(db, {
    beforeBatch: lockPeriods,
    async onCurrent(trx) {
      const closedThrough = await getClosedThrough(trx);
      const now = new Date();
      const timeZones = Object.values(await loadTimeZonesById(trx));
      assertClosable(through, {closedThrough, timeZones, now});
      if (through !== closedThrough) {
        const {closingValue} = await sumInventoryBalances(trx, {
          from: through,
          to: through,
        });
        await trx(PERIOD_VIEW.table).insert({
          through,
          closingValue,
          closedAt: now,
          closedById: user.id,
        });
      }
    },
  });
  return selectColumns(db, PERIOD_VIEW).where({through}).first();
}

export const PERIOD_LIST = {
  summary: 'List the closed periods, latest first',
  permission: 'account',
  recordSchema: periodSchema,
  listRows: (db, filters) =>
    fetchPage(
      selectColumns(db, PERIOD_VIEW),
      {columns: ['through'], direction: 'desc'},
      filters,
    ),
  sumRows: db => fetchTotals(db, db(PERIOD_VIEW.table)),
};

/** A period has ended when its last day has in every warehouse. */
const createDeviceReader = readDevices => async (db, filters) => {
  const endTimes = Object.values(await loadTimeZonesById(db)).map(timeZone =>
    getStartOfDay(addDays(filters.through, 1), timeZone),
  );
  return readDevices(db, {
    ...filters,
    warehouseId: undefined,
    unsyncedSince: new Date(Math.max(...endTimes)),
  });
};

export const UNSYNCED_DEVICE_LIST = {
  summary:
    'List the devices of all warehouses that have unsent work, or have not synced since a period’s end',
  permission: 'account',
  queryShape: periodInputSchema.shape,
  recordSchema: DEVICE_LIST.recordSchema,
  pageShape: DEVICE_LIST.pageShape,
  listRows: createDeviceReader(DEVICE_LIST.listRows),
  sumRows: createDeviceReader(DEVICE_LIST.sumRows),
};
