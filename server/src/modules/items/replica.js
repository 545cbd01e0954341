import {createReplicaSource} from '../sync/replicaSource.js';
import {itemRepository} from './repository.js';

export default createReplicaSource({
  repository: itemRepository,
  permission: 'lookup',
  columns: [
    'sku',
    'name',
    'barcode',
    'rfidEpc',
    'uom',
    'tracking',
    'reorderPoint',
    'currentRevision',
    'deleted',
  ],
});
