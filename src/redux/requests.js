import {isConnectionError} from '../services/http/httpClient.js';
import {removeSession} from './auth/authSlice.js';
import {updateSyncStatus} from './syncSlice.js';

/**
 * Sends the axios request `config`, by default in the current session. Its outcome decides whether
 * the app is online, and a 401 ends the session.
 */
export function sendRequest(config, otherSession) {
  return async (dispatch, getState, {sendHttpRequest}) => {
    const session = otherSession ?? getState().auth;
    function reportConnection(isOnline) {
      if (
        session.serverUrl === getState().auth.serverUrl &&
        isOnline !== getState().sync.isOnline
      ) {
        dispatch(updateSyncStatus({isOnline}));
      }
    }
    try {
      const body = await sendHttpRequest(session, config);
      reportConnection(true);
      return body;
    } catch (error) {
      reportConnection(!isConnectionError(error));
      if (error.status === 401) {
        dispatch(removeSession(session.token));
      }
      throw error;
    }
  };
}
