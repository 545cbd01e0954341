import {useTranslation} from 'react-i18next';
import FormButton from '../../../components/records/FormButton.jsx';

export default function NewPurchaseOrderButton({isCompact}) {
  const {t} = useTranslation('purchasing');
  return (
    <FormButton
      screen="PurchaseOrderForm"
      isCompact={isCompact}
      variant={isCompact ? 'outline' : 'primary'}
      icon={isCompact ? undefined : 'plus'}
      label={t('new')}
    />
  );
}
