import {getLotId} from '@aisleworks/domain/common/codes.js';
import {sumDecimals} from '@aisleworks/domain/common/decimal.js';
import {listUsableStock} from '@aisleworks/domain/ledger/availability.js';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import Card from '../../../components/base/Card.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import QuantityStrip from '../../../components/base/QuantityStrip.jsx';
import StatusBadge from '../../../components/base/StatusBadge.jsx';
import ModuleSlot from '../../../components/layout/ModuleSlot.jsx';
import useResource from '../../../hooks/records/useResource.js';
import useMoneyFormatter from '../../../hooks/session/useMoneyFormatter.js';
import useSession from '../../../hooks/session/useSession.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {describeLot} from '../../../utils/describeStock.js';
import {joinDetails} from '../../../utils/format.js';

/** Prices are not in the replica. As a component of its own, their request renders only these rows. */
function PriceRows({itemId}) {
  const {t} = useTranslation('items');
  const formatAmount = useMoneyFormatter();
  const {data: details} = useResource(`/items/${itemId}`);
  const formatNonZero = amount => amount > 0 && formatAmount(amount);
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

export default function ItemSummary({item, lotOrSerial, balances}) {
  const {t} = useTranslation('items');
  const navigation = useNavigation();
  const {isPermitted} = useSession();
  const {state, today} = useWarehouse();
  const availableStock = listUsableStock(state, item.id, today).filter(
    stock => !lotOrSerial || stock.lotOrSerial === lotOrSerial,
  );
  const lotId = getLotId({itemId: item.id, lotOrSerial});
  const status = item.deleted ? 'deleted' : item.tracking;
  return (
    <Card
      title={item.name}
      subtitle={joinDetails(
        item.sku,
        describeLot(item, state.get('lots', lotId) ?? {lotOrSerial}),
      )}
      trailing={status !== 'none' && <StatusBadge status={status} />}
      actions={
        lotOrSerial ? (
          <>
            <AppButton
              isCompact
              variant="outline"
              icon="cube-outline"
              label={t('allStock')}
              onPress={() => navigation.push('Item', {id: item.id})}
            />
            <ModuleSlot
              key={lotId}
              name="lotActions"
              item={item}
              lotOrSerial={lotOrSerial}
            />
          </>
        ) : (
          <>
            {isPermitted('manage') && (
              <AppButton
                isCompact
                variant="outline"
                icon="pencil-outline"
                label={t('common:edit')}
                onPress={() => navigation.navigate('ItemForm', {id: item.id})}
              />
            )}
            <ModuleSlot key={lotId} name="itemActions" item={item} />
          </>
        )
      }>
      <QuantityStrip
        values={[
          [t('onHand'), sumDecimals(balances)],
          [t('available'), sumDecimals(availableStock)],
          [t('common:fields.reorderPoint'), item.reorderPoint],
        ]}
      />
      <KeyValueRow label={t('common:fields.barcode')} value={item.barcode} />
      <KeyValueRow
        label={t('common:fields.currentRevision')}
        value={item.currentRevision || t('noRevision')}
      />
      {isPermitted('viewPrices') && <PriceRows itemId={item.id} />}
    </Card>
  );
}
