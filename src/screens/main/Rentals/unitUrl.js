export function getUnitUrl({serial, itemId}, pathSuffix = '') {
  return `/rental-units/${encodeURIComponent(serial)}${pathSuffix}?itemId=${itemId}`;
}
