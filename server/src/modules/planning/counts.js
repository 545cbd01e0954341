import {selectShortPositions} from './repository.js';

export default {
  name: 'shortfalls',
  permission: 'manage',
  selectRows: (db, {warehouseId}, today) =>
    selectShortPositions(db, {warehouseId, today}),
};
