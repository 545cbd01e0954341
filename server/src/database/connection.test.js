import assert from 'node:assert/strict';
import {once} from 'node:events';
import {createServer} from 'node:net';
import {test} from 'node:test';
import mysql from 'mysql2';
import {connectDatabase, getConnectionOptions} from './connection.js';

test("a password login trusts the database's unverified key only on loopback", async () => {
  for (const [host, expected] of [
    ['127.0.0.1', true],
    ['[::1]', true],
    ['database.test', false],
  ]) {
    // The pool opens no connection before the first query.
    const db = connectDatabase(`mysql://user:password@${host}/aisleworks`);
    assert.equal(db.client.config.connection.allowPublicKeyRetrieval, expected);
    await db.destroy();
  }
});

test('any host but loopback needs verified TLS, unless the URL turns it off', () => {
  const verifiedTls = {rejectUnauthorized: true, verifyIdentity: true};
  for (const [address, expected] of [
    ['127.0.0.1/app', false],
    ['localhost/app?ssl=true', verifiedTls],
    ['database.test/app', verifiedTls],
    ['database.test/app?ssl=', verifiedTls],
    ['database.test/app?ssl={}', verifiedTls],
    [
      'database.test/app?ssl={"verifyIdentity":false}',
      {...verifiedTls, verifyIdentity: false},
    ],
    ['database.test/app?ssl=false', false],
  ]) {
    const {ssl} = new mysql.ConnectionConfig(
      getConnectionOptions(`mysql://user@${address}`),
    );
    assert.deepEqual(ssl, expected, address);
  }
  assert.throws(
    () => getConnectionOptions('mysql://user@database.test/app?ssl=0'),
    /ssl option/,
  );
});

// 127.0.0.2 is this machine, but not in LOOPBACK_HOSTS. macOS does not configure it.
test(
  'a remote database without TLS receives no login',
  {skip: process.platform === 'darwin'},
  async context => {
    const protocol41Capabilities = 0x8200;
    let receivedByteCount = 0;
    const server = createServer(stream => {
      stream.on('data', data => (receivedByteCount += data.length));
      mysql
        .createConnection({stream, isServer: true})
        .on('error', () => {})
        .serverHandshake({
          protocolVersion: 10,
          serverVersion: '8.4.0',
          connectionId: 1,
          statusFlags: 2,
          characterSet: 45,
          capabilityFlags: protocol41Capabilities,
        });
      context.after(() => stream.destroy());
    });
    await once(server.listen(0, '127.0.0.2'), 'listening');
    const db = connectDatabase(
      `mysql://user:password@127.0.0.2:${server.address().port}/app`,
    );
    context.after(() => db.destroy().finally(() => server.close()));

    await assert.rejects(db.raw('SELECT 1'), {
      code: 'HANDSHAKE_NO_SSL_SUPPORT',
    });
    assert.equal(receivedByteCount, 0);
  },
);
