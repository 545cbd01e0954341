// An import column's `type` is `text`, `code` (kept exactly), `number`, `percent`, `currency`, `date` or `address`
// (one column per part). `aliases` are other headers that map to it. `sharesHeaderWith` names the column
// that takes precedence for a header that both match. A required column may be replaced by its `alternative`.

const createColumnFactory =
  type =>
  (...aliases) => ({type, aliases});

export const defineText = createColumnFactory('text');
export const defineCode = createColumnFactory('code');
export const defineNumber = createColumnFactory('number');
export const definePercent = createColumnFactory('percent');
export const defineCurrency = createColumnFactory('currency');
export const defineDate = createColumnFactory('date');
export const makeRequired = column => ({...column, isRequired: true});
