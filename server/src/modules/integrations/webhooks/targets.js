import {lookup as lookupHost} from 'node:dns/promises';
import {isIP} from 'node:net';
import ipaddr from 'ipaddr.js';

const LOOKUP_TIMEOUT_MS = 4000;
const IPV6_GLOBAL_RANGE = '2000::/3';

/** `range` is an address or a CIDR range. */
function isInRange(address, range) {
  const [network, prefixLength] = range.includes('/')
    ? ipaddr.parseCIDR(range)
    : [ipaddr.process(range), address.toByteArray().length * 8];
  return (
    address.kind() === network.kind() && address.match(network, prefixLength)
  );
}

/** Returns true for a public unicast address, and for any address within `allowedAddresses`. */
export function isAddressAllowed(addressText, allowedAddresses) {
  // `process` reads an IPv4-mapped IPv6 address as the IPv4 address that it reaches.
  const address = ipaddr.process(addressText);
  const isPublic =
    address.range() === 'unicast' &&
    (address.kind() === 'ipv4' || isInRange(address, IPV6_GLOBAL_RANGE));
  return isPublic || allowedAddresses.some(range => isInRange(address, range));
}

/** Resolves with no addresses when the lookup fails or times out. */
function lookupAddresses(host, lookup) {
  return new Promise(resolve => {
    const timer = setTimeout(resolve, LOOKUP_TIMEOUT_MS, []);
    lookup(host, {all: true})
      .then(resolve, () => resolve([]))
      .finally(() => clearTimeout(timer));
  });
}

/** Returns `{addresses}` when every address of the host of `url` is allowed, or `{failureReason}`. */
export async function resolveTarget(
  url,
  allowedAddresses,
  lookup = lookupHost,
) {
  const host = new URL(url).hostname.replace(/^\[|\]$/g, '');
  const addresses = isIP(host)
    ? [{address: host, family: isIP(host)}]
    : await lookupAddresses(host, lookup);
  if (addresses.length === 0) {
    return {failureReason: 'hostNotFound'};
  }
  return addresses.every(({address}) =>
    isAddressAllowed(address, allowedAddresses),
  )
    ? {addresses}
    : {failureReason: 'addressRefused'};
}
