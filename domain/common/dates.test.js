import assert from 'node:assert/strict';
import {test} from 'node:test';
import {getDateInZone, isTimeZone} from './dates.js';

test('a device that lacks a zone uses its other name, or else its own zone', context => {
  const {DateTimeFormat} = Intl;
  const knownZones = ['Europe/Kiev', 'America/Denver'];
  context.mock.method(
    Intl,
    'DateTimeFormat',
    function (locale, {timeZone = 'America/Denver', ...options}) {
      if (!knownZones.includes(timeZone)) {
        throw new RangeError(`Invalid timeZone ${timeZone}`);
      }
      return new DateTimeFormat(locale, {...options, timeZone});
    },
  );

  assert.equal(getDateInZone('2027-01-08T21:59Z', 'Europe/Kyiv'), '2027-01-08');
  assert.equal(getDateInZone('2027-01-08T22:00Z', 'Europe/Kyiv'), '2027-01-09');
  const missingZone = 'America/Ciudad_Juarez';
  assert.equal(getDateInZone('2027-01-09T06:59Z', missingZone), '2027-01-08');
  assert.equal(getDateInZone('2027-01-09T07:00Z', missingZone), '2027-01-09');
  assert.deepEqual(['Europe/Kyiv', missingZone].map(isTimeZone), [true, false]);
});
