import {orderBy} from 'es-toolkit';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import OrderListScreen from '../../../components/scan/OrderListScreen.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import ReturnOrderCard from './ReturnOrderCard.jsx';

/** The replicated orders that a return of `kind` can be made on, newest first. */
export default function ReturnListScreen({kind, navigation}) {
  const {t} = useTranslation('returns');
  const {state} = useWarehouse();
  const orders = useMemo(
    () =>
      orderBy(
        state.list(kind.collection).filter(kind.allowsReturn),
        [kind.getTimestamp],
        ['desc'],
      ),
    [state, kind],
  );
  return (
    <OrderListScreen
      title={t(`${kind.name}.title`)}
      prompt={t(`${kind.name}.scanOrder`)}
      collection={kind.collection}
      orders={orders}
      renderOrder={order => <ReturnOrderCard kind={kind} order={order} />}
      onOpen={order => navigation.navigate(kind.name, {id: order.id})}
      empty={{icon: kind.icon, title: t(`${kind.name}.noRecentOrders`)}}
      footer={
        <AppButton
          variant="outline"
          icon="history"
          label={t('olderOrders')}
          onPress={() => navigation.navigate(kind.searchScreen)}
        />
      }
    />
  );
}
