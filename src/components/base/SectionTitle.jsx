import {StyleSheet} from 'react-native';
import AppText from './AppText.jsx';

export default function SectionTitle({children}) {
  return (
    <AppText
      role="heading"
      aria-level={2}
      variant="section"
      style={styles.title}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({title: {marginTop: 6}});
