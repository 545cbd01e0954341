export default Object.entries({
  exceptions: {},
  approvals: {kind: 'approval'},
  discards: {kind: 'discard'},
}).map(([name, conditions]) => ({
  name,
  permission: 'supervise',
  selectRows: (db, {warehouseId}) =>
    db('stock_exceptions').where({warehouseId, status: 'open', ...conditions}),
}));
