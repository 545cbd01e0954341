import {foldCase} from '@aisleworks/domain/codes.js';
import {codeField, createRecordSchema} from '@aisleworks/domain/fields.js';
import {BIN_KINDS} from '@aisleworks/domain/masterData/bins.js';
import {binInputSchema} from '@aisleworks/domain/masterData/schemas.js';
import {z} from 'zod';
import {registerRecordRoutes} from '../../records/recordRoutes.js';
import {binRepository} from './repository.js';
import {createBin, deleteBin, updateBin} from './service.js';

export default function registerBinRoutes(app) {
  registerRecordRoutes(app, {
    path: '/bins',
    repository: binRepository,
    readPermission: 'lookup',
    writePermission: 'manage',
    inputSchema: binInputSchema,
    recordSchema: createRecordSchema(binInputSchema, {
      kind: z.enum(BIN_KINDS),
      deleted: z.boolean(),
    }),
    filterShape: {code: codeField.optional()},
    applyFilters: (query, {code}) =>
      code && query.where({codeKey: foldCase(code)}),
    create: createBin,
    update: updateBin,
    remove: deleteBin,
  });
}
