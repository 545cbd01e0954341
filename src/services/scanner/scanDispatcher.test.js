import assert from 'node:assert/strict';
import {test} from 'node:test';
import {noop} from 'es-toolkit';
import {createScanDispatcher} from './scanDispatcher.js';

const FRAME_MS = 16;

globalThis.requestAnimationFrame = callback => setTimeout(callback, FRAME_MS);

function startDispatcher({mock: {timers}}) {
  timers.enable({apis: ['setTimeout']});
  return {
    dispatcher: createScanDispatcher(noop),
    advanceFrame: () =>
      [FRAME_MS, 1, 1].forEach(delayMs => timers.tick(delayMs)),
  };
}

test('scans that arrive while a screen opens reach that screen once each, in order', context => {
  const {dispatcher, advanceFrame} = startDispatcher(context);
  const deliveries = [];
  function openScreen(name) {
    dispatcher.addListener(value => {
      deliveries.push(`${name}:${value}`);
      if (value !== 'item') {
        dispatcher.scheduleNavigation({
          label: value,
          navigate: () => openScreen(value),
          changesScreen: true,
        });
      }
    });
  }
  openScreen('home');

  ['bin', 'order', 'item', 'item'].forEach(dispatcher.dispatchScan);
  assert.deepEqual(
    [dispatcher.getOpeningLabel(), deliveries],
    ['bin', ['home:bin']],
  );
  advanceFrame();
  advanceFrame();

  assert.deepEqual(deliveries, [
    'home:bin',
    'bin:order',
    'order:item',
    'order:item',
  ]);
  assert.equal(dispatcher.getOpeningLabel(), undefined);
});

test('buffered scans are delivered without an animation frame, and after a listener throws', context => {
  const {dispatcher} = startDispatcher(context);
  context.mock.method(globalThis, 'requestAnimationFrame', noop);
  const values = [];
  dispatcher.addListener(value => {
    assert.notEqual(value, 'A');
    values.push(value);
  });
  dispatcher.scheduleNavigation({navigate: noop, changesScreen: true});
  ['A', 'B', 'C'].forEach(dispatcher.dispatchScan);

  assert.throws(() =>
    [100, 1].forEach(delayMs => context.mock.timers.tick(delayMs)),
  );

  assert.deepEqual(values, ['B', 'C']);
});

test('of several records scanned within a frame on their own screen, only the last is opened', context => {
  const {dispatcher, advanceFrame} = startDispatcher(context);
  const openedValues = [];
  dispatcher.addListener(value =>
    dispatcher.scheduleNavigation({
      label: value,
      navigate: () => openedValues.push(value),
      changesScreen: false,
    }),
  );

  ['A', 'B', 'C'].forEach(dispatcher.dispatchScan);
  advanceFrame();

  assert.deepEqual(openedValues, ['C']);
});
