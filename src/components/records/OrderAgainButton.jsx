import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import useSession from '../../hooks/session/useSession.js';
import AppButton from '../base/AppButton.jsx';

/** Starts a sales order as a copy of the order `orderId`. */
export default function OrderAgainButton({orderId, ...buttonProps}) {
  const {t} = useTranslation('sales');
  const navigation = useNavigation();
  const {isOnline} = useSession();
  return (
    <AppButton
      icon="repeat"
      label={t('order.again')}
      disabled={!isOnline}
      onPress={() => navigation.navigate('SalesOrderForm', {copyOfId: orderId})}
      {...buttonProps}
    />
  );
}
