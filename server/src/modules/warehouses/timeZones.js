import {once, union} from 'es-toolkit';

function getZoneName(timeZone) {
  return new Intl.DateTimeFormat('en-US', {
    timeZone,
    timeZoneName: 'longGeneric',
  })
    .formatToParts()
    .find(part => part.type === 'timeZoneName').value;
}

/** Returns `[{id, name}]`. The server supplies them because Hermes has no `Intl.supportedValuesOf`. */
export const listTimeZones = once(() =>
  union(['UTC'], Intl.supportedValuesOf('timeZone')).map(id => ({
    id,
    name: getZoneName(id),
  })),
);
