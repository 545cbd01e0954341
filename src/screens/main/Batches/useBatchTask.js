import {
  findFinishedOrder,
  findStartedOrder,
  splitBatchDraft,
} from '@aisleworks/domain/features/batches/picking/batchDraft.js';
import {batchTask} from '@aisleworks/domain/features/batches/picking/batchTask.js';
import {pickTask} from '@aisleworks/domain/features/fulfilment/pickTask.js';
import {useNavigation} from '@react-navigation/native';
import {noop} from 'es-toolkit';
import {useRef, useState} from 'react';
import useScanTask from '../../../hooks/scan/useScanTask.js';
import {getDraftKey} from '../../../hooks/scan/useStoredDraft.js';
import useServices from '../../../hooks/session/useServices.js';
import {sendWrite} from '../../../redux/api.js';
import {closeScreen} from '../../../utils/closeScreen.js';
import useClaim, {useClaimant} from '../Fulfilment/useClaim.js';

/** Runs the batch's scan task. Each order is confirmed as its own pick as soon as it has no step left. */
export default function useBatchTask(batch) {
  const navigation = useNavigation();
  const {store, syncEngine} = useServices();
  const {deviceId} = useClaimant();
  const isConfirmingRef = useRef(false);
  const [isLeaving, setIsLeaving] = useState(false);
  const scan = useScanTask(batchTask, {
    name: 'batch',
    refId: batch.id,
    onScanned: (draft, {kind}) => kind === 'tote' && confirmFinishedOrders(),
  });
  const buildRequest = action => ({
    url: `/pick-batches/${batch.id}/${action}`,
    data: {deviceId},
  });
  const waitForClaim = useClaim(
    batch.status === 'ready' && scan.hasDraft && !isLeaving,
    () => buildRequest('claim'),
  );

  /** A rejected pick is corrected as a single order, so that is the draft and route that its entry keeps. */
  function confirmOrder(order, completesStage) {
    const context = scan.getContext();
    const {orderDraft, remainingDraft} = splitBatchDraft(context, order);
    return scan.confirmPart(
      {
        ...pickTask.buildTransaction({draft: orderDraft, refId: order.id}),
        completesStage,
      },
      {
        remainingDraft,
        source: {
          draftKey: getDraftKey(context.user, 'pick', order.id),
          draft: orderDraft,
          route: ['PickOrder', {id: order.id}],
        },
      },
    );
  }

  /** Confirms orders one at a time while `findOrder(context)` returns one. Resolves with true once none is left. */
  async function confirmOrders(findOrder, completesStage) {
    if (isConfirmingRef.current) {
      return false;
    }
    isConfirmingRef.current = true;
    try {
      let order = findOrder(scan.getContext());
      while (order && (await confirmOrder(order, completesStage))) {
        order = findOrder(scan.getContext());
      }
      return !order;
    } finally {
      isConfirmingRef.current = false;
    }
  }

  function confirmFinishedOrders() {
    return confirmOrders(findFinishedOrder, true);
  }

  /** Without a connection, the batch stays with this picker. */
  async function leaveBatch() {
    setIsLeaving(true);
    closeScreen(navigation);
    await Promise.all([waitForClaim(), syncEngine.runSync()]);
    await store.dispatch(sendWrite(buildRequest('release'))).catch(noop);
  }

  return {
    scan,
    confirmFinishedOrders,
    leaveBatch,

    changeDraft(change, outcome) {
      scan.changeDraft(change, outcome);
      confirmFinishedOrders();
    },

    async finishLater() {
      if (
        (await confirmFinishedOrders()) &&
        (await confirmOrders(findStartedOrder, false))
      ) {
        if (scan.getContext().draft.lines.length === 0) {
          scan.clearDraft();
        }
        await leaveBatch();
      }
    },
  };
}
