import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createWedgeBuffer} from './wedgeBuffer.js';

test('scans stay separate whether or not the input is cleared between them', () => {
  for (const isCleared of [true, false]) {
    const buffer = createWedgeBuffer();
    let text = '';
    const values = [...'11\n11\n112\t112\t1\n'].flatMap(key => {
      const scans =
        key === '\n'
          ? buffer.readRemainder(text)
          : buffer.readChange((text += key));
      if (isCleared && scans.length > 0) {
        text = '';
      }
      return scans;
    });
    assert.deepEqual(values, ['11', '11', '112', '112', '1']);
  }
});

test('a scan that arrives as one change may start with the previous scan', () => {
  const buffer = createWedgeBuffer();
  const values = ['A-01-1', 'A-01-10'].flatMap(text => {
    const scans = [...buffer.readChange(text), ...buffer.readRemainder(text)];
    const clearRequests = Array.from({length: 10}, buffer.pollClearRequest);
    assert.deepEqual([clearRequests[0], clearRequests.at(-1)], [true, false]);
    return scans;
  });
  assert.deepEqual(values, ['A-01-1', 'A-01-10']);
});

test('the input is not cleared while a scan is being typed', () => {
  const buffer = createWedgeBuffer();
  buffer.readChange('11\t2');
  assert.equal(buffer.pollClearRequest(), false);
  assert.deepEqual(buffer.readChange('11\t22\t'), ['22']);
});

test('a stray key press is not part of the next scan', () => {
  const buffer = createWedgeBuffer();
  buffer.readChange('7');
  assert.ok(Array.from({length: 30}).some(buffer.pollClearRequest));
  buffer.readChange('71111');
  assert.deepEqual(buffer.readRemainder('71111'), ['1111']);
});

test('a line break that is sent as text ends a scan', () => {
  for (const suffix of ['\n', '\r', '\r\n']) {
    const buffer = createWedgeBuffer();
    assert.deepEqual(buffer.readChange(`11${suffix}`), ['11']);
    assert.deepEqual(buffer.readChange(`11${suffix}11${suffix}2`), ['11']);
    const text = `11${suffix}11${suffix}22${suffix}`;
    assert.deepEqual(buffer.readChange(text), ['22']);
    assert.deepEqual(buffer.readRemainder(text), []);
  }
});
