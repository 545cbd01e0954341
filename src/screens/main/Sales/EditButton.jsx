import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/AppButton.jsx';
import useSession from '../../../hooks/useSession.js';

export default function EditButton({screen, id, variant = 'outline'}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isOnline} = useSession();
  return (
    <AppButton
      variant={variant}
      label={t('edit')}
      disabled={!isOnline}
      onPress={() => navigation.navigate(screen, {id})}
    />
  );
}
