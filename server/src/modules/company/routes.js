import {companyInputSchema} from '@aisleworks/domain/features/company/company.js';
import {registerRecordRoutes} from '../../records/recordRoutes.js';
import {updateRecord} from '../../records/saveRecords.js';
import {companyRepository} from './repository.js';

export default function registerCompanyRoutes(app) {
  registerRecordRoutes(app, {
    path: '/companies',
    repository: companyRepository,
    readPermission: 'lookup',
    writePermission: 'manage',
    inputSchema: companyInputSchema,
    updateRecord: (trx, user, company, changes) =>
      updateRecord(trx, user, companyRepository, company, changes),
  });
}
