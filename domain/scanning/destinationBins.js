import {mergeLines} from '../ledger/lines.js';
import {getDraftLineKey} from './draft.js';
import {selectManualBin} from './scanTask.js';

// Goods that are scanned before any bin go to the bin that follows them. The lines that one such bin
// scan assigns share an `assignmentIndex`, counted from 1.

/** Returns the draft's `lines` and `tagReads` with `changes` applied to `changedLines`. */
function changeLines({lines, tagReads}, changedLines, changes) {
  const newKeysByKey = new Map(
    changedLines.map(line => [
      getDraftLineKey(line),
      getDraftLineKey({...line, ...changes}),
    ]),
  );
  return {
    lines: mergeLines(
      lines.map(line =>
        newKeysByKey.has(getDraftLineKey(line)) ? {...line, ...changes} : line,
      ),
      getDraftLineKey,
    ),
    tagReads: tagReads.map(read =>
      newKeysByKey.has(read.lineKey)
        ? {...read, lineKey: newKeysByKey.get(read.lineKey)}
        : read,
    ),
  };
}

export function listUnassignedLines({lines}) {
  return lines.filter(line => !line.assignmentIndex);
}

/**
 * Returns the `scanBin` result that sends the goods scanned since the last bin to `bin`. Without any,
 * it corrects that last bin. `assignedLines` are the affected lines, which also get `lineFields`.
 */
export function assignDestinationBin(draft, bin, lineFields) {
  const lastIndex = Math.max(
    ...draft.lines.map(line => line.assignmentIndex ?? 0),
  );
  const unassignedLines = listUnassignedLines(draft);
  const assignedLines =
    unassignedLines.length > 0
      ? unassignedLines
      : draft.lines.filter(line => line.assignmentIndex === lastIndex);
  return {
    ...changeLines(draft, assignedLines, {
      toBinId: bin.id,
      assignmentIndex: lastIndex + 1,
      ...lineFields,
    }),
    assignedLines,
  };
}

/** The `scanBin` of a task that takes each bin before its goods, or each after them, as the first scans do. */
export function selectDestinationBin(context, bin) {
  const {draft} = context;
  const isBinAfterGoods = draft.lines.some(
    line => !draft.binId || line.assignmentIndex,
  );
  return {
    ...selectManualBin(context, bin),
    ...(isBinAfterGoods && assignDestinationBin(draft, bin)),
  };
}

/** Returns the draft with all its lines and further scans sent to `binId`, or with null to their default bins. */
export function redirectDraft(draft, binId) {
  return {
    ...draft,
    ...changeLines(draft, draft.lines, {toBinId: binId, assignmentIndex: null}),
    binId,
    lastScan: null,
  };
}
