import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {getStageRoutes, LIST_ICONS} from './stages.js';

/** Opens the floor task that continues a sales order, once the device holds the order. */
export default function NextStageButton({order: {id}}) {
  const {t} = useTranslation('fulfilment');
  const navigation = useNavigation();
  const order = useWarehouse().state.get('salesOrders', id);
  const routes = order && !order.isHeld && getStageRoutes(order);
  return routes ? (
    <AppButton
      isCompact
      variant="outline"
      icon={LIST_ICONS[routes.list]}
      label={t(`continueTo.${routes.screen}`)}
      onPress={() => navigation.navigate(routes.screen, {id})}
    />
  ) : null;
}
