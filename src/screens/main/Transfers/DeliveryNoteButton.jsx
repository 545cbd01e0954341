import {useTranslation} from 'react-i18next';
import PdfButton from '../../../components/records/PdfButton.jsx';

export default function DeliveryNoteButton({order: {id, number, sentStock}}) {
  const {t} = useTranslation('transfers');
  return (
    sentStock.length > 0 && (
      <PdfButton
        url={`/transfer-orders/${id}/pdf`}
        name={`${t('deliveryNote')} ${number}`}
        label={t('deliveryNote')}
      />
    )
  );
}
