import {defineErrors} from '@aisleworks/domain/common/errors.js';
import {getAccountName} from '@aisleworks/domain/features/journal/accounts.js';
import {
  buildJournalDocuments,
  subtractExportedDays,
} from '@aisleworks/domain/features/journal/journalDocuments.js';
import {keyBy, uniq} from 'es-toolkit';
import {insertRows} from '../../database/bulk.js';
import {loadMoneyScale} from '../company/repository.js';
import {listAccounts} from '../journal/journal.js';
import {refreshRollups} from '../rollups/refreshRollups.js';

const createJournalError = defineErrors({
  ACCOUNT_CODES_REQUIRED: [
    409,
    'Enter your account codes for {{accounts}} first, under Reports. Nothing was exported.',
  ],
});

export const journalSource = {
  refreshData: refreshRollups,

  async listPending(db, through) {
    const exportedDays = await db('exported_journal_days');
    const pendingDays = subtractExportedDays(
      await db('rollup_journal_days')
        .select('bookedOn', 'category', 'valueChange', 'priceVariance')
        .where('bookedOn', '<=', through),
      exportedDays,
    );
    return {
      headers: buildJournalDocuments(
        pendingDays,
        exportedDays,
        await loadMoneyScale(db),
      ),
      markExported: exportId =>
        insertRows(
          db,
          'exported_journal_days',
          pendingDays.map(day => ({...day, exportId})),
        ),
    };
  },

  async loadDocuments(db, headers) {
    const accounts = keyBy(await listAccounts(db), ({account}) => account);
    const documents = headers.map(header => ({
      ...header,
      lines: header.lines.map(line => ({...line, ...accounts[line.account]})),
    }));
    const uncodedLines = documents
      .flatMap(({lines}) => lines)
      .filter(line => !line.accountCode);
    if (uncodedLines.length > 0) {
      throw createJournalError('ACCOUNT_CODES_REQUIRED', {
        accounts: uniq(
          uncodedLines.map(line => getAccountName(line.account).toLowerCase()),
        ).join(', '),
      });
    }
    return documents;
  },
};
