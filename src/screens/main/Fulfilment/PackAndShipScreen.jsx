import {getLotId} from '@aisleworks/domain/common/codes.js';
import {canPackAndShip} from '@aisleworks/domain/features/fulfilment/packAndShip.js';
import {listUnpackedStock} from '@aisleworks/domain/features/fulfilment/staging.js';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import Card from '../../../components/base/Card.jsx';
import SectionTitle from '../../../components/base/SectionTitle.jsx';
import StatusBadge from '../../../components/base/StatusBadge.jsx';
import CardList from '../../../components/layout/CardList.jsx';
import ModuleSlot from '../../../components/layout/ModuleSlot.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import ScanPanel from '../../../components/scan/ScanPanel.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {describeLot} from '../../../utils/describeStock.js';
import {formatQty, joinDetails} from '../../../utils/format.js';
import ParcelDialog from './packAndShip/ParcelDialog.jsx';
import ParcelSummary from './packAndShip/ParcelSummary.jsx';
import usePackAndShip from './packAndShip/usePackAndShip.js';
import PickRestrictionNotice from './PickRestrictionNotice.jsx';
import RestrictedStockNotice from './RestrictedStockNotice.jsx';
import ShipToCard from './ShipToCard.jsx';
import {sortStageOrders} from './stages.js';

function ShippedOrderCard({order}) {
  return (
    <Card
      title={order.number}
      subtitle={order.customerName}
      trailing={<StatusBadge status={order.status} />}
      actions={
        <>
          <ModuleSlot name="shipActions" order={order} />
          <ModuleSlot
            name="cartonActions"
            order={order}
            carton={order.cartons[0]}
          />
        </>
      }
    />
  );
}

export default function PackAndShipScreen({navigation, route}) {
  const {t} = useTranslation('fulfilment');
  const {state} = useWarehouse();
  const station = usePackAndShip(route.params?.id);
  const {detailsRequest, setDetailsRequest} = station;
  const lastOrder = state.get('salesOrders', route.params?.id);
  const order = lastOrder && canPackAndShip(lastOrder) ? lastOrder : null;
  const waitingOrders = useMemo(
    () => sortStageOrders(state.list('salesOrders').filter(canPackAndShip)),
    [state],
  );

  function renderStock(stock) {
    const item = state.get('items', stock.itemId);
    return (
      <Card
        title={item.name}
        subtitle={joinDetails(item.sku, describeLot(item, stock))}
        trailing={formatQty(stock.qty)}
      />
    );
  }

  return (
    <Screen
      hasList
      worksOffline
      title={t('packAndShip.title')}
      toolbar={
        <ScanPanel
          scan={station.scan}
          prompt={t(order ? 'ship.prompt' : 'packAndShip.prompt')}
        />
      }
      footer={
        order && (
          <>
            <AppButton
              variant="outline"
              label={t('packAndShip.severalCartons')}
              onPress={() => navigation.navigate('PackOrder', {id: order.id})}
            />
            <AppButton
              variant="outline"
              label={t('packAndShip.change')}
              onPress={() => setDetailsRequest({order})}
            />
          </>
        )
      }>
      {order ? (
        <CardList
          key={order.id}
          records={listUnpackedStock(order)}
          getKey={getLotId}
          renderRecord={renderStock}
          header={
            <>
              <PickRestrictionNotice order={order} />
              <RestrictedStockNotice order={order} />
              <ParcelSummary
                order={order}
                details={station.getDetails(order)}
                actions={
                  <AppButton
                    isCompact
                    variant="outline"
                    label={t('packAndShip.untracked')}
                    onPress={() => setDetailsRequest({order, isShipping: true})}
                  />
                }
              />
              <ShipToCard order={order} />
              <SectionTitle>{t('pack.list.scanned')}</SectionTitle>
            </>
          }
        />
      ) : (
        <CardList
          records={waitingOrders}
          renderRecord={({id, number, customerName, toteCode}) => (
            <Card
              title={number}
              subtitle={customerName}
              trailing={toteCode}
              onPress={() => station.selectOrder(id)}
            />
          )}
          header={
            <>
              {lastOrder?.status === 'shipped' && (
                <ShippedOrderCard order={lastOrder} />
              )}
              {waitingOrders.length > 0 && (
                <SectionTitle>{t('pack.list.remaining')}</SectionTitle>
              )}
            </>
          }
          empty={{icon: 'package-variant', title: t('lists.Pack.empty')}}
        />
      )}
      {detailsRequest && (
        <ParcelDialog
          {...detailsRequest}
          details={station.getDetails(detailsRequest.order)}
          onSubmit={station.saveDetails}
          onClose={() => setDetailsRequest(null)}
        />
      )}
    </Screen>
  );
}
