/** By transaction of `attemptTransaction`, its `{pipeline, finalTasks, blockingTables, startTime}`. */
export const transactionStates = new WeakMap();
