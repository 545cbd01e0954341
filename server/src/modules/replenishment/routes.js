import {idField} from '@aisleworks/domain/common/fields.js';
import {pickFaceInputSchema} from '@aisleworks/domain/features/replenishment/pickFaces.js';
import {pickBy} from 'es-toolkit';
import {registerRecordRoutes} from '../../records/recordRoutes.js';
import {pickFaceRepository} from './repository.js';
import {createPickFace, deletePickFace, updatePickFace} from './service.js';

export default function registerPickFaceRoutes(app) {
  registerRecordRoutes(app, {
    path: '/pick-faces',
    repository: pickFaceRepository,
    readPermission: 'audit',
    writePermission: 'manage',
    inputSchema: pickFaceInputSchema,
    filterShape: {binId: idField.optional(), itemId: idField.optional()},
    applyFilters: (query, {binId, itemId}) =>
      query.where(pickBy({binId, itemId}, Boolean)),
    createRecord: createPickFace,
    updateRecord: updatePickFace,
    deleteRecord: deletePickFace,
  });
}
