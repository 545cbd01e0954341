/** By version, the function that brings the stored queue slice to it. */
export const QUEUE_MIGRATIONS = {
  2: queue => ({
    ...queue,
    entries: queue.entries.map(entry =>
      entry.syncState === 'held'
        ? {...entry, syncState: 'awaitingApproval'}
        : entry,
    ),
  }),
};
