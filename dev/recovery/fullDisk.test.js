// Fills the file system of SMALL_DISK_DIRECTORY, such as a tmpfs of 400 MB.
import assert from 'node:assert/strict';
import {appendFileSync, rmSync, statfsSync} from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';
import {v7 as createUuid} from 'uuid';
import {
  assertUnavailable,
  createOutageChecks,
} from '../testing/outageChecks.js';
import {startPrivateBackend} from './startPrivateBackend.js';

const {SMALL_DISK_DIRECTORY} = process.env;
const MAX_DISK_BYTES = 2 ** 30;
const MAX_POSTING_COUNT = 5000;
const REFUSAL_COUNT = 10;

function fillDisk(path) {
  const {blocks, bsize} = statfsSync(SMALL_DISK_DIRECTORY);
  assert.ok(
    blocks * bsize <= MAX_DISK_BYTES,
    `SMALL_DISK_DIRECTORY must be on a file system of at most ${MAX_DISK_BYTES} bytes`,
  );
  const block = Buffer.alloc(2 ** 20, 1);
  assert.throws(
    () => {
      for (;;) {
        appendFileSync(path, block);
      }
    },
    {code: 'ENOSPC'},
  );
}

/** Posts `fields` until REFUSAL_COUNT postings are refused. Others still fit into the space that MySQL's files have. */
async function postUntilRefused(manager, fields) {
  const refusedIds = [];
  let postingCount = 0;
  while (refusedIds.length < REFUSAL_COUNT) {
    postingCount += 1;
    assert.ok(postingCount < MAX_POSTING_COUNT);
    const id = createUuid();
    const response = await manager.tryTransaction({id, ...fields});
    if (response.status !== 201) {
      await assertUnavailable(response);
      refusedIds.push(id);
    }
  }
  return {refusedIds, postingCount};
}

for (const [effect, args] of [
  ['blocks the binary log', []],
  ['keeps tables from growing', ['--skip-log-bin']],
]) {
  test(
    `a full disk that ${effect} gives 503 until there is space`,
    {skip: !SMALL_DISK_DIRECTORY && 'SMALL_DISK_DIRECTORY is not set'},
    async context => {
      const {app, directory, fixtures, manager, close} =
        await startPrivateBackend(SMALL_DISK_DIRECTORY, args);
      context.after(close);
      await app.listen({host: '127.0.0.1', port: 0});
      const checks = await createOutageChecks(manager, fixtures);
      const item = await fixtures.createItem();
      const bin = await fixtures.createBin();
      const fields = {
        type: 'adjust',
        reason: 'Found',
        itemId: item.id,
        toBinId: bin.id,
        qty: 1,
      };
      const fillerPath = join(directory, 'filler');

      let postings;
      try {
        fillDisk(fillerPath);
        postings = await postUntilRefused(manager, fields);
        await assertUnavailable(manager.request('GET', '/health'));
      } finally {
        rmSync(fillerPath, {force: true});
      }

      // MySQL retries a blocked write once a minute.
      await checks.assertRecovery(120_000);
      for (const id of postings.refusedIds) {
        await manager.postTransaction({id, ...fields});
      }
      assert.equal(await fixtures.getOnHand(item), postings.postingCount);
    },
  );
}
