import {addDays} from '@aisleworks/domain/common/dates.js';
import dayjs from 'dayjs';
import {runAtTime} from '../../simulation/clock.js';
import {
  saveAccountCodes,
  XERO_EXPORTS,
} from '../../testing/accountingFixtures.js';

/** Last month stays open, for the manager to close and export. */
const CLOSED_MONTH_OFFSETS = [-5, -4, -3, -2];

export default async function loadMonthEnds({
  hasHistory,
  getDate,
  clients: {manager},
}) {
  if (!hasHistory) {
    return;
  }
  await saveAccountCodes(manager);
  for (const monthOffset of CLOSED_MONTH_OFFSETS) {
    const through = dayjs(getDate(0))
      .add(monthOffset, 'month')
      .endOf('month')
      .format('YYYY-MM-DD');
    await runAtTime(`${addDays(through, 4)}T16:00:00Z`, async () => {
      await manager.post('/periods/close', {through});
      for (const options of Object.values(XERO_EXPORTS)) {
        await manager.post('/accounting-exports', {...options, through});
      }
    });
  }
}
