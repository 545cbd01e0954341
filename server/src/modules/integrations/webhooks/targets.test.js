import assert from 'node:assert/strict';
import {test} from 'node:test';
import {parseConfig} from '../../../config.js';
import {isAddressAllowed, resolveTarget} from './targets.js';

function createLookup(...addresses) {
  return async () => addresses.map(address => ({address, family: 4}));
}

test('only public unicast addresses are allowed by default', () => {
  const publicAddresses = ['93.184.216.34', '172.32.0.1', '2606:2800::1'];
  const otherAddresses =
    `127.0.0.1 0.0.0.0 10.1.2.3 172.16.0.1 192.168.1.1 169.254.1.1 100.64.0.1
    224.0.0.1 255.255.255.255 :: ::1 fe80::1 fd00::1 ::ffff:10.0.0.1 ::7f00:1 64:ff9b::a00:1
    2002:a00:1::`.split(/\s+/);
  assert.deepEqual(
    [...publicAddresses, ...otherAddresses].filter(address =>
      isAddressAllowed(address, []),
    ),
    publicAddresses,
  );
});

test('the configuration allows exactly the listed addresses and ranges', () => {
  const allowedAddresses = ['10.0.5.20', '192.168.40.0/24', 'fd00::/64'];
  const listedAddresses = [
    '10.0.5.20',
    '::ffff:10.0.5.20',
    '192.168.40.9',
    'fd00::7',
  ];
  const unlistedAddresses = [
    '10.0.5.21',
    '192.168.41.9',
    'fd01::7',
    '127.0.0.1',
  ];
  assert.deepEqual(
    [...listedAddresses, ...unlistedAddresses].filter(address =>
      isAddressAllowed(address, allowedAddresses),
    ),
    listedAddresses,
  );
});

test('a host is refused in any spelling, and when one of its addresses is private', async () => {
  const expected = {failureReason: 'addressRefused'};
  for (const host of ['2130706433', '0x7f.1', '[::ffff:127.0.0.1]']) {
    assert.deepEqual(
      await resolveTarget(`http://${host}/`, [], assert.fail),
      expected,
    );
  }
  assert.deepEqual(
    await resolveTarget(
      'https://hooks.test/',
      [],
      createLookup('93.184.216.34', '10.0.0.1'),
    ),
    expected,
  );
  assert.deepEqual(
    await resolveTarget('https://hooks.test/', [], createLookup()),
    {failureReason: 'hostNotFound'},
  );
});

test('an invalid list of allowed addresses is a configuration error', () => {
  for (const list of ['intranet', '10.0.0.0/33', '10.0.0.1,,']) {
    assert.throws(
      () => parseConfig({WEBHOOK_ALLOWED_ADDRESSES: list}),
      /WEBHOOK_ALLOWED_ADDRESSES: Set it to IP addresses/,
    );
  }
});
