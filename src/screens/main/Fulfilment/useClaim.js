import {buildClaimId} from '@aisleworks/domain/features/fulfilment/claims.js';
import {noop} from 'es-toolkit';
import {useEffect, useRef} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import useSession from '../../../hooks/session/useSession.js';
import useStableCallback from '../../../hooks/session/useStableCallback.js';
import {sendWrite} from '../../../redux/api.js';

/** Returns the `deviceId`, and the `claimId` of the user on this device. */
export function useClaimant() {
  const {user} = useSession();
  const deviceId = useSelector(state => state.sync.deviceId);
  return {deviceId, claimId: buildClaimId(user, deviceId)};
}

/**
 * Sends `buildRequest()` when `needsClaim` becomes true or the connection returns. A claim is not queued, so that
 * the server decides it at once. The sync that follows shows who has it. Returns a function that awaits the request.
 */
export default function useClaim(needsClaim, buildRequest) {
  const dispatch = useDispatch();
  const {isOnline} = useSession();
  const getRequest = useStableCallback(buildRequest);
  const requestRef = useRef(null);
  useEffect(() => {
    if (needsClaim && isOnline) {
      requestRef.current = dispatch(sendWrite(getRequest())).catch(noop);
    }
  }, [needsClaim, isOnline, dispatch, getRequest]);
  return () => requestRef.current;
}
