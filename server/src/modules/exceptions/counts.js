import {whereListedFor} from './repository.js';

export default Object.entries({
  exceptions: {},
  approvals: {kind: 'approval'},
  discards: {kind: 'discard'},
}).map(([name, conditions]) => ({
  name,
  permission: 'supervise',
  selectRows: (db, user) =>
    db('stock_exceptions')
      .where({warehouseId: user.warehouseId, status: 'open', ...conditions})
      .modify(whereListedFor, user),
}));
