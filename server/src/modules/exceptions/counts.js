export default Object.entries({approvals: 'approval', discards: 'discard'}).map(
  ([name, kind]) => ({
    name,
    permission: 'manage',
    selectRows: (db, {warehouseId}) =>
      db('stock_exceptions').where({warehouseId, status: 'open', kind}),
  }),
);
