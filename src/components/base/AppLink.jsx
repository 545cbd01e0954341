import {useLinkProps} from '@react-navigation/native';
import {Pressable, StyleSheet} from 'react-native';

/**
 * Opens `route` (`[screen, params]`), through the navigation `action` when one is given. In a browser
 * it is a real link, which can open in a new tab.
 */
export default function AppLink({
  route: [screen, params],
  action,
  style,
  hoverStyle,
  ...props
}) {
  return (
    <Pressable
      {...useLinkProps({screen, params, action})}
      style={({pressed, hovered}) => [
        style,
        hovered && hoverStyle,
        pressed && styles.pressed,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({pressed: {opacity: 0.7}});
