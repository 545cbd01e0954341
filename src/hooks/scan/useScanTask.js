import {getDateInZone} from '@aisleworks/domain/common/dates.js';
import {redirectDraft} from '@aisleworks/domain/scanning/destinationBins.js';
import {createDraft} from '@aisleworks/domain/scanning/draft.js';
import {
  applyScanIncrementally,
  findDraftError,
} from '@aisleworks/domain/scanning/draftValidity.js';
import {useRoute} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v7 as createUuid} from 'uuid';
import {prepareFeedback, signalFeedback} from '../../redux/feedback.js';
import {confirmTransaction} from '../../redux/queue/queueActions.js';
import {
  findBlockedIds,
  isFailing,
} from '../../redux/queue/queueDependencies.js';
import {getCorrectedTime} from '../../redux/syncSlice.js';
import {showErrorToast, showSuccessToast} from '../../utils/toasts.js';
import useServices from '../session/useServices.js';
import useSession from '../session/useSession.js';
import useWarehouse from '../session/useWarehouse.js';
import useDraftQuestions from './useDraftQuestions.js';
import useScanHandler from './useScanHandler.js';
import useStoredDraft from './useStoredDraft.js';

const MAX_UNDO_DEPTH = 50;

/**
 * Runs a scan task (domain/scanning/scanTask.js) on a screen. The draft is stored on the device under
 * the user, warehouse, `name` and `refId`, so it survives leaving the screen and a restart.
 * `onScanned(draft, outcome)` is called after each accepted scan, before the next one is handled.
 */
export default function useScanTask(task, {name, refId, onScanned}) {
  const {t} = useTranslation();
  const route = useRoute();
  const {store, getWarehouseState} = useServices();
  const {user} = useSession();
  const {warehouse} = useWarehouse();
  const {draftKey, storedDraft, readDraft, storeDraft} = useStoredDraft(
    name,
    refId,
  );
  const askDraftQuestions = useDraftQuestions(task);
  const [editor, setEditor] = useState(null);
  const emptyDraftRef = useRef(null);
  const undoStackRef = useRef([]);
  const isConfirmingRef = useRef(false);
  useEffect(() => store.dispatch(prepareFeedback()), [store]);

  /** Reads from the store, because several scans can arrive between two renders. */
  function getContext() {
    const reduxState = store.getState();
    const now = getCorrectedTime(reduxState);
    emptyDraftRef.current ??= createDraft(createUuid());
    return {
      state: getWarehouseState(reduxState),
      draft: readDraft() ?? emptyDraftRef.current,
      warehouseId: warehouse.id,
      today: getDateInZone(now, warehouse.timeZone),
      user,
      now,
      refId,
    };
  }

  function replaceDraft(previousDraft, draft, revertEffect) {
    if (draft !== previousDraft) {
      undoStackRef.current = [
        ...undoStackRef.current.slice(-MAX_UNDO_DEPTH),
        {draft: previousDraft, revertEffect},
      ];
      storeDraft(draft);
    }
  }

  /** `revertEffect()` makes Undo also take back what was recorded outside the draft for this scan. */
  function handleResolution({revertEffect, ...resolution}) {
    const context = getContext();
    const {draft, outcome} = applyScanIncrementally(task, context, resolution);
    if (outcome.kind !== 'ignored') {
      replaceDraft(context.draft, draft, revertEffect);
      onScanned?.(draft, outcome);
    } else if (draft !== context.draft) {
      // A skipped tag is stored for the summary, but is not a step to undo.
      storeDraft(draft);
    }
    return outcome;
  }

  const scan = useScanHandler(handleResolution, {receivesRepeatedTags: true});

  function resetLocalState() {
    emptyDraftRef.current = null;
    undoStackRef.current = [];
  }

  function reportConfirmError(error) {
    scan.reportError(error);
    // The screen may have been replaced while the queued entry changed the order's stage.
    if (error.code === 'STORAGE_WRITE_FAILED') {
      showErrorToast(error);
    }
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

    /** Sends all scanned goods, and those that follow, to `bin`. */
    redirectToBin(bin) {
      const {draft} = getContext();
      replaceDraft(draft, redirectDraft(draft, bin.id));
      scan.setOutcome({kind: 'bin', bin});
    },

    /** Stores a confirmation dialog's `values`, so that a refused or reopened draft still has them. */
    extendDraft(values) {
      const draft = readDraft();
      if (draft) {
        storeDraft({...draft, ...values});
      }
    },

    async undoChange() {
      const {draft, revertEffect} = undoStackRef.current.pop();
      storeDraft(draft === emptyDraftRef.current ? null : draft);
      scan.setOutcome({kind: 'undone'});
      await revertEffect?.().catch(scan.reportError);
    },

    clearDraft() {
      resetLocalState();
      scan.setOutcome(null);
      storeDraft(null);
    },

    /** Queues `input` for a part of the draft, with the options of `confirmTransactions`. It cannot be undone. */
    async confirmPart(input, options) {
      undoStackRef.current = [];
      try {
        await store.dispatch(confirmTransaction(input, {draftKey, ...options}));
        store.dispatch(signalFeedback('finished'));
        return true;
      } catch (error) {
        reportConfirmError(error);
        return false;
      }
    },

    /**
     * Queues the draft's transaction with `overrides`. Resolves with true once it is stored. With
     * `keepsOutcome`, the last scan's feedback stays until then.
     */
    async confirmDraft(overrides, successMessage, {keepsOutcome} = {}) {
      if (isConfirmingRef.current) {
        return false;
      }
      isConfirmingRef.current = true;
      try {
        const currentContext = getContext();
        const input = {
          ...task.buildTransaction(currentContext),
          id: currentContext.draft.id,
          ...overrides,
        };
        const answers = await askDraftQuestions(currentContext, input);
        // A scan can change the draft while a lookup is in progress.
        if (!answers || getContext().draft !== currentContext.draft) {
          return false;
        }
        resetLocalState();
        if (!keepsOutcome) {
          scan.setOutcome(null);
        }
        await store.dispatch(
          confirmTransaction(
            {...input, ...answers},
            {
              draftKey,
              route: [route.name, route.params],
            },
          ),
        );
        const isWaiting = findBlockedIds(
          store.getState().queue.entries,
          isFailing,
        ).has(input.id);
        if (keepsOutcome) {
          scan.setOutcome(null);
        }
        store.dispatch(signalFeedback('finished'));
        showSuccessToast(isWaiting ? t('savedButWaiting') : successMessage);
        return true;
      } catch (error) {
        reportConfirmError(error);
        return false;
      } finally {
        isConfirmingRef.current = false;
      }
    },
  };
}
