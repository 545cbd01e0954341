import {groupBy, sortBy, uniq} from 'es-toolkit';
import {
  multiplyDecimals,
  subtractDecimals,
  sumDecimals,
  sumFields,
} from '../../common/decimal.js';
import {ACCOUNTS} from './accounts.js';
import {listJournalLines} from './journal.js';

// A day is `{bookedOn, category, valueChange, priceVariance}`. An exported one also has `exportId`.

const SUMS = ['valueChange', 'priceVariance'];
const ROUNDING_ACCOUNT = 'priceVariance';

const getDayKey = ({bookedOn, category}) => bookedOn + category;
const getMonth = ({bookedOn}) => bookedOn.slice(0, 7);

/** Returns what `days` have gained since `exportedDays`, oldest first. */
export function subtractExportedDays(days, exportedDays) {
  const exportedByKey = groupBy(exportedDays, getDayKey);
  return sortBy(days, ['bookedOn'])
    .map(day => {
      const exportedSums = sumFields(exportedByKey[getDayKey(day)] ?? [], SUMS);
      return {
        ...day,
        valueChange: subtractDecimals(
          day.valueChange,
          exportedSums.valueChange,
        ),
        priceVariance: subtractDecimals(
          day.priceVariance,
          exportedSums.priceVariance,
        ),
      };
    })
    .filter(day => day.valueChange || day.priceVariance);
}

function sumByCategory(days) {
  return Object.entries(groupBy(days, day => day.category)).map(
    ([category, group]) => ({category, ...sumFields(group, SUMS)}),
  );
}

/** Returns each account's balance rounded to `scale`. They add up to zero. */
function roundBalances(categorySums, scale) {
  const linesByAccount = groupBy(
    categorySums.flatMap(listJournalLines),
    line => line.account,
  );
  const balances = Object.fromEntries(
    ACCOUNTS.map(account => [
      account,
      multiplyDecimals(
        sumDecimals(linesByAccount[account] ?? [], line => line.balance),
        1,
        scale,
      ),
    ]),
  );
  balances[ROUNDING_ACCOUNT] = subtractDecimals(
    balances[ROUNDING_ACCOUNT],
    sumDecimals(ACCOUNTS, account => balances[account]),
  );
  return balances;
}

/**
 * Returns a balanced journal, rounded to `scale`, for each month of `pendingDays`. The running balances are rounded, so
 * all journals add up to the rounded valuation. A journal's `amount` is its change of inventory.
 */
export function buildJournalDocuments(pendingDays, exportedDays, scale) {
  const exportedByMonth = groupBy(exportedDays, getMonth);
  let categorySums = sumByCategory(exportedDays);
  return Object.entries(groupBy(pendingDays, getMonth))
    .map(([month, days]) => {
      const priorBalances = roundBalances(categorySums, scale);
      categorySums = sumByCategory([...categorySums, ...days]);
      const balances = roundBalances(categorySums, scale);
      const getChange = account =>
        subtractDecimals(balances[account], priorBalances[account]);
      const lines = ACCOUNTS.filter(getChange).map(account => ({
        account,
        balance: getChange(account),
      }));
      const exportIds = uniq(
        (exportedByMonth[month] ?? []).map(day => day.exportId),
      );
      return {
        number: `STK-${month}-${exportIds.length + 1}`,
        date: days.at(-1).bookedOn,
        amount: getChange('inventory'),
        lineCount: lines.length,
        lines,
      };
    })
    .filter(({lineCount}) => lineCount > 0);
}
