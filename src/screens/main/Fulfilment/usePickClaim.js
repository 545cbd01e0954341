import {getClaimId} from '@aisleworks/domain/features/fulfilment/claims.js';
import {v7 as createUuid} from 'uuid';
import useServices from '../../../hooks/session/useServices.js';
import {confirmTransaction} from '../../../redux/queue/queueActions.js';
import {showErrorToast} from '../../../utils/toasts.js';
import useClaim from './useClaim.js';

/** Claims `order` once it `hasScans`. Returns a function that ends this device's claim. */
export default function usePickClaim(order, hasScans) {
  const {store} = useServices();
  const claim = {type: 'pick', refId: order.id};
  const waitForClaim = useClaim(
    hasScans && !order.isHeld && !getClaimId(order),
    () => {
      const {deviceId, position} = store.getState().sync;
      return {
        url: '/stock-txns',
        data: {
          ...claim,
          id: createUuid(),
          replicaPosition: {deviceId, ...position},
        },
      };
    },
  );

  return async () => {
    if ((await waitForClaim()) || getClaimId(order)) {
      store
        .dispatch(confirmTransaction({...claim, claim: 'release'}))
        .catch(showErrorToast);
    }
  };
}
