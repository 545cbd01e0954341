import {attemptAsync} from 'es-toolkit';
import {v7 as createUuid} from 'uuid';
import {confirmTransaction} from '../../../src/redux/queue/queueActions.js';
import {saveDraft} from '../../../src/redux/queue/queueSlice.js';

/** Confirms until the write succeeds. Resolves with whether the action is queued, which a worker looks up after a crash. */
async function storeTransaction(device, input, draft, draftKey) {
  for (;;) {
    if (draft) {
      device.dispatch(saveDraft({draftKey, draft}));
    }
    const [error, entry] = await attemptAsync(() =>
      device.waitUnlessCrashed(
        device.dispatch(
          confirmTransaction(input, {
            draftKey,
            route: ['Task', {actionId: input.id}],
          }),
        ),
      ),
    );
    if (!device.currentRun) {
      await device.restartIfCrashed();
      return device.entries.some(
        ({transaction}) => transaction.id === input.id,
      );
    }
    if (entry) {
      return true;
    }
    if (error.code !== 'STORAGE_WRITE_FAILED') {
      device.dispatch(saveDraft({draftKey, draft: draft?.origin && draft}));
      throw error;
    }
  }
}

/**
 * Queues the transaction `input` and applies `movements`, what the worker did with the goods, to the
 * model. Resolves with the action, which also has `details`, or with null when a crash prevented both.
 */
export async function confirmAction(
  device,
  input,
  {movements = [], draft, draftKey, ...details} = {},
) {
  const id = draft?.id ?? createUuid();
  const action = {
    id,
    type: input.type,
    refId: input.refId,
    user: device.user,
    time: Date.now(),
    ...details,
    movements: movements.map(movement => ({...movement, txnIds: [id]})),
  };
  if (
    !(await storeTransaction(device, {...input, id}, draft, draftKey ?? id))
  ) {
    return null;
  }
  action.movements.forEach(movement =>
    device.model.moveStock(movement, action.time),
  );
  device.simulation.actions.set(id, action);
  return action;
}
