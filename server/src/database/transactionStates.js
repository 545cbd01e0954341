/** By transaction of `attemptTransaction`, its `{pipeline, finalTasks, blockingTables, startTime, endListeners}`. */
export const transactionStates = new WeakMap();
