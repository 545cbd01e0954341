import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';

/** Leads from a service to its subscriptions, also for a company that has no menu row for them yet. */
export default function SubscriptionsButton({item}) {
  const {t} = useTranslation('billing');
  const navigation = useNavigation();
  return item.kind === 'service' ? (
    <AppButton
      isCompact
      variant="outline"
      icon="autorenew"
      label={t('subscriptions.title')}
      onPress={() => navigation.navigate('Subscriptions', {itemId: item.id})}
    />
  ) : null;
}
