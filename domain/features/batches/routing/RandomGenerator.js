/* eslint-disable no-bitwise */

/** Marsaglia's xorshift32: equal seeds give equal sequences on every platform. */
export default class RandomGenerator {
  constructor(seed) {
    this.state = Int32Array.of(Math.imul(seed, 0x9e3779b1) || 1);
  }

  drawInt32() {
    let value = this.state[0];
    value ^= value << 13;
    value ^= value >>> 17;
    value ^= value << 5;
    this.state[0] = value;
    return value;
  }

  /** Returns a number in [0, 1). */
  drawFraction() {
    return (this.drawInt32() >>> 2) / 0x40000000;
  }

  /** Returns an integer in [0, count). */
  drawIndex(count) {
    return (this.drawFraction() * count) | 0;
  }
}
