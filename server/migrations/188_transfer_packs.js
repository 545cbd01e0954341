import {addColumns, DECIMAL} from '../src/database/ddl.js';

export {refuseRollback as down} from '../src/database/ddl.js';

export async function up(db) {
  await addColumns(
    db,
    'transfer_order_lines',
    'packName',
    `ADD packName VARCHAR(40), ADD packQty ${DECIMAL}`,
  );
}
