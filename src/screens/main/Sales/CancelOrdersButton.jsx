import {useTranslation} from 'react-i18next';
import BulkButton from '../../../components/lists/BulkButton.jsx';

export default function CancelOrdersButton({selection}) {
  const {t} = useTranslation('sales');
  return (
    <BulkButton
      selection={selection}
      icon="cancel"
      label={t('order.cancelSelected')}
      message={t('order.cancelSelectedMessage')}
      buildRequest={({id}) => ({url: `/sales-orders/${id}/cancel`})}
    />
  );
}
