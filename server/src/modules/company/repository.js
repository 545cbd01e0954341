import {getMoneyScale} from '@aisleworks/domain/common/format.js';
import {companyRecord} from '@aisleworks/domain/features/company/company.js';
import {runSql} from '../../database/runSql.js';
import Repository from '../../records/Repository.js';

export const companyRepository = new Repository(companyRecord);

/** Returns the installation's one company, which is created with the first manager. */
export async function getCompany(db) {
  const [company] = await companyRepository.findAll(db, 'id');
  return company;
}

export async function loadMoneyScale(db) {
  return getMoneyScale((await getCompany(db)).currency);
}

// The company's row is the lock. No secondary index covers these columns, so both modes lock the same record.
const COMPANY_SQL = 'SELECT hasInvoiceSeries, emailsShipments FROM companies';

/** Returns the company's invoicing settings. No period closes from now until `trx` ends. */
export async function lockCompany(trx) {
  const [company] = await runSql(trx, `${COMPANY_SQL} LOCK IN SHARE MODE`);
  return company;
}

/** Waits for the callers of `lockCompany` to commit, and blocks new ones until `trx` ends. */
export async function lockPeriods(trx) {
  await runSql(trx, `${COMPANY_SQL} FOR UPDATE`);
}
