import {memo, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {colors} from '../../utils/theme.js';

const Gradient = memo(() => {
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
            <Stop offset="0" stopColor={colors.headerStart} />
            <Stop offset="1" stopColor={colors.headerEnd} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

/** The header gradient, extended under the status bar. */
export default function HeaderBackground({style, children}) {
  const {top, left, right} = useSafeAreaInsets();
  return (
    <View
      role="banner"
      style={[
        styles.header,
        {paddingTop: top, paddingLeft: left, paddingRight: right},
        style,
      ]}>
      <Gradient />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The search results extend over the content.
  header: {zIndex: 1, backgroundColor: colors.headerStart},
});
