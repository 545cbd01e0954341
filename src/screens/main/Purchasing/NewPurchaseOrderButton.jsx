import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import useSession from '../../../hooks/session/useSession.js';

export default function NewPurchaseOrderButton({isCompact}) {
  const {t} = useTranslation('purchasing');
  const navigation = useNavigation();
  const {isOnline, isPermitted} = useSession();
  return (
    isPermitted('purchase') && (
      <AppButton
        isCompact={isCompact}
        variant={isCompact ? 'outline' : 'primary'}
        icon={isCompact ? undefined : 'plus'}
        label={t('new')}
        disabled={!isOnline}
        onPress={() => navigation.navigate('PurchaseOrderForm')}
      />
    )
  );
}
