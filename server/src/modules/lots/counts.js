import {LOT_FILTERS} from './repository.js';

export default {
  name: 'heldLots',
  permission: 'manage',
  selectRows: db => db('lots').select('itemId').modify(LOT_FILTERS.held.apply),
};
