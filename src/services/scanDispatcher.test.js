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
