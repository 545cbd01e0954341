import {StyleSheet, View} from 'react-native';
import AppText from '../base/AppText.jsx';

/** One cell in the share of the row that its `column` declares. A string is shown on one line, unless `wrapsText`. */
export default function TableCell({
  column: {width, minWidth, isNumeric, isBold},
  wrapsText,
  children,
  ...props
}) {
  return (
    <View
      role="cell"
      style={[
        styles.cell,
        {flex: width, minWidth},
        isNumeric && styles.numericCell,
      ]}
      {...props}>
      {typeof children === 'string' ? (
        <AppText
          numberOfLines={wrapsText ? undefined : 1}
          style={[
            styles.content,
            wrapsText && styles.wrapped,
            isBold && styles.bold,
            isNumeric && styles.figure,
          ]}>
          {children}
        </AppText>
      ) : (
        <View style={styles.content}>{children}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {flexDirection: 'row', alignItems: 'center', paddingHorizontal: 8},
  numericCell: {justifyContent: 'flex-end'},
  content: {flexShrink: 1},
  wrapped: {paddingVertical: 6},
  bold: {fontWeight: '700'},
  figure: {fontVariant: ['tabular-nums']},
});
