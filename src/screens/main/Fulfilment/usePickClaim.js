import {useEffect, useRef} from 'react';
import {useDispatch} from 'react-redux';
import useSession from '../../../hooks/session/useSession.js';
import {confirmTransaction} from '../../../redux/queue/queueActions.js';
import {showErrorToast} from '../../../utils/toasts.js';

/**
 * Marks an open order as being picked once `hasScans`, so that other devices see who has it.
 * Returns a function that reopens an order on which nothing was picked.
 */
export default function usePickClaim({id, status, pickedStock}, hasScans) {
  const dispatch = useDispatch();
  const {isOnline} = useSession();
  const hasClaimedRef = useRef(false);
  const needsClaim = hasScans && isOnline && status === 'open';

  useEffect(() => {
    if (needsClaim && !hasClaimedRef.current) {
      hasClaimedRef.current = true;
      dispatch(confirmTransaction({type: 'pick', refId: id})).catch(
        showErrorToast,
      );
    }
  }, [needsClaim, dispatch, id]);

  return () => {
    hasClaimedRef.current = false;
    if (status === 'picking' && pickedStock.length === 0) {
      dispatch(
        confirmTransaction({type: 'pick', refId: id, completesStage: true}),
      ).catch(showErrorToast);
    }
  };
}
