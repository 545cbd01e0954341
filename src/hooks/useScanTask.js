import {getDateInZone} from '@aisleworks/domain/dates.js';
import {
  applyScanIncrementally,
  findDraftError,
} from '@aisleworks/domain/tasks/draftValidity.js';
import {createDraft} from '@aisleworks/domain/tasks/scanTask.js';
import {useRoute} from '@react-navigation/native';
import {useCallback, useRef, useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {v7 as createUuid} from 'uuid';
import {confirmTransaction} from '../redux/queueActions.js';
import {findBlockedIds, isFailing} from '../redux/queueDependencies.js';
import {saveDraft} from '../redux/queueSlice.js';
import {showErrorToast, showSuccessToast} from '../utils/toasts.js';
import useScanHandler from './useScanHandler.js';
import useServices from './useServices.js';
import useSession from './useSession.js';
import useWarehouse from './useWarehouse.js';

const MAX_UNDO_DEPTH = 50;

export function getDraftKey(user, name, refId = '') {
  return [user.id, user.warehouseId, name, refId].join('|');
}

/**
 * Runs a scan task (domain/tasks/scanTask.js) on a screen. The draft is stored on the device under
 * the user, warehouse, `name` and `refId`, so it survives leaving the screen and a restart.
 */
export default function useScanTask(task, {name, refId}) {
  const {t} = useTranslation();
  const route = useRoute();
  const {store, getWarehouseState} = useServices();
  const {user} = useSession();
  const {warehouse} = useWarehouse();
  const draftKey = getDraftKey(user, name, refId);
  // A scan's own change to the draft is rendered with its outcome.
  const isSavingScanRef = useRef(false);
  const storedDraft = useSyncExternalStore(
    useCallback(
      listener => store.subscribe(() => isSavingScanRef.current || listener()),
      [store],
    ),
    () => store.getState().queue.drafts[draftKey],
  );
  const emptyDraftRef = useRef(null);
  const undoStackRef = useRef([]);
  const isConfirmingRef = useRef(false);

  /** Reads from the store, because several scans can arrive between two renders. */
  function getContext() {
    const reduxState = store.getState();
    const now = new Date().toISOString();
    emptyDraftRef.current ??= createDraft(createUuid());
    return {
      state: getWarehouseState(reduxState),
      draft: reduxState.queue.drafts[draftKey] ?? emptyDraftRef.current,
      warehouseId: warehouse.id,
      today: getDateInZone(now, warehouse.timeZone),
      user,
      now,
      refId,
    };
  }

  function replaceDraft(previous, draft) {
    if (draft !== previous) {
      undoStackRef.current = [
        ...undoStackRef.current.slice(-MAX_UNDO_DEPTH),
        previous,
      ];
      store.dispatch(saveDraft({draftKey, draft}));
    }
  }

  function handleResolution(resolution) {
    const context = getContext();
    const {draft, outcome} = applyScanIncrementally(task, context, resolution);
    if (outcome.kind !== 'ignored') {
      isSavingScanRef.current = true;
      try {
        replaceDraft(context.draft, draft);
      } finally {
        isSavingScanRef.current = false;
      }
    } else if (draft !== context.draft) {
      // A skipped tag is stored for the summary, but is not a step to undo.
      store.dispatch(saveDraft({draftKey, draft}));
    }
    return outcome;
  }

  const scan = useScanHandler(handleResolution, {receivesRepeatedTags: true});

  function resetLocalState() {
    emptyDraftRef.current = null;
    undoStackRef.current = [];
    scan.setOutcome(null);
  }

  const context = getContext();
  return {
    ...scan,
    task,
    context,
    getContext,
    draft: context.draft,
    hasDraft: Boolean(storedDraft),
    draftError: findDraftError(task, context),
    canUndo: undoStackRef.current.length > 0,

    /** Stores `change(context)` as the draft. A DomainError from `change` reaches the caller. */
    changeDraft(change, outcome = {kind: 'edited'}) {
      const current = getContext();
      replaceDraft(current.draft, change(current));
      scan.setOutcome(outcome);
    },

    /** Stores a confirmation dialog's `values`, so that a refused or reopened draft still has them. */
    extendDraft(values) {
      const draft = store.getState().queue.drafts[draftKey];
      if (draft) {
        store.dispatch(saveDraft({draftKey, draft: {...draft, ...values}}));
      }
    },

    undoChange() {
      const draft = undoStackRef.current.pop();
      store.dispatch(
        saveDraft({
          draftKey,
          draft: draft === emptyDraftRef.current ? null : draft,
        }),
      );
      scan.setOutcome({kind: 'undone'});
    },

    clearDraft() {
      resetLocalState();
      store.dispatch(saveDraft({draftKey, draft: null}));
    },

    /** Queues the draft's transaction with `overrides`. Resolves with true once it is stored. */
    async confirmDraft(overrides, successMessage) {
      if (isConfirmingRef.current) {
        return false;
      }
      isConfirmingRef.current = true;
      try {
        const current = getContext();
        resetLocalState();
        const input = {
          ...task.buildTransaction(current),
          id: current.draft.id,
          ...overrides,
        };
        const entry = await store.dispatch(
          confirmTransaction(input, {
            draftKey,
            route: [route.name, route.params],
          }),
        );
        const isWaiting =
          entry.isConfirmedWhileBlocked ||
          findBlockedIds(store.getState().queue.entries, isFailing).has(
            input.id,
          );
        showSuccessToast(isWaiting ? t('savedButWaiting') : successMessage);
        return true;
      } catch (error) {
        scan.reportError(error);
        // The screen may have been replaced while the queued entry changed the order's stage.
        if (error.code === 'STORAGE_WRITE_FAILED') {
          showErrorToast(error);
        }
        return false;
      } finally {
        isConfirmingRef.current = false;
      }
    },
  };
}
