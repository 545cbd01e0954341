import {chunk, groupBy} from 'es-toolkit';
import {addColumns, DECIMAL, JSON_TEXT} from '../src/database/ddl.js';

export {refuseRollback as down} from '../src/database/ddl.js';

/** Gives each item a pack for every quantity of its barcodes, with one statement per set of packs. */
async function convertPackBarcodes(db) {
  const rows = await db('item_barcodes')
    .distinct('itemId', 'packQty')
    .whereNot({packQty: 1})
    .orderBy('packQty');
  const items = Object.entries(groupBy(rows, row => row.itemId)).map(
    ([id, itemRows]) => ({
      id,
      packs: JSON.stringify(
        itemRows.map(({packQty}) => ({
          name: `Pack of ${packQty}`,
          qty: packQty,
        })),
      ),
    }),
  );
  for (const [packs, group] of Object.entries(
    groupBy(items, item => item.packs),
  )) {
    for (const ids of chunk(
      group.map(item => item.id),
      1000,
    )) {
      await db('items').whereIn('id', ids).whereNull('packs').update({packs});
    }
  }
}

export async function up(db) {
  await addColumns(
    db,
    'items',
    'packs',
    `ADD packs ${JSON_TEXT}, ADD purchasePackName VARCHAR(40), ADD salesPackName VARCHAR(40)`,
  );
  for (const [table, priceColumns] of [
    [
      'purchase_order_lines',
      `ADD packCost ${DECIMAL}, ADD costRemainder ${DECIMAL} NOT NULL DEFAULT 0`,
    ],
    ['sales_order_lines', `ADD packPrice ${DECIMAL}`],
    ['quote_lines', `ADD packPrice ${DECIMAL}`],
  ]) {
    await addColumns(
      db,
      table,
      'packName',
      `ADD packName VARCHAR(40), ADD packQty ${DECIMAL}, ${priceColumns}`,
    );
  }
  await convertPackBarcodes(db);
}
