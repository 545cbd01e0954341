import {isEqual, omit, sumBy} from 'es-toolkit';
import {LRUCache} from 'lru-cache';
import {runInSnapshot} from '../../database/transactions.js';
import {sequenceChanges} from '../../records/changeFeed.js';
import {compressBlocks, listBlocks} from './blocks.js';
import {createScanStep, fillPage} from './fillPage.js';
import {createStartPosition, loadFeedCheck} from './positions.js';

const MAX_CACHE_BYTES = 32_000_000;
const CACHE_TTL_MS = 30_000;

/** Returns `{blocks, position}`, or `{isExpired: true}`. Without `position`, a new load starts. */
async function readLoadPage(db, {scope, sources, user}, position) {
  await sequenceChanges(db);
  const page = await runInSnapshot(db, async trx => {
    const start = position ?? (await createStartPosition(trx, scope));
    const isInFeed = await loadFeedCheck(trx, [start]);
    const steps = sources.map(source => createScanStep(trx, source));
    return (
      isInFeed(start) && {start, ...(await fillPage(steps, user, start.load))}
    );
  });
  if (!page) {
    return {isExpired: true, blocks: []};
  }
  const blocks = listBlocks(page.changes);
  await compressBlocks(blocks);
  return {
    blocks: blocks.map(block => omit(block, ['jsonById'])),
    position: {...page.start, load: page.progress},
  };
}

/**
 * Devices that start a load of several pages at about the same time get the same first page, and so
 * the same cursors and later pages. The deltas that follow bring those up to date.
 */
export function createLoadPageCache(db, runLimited) {
  const cache = new LRUCache({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: ({blocks}) =>
      sumBy(blocks, block => block.fragment.deflated.length) + 1,
    ttl: CACHE_TTL_MS,
    ttlAutopurge: true,
    ignoreFetchAbort: true,
    fetchMethod: (key, stalePage, {context: {view, position}}) =>
      runLimited(() => readLoadPage(db, view, position)),
  });
  return {
    /** `expiredPosition`, if any, is one that the feed no longer has. */
    async readFirstPage(view, expiredPosition) {
      const page = await cache.fetch(view.key, {
        context: {view},
        forceRefresh: isEqual(
          cache.peek(view.key)?.position.feed,
          expiredPosition?.feed,
        ),
      });
      if (!page.position.load) {
        cache.delete(view.key);
      }
      return page;
    },
    readNextPage: (view, position) =>
      cache.fetch(view.key + JSON.stringify(position), {
        context: {view, position},
      }),
  };
}
