// The average cost is shared by all warehouses, so an item's valuation covers the whole company.

export function sumStockValue(db) {
  return db('item_valuations')
    .where('qty', '>', 0)
    .first(
      db.raw(
        'COALESCE(SUM(stockValue), 0) AS stockValue, COUNT(*) AS itemCount',
      ),
    );
}
