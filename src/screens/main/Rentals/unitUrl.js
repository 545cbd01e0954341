export function getUnitUrl({serial}) {
  return `/rental-units/${encodeURIComponent(serial)}`;
}
