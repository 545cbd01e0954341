import {StyleSheet, View} from 'react-native';
import {tones} from '../../utils/theme.js';
import AppText from '../AppText.jsx';

export default function FieldFrame({label, hint, error, style, children}) {
  return (
    <View style={[styles.frame, style]}>
      <AppText variant="label">{label}</AppText>
      {children}
      {error ? (
        <AppText role="alert" variant="caption" color={tones.danger.text}>
          {error}
        </AppText>
      ) : null}
      {hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({frame: {gap: 5}});
