import {selectPallets} from '../ledger/queries/balances.js';

export default {
  kind: 'pallets',
  permission: 'lookup',
  columns: ['palletCode'],
  selectRows: (db, {warehouseId}) => selectPallets(db).where({warehouseId}),
  getId: row => row.palletCode,
  async findRecords(db, codes) {
    const rows = await selectPallets(db).whereIn('palletCode', codes);
    return rows.map(({palletCode, binId}) => ({id: palletCode, binId}));
  },
};
