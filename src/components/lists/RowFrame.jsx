import {View} from 'react-native';
import AppLink from '../base/AppLink.jsx';
import Touchable from '../base/Touchable.jsx';

/** A link to `route`, a button with `onPress`, or else a plain view. */
export default function RowFrame({route, onPress, hoverStyle, ...props}) {
  if (route) {
    return <AppLink route={route} hoverStyle={hoverStyle} {...props} />;
  }
  return onPress ? (
    <Touchable onPress={onPress} {...props} />
  ) : (
    <View {...props} />
  );
}
