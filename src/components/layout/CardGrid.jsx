import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {useContentWidth} from '../../hooks/session/useLayout.js';
import {metrics} from '../../utils/theme.js';

/** Sets its children in as many equal columns of `minWidth` as fit a full-width Screen. */
export default function CardGrid({minWidth, children}) {
  const width = Math.min(useContentWidth(), metrics.wideContentWidth);
  const columnCount = Math.max(1, Math.floor(width / minWidth));
  return (
    <View style={styles.grid}>
      {Children.toArray(children).map(child => (
        <View
          key={child.key}
          style={[styles.cell, {width: `${99.99 / columnCount}%`}]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -metrics.gap / 2},
  cell: {padding: metrics.gap / 2},
});
