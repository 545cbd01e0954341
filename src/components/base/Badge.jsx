import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {tones} from '../../utils/theme.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';

function Badge({label, icon, tone = 'neutral', numberOfLines}) {
  const {fill, text} = tones[tone];
  return (
    <View style={[styles.badge, {backgroundColor: fill}]}>
      {icon ? <Icon name={icon} size={14} color={text} /> : null}
      <AppText numberOfLines={numberOfLines} color={text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

export default memo(Badge);

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    borderRadius: 6,
    paddingHorizontal: 8,
    paddingVertical: 4,
  },
  label: {flexShrink: 1, fontSize: 12, fontWeight: '700'},
});
