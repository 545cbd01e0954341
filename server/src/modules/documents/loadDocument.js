import {runInSnapshot} from '../../database/transactions.js';
import {resolveRecordWarehouseId} from '../../records/recordWarehouses.js';
import {getCompany} from '../company/repository.js';
import {findLogoDataUrl} from '../images/repository.js';
import {warehouseRepository} from '../warehouses/repository.js';

/** Returns the record `id` of a document `type` (documentTypes.js), and its document for `renderDocument`. */
export function loadDocument(db, user, type, id, options) {
  return runInSnapshot(db, async trx => {
    const record = await type.repository.getById(trx, id);
    const warehouse = await warehouseRepository.getById(
      trx,
      resolveRecordWarehouseId(user, type.repository, record),
    );
    const company = await getCompany(trx);
    const content = await type.buildContent(
      {db: trx, company, warehouse},
      record,
      options,
    );
    const logo = await findLogoDataUrl(trx, company.id);
    return {
      record,
      document: {company, logo, number: record.number, ...content},
    };
  });
}
