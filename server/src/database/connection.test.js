import assert from 'node:assert/strict';
import {test} from 'node:test';
import {connectDatabase} from './connection.js';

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
