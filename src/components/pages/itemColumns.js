/** The first columns of a table whose rows are lines of an item. */
export const LINE_ITEM_COLUMNS = [
  {name: 'sku', type: 'code'},
  {name: 'itemName', width: 220},
];
