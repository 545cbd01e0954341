import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import Icon from '../../../components/base/Icon.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import Touchable from '../../../components/base/Touchable.jsx';
import {colors, metrics} from '../../../utils/theme.js';

/** A KeyValueRow that opens the related record `id` in `screen`. Renders nothing without an `id`. */
export default function LinkRow({label, value, screen, id}) {
  const navigation = useNavigation();
  return id ? (
    <Touchable
      aria-label={`${label}: ${value}`}
      style={styles.row}
      onPress={() => navigation.push(screen, {id})}>
      <View style={styles.texts}>
        <KeyValueRow label={label} value={value} />
      </View>
      <Icon name="chevron-right" color={colors.muted} />
    </Touchable>
  ) : null;
}

const styles = StyleSheet.create({
  row: {
    minHeight: metrics.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    padding: 10,
    borderRadius: 10,
    backgroundColor: colors.inset,
  },
  texts: {flex: 1},
});
