import {noop} from 'es-toolkit';
import {openDB} from 'idb';
import {v7 as createUuid} from 'uuid';

/*
 * The key-value storage that all tabs share. Each write compares this tab's fencing token with the
 * stored one in the same IndexedDB transaction, which AsyncStorage's interface cannot express.
 */

const DATABASE_NAME = 'aisleworks';
const STORE_NAME = 'entries';
const TOKEN_KEY = 'fencingToken';

let connection = null;
let snapshotStore = null;
let fence = null;

function openDatabase() {
  connection ??= openDB(DATABASE_NAME, 1, {
    upgrade: database => database.createObjectStore(STORE_NAME),
    terminated: () => (connection = null),
  }).catch(error => {
    connection = null;
    throw error;
  });
  return connection;
}

function assertToken(storedToken, {token, onSuperseded}) {
  if (storedToken !== token) {
    onSuperseded();
    throw new Error(`The fencing token is ${storedToken}, expected ${token}`);
  }
}

async function runFencedWrite(write) {
  const expectedFence = fence;
  const {store, done} = (await openDatabase()).transaction(
    STORE_NAME,
    'readwrite',
  );
  await Promise.all([
    done,
    store.get(TOKEN_KEY).then(storedToken => {
      assertToken(storedToken, expectedFence);
      return write(store);
    }),
  ]);
}

export const storage = {
  async getItem(key) {
    const value = snapshotStore
      ? await snapshotStore.get(key)
      : await (await openDatabase()).get(STORE_NAME, key);
    return value ?? null;
  },
  getAllKeys: async () => (await openDatabase()).getAllKeys(STORE_NAME),
  setItem: (key, value) => runFencedWrite(store => store.put(value, key)),
  removeItem: key => runFencedWrite(store => store.delete(key)),
};

/** Makes this tab the only one that can write. `onSuperseded` is called when it finds another tab's token. */
export async function replaceFencingToken(onSuperseded) {
  const token = createUuid();
  await (await openDatabase()).put(STORE_NAME, token, TOKEN_KEY);
  fence = {token, onSuperseded};
}

/** Rejects when another tab has replaced this tab's token. */
export async function verifyFencingToken() {
  const expectedFence = fence;
  assertToken(await storage.getItem(TOKEN_KEY), expectedFence);
}

/**
 * Runs `read`, during which `storage.getItem` reads from one transaction. `read` must await no other
 * I/O or timer, because that ends the transaction. Calls must not overlap.
 */
export async function readSnapshot(read) {
  const {store, done} = (await openDatabase()).transaction(STORE_NAME);
  // An abort also rejects the pending reads.
  done.catch(noop);
  snapshotStore = store;
  try {
    return await read();
  } finally {
    snapshotStore = null;
  }
}
