/** Returns the non-empty lines of `address` in postal order. */
export function getAddressLines(address) {
  const {name, line1, line2, city, region, postalCode, country} = address ?? {};
  const locality = [city, region, postalCode].filter(Boolean).join(' ');
  return [name, line1, line2, locality, country].filter(Boolean);
}
