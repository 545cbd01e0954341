/* eslint-env jest */

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset's mock records each call, and React's profiler makes millions of them.
performance.now = Date.now;
// React captures a stack trace for each element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;

// Node provides these and a phone may not, so code that depends on one must fail here too.
const UNAVAILABLE_MEMBERS = [
  [global, ['structuredClone']],
  [Object.getPrototypeOf(crypto), ['randomUUID', 'subtle']],
  [Array.prototype, ['toSorted']],
  [String.prototype, ['isWellFormed', 'toWellFormed']],
  [
    Intl,
    [
      'DisplayNames',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ],
  ],
];

for (const [owner, names] of UNAVAILABLE_MEMBERS) {
  names.forEach(name => delete owner[name]);
}
