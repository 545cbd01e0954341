import {removeLine} from '@aisleworks/domain/scanning/draft.js';
import {findDraftError} from '@aisleworks/domain/scanning/draftValidity.js';
import {attemptAsync, partition} from 'es-toolkit';
import {
  discardEntry,
  reopenEntry,
  retryEntry,
} from '../../../src/redux/queue/queueActions.js';
import {isSameStock} from './candidates.js';
import ScanSession from './ScanSession.js';
import {getToteLocation} from './totes.js';

/** Longer than a device stays offline, because the work that a rejected action needs may be on one. */
const RETRY_PERIOD_MS = 12 * 24 * 3_600_000;
/** These say that the work should not have been done. */
const FINAL_CODES = ['TRANSACTION_DECLINED', 'OVER_PICK', 'INVALID_STATUS'];

/** Undoes the `movements` of the discarded action `causeId`, unless their goods have moved on. No transaction records this. */
function putGoodsBack({model}, movements, causeId) {
  for (const {stock, from, to} of movements) {
    if (model.getQty(to, stock) >= stock.qty) {
      model.moveStock({stock, from: to, to: from, txnIds: [], causeId});
    }
  }
}

async function discardAction(device, entry, action, isUndone) {
  const wasUndone = action.isUndone;
  device.simulation.countEvent('discard');
  action.isUndone ||= isUndone;
  device.dispatch(discardEntry(entry, device.user.id));
  const [, isStored] = await attemptAsync(() =>
    device.waitUnlessCrashed(
      device.services.flushSlice('queue').then(() => true),
    ),
  );
  action.isUndone = wasUndone || (isUndone && isStored);
  if (action.isUndone && !wasUndone) {
    putGoodsBack(device, action.movements, action.id);
  }
}

/** Returns the lines of the session's draft that the app now refuses. */
function listRefusedLines({task, context, draft}) {
  return draft.lines.filter(line =>
    findDraftError(task, {...context, draft: {...draft, lines: [line]}}),
  );
}

/** Removes the refused lines of a reopened draft, puts their goods back and confirms the rest. */
async function correctDraft(session, original, draftKey) {
  const refusedLines = listRefusedLines(session);
  const isRefused = stock =>
    refusedLines.some(line => isSameStock(line, stock));
  session.draft = session.draft.lines
    .filter(isRefused)
    .reduce(removeLine, session.draft);
  const action =
    session.draft.lines.length > 0 &&
    (await session.confirmDraft(original.overrides, {draftKey}));
  if (action) {
    const [removedMovements, keptMovements] = partition(
      original.movements,
      ({stock}) => isRefused(stock),
    );
    action.movements = keptMovements;
    keptMovements.forEach(movement => movement.txnIds.push(action.id));
    putGoodsBack(session.device, removedMovements, original.id);
  }
  return action;
}

/** Returns `{draftKey, draft, original}` for each draft that Edit scans has reopened. */
export function listReopenedDrafts({reduxState, simulation}) {
  return Object.entries(reduxState.queue.drafts)
    .filter(([, draft]) => draft.origin)
    .map(([draftKey, draft]) => ({
      draftKey,
      draft,
      original: simulation.actions.get(draft.origin.route[1].actionId),
    }));
}

/** An action's own `redoDraft(session, draftKey)` replaces the correction of its lines. */
export async function finishReopenedDraft(device, {draftKey, draft, original}) {
  const session = new ScanSession(device, original.task, original.refId, draft);
  if (
    await (original.redoDraft?.(session, draftKey) ??
      correctDraft(session, original, draftKey))
  ) {
    device.simulation.countEvent('editScans');
  }
}

export function retryAction(device, entry) {
  device.simulation.countEvent('retry');
  device.dispatch(
    retryEntry(
      entry,
      entry.rejection.code === 'OVER_RECEIPT' && {requestApproval: true},
    ),
  );
}

export function listOwnRejections({entries, user}) {
  return entries.filter(
    entry => entry.syncState === 'rejected' && entry.user.id === user.id,
  );
}

/** A worker does not take goods off a pick or a carton once they have left the order's tote. */
function hasLeftTote({model}, {type, refId, lines}) {
  return (
    ['pick', 'pack'].includes(type) &&
    lines.some(
      line => model.getQty(getToteLocation({id: refId}), line) < line.qty,
    )
  );
}

function prefersEditing(
  device,
  {source, rejection, transaction},
  {type, task, refId, redoDraft},
) {
  if (type === 'count') {
    return (
      redoDraft &&
      rejection.code === 'RECOUNT_NEEDED' &&
      device.random.drawBoolean(0.8)
    );
  }
  return (
    source &&
    rejection.code !== 'OVER_RECEIPT' &&
    !hasLeftTote(device, transaction) &&
    device.random.drawBoolean(0.2) &&
    listRefusedLines(new ScanSession(device, task, refId, source.draft))
      .length < source.draft.lines.length
  );
}

/** Does what the sync screen offers for the user's rejections, up to the first one that is not retried. */
export async function decideRejections(device) {
  for (const entry of listOwnRejections(device)) {
    const action = device.simulation.actions.get(entry.transaction.id);
    const isFinal =
      ['receipt', 'pick'].includes(action.type) &&
      FINAL_CODES.includes(entry.rejection.code);
    if (
      isFinal ||
      action.isUndone ||
      entry.rejection.code === 'TRANSACTION_DECLINED' ||
      Date.now() - action.time > RETRY_PERIOD_MS
    ) {
      return discardAction(device, entry, action, isFinal);
    }
    if (
      device.simulation.eventCounts.retry &&
      prefersEditing(device, entry, action)
    ) {
      device.dispatch(reopenEntry(entry));
      break;
    }
    retryAction(device, entry);
  }
  const reopenedDraft = device.random.drawElement(listReopenedDrafts(device));
  if (reopenedDraft?.original.user.id === device.user.id) {
    await finishReopenedDraft(device, reopenedDraft);
  }
}
