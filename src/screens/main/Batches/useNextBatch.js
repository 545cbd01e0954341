import {listBatchQueue} from '@aisleworks/domain/features/batches/pickBatches.js';
import {useNavigation} from '@react-navigation/native';
import {partition} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getDraftKey} from '../../../hooks/scan/useStoredDraft.js';
import useConfirm from '../../../hooks/session/useConfirm.js';
import useServices from '../../../hooks/session/useServices.js';
import useSession from '../../../hooks/session/useSession.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {sendWrite} from '../../../redux/api.js';
import {saveDraft, selectOpenEntries} from '../../../redux/queue/queueSlice.js';
import {showErrorToast} from '../../../utils/toasts.js';
import {useClaimant} from '../Fulfilment/useClaim.js';

/** The request may wait for a manager's plan of thousands of orders. */
export const PLAN_TIMEOUT_MS = 120_000;

export default function useNextBatch() {
  const {t} = useTranslation('batches', {keyPrefix: 'next'});
  const navigation = useNavigation();
  const {store, syncEngine, getWarehouseState} = useServices();
  const {user, isOnline} = useSession();
  const {today} = useWarehouse();
  const {deviceId, claimId} = useClaimant();
  const requestConfirmation = useConfirm();
  const [isLoading, setIsLoading] = useState(false);
  const readState = () => getWarehouseState(store.getState());

  /** Returns true while the order's pick is in the queue, or reopened for correction. */
  function hasUnpostedPick(orderId) {
    const reduxState = store.getState();
    return (
      selectOpenEntries(reduxState).some(
        entry => entry.transaction.refId === orderId,
      ) ||
      Boolean(
        reduxState.queue.drafts[getDraftKey(user, 'pick', orderId)]?.origin,
      )
    );
  }

  /** Returns the batches that need picking, and those whose remaining orders all have unposted picks. */
  function partitionBatches() {
    return partition(
      listBatchQueue({state: readState(), today, user, claimId}),
      batch => batch.orders.some(order => !hasUnpostedPick(order.id)),
    );
  }

  /** A confirmed order is still in its batch after a discard, or after an empty pick without a claim. */
  function reopenConfirmedOrders(batch) {
    const draftKey = getDraftKey(user, 'batch', batch.id);
    const draft = store.getState().queue.drafts[draftKey];
    if (draft?.confirmedOrderIds) {
      const confirmedOrderIds = draft.confirmedOrderIds.filter(hasUnpostedPick);
      store.dispatch(
        saveDraft({draftKey, draft: {...draft, confirmedOrderIds}}),
      );
    }
  }

  function findStartedBatch() {
    const {drafts} = store.getState().queue;
    return partitionBatches()[0].find(
      batch =>
        batch.status === 'picking' ||
        drafts[getDraftKey(user, 'batch', batch.id)]?.lines.length > 0,
    );
  }

  async function claimBatch() {
    await syncEngine.runSync();
    const {id} = await store.dispatch(
      sendWrite({
        url: '/pick-batches/next',
        data: {
          deviceId,
          excludedIds: partitionBatches()[1].map(batch => batch.id),
        },
        timeout: PLAN_TIMEOUT_MS,
      }),
    );
    await syncEngine.runSync();
    return readState()?.get('pickBatches', id);
  }

  async function chooseOfflineBatch() {
    const [[batch]] = partitionBatches();
    if (!batch) {
      showErrorToast({message: t('needsConnection')});
      return null;
    }
    const isAccepted =
      batch.assigneeId ||
      (await requestConfirmation({
        title: t('offlineTitle', {number: batch.number}),
        message: t('offlineMessage'),
        confirmLabel: t('start'),
      }));
    return isAccepted && batch;
  }

  async function openNextBatch() {
    setIsLoading(true);
    try {
      const batch =
        findStartedBatch() ??
        (await (isOnline ? claimBatch() : chooseOfflineBatch()));
      if (batch && navigation.isFocused()) {
        reopenConfirmedOrders(batch);
        navigation.navigate('PickBatch', {id: batch.id});
      }
    } catch (error) {
      showErrorToast(error, openNextBatch);
    } finally {
      setIsLoading(false);
    }
  }

  return {openNextBatch, isLoading};
}
