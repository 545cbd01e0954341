import {StyleSheet, View} from 'react-native';
import {colors, tones} from '../../utils/theme.js';
import AppText from '../base/AppText.jsx';
import Icon from '../base/Icon.jsx';
import {MARKER_SIZE} from './mapGeometry.js';

const FRAME_WIDTH = 76;

/** A label centred on a point of the map. */
export default function MapMarker({x, y, label, isDone}) {
  return (
    <View
      style={[
        styles.frame,
        {left: x - FRAME_WIDTH / 2, top: y - MARKER_SIZE / 2},
      ]}>
      <View style={[styles.marker, isDone && styles.done]}>
        {isDone ? <Icon name="check" size={12} color={colors.surface} /> : null}
        <AppText
          variant="label"
          color={colors.surface}
          maxFontSizeMultiplier={1.2}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    width: FRAME_WIDTH,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  marker: {
    minWidth: MARKER_SIZE,
    height: MARKER_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: MARKER_SIZE / 2,
    backgroundColor: colors.emphasis,
  },
  done: {backgroundColor: tones.success.text},
});
