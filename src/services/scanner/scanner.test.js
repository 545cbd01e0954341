import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createScanner} from './scanner.js';

function startScanner({mock: {timers}}) {
  timers.enable({apis: ['setTimeout', 'Date']});
  const scanner = createScanner();
  const values = [];
  scanner.addListener(({value}) => values.push(value));
  return {scanner, values, timers};
}

test('the sled is not debounced, and is connected until 10 minutes after its last input', context => {
  const {scanner, values, timers} = startScanner(context);
  assert.equal(scanner.getStatus().isSledConnected, false);
  scanner.emitScan({source: 'sled', value: 'A'});
  scanner.emitScan({source: 'sled', value: 'A'});
  assert.deepEqual(values, ['A', 'A']);
  timers.tick(599_999);
  assert.equal(scanner.getStatus().isSledConnected, true);
  timers.tick(1);
  assert.equal(scanner.getStatus().isSledConnected, false);
});

test('the camera repeats a code only after it has left the view', context => {
  const {scanner, values, timers} = startScanner(context);
  function emitFrames(intervalMs, frames) {
    for (const value of frames) {
      scanner.emitCameraFrame(value === '-' ? [] : [{value}]);
      timers.tick(intervalMs);
    }
  }
  emitFrames(100, 'AAA--A-AAAAAAAAAA');
  emitFrames(5000, 'AA');
  assert.deepEqual(values, ['A']);
  emitFrames(100, 'B--------A');
  assert.deepEqual(values, ['A', 'B', 'A']);
});
