import assert from 'node:assert/strict';
import {test} from 'node:test';
import {selectAimedCodes} from './aiming.js';

test('codes outside the preview are dropped and the central one comes first', () => {
  const codes = [
    {value: 'cropped', x: 360, y: 200},
    {value: 'edge', x: 50, y: 640},
    {value: 'centre', x: 370, y: 650},
  ];
  assert.deepEqual(
    selectAimedCodes(
      codes,
      {width: 720, height: 1280},
      {width: 360, height: 180},
    ),
    [{value: 'centre'}, {value: 'edge'}],
  );
});
