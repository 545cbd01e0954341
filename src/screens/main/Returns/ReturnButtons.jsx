import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';

export function ReturnsButton() {
  const {t} = useTranslation('returns');
  const navigation = useNavigation();
  return (
    <AppButton
      isCompact
      variant="outline"
      icon="keyboard-return"
      label={t('title')}
      onPress={() => navigation.navigate('Returns')}
    />
  );
}

export function OrderReturnButton({kind, order}) {
  const {t} = useTranslation('returns');
  const navigation = useNavigation();
  return kind.allowsReturn(order) ? (
    <AppButton
      isCompact
      variant="outline"
      icon={kind.icon}
      label={t(`${kind.name}.title`)}
      onPress={() => navigation.navigate(kind.name, {id: order.id})}
    />
  ) : null;
}
