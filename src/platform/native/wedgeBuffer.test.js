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
