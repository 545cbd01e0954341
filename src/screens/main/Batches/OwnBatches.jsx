import {listPendingOrders} from '@aisleworks/domain/features/batches/pickBatches.js';
import {getClaimId} from '@aisleworks/domain/features/fulfilment/claims.js';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {shallowEqual, useSelector} from 'react-redux';
import Card from '../../../components/base/Card.jsx';
import OrderStatusBadge from '../../../components/scan/OrderStatusBadge.jsx';
import OrphanedDraftCard from '../../../components/scan/OrphanedDraftCard.jsx';
import useOrphanedDrafts from '../../../components/scan/useOrphanedDrafts.js';
import {getDraftKey} from '../../../hooks/scan/useStoredDraft.js';
import useSession from '../../../hooks/session/useSession.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {joinDetails} from '../../../utils/format.js';
import {useClaimant} from '../Fulfilment/useClaim.js';

/** The batches that the user has claimed, is assigned or has scans for. */
export default function OwnBatches() {
  const {t} = useTranslation('batches');
  const navigation = useNavigation();
  const {state} = useWarehouse();
  const {user} = useSession();
  const {claimId} = useClaimant();
  const [orphanedDraft] = useOrphanedDrafts('pickBatches');
  const batches = useSelector(
    ({queue}) =>
      state
        .list('pickBatches')
        .filter(
          batch =>
            queue.drafts[getDraftKey(user, 'batch', batch.id)]?.lines.length >
              0 ||
            ((getClaimId(batch) === claimId || batch.assigneeId === user.id) &&
              listPendingOrders(state, batch).length > 0),
        ),
    shallowEqual,
  );
  return (
    <>
      {orphanedDraft && <OrphanedDraftCard draft={orphanedDraft} />}
      {batches.map(batch => (
        <Card
          key={batch.id}
          isHighlighted
          title={batch.number}
          subtitle={joinDetails(
            t('task.ordersLeft', {
              count: listPendingOrders(state, batch).length,
            }),
            batch.assigneeId === user.id && t('assignedToYou'),
          )}
          trailing={<OrderStatusBadge order={batch} taskName="batch" />}
          onPress={() => navigation.navigate('PickBatch', {id: batch.id})}
        />
      ))}
    </>
  );
}
