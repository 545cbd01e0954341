import {pickFaceInputSchema} from '@aisleworks/domain/features/replenishment/pickFaces.js';
import {defineFilters, ID_FILTER} from '../../records/filters.js';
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
    ...defineFilters({binId: ID_FILTER, itemId: ID_FILTER}),
    createRecord: createPickFace,
    updateRecord: updatePickFace,
    deleteRecord: deletePickFace,
  });
}
