import {getLotId} from '@aisleworks/domain/common/codes.js';
import {useTranslation} from 'react-i18next';
import Card from '../../../components/base/Card.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import QuantityStrip from '../../../components/base/QuantityStrip.jsx';
import StatusBadge from '../../../components/base/StatusBadge.jsx';
import ItemThumbnail from '../../../components/images/ItemThumbnail.jsx';
import useResource from '../../../hooks/records/useResource.js';
import {usePriceFormatter} from '../../../hooks/session/useMoneyFormatter.js';
import useSession from '../../../hooks/session/useSession.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {describeLot} from '../../../utils/describeStock.js';
import {formatQty, joinDetails} from '../../../utils/format.js';
import ItemActions from './ItemActions.jsx';
import RevisionRow from './RevisionRow.jsx';
import useItemFigures from './useItemFigures.js';

/** Prices are not in the replica. As a component of its own, their request renders only these rows. */
function PriceRows({itemId}) {
  const {t} = useTranslation('items');
  const formatPrice = usePriceFormatter();
  const {data: details} = useResource(`/items/${itemId}`);
  const formatNonZero = amount => amount > 0 && formatPrice(amount);
  return details ? (
    <>
      <KeyValueRow
        label={t('common:fields.unitPrice')}
        value={formatNonZero(details.unitPrice)}
      />
      <KeyValueRow
        label={t('averageCost')}
        value={formatNonZero(details.averageCost)}
      />
    </>
  ) : null;
}

function ItemFigures(props) {
  return <QuantityStrip values={useItemFigures(props)} />;
}

export default function ItemSummary({item, lotOrSerial, balances}) {
  const {t} = useTranslation('items');
  const {isPermitted} = useSession();
  const {state} = useWarehouse();
  const lotId = getLotId({itemId: item.id, lotOrSerial});
  const status = item.deleted ? 'deleted' : item.tracking;
  return (
    <Card
      title={item.name}
      subtitle={joinDetails(
        item.sku,
        describeLot(item, state.get('lots', lotId) ?? {lotOrSerial}),
      )}
      trailing={
        <>
          {status !== 'none' && <StatusBadge status={status} />}
          <ItemThumbnail item={item} side={56} />
        </>
      }
      actions={<ItemActions item={item} lotOrSerial={lotOrSerial} />}>
      <ItemFigures item={item} lotOrSerial={lotOrSerial} balances={balances} />
      <KeyValueRow
        label={t('common:fields.reorderPoint')}
        value={formatQty(item.reorderPoint)}
      />
      <KeyValueRow label={t('common:fields.barcode')} value={item.barcode} />
      <RevisionRow item={item} />
      {isPermitted('viewPrices') && <PriceRows itemId={item.id} />}
    </Card>
  );
}
