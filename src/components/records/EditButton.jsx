import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import useRouteBuilder from '../../hooks/session/useRouteBuilder.js';
import useSession from '../../hooks/session/useSession.js';
import AppButton from '../base/AppButton.jsx';

/** Opens the form `screen` for the record `id`, for users who may open it. */
export default function EditButton({screen, id, ...buttonProps}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isOnline} = useSession();
  const route = useRouteBuilder()(screen, {id});
  return (
    route && (
      <AppButton
        variant="outline"
        icon={buttonProps.isCompact ? 'pencil-outline' : undefined}
        label={t('edit')}
        disabled={!isOnline}
        onPress={() => navigation.navigate(...route)}
        {...buttonProps}
      />
    )
  );
}
