import {sortBy} from 'es-toolkit';

/** The office tries to post a discard this many times, because it may need work that is still on a device. */
const MAX_ATTEMPT_COUNT = 6;
const MAX_PAGE_SIZE = 1000;

async function resolveException(office, {id}, action) {
  const exception = await office.sendRequest(
    'POST',
    `/stock-exceptions/${id}/resolve`,
    {action},
  );
  if (exception) {
    office.simulation.countEvent(`${exception.kind}:${action}`);
  }
  return exception;
}

async function decideApproval(office, exception) {
  const {simulation, random} = office;
  const {type} = simulation.actions.get(exception.txnId) ?? {};
  if (random.drawBoolean(type === 'receipt' ? 0.07 : 0.02)) {
    await resolveException(office, exception, 'decline');
  } else if (await resolveException(office, exception, 'approve')) {
    simulation.countEvent(`approval:${type}`);
  }
}

/** Posts a discarded action whose goods did move. Any other discard stays open. */
async function postDiscard(office, exception, maxAttemptCount) {
  const action = office.simulation.actions.get(exception.txnId);
  action.attemptCount = (action.attemptCount ?? 0) + 1;
  if (
    exception.actions.includes('post') &&
    !action.isUndone &&
    action.attemptCount <= maxAttemptCount
  ) {
    const {postedTxnId} =
      (await resolveException(office, exception, 'post')) ?? {};
    if (postedTxnId) {
      action.repostId = postedTxnId;
      action.movements.forEach(movement => movement.txnIds.push(postedTxnId));
    }
  }
}

/** Works through Needs a manager in the order of the work. Some discards stay open, so only the newest `discardLimit` are read. */
async function decideExceptions(office, discardLimit, maxAttemptCount) {
  const {simulation} = office;
  const exceptions = [];
  for (const kind of ['approval', 'discard', 'lateWork', 'shortPick']) {
    const limit = kind === 'discard' ? discardLimit : MAX_PAGE_SIZE;
    const {data} = await office.sendRequest(
      'GET',
      `/stock-exceptions?kind=${kind}&limit=${limit}`,
    );
    exceptions.push(...data);
  }
  for (const exception of sortBy(exceptions, [
    ({txnId}) => simulation.actions.get(txnId)?.time,
  ])) {
    if (exception.kind === 'approval') {
      await decideApproval(office, exception);
    } else if (exception.kind === 'discard') {
      await postDiscard(office, exception, maxAttemptCount);
    } else {
      await resolveException(office, exception, 'review');
    }
  }
}

export default {
  runOfficeWork: office => decideExceptions(office, 20, MAX_ATTEMPT_COUNT),
  finishOfficeWork: office => decideExceptions(office, MAX_PAGE_SIZE, Infinity),
  expectedEvents: ['approval:approve', 'lateWork:review'],
};
