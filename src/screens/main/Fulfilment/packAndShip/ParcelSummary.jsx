import {listUnpickedItems} from '@aisleworks/domain/features/fulfilment/pickDemands.js';
import {useTranslation} from 'react-i18next';
import Card from '../../../../components/base/Card.jsx';
import Notice from '../../../../components/base/Notice.jsx';
import QuantityStrip from '../../../../components/base/QuantityStrip.jsx';
import useWarehouse from '../../../../hooks/session/useWarehouse.js';
import {formatTotalQty} from '../../../../utils/describeStock.js';
import {formatQty} from '../../../../utils/format.js';

/** What scanning the tracking number will record for `order`. */
export default function ParcelSummary({
  order,
  details: {carrier, weightKg},
  actions,
}) {
  const {t} = useTranslation('fulfilment');
  const {state} = useWarehouse();
  const shortCount = listUnpickedItems(order).length;
  return (
    <Card
      isHighlighted
      title={order.number}
      subtitle={order.customerName}
      trailing={order.toteCode}
      actions={actions}>
      <QuantityStrip
        values={[
          [t('picked'), formatTotalQty(order.pickedStock, state)],
          [
            t('packAndShip.weight'),
            weightKg
              ? t('pack.kilograms', {weight: formatQty(weightKg)})
              : t('packAndShip.notSet'),
          ],
          [t('common:fields.carrier'), carrier ?? t('packAndShip.notSet')],
        ]}
      />
      {shortCount > 0 && (
        <Notice
          tone="warning"
          title={t('itemsShort', {count: shortCount})}
          message={t('packAndShip.backorder')}
        />
      )}
    </Card>
  );
}
