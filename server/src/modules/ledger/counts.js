export default {
  name: 'approvals',
  permission: 'manage',
  selectRows: (db, {warehouseId}) =>
    db('stock_txns').where({warehouseId, status: 'held'}),
};
