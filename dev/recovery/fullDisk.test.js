// Fills the file system of SMALL_DISK_DIRECTORY, such as a tmpfs of 400 MB.
import assert from 'node:assert/strict';
import {appendFileSync, rmSync, statfsSync} from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';
import {
  assertUnavailable,
  createOutageChecks,
} from '../testing/outageChecks.js';
import {startPrivateBackend} from './startPrivateBackend.js';

const {SMALL_DISK_DIRECTORY} = process.env;
const MAX_DISK_BYTES = 2 ** 30;
const MAX_POSTING_COUNT = 5000;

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

/** Posts until MySQL has used the space that its files already had, and returns the first refusal. */
async function postUntilRefused(manager, item, bin) {
  for (let index = 0; index < MAX_POSTING_COUNT; index += 1) {
    const response = await manager.tryTransaction({
      type: 'adjust',
      reason: 'Found',
      itemId: item.id,
      toBinId: bin.id,
      qty: 1,
    });
    if (response.status !== 201) {
      return response;
    }
  }
  assert.fail(`All ${MAX_POSTING_COUNT} postings succeeded on a full disk`);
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
      const fillerPath = join(directory, 'filler');

      try {
        fillDisk(fillerPath);
        await assertUnavailable(postUntilRefused(manager, item, bin));
        await checks.assertOutage();
      } finally {
        rmSync(fillerPath, {force: true});
      }

      // MySQL retries a blocked write once a minute.
      await checks.assertRecovery(120_000);
    },
  );
}
