/** A transaction's kind is its type, plus the `refType` of a return. */
export function getTransactionKind({type, refType}) {
  return type === 'return' ? `${type}:${refType}` : type;
}
