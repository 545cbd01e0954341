import {accountingExportRecord} from '@aisleworks/domain/features/exchange/accountingExports.js';
import Repository from '../../records/Repository.js';

export const accountingExportRepository = new Repository(
  accountingExportRecord,
  {sorts: {createdAt: {}}},
);
