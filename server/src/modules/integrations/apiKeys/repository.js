import {createUserNameLookup} from '@aisleworks/domain/common/users.js';
import {userRecord} from '@aisleworks/domain/features/company/company.js';
import {omit} from 'es-toolkit';
import Repository from '../../../records/Repository.js';

export const API_KEY_KIND = 'apiKey';

/** A key is a user, so roles, warehouses, history and the ledger treat it as they treat a person. */
export const apiKeyRepository = new Repository(
  {
    ...userRecord,
    label: 'API key',
    fields: {
      ...omit(userRecord.fields, ['email']),
      ownerId: {},
      ownerName: {lookup: createUserNameLookup('ownerId')},
    },
  },
  {searchColumns: ['name']},
);
