import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/AppButton.jsx';
import useSession from '../../../hooks/useSession.js';

export default function NewPurchaseOrderButton() {
  const {t} = useTranslation('purchasing');
  const navigation = useNavigation();
  const {isOnline} = useSession();
  return (
    <AppButton
      icon="plus"
      label={t('new')}
      disabled={!isOnline}
      onPress={() => navigation.navigate('PurchaseOrderForm')}
    />
  );
}
