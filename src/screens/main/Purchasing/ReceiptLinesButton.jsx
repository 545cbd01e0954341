import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';

export default function ReceiptLinesButton({order}) {
  const {t} = useTranslation('receive');
  const navigation = useNavigation();
  return (
    order.status !== 'draft' && (
      <AppButton
        isCompact
        variant="outline"
        icon="truck-check-outline"
        label={t('corrections.title')}
        onPress={() => navigation.navigate('ReceiptLines', {id: order.id})}
      />
    )
  );
}
