import {useContext, useLayoutEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {tones} from '../../utils/theme.js';
import AppText from '../base/AppText.jsx';
import {InvalidViewsContext} from './useErrorScroll.js';

export default function FieldFrame({
  label,
  hint,
  warning,
  error,
  style,
  children,
}) {
  const alertText = error ?? warning;
  const invalidViews = useContext(InvalidViewsContext);
  const viewRef = useRef(null);

  useLayoutEffect(() => {
    const view = viewRef.current;
    if (error) {
      invalidViews?.add(view);
    }
    return () => {
      invalidViews?.delete(view);
    };
  }, [error, invalidViews]);

  return (
    <View ref={viewRef} style={[styles.frame, style]}>
      <AppText variant="label">{label}</AppText>
      {children}
      {alertText ? (
        <AppText role="alert" variant="caption" color={tones.danger.text}>
          {alertText}
        </AppText>
      ) : null}
      {hint && !alertText ? <AppText variant="caption">{hint}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({frame: {gap: 5}});
