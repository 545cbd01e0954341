import {useTranslation} from 'react-i18next';
import FormButton from './FormButton.jsx';

/** Starts a sales order as a copy of the order `orderId`. */
export default function OrderAgainButton({orderId, ...buttonProps}) {
  const {t} = useTranslation('sales');
  return (
    <FormButton
      screen="SalesOrderForm"
      params={{copyOfId: orderId}}
      icon="repeat"
      label={t('order.again')}
      {...buttonProps}
    />
  );
}
