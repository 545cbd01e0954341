import {hasOtherClaim} from '@aisleworks/domain/features/fulfilment/claims.js';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import AppButton from '../../../components/base/AppButton.jsx';
import {confirmTransaction} from '../../../redux/queue/queueActions.js';
import {blockTaps} from '../../../utils/tapBlocking.js';
import {showErrorToast} from '../../../utils/toasts.js';
import ClaimedScreen from './ClaimedScreen.jsx';
import PickOrder from './PickOrder.jsx';
import {useClaimant} from './useClaim.js';

export default function ClaimablePickOrder({order}) {
  const {t} = useTranslation('fulfilment');
  const dispatch = useDispatch();
  const {claimId} = useClaimant();

  function takeOverOrder() {
    blockTaps();
    dispatch(
      confirmTransaction({type: 'pick', refId: order.id, claim: 'takeOver'}),
    ).catch(showErrorToast);
  }

  return hasOtherClaim(order, claimId) ? (
    <ClaimedScreen
      record={order}
      taskName="pick"
      title={t('claim.title', {name: order.pickerName, number: order.number})}
      takeOverButton={
        <AppButton
          variant="outline"
          label={t('claim.takeOver')}
          onPress={takeOverOrder}
        />
      }
    />
  ) : (
    <PickOrder order={order} />
  );
}
