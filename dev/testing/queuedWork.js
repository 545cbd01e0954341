import {randomUUID} from 'node:crypto';

export const getPastTime = minuteCount =>
  new Date(Date.now() - minuteCount * 60_000).toISOString();

/** Returns the fields of work that a device queued `minuteCount` minutes ago. */
export const buildQueuedFields = minuteCount => ({
  createdAt: getPastTime(minuteCount),
  replicaPosition: {
    deviceId: randomUUID(),
    sequenceNumber: 0,
    time: getPastTime(60),
  },
});
