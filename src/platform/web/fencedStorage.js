import {noop} from 'es-toolkit';
import {openDB} from 'idb';

/*
 * The key-value storage that all tabs share. Each takeover adds the next integer, its fencing token,
 * as a key that is never removed. A write commits only while the integer after its tab's token is
 * absent, which AsyncStorage's interface cannot express.
 */

const DATABASE_NAME = 'aisleworks';
const STORE_NAME = 'entries';
const LAST_TOKEN_KEY = 'lastFencingToken';
const STRING_KEYS = IDBKeyRange.lowerBound('');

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

/**
 * Resolves with the results of the requests that `createRequests(store)` returns. The transaction
 * needs no callback to finish, so a tab that is frozen meanwhile blocks no other.
 */
async function commitRequests(mode, createRequests) {
  // With the default durability, a browser reports a commit before it is on disk.
  const transaction = (await openDatabase()).transaction(STORE_NAME, mode, {
    durability: 'strict',
  });
  const requests = createRequests(transaction.store);
  transaction.commit();
  return Promise.all([...requests, transaction.done]);
}

async function readValue(key) {
  const [value] = await commitRequests('readonly', store => [store.get(key)]);
  return value;
}

/** Rejects when another tab has replaced this tab's token. */
export async function verifyFencingToken({token, onSuperseded} = fence) {
  if (await readValue(token + 1)) {
    onSuperseded();
    throw new Error(`Fencing token ${token} is superseded`);
  }
}

async function runFencedWrite(write) {
  const expectedFence = fence;
  const nextToken = expectedFence.token + 1;
  try {
    // `add` aborts the transaction when its key exists.
    await commitRequests('readwrite', store => [
      store.add(true, nextToken),
      store.delete(nextToken),
      write(store),
    ]);
  } catch (error) {
    await verifyFencingToken(expectedFence);
    throw error;
  }
}

export const storage = {
  async getItem(key) {
    const value = await (snapshotStore?.get(key) ?? readValue(key));
    return value ?? null;
  },
  async getAllKeys() {
    const [keys] = await commitRequests('readonly', store => [
      store.getAllKeys(STRING_KEYS),
    ]);
    return keys;
  },
  setItem: (key, value) => runFencedWrite(store => store.put(value, key)),
  removeItem: key => runFencedWrite(store => store.delete(key)),
};

/** Makes this tab the only one that can write. `onSuperseded` is called when it finds another tab's token. */
export async function replaceFencingToken(onSuperseded) {
  const token = ((await readValue(LAST_TOKEN_KEY)) ?? 0) + 1;
  try {
    await commitRequests('readwrite', store => [
      store.add(true, token),
      store.put(token, LAST_TOKEN_KEY),
    ]);
    fence = {token, onSuperseded};
  } catch (error) {
    const isTokenTaken = await readValue(token);
    if (!isTokenTaken) {
      throw error;
    }
    await replaceFencingToken(onSuperseded);
  }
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
