import {openSync, readSync, writeSync} from 'node:fs';

export const DAY_MS = 24 * 3_600_000;

/** Adds `getOffsetMs()` to the current time of this process. Timers keep real time. */
function shiftDate(getOffsetMs) {
  const RealDate = Date;
  const getTime = () => RealDate.now() + getOffsetMs();
  function ShiftedDate(...args) {
    return args.length > 0 ? new RealDate(...args) : new RealDate(getTime());
  }
  Object.setPrototypeOf(ShiftedDate, RealDate);
  global.Date = Object.assign(ShiftedDate, {
    prototype: RealDate.prototype,
    now: getTime,
  });
}

/** Awaits `callback()` while the clock of this process runs from the ISO timestamp `time`. */
export async function runAtTime(time, callback) {
  const RealDate = Date;
  const offsetMs = Date.parse(time) - Date.now();
  shiftDate(() => offsetMs);
  try {
    return await callback();
  } finally {
    global.Date = RealDate;
  }
}

/** Returns `advanceClock(durationMs)` for this process, and for those that follow the file at `path`. */
export function controlClock(path) {
  const offsetMs = new Float64Array(1);
  const file = path && openSync(path, 'w');
  shiftDate(() => offsetMs[0]);
  return durationMs => {
    offsetMs[0] += durationMs;
    if (file) {
      writeSync(file, offsetMs, {position: 0});
    }
  };
}

/** Reads the offset from the file at `path` for every time, so that processes never disagree. */
export function followClock(path) {
  const offsetMs = new Float64Array(1);
  const file = openSync(path, 'r');
  shiftDate(() => {
    readSync(file, offsetMs, {position: 0});
    return offsetMs[0];
  });
}
