import {useNavigation} from '@react-navigation/native';
import useRouteBuilder from '../../hooks/session/useRouteBuilder.js';
import useSession from '../../hooks/session/useSession.js';
import AppButton from '../base/AppButton.jsx';

/** An AppButton that opens the form `screen` with `params`, for users who may open it. Forms need a connection. */
export default function FormButton({screen, params, ...buttonProps}) {
  const navigation = useNavigation();
  const {isOnline} = useSession();
  const route = useRouteBuilder()(screen, params);
  return (
    route && (
      <AppButton
        disabled={!isOnline}
        onPress={() => navigation.navigate(...route)}
        {...buttonProps}
      />
    )
  );
}
