import {MAX_RESEND_SIZE} from '@aisleworks/domain/features/recovery/recovery.js';
import {chunk, partition, uniqBy} from 'es-toolkit';
import {sendRequest} from '../requests.js';
import {getCorrectedTime} from '../syncSlice.js';

const IDS_PER_REQUEST = 1000;

/** Resolves with `{presentIds, lostActions}`: the log's actions that the server has and lacks, in order. */
async function compareLog(postedLog, postJson) {
  const presentIds = [];
  const lostActions = [];
  const pageReaders = await postedLog.listPageReaders();
  let actions = [];
  for (const readPage of pageReaders) {
    actions = actions.concat(await readPage());
    if (actions.length >= IDS_PER_REQUEST || readPage === pageReaders.at(-1)) {
      for (const part of chunk(actions, IDS_PER_REQUEST)) {
        const transactionIds = part.map(({id}) => id);
        const response = await postJson('/recovery/missing', {transactionIds});
        const missingIds = new Set(response.missingIds);
        presentIds.push(...transactionIds.filter(id => !missingIds.has(id)));
        lostActions.push(...part.filter(({id}) => missingIds.has(id)));
      }
      actions = [];
    }
  }
  return {presentIds, lostActions};
}

/** Resolves with the ids that the server accepted. A request above a proxy's body limit is halved. */
async function sendActions(postJson, actions, hasMore) {
  try {
    const acknowledgements = actions.map(action => action.acknowledgement);
    return (await postJson('/recovery/resend', {acknowledgements, hasMore}))
      .acceptedIds;
  } catch (error) {
    if (error.status !== 413 || actions.length === 1) {
      throw error;
    }
    const [firstHalf, secondHalf] = chunk(
      actions,
      Math.ceil(actions.length / 2),
    );
    return [
      ...(await sendActions(postJson, firstHalf, true)),
      ...(await sendActions(postJson, secondHalf, hasMore)),
    ];
  }
}

async function resendLostWork(postedLog, postJson) {
  const {presentIds, lostActions} = await compareLog(postedLog, postJson);
  // The checkpoint's actions go last, so that the server reports the restore again after an interruption.
  const checkpointIds = await postedLog.readCheckpointIds();
  const batches = chunk(
    partition(
      uniqBy(lostActions, ({id}) => id),
      ({id}) => !checkpointIds.includes(id),
    ).flat(),
    MAX_RESEND_SIZE,
  );
  for (const batch of batches) {
    presentIds.push(
      ...(await sendActions(postJson, batch, batch !== batches.at(-1))),
    );
  }
  await postedLog.writeCheckpointIds(presentIds);
}

/**
 * Posts `data` with the device's checkpoint, and keeps the acknowledgements among the response's `results`.
 * A server that was restored from a backup refuses the request, and gets the work that it lost first.
 */
export function sendSyncRequest(url, data, session) {
  return async (dispatch, getState, {getPostedLog, readClock}) => {
    const postedLog = getPostedLog(session.serverUrl);
    const postJson = (path, body) =>
      dispatch(sendRequest({method: 'POST', url: path, data: body}, session));
    const sendWithCheckpoint = async () =>
      postJson(url, {
        ...data,
        checkpointIds: await postedLog.readCheckpointIds(),
      });
    const response = await sendWithCheckpoint().catch(async error => {
      if (error.code !== 'DATABASE_RESTORED') {
        throw error;
      }
      // The caller would attribute a 413 or 500 to its own request.
      await resendLostWork(postedLog, postJson).catch(resendError => {
        throw [413, 500].includes(resendError.status) ? error : resendError;
      });
      return sendWithCheckpoint();
    });
    await postedLog.appendResults(
      response.results ?? [],
      getCorrectedTime(getState(), readClock()),
    );
    return response;
  };
}
