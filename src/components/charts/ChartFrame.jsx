import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import {formatQty} from '../../utils/format.js';
import {colors} from '../../utils/theme.js';
import AppText from '../base/AppText.jsx';

const MARGIN = {top: 10, right: 24, bottom: 24};
const Y_TICK_COUNT = 4;
const X_LABEL_WIDTH = 64;
const LABEL_HEIGHT = 16;
const LABEL_GAP = 8;
const DIGIT_WIDTH = 7.5;

/** Returns `[{tick, position}]` for the ordered `ticks` whose labels do not overlap an earlier one. */
function selectSpacedTicks(ticks, scale) {
  const offset = scale.bandwidth ? scale.bandwidth() / 2 : 0;
  const spacedTicks = [];
  for (const tick of ticks) {
    const position = scale(tick) + offset;
    if (
      position - (spacedTicks.at(-1)?.position ?? -Infinity) >=
      X_LABEL_WIDTH
    ) {
      spacedTicks.push({tick, position});
    }
  }
  return spacedTicks;
}

/**
 * The axes and grid of a chart that fills its parent's width. `xScale` (continuous or band) and `yScale`
 * are d3 scales with a domain. `children({x, y})` receives them with their ranges in pixels, and returns
 * the SVG marks. `label` describes the chart to screen readers.
 */
export default function ChartFrame({
  label,
  height = 200,
  xScale,
  yScale,
  xTicks,
  formatX = String,
  formatY = formatQty,
  children,
}) {
  const [width, setWidth] = useState(0);
  const y = yScale
    .copy()
    .range([height - MARGIN.bottom, MARGIN.top])
    .nice(Y_TICK_COUNT);
  const yTicks = y.ticks(Y_TICK_COUNT);
  const yLabelWidth =
    Math.max(3, ...yTicks.map(tick => formatY(tick).length)) * DIGIT_WIDTH;
  const [left, right] = [yLabelWidth + LABEL_GAP, width - MARGIN.right];
  const x = xScale.copy().range([left, right]);
  const renderLabel = (key, text, style) => (
    <AppText
      key={key}
      variant="caption"
      numberOfLines={1}
      allowFontScaling={false}
      style={[styles.label, style]}>
      {text}
    </AppText>
  );
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{height}}
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && (
        <>
          <Svg width={width} height={height} style={styles.plot}>
            {yTicks.map(tick => (
              <Line
                key={tick}
                x1={left}
                x2={right}
                y1={y(tick)}
                y2={y(tick)}
                stroke={tick === 0 ? colors.fieldBorder : colors.border}
              />
            ))}
            {children({x, y})}
          </Svg>
          {yTicks.map(tick =>
            renderLabel(tick, formatY(tick), [
              styles.yLabel,
              {width: yLabelWidth, top: y(tick) - LABEL_HEIGHT / 2},
            ]),
          )}
          {selectSpacedTicks(xTicks, x).map(({tick, position}) =>
            renderLabel(position, formatX(tick), [
              styles.xLabel,
              {
                left: Math.min(
                  position - X_LABEL_WIDTH / 2,
                  width - X_LABEL_WIDTH,
                ),
              },
            ]),
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: {position: 'absolute'},
  label: {position: 'absolute', fontSize: 12, lineHeight: LABEL_HEIGHT},
  yLabel: {textAlign: 'right'},
  xLabel: {bottom: 0, width: X_LABEL_WIDTH, textAlign: 'center'},
});
