import {CHECKPOINT_LENGTH} from '@aisleworks/domain/features/recovery/recovery.js';
import {
  attemptAsync,
  memoize,
  range,
  sum,
  sumBy,
  takeWhile,
  uniq,
} from 'es-toolkit';
import {deflateSync, inflateSync, strFromU8, strToU8} from 'fflate';
import {createDocumentStorage} from './documentStorage.js';

const RETENTION_MS = 14 * 24 * 3_600_000;
const MAX_TAIL_LENGTH = 32_000;
const MAX_STORED_LENGTH = 6_000_000;

// From page `firstPageIndex` on, `pageTimes` holds the time of each page's newest action, and `pageLengths` its stored length.
const EMPTY_HEAD = {
  checkpointIds: [],
  firstPageIndex: 0,
  pageTimes: [],
  pageLengths: [],
  tail: [],
  tailTime: 0,
};

function encodePage(actions) {
  return btoa(strFromU8(deflateSync(strToU8(JSON.stringify(actions))), true));
}

function decodePage(text) {
  return text
    ? JSON.parse(strFromU8(inflateSync(strToU8(atob(text), true))))
    : [];
}

/**
 * The actions, `{id, acknowledgement}`, that one server has posted for this device. Only a small head is
 * read and rewritten, and not before the first sync. Full pages are read only after a restore. A failed write
 * never stops the sync, which frees storage, and is repeated with the next one. Calls must not overlap.
 */
function createPostedLog(storage, serverUrl) {
  const getKey = name => `posted:${encodeURIComponent(serverUrl)}:${name}`;
  const headDocuments = createDocumentStorage(storage);
  // An instance caches the manifests that it writes, and a page is inline in its manifest.
  const getDocuments = name =>
    name === 'head' ? headDocuments : createDocumentStorage(storage);
  let head = null;
  let storedHead = null;

  async function readValue(name) {
    return (await getDocuments(name).readDocument(getKey(name)))?.values[0]
      .value;
  }

  function writeValue(name, value) {
    return getDocuments(name).writeDocument(getKey(name), {
      values: [{value, isVolatile: true}],
    });
  }

  async function loadHead() {
    head ??= storedHead = (await readValue('head')) ?? EMPTY_HEAD;
    return head;
  }

  async function updateHead(changes) {
    head = changes ? {...head, ...changes} : head;
    if (head === storedHead) {
      return;
    }
    const [error] = await attemptAsync(async () => {
      const {firstPageIndex, pageTimes, pageLengths, tail, tailTime} = head;
      if (
        sumBy(tail, action => action.acknowledgement.length) > MAX_TAIL_LENGTH
      ) {
        const page = encodePage(tail);
        await writeValue(firstPageIndex + pageTimes.length, page);
        head = {
          ...head,
          pageTimes: [...pageTimes, tailTime],
          pageLengths: [...pageLengths, page.length],
          tail: [],
        };
      }
      await writeValue('head', head);
      storedHead = head;
    });
    if (error) {
      console.warn(`The posted log was not stored: ${error.message}`);
    }
  }

  return {
    /** Resolves with the ids of the last actions that the server is known to hold. */
    readCheckpointIds: async () => (await loadHead()).checkpointIds,

    writeCheckpointIds: ids =>
      updateHead({checkpointIds: ids.slice(-CHECKPOINT_LENGTH)}),

    /** Adds those of the server's `results` that have an acknowledgement, at `time` by the server's clock. */
    async appendResults(results, time) {
      const actions = results.flatMap(({id, acknowledgement}) =>
        acknowledgement ? {id, acknowledgement} : [],
      );
      if (actions.length > 0) {
        const {checkpointIds, tail, tailTime} = await loadHead();
        await updateHead({
          checkpointIds: uniq([
            ...checkpointIds,
            ...actions.map(({id}) => id),
          ]).slice(-CHECKPOINT_LENGTH),
          tail: [...tail, ...actions],
          tailTime: Math.max(tailTime, Date.parse(time)),
        });
      }
    },

    /** Resolves with a function per page, oldest first, that reads its actions. */
    async listPageReaders() {
      const {firstPageIndex, pageTimes, tail} = await loadHead();
      return [
        ...pageTimes.map(
          (time, index) => async () =>
            decodePage(await readValue(firstPageIndex + index)),
        ),
        async () => tail,
      ];
    },

    /** Removes the pages whose actions are all older than RETENTION_MS at `serverTime`, and the oldest ones beyond MAX_STORED_LENGTH. */
    async removeExpired(serverTime) {
      const {firstPageIndex, pageTimes, pageLengths, tail, tailTime} =
        await loadHead();
      const isExpired = time => time < Date.parse(serverTime) - RETENTION_MS;
      let pageCount = takeWhile(pageTimes, isExpired).length;
      while (sum(pageLengths.slice(pageCount)) > MAX_STORED_LENGTH) {
        pageCount += 1;
      }
      const isTailExpired = tail.length > 0 && isExpired(tailTime);
      for (const index of range(firstPageIndex, firstPageIndex + pageCount)) {
        await getDocuments(index).removeDocument(getKey(index));
      }
      await updateHead(
        (pageCount > 0 || isTailExpired) && {
          firstPageIndex: firstPageIndex + pageCount,
          pageTimes: pageTimes.slice(pageCount),
          pageLengths: pageLengths.slice(pageCount),
          tail: isTailExpired ? [] : tail,
        },
      );
    },
  };
}

/** Returns `getPostedLog(serverUrl)` for the only writer of `storage`. */
export function createPostedLogs(storage) {
  return memoize(serverUrl => createPostedLog(storage, serverUrl));
}
