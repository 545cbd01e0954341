import {createDocumentStorage} from './documentStorage.js';
import {readLegacySlice} from './legacySlices.js';
import {decodeSlice, encodeSlice} from './sliceDocument.js';

/**
 * The storage that redux-persist writes to, with one document per slice. It ignores writes until
 * `enableWrites`, so that a failed rehydration cannot overwrite stored state.
 */
export function createSliceStorage(storage) {
  const documents = createDocumentStorage(storage);
  /** By key, the newest `state`, the `committedState` with its `document`, and the `lastWrite`. */
  const slices = new Map();
  let isWritable = false;

  /** Resolves when the newest state is committed. It skips superseded states and retries a failed write. */
  function flushItem(key) {
    const slice = slices.get(key);
    slice.lastWrite = Promise.allSettled([slice.lastWrite]).then(async () => {
      const {state} = slice;
      if (state !== slice.committedState) {
        const document = encodeSlice(state, slice.document ?? {});
        slice.document = await documents.writeDocument(key, document);
        slice.committedState = state;
      }
    });
    return slice.lastWrite;
  }

  return {
    flushItem,

    isCommitted: (key, state) =>
      Object.entries(state).every(
        ([name, value]) => slices.get(key).committedState?.[name] === value,
      ),

    async getItem(key) {
      const document = await documents.readDocument(
        key,
        slices.get(key)?.document,
      );
      const committedState = document && decodeSlice(document);
      const state = committedState ?? (await readLegacySlice(storage, key));
      slices.set(key, {state, committedState, document});
      return state;
    },

    async setItem(key, state) {
      if (isWritable) {
        // redux-persist goes on to modify `state`, one field per timer tick.
        slices.get(key).state = {...state};
        await flushItem(key);
      }
    },

    /** Also removes orphans and migrates legacy slices. The next write repeats a failed migration. */
    async enableWrites() {
      isWritable = true;
      for (const [key, slice] of slices) {
        slice.lastWrite = documents.removeOrphans(key);
      }
      await Promise.allSettled([...slices.keys()].map(flushItem));
    },
  };
}
