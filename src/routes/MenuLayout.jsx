import {StyleSheet, View} from 'react-native';
import useLayout from '../hooks/session/useLayout.js';
import SideMenu from './SideMenu.jsx';

/** Sets the side menu beside the stack. The stack keeps its screens when the window's width changes. */
export default function MenuLayout({routes, children}) {
  const {isWide} = useLayout();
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
