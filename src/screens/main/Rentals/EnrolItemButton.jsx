import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';

export default function EnrolItemButton({item}) {
  const {t} = useTranslation('rentals');
  const navigation = useNavigation();
  return item.tracking === 'serial' ? (
    <AppButton
      isCompact
      variant="outline"
      icon="calendar-plus-outline"
      label={t('enrol.title')}
      onPress={() => navigation.navigate('EnrolUnits', {itemId: item.id})}
    />
  ) : null;
}
