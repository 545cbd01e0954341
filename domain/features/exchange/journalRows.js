import dayjs from 'dayjs';
import {getAccountName} from '../journal/accounts.js';

export function buildXeroJournalRows({number, date, lines}, options) {
  return lines.map(({account, accountCode, balance}) => ({
    '*Narration': `Stock journal ${number}`,
    '*Date': dayjs(date).format(options.dateFormat),
    Description: getAccountName(account),
    '*AccountCode': accountCode,
    '*TaxRate': options.taxType,
    '*Amount': balance,
  }));
}

export function buildQuickBooksJournalRows({number, date, lines}, options) {
  return lines.map(({account, accountCode, balance}) => ({
    '*JournalNo': number,
    '*JournalDate': dayjs(date).format(options.dateFormat),
    '*AccountName': accountCode,
    [balance > 0 ? '*Debits' : '*Credits']: Math.abs(balance),
    Description: getAccountName(account),
    Currency: options.currency,
  }));
}
