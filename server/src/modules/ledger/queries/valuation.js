// The average cost is shared by all warehouses, so an item's valuation covers the whole company.

// A move between bins, such as a rental check-out, changes neither quantity nor value.
export const QTY_CHANGE_SQL = 'qty * ((fromBinId IS NULL) - (toBinId IS NULL))';

export function sumStockValue(db) {
  return db('item_valuations')
    .where('qty', '>', 0)
    .first(
      db.raw(
        'COALESCE(SUM(stockValue), 0) AS stockValue, COUNT(*) AS itemCount',
      ),
    );
}
