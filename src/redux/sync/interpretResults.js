import {isUndecided} from '../queue/queueDependencies.js';

/** Returns the changes to a queue entry for the server's result `{status, error, code, details}`. */
export function getEntryChanges({status, error, code, details}) {
  if (status === 200 || status === 201) {
    return {syncState: 'synced', rejection: null};
  }
  return status === 202
    ? {syncState: 'awaitingApproval', rejection: null}
    : {syncState: 'rejected', rejection: {error, code, details}};
}

/** Returns the changes to `entries`, by transaction id, for the `results` of the sent `batch`. */
export function interpretResults(entries, batch, results) {
  const changesById = {};
  // A refused entry is sent again when later work on its stock has posted, such as a corrected receipt.
  const laterPostedKeys = new Set();
  for (const [index, result] of [...results.entries()].reverse()) {
    const {dependencyKeys} = batch[index];
    if (result.status <= 201) {
      dependencyKeys.forEach(key => laterPostedKeys.add(key));
    }
    const isSentAgain =
      result.status === 424 ||
      result.status >= 500 ||
      (result.status > 202 &&
        dependencyKeys.some(key => laterPostedKeys.has(key)));
    if (!isSentAgain) {
      changesById[result.id] = {
        ...getEntryChanges(result),
        needsEarlierEntry: false,
      };
    }
  }
  const refusedIds = new Set(
    results
      .filter(({status}) => status > 202 && status < 500)
      .map(({id}) => id),
  );
  const undecidedKeys = new Set();
  for (const entry of entries) {
    const {id} = entry.transaction;
    // What has just posted may be all that a waiting entry needed.
    if (
      entry.needsEarlierEntry &&
      !refusedIds.has(id) &&
      entry.dependencyKeys.some(key => laterPostedKeys.has(key))
    ) {
      changesById[id] ??= {needsEarlierEntry: false};
    }

    const isWaiting =
      (refusedIds.has(id) || (entry.needsEarlierEntry && !changesById[id])) &&
      entry.dependencyKeys.some(key => undecidedKeys.has(key));
    if (isWaiting) {
      changesById[id] = {needsEarlierEntry: true};
    }
    if (isWaiting || isUndecided(changesById[id] ?? entry)) {
      entry.dependencyKeys.forEach(key => undecidedKeys.add(key));
    }
  }
  return changesById;
}
