import Repository from '../../records/Repository.js';
import {userRepository} from '../users/repository.js';

export const API_KEY_KIND = 'apiKey';

/** A key is a user, so roles, warehouses, history and the ledger treat it as they treat a person. */
export const apiKeyRepository = new Repository({
  collection: userRepository.collection,
  table: userRepository.table,
  label: 'API key',
  columns: ['kind', 'name', 'role', 'warehouseId', 'active'],
  columnTypes: userRepository.columnTypes,
  lookups: userRepository.lookups,
  searchColumns: ['name'],
});
