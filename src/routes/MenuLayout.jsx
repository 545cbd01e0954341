import {StyleSheet, View} from 'react-native';
import useLayout from '../hooks/session/useLayout.js';
import useShortcut, {SEARCH_KEY} from '../hooks/session/useShortcut.js';
import SideMenu from './SideMenu.jsx';

/** Sets the side menu beside the stack. The stack keeps its screens when the window's width changes. */
export default function MenuLayout({routes, navigation, children}) {
  const {isWide} = useLayout();
  // A wide window has a search field in its header, which takes this shortcut.
  useShortcut(SEARCH_KEY, () => isWide || navigation.navigate('Search'));
  return (
    <View style={styles.row}>
      {isWide && <SideMenu routes={routes} />}
      <View style={styles.stack}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flex: 1, flexDirection: 'row'},
  stack: {flex: 1},
});
