import {findTakeoverError} from '@aisleworks/domain/features/batches/pickBatches.js';
import {listBatchOrders} from '@aisleworks/domain/features/batches/picking/batchProblems.js';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import WriteButton from '../../../components/records/WriteButton.jsx';
import {getDraftKey} from '../../../hooks/scan/useStoredDraft.js';
import useSession from '../../../hooks/session/useSession.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {getErrorMessage} from '../../../utils/errorMessages.js';
import ClaimedScreen from '../Fulfilment/ClaimedScreen.jsx';
import {useClaimant} from '../Fulfilment/useClaim.js';
import FinishedBatchScreen from './FinishedBatchScreen.jsx';
import PickBatch from './PickBatch.jsx';

export default function PickBatchScreen({
  route: {
    params: {id},
  },
}) {
  const {t} = useTranslation('fulfilment');
  const {state} = useWarehouse();
  const {user} = useSession();
  const {deviceId, claimId} = useClaimant();
  const batch = state.get('pickBatches', id);
  const hasWork = useSelector(({queue}) => {
    const draft = queue.drafts[getDraftKey(user, 'batch', id)];
    return (
      draft?.lines.length > 0 ||
      listBatchOrders(state, id).some(
        order => !draft?.confirmedOrderIds?.includes(order.id),
      )
    );
  });
  if (!batch || !hasWork) {
    return <FinishedBatchScreen id={id} />;
  }
  const takeoverError = findTakeoverError(batch, user, claimId);
  return takeoverError ? (
    <ClaimedScreen
      record={batch}
      taskName="batch"
      title={getErrorMessage(takeoverError)}
      takeOverButton={
        <WriteButton
          variant="outline"
          label={t('claim.takeOver')}
          request={{
            url: `/pick-batches/${id}/claim`,
            data: {deviceId, takesOver: true},
          }}
        />
      }
    />
  ) : (
    <PickBatch key={id} batch={batch} />
  );
}
