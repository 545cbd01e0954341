import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import useRouteBuilder from '../../hooks/session/useRouteBuilder.js';
import useSession from '../../hooks/session/useSession.js';
import AppButton from '../base/AppButton.jsx';

/** Starts a sales order as a copy of the order `orderId`. */
export default function OrderAgainButton({orderId, ...buttonProps}) {
  const {t} = useTranslation('sales');
  const navigation = useNavigation();
  const {isOnline} = useSession();
  const route = useRouteBuilder()('SalesOrderForm', {copyOfId: orderId});
  return (
    route && (
      <AppButton
        icon="repeat"
        label={t('order.again')}
        disabled={!isOnline}
        onPress={() => navigation.navigate(...route)}
        {...buttonProps}
      />
    )
  );
}
