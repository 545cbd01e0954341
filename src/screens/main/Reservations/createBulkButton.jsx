import {useTranslation} from 'react-i18next';
import BulkButton from '../../../components/lists/BulkButton.jsx';

/** Returns the slot component that posts `action` for each selected sales order. */
export default function createBulkButton(action, icon) {
  return function QueueBulkButton({selection}) {
    const {t} = useTranslation('reservations');
    return (
      <BulkButton
        selection={selection}
        icon={icon}
        label={t(action)}
        message={t(`bulk.${action}`)}
        buildRequest={({id}) => ({url: `/sales-orders/${id}/${action}`})}
      />
    );
  };
}
