import {sortBy} from 'es-toolkit';
import {getRemainder, sumFields} from '../../common/decimal.js';
import {getEntryCost} from '../../ledger/entries.js';
import {ENTRY_CATEGORIES} from '../../ledger/records.js';
import {ACCOUNTS, getCategoryAccounts} from './accounts.js';

/** Returns the balanced lines of a ledger entry, or of a category's sums. `balance` is the debit less the credit. */
export function listJournalLines(entry) {
  const {category, valueChange, priceVariance} = entry;
  const {offsetAccount, varianceAccount} = getCategoryAccounts(category);
  const lines = [
    ['inventory', valueChange],
    [varianceAccount, priceVariance],
    [offsetAccount, -getEntryCost(entry)],
  ]
    .filter(([, balance]) => balance !== 0)
    .map(([account, balance]) => ({
      category,
      account,
      debit: getRemainder(balance, 0),
      credit: getRemainder(0, balance),
      balance,
    }));
  return sortBy(lines, [line => line.credit > 0]);
}

export function sumJournalLines(lines) {
  return sumFields(lines, ['debit', 'credit', 'balance']);
}

/** Returns the journal of `[{category, valueChange, priceVariance}]`: a row per account, or per category and account. */
export function buildJournal(categorySums, groupBy) {
  const lines = sortBy(categorySums, [
    ({category}) => ENTRY_CATEGORIES.indexOf(category),
  ]).flatMap(listJournalLines);
  if (groupBy === 'category') {
    return lines;
  }
  return ACCOUNTS.map(account => ({
    account,
    ...sumJournalLines(lines.filter(line => line.account === account)),
  })).filter(({debit, credit}) => debit > 0 || credit > 0);
}
