import {LOT_FILTERS} from './repository.js';

export default ['expiring', 'held'].map(filter => ({
  name: `${filter}Lots`,
  permission: 'audit',
  selectRows: (db, {warehouseId}, today) =>
    db('lots')
      .select('itemId')
      .modify(LOT_FILTERS[filter].applyFilter, {db, warehouseId, today}),
}));
