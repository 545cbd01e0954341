import {recordActivity} from '../auth/authSlice.js';
import {isSessionIdle} from '../auth/sharedDeviceReducers.js';

/** Activity is stored at most this often, so that a scan rarely causes a second write. */
const ACTIVITY_RESOLUTION_MS = 10_000;

/** Locks an enrolled device whose idle timeout has passed. Otherwise, `hasInput` restarts the timeout. */
export function updateIdleLock({hasInput}) {
  return (dispatch, getState, {readClock}) => {
    const {auth} = getState();
    const time = readClock();
    const isDue =
      auth.lastActivityTime === null ||
      isSessionIdle(auth, time) ||
      (hasInput &&
        Math.abs(time - auth.lastActivityTime) >= ACTIVITY_RESOLUTION_MS);
    if (auth.enrolment && auth.token && isDue) {
      dispatch(recordActivity(time));
    }
  };
}
