/* eslint-disable no-bitwise -- A hash function consists of bit operations. */
const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Returns the FNV-1a hash of `key`, cut to 30 bits so that V8 stores it without an allocation. */
export function hashKey(key) {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < key.length; index += 1) {
    hash = Math.imul(hash ^ key.charCodeAt(index), FNV_PRIME);
  }
  return hash >> 2;
}

/**
 * The part of `Map` that a root RecordStore uses, for values other than undefined. Chromium interns
 * each string key of a `Map`, and pauses the page to visit all interned strings in every full
 * garbage collection. This class gives `Map` integer keys instead.
 */
export default class HashedKeyMap {
  #indexesBySlot = new Map();
  #keys = [];
  #values = [];
  #deletionCount = 0;

  /** Returns the index of `key`, or -1. Colliding keys take consecutive slots. */
  #findIndex(key, addsMissingKey) {
    for (let slot = hashKey(String(key)); ; slot += 1) {
      const index = this.#indexesBySlot.get(slot);
      if (index === undefined) {
        if (!addsMissingKey) {
          return -1;
        }
        this.#indexesBySlot.set(slot, this.#keys.length);
        return this.#keys.push(key) - 1;
      }
      if (this.#keys[index] === key) {
        return index;
      }
    }
  }

  get(key) {
    const index = this.#findIndex(key, false);
    return index === -1 ? undefined : this.#values[index];
  }

  set(key, value) {
    this.#values[this.#findIndex(key, true)] = value;
  }

  /** The key keeps its slot until the next rebuild, because colliding keys are found through it. */
  delete(key) {
    if (this.get(key) === undefined) {
      return;
    }
    this.set(key, undefined);
    this.#deletionCount += 1;
    if (this.#deletionCount > this.#keys.length / 2) {
      this.#rebuildSlots();
    }
  }

  #rebuildSlots() {
    const keys = [...this.keys()];
    const values = this.values();
    this.#indexesBySlot.clear();
    this.#keys = [];
    this.#values = [];
    this.#deletionCount = 0;
    keys.forEach((key, index) => this.set(key, values[index]));
  }

  *keys() {
    for (const [index, key] of this.#keys.entries()) {
      if (this.#values[index] !== undefined) {
        yield key;
      }
    }
  }

  values() {
    return this.#values.filter(value => value !== undefined);
  }
}
