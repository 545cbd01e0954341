import {getDateInZone} from '@aisleworks/domain/common/dates.js';
import {
  applyScanIncrementally,
  findDraftError,
} from '@aisleworks/domain/scanning/draftValidity.js';
import {createDraft} from '@aisleworks/domain/scanning/scanTask.js';
import {useRoute} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {v7 as createUuid} from 'uuid';
import {confirmTransaction} from '../../redux/queue/queueActions.js';
import {
  findBlockedIds,
  isFailing,
} from '../../redux/queue/queueDependencies.js';
import {saveDraft} from '../../redux/queue/queueSlice.js';
import {getCorrectedTime} from '../../redux/syncSlice.js';
import {showErrorToast, showSuccessToast} from '../../utils/toasts.js';
import useServices from '../session/useServices.js';
import useSession from '../session/useSession.js';
import useWarehouse from '../session/useWarehouse.js';
import useScanHandler from './useScanHandler.js';

const MAX_UNDO_DEPTH = 50;

export function getDraftKey(user, name, refId = '') {
  return [user.id, user.warehouseId, name, refId].join('|');
}

/**
 * Runs a scan task (domain/scanning/scanTask.js) on a screen. The draft is stored on the device under
 * the user, warehouse, `name` and `refId`, so it survives leaving the screen and a restart.
 */
export default function useScanTask(task, {name, refId}) {
  const {t} = useTranslation();
  const route = useRoute();
  const {store, getWarehouseState} = useServices();
  const {user} = useSession();
  const {warehouse} = useWarehouse();
  const draftKey = getDraftKey(user, name, refId);
  const storedDraft = useSelector(state => state.queue.drafts[draftKey]);
  const [editor, setEditor] = useState(null);
  const emptyDraftRef = useRef(null);
  const undoStackRef = useRef([]);
  const isConfirmingRef = useRef(false);

  /** Reads from the store, because several scans can arrive between two renders. */
  function getContext() {
    const reduxState = store.getState();
    const now = getCorrectedTime(reduxState);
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

  function replaceDraft(previousDraft, draft) {
    if (draft !== previousDraft) {
      undoStackRef.current = [
        ...undoStackRef.current.slice(-MAX_UNDO_DEPTH),
        previousDraft,
      ];
      store.dispatch(saveDraft({draftKey, draft}));
    }
  }

  function handleResolution(resolution) {
    const context = getContext();
    const {draft, outcome} = applyScanIncrementally(task, context, resolution);
    if (outcome.kind !== 'ignored') {
      replaceDraft(context.draft, draft);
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

    /** The props of the open DraftQuantityDialog, or null. */
    editor,
    setEditor,

    /** Stores `change(context)` as the draft. A DomainError from `change` reaches the caller. */
    changeDraft(change, outcome = {kind: 'edited'}) {
      const currentContext = getContext();
      replaceDraft(currentContext.draft, change(currentContext));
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
        const currentContext = getContext();
        resetLocalState();
        const input = {
          ...task.buildTransaction(currentContext),
          id: currentContext.draft.id,
          ...overrides,
        };
        const entry = await store.dispatch(
          confirmTransaction(input, {
            draftKey,
            route: [route.name, route.params],
          }),
        );
        const isWaiting = findBlockedIds(
          store.getState().queue.entries,
          isFailing,
        ).has(input.id);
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
