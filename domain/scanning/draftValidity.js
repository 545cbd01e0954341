import {applyScan} from './applyScan.js';
import {getContextKey, isSameKey} from './memoizeByDraft.js';
import {evaluateDraft} from './scanTask.js';

/** The context key under which each draft is known to be valid. */
const validKeysByDraft = new WeakMap();

/** Returns the error that confirming the draft would raise, such as for stock that has moved. */
export function findDraftError(task, context) {
  return isSameKey(
    validKeysByDraft.get(context.draft),
    getContextKey(context, task),
  )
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
    validKeysByDraft.set(result.draft, getContextKey(context, task));
  }
  return result;
}
