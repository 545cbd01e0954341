import {getMoneyScale} from '@aisleworks/domain/common/format.js';
import {companyRecord} from '@aisleworks/domain/features/company/company.js';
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
