import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../base/AppText.jsx';
import IconButton from '../base/IconButton.jsx';

export const LINES_PER_PAGE = 20;

/** The controls of a `page` of lines. Renders nothing when the lines fit on one page. */
export default function LinePager({
  page: {startIndex, endIndex, showLine},
  lineCount,
}) {
  const {t} = useTranslation();
  return lineCount > LINES_PER_PAGE ? (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={t('lines.previous')}
        disabled={startIndex === 0}
        onPress={() => showLine({index: startIndex - 1})}
      />
      <AppText variant="strong">
        {t('lines.range', {first: startIndex + 1, last: endIndex, lineCount})}
      </AppText>
      <IconButton
        icon="chevron-right"
        label={t('lines.next')}
        disabled={endIndex === lineCount}
        onPress={() => showLine({index: endIndex})}
      />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
