export default {
  name: 'discards',
  permission: 'manage',
  selectRows: (db, {warehouseId}) =>
    db('discarded_stock_txns').where({warehouseId, reviewedById: null}),
};
