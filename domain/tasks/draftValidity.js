import {applyScan} from './applyScan.js';
import {evaluateDraft} from './scanTask.js';

/** The state in which each draft is known to be valid. */
const validStatesByDraft = new WeakMap();

/** Returns the error that confirming the draft would raise, such as for stock that has moved. */
export function findDraftError(task, context) {
  const {state, draft} = context;
  return validStatesByDraft.get(draft) === state
    ? undefined
    : evaluateDraft(task, context).error;
}

/**
 * Calls `applyScan`, which validates what it changes. A valid draft therefore stays valid, and
 * `findDraftError` need not evaluate all its lines again.
 */
export function applyScanIncrementally(task, context, resolution) {
  const result = applyScan(task, context, resolution);
  if (!findDraftError(task, context)) {
    validStatesByDraft.set(result.draft, context.state);
  }
  return result;
}
