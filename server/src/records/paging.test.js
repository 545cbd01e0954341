import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import {generatePages} from './paging.js';

test('generatePages loads only one page ahead of its consumer', async () => {
  const cursors = [];
  const pages = generatePages(async ({cursor = 0}) => {
    cursors.push(cursor);
    return {data: [cursor], nextCursor: cursor + 1};
  });

  assert.deepEqual((await pages.next()).value, [0]);
  await yieldToEventLoop();

  assert.deepEqual(cursors, [0, 1]);
});

test('a page that fails while its predecessor is consumed rejects the next iteration', async () => {
  const pages = generatePages(async ({cursor}) => {
    if (cursor) {
      throw new Error('Connection lost');
    }
    return {data: ['first'], nextCursor: 'second'};
  });

  assert.deepEqual((await pages.next()).value, ['first']);
  await yieldToEventLoop();

  await assert.rejects(pages.next(), /Connection lost/);
});
