import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {formatQty, joinDetails} from '../../utils/format.js';
import {colors, tones} from '../../utils/theme.js';
import AppDialog from '../base/AppDialog.jsx';
import AppText from '../base/AppText.jsx';
import ProgressBar from '../base/ProgressBar.jsx';

function renderRefusal({item: {name, reason}}) {
  return (
    <View style={styles.refusal}>
      <AppText style={styles.name}>{name}</AppText>
      <AppText color={tones.danger.text}>{reason}</AppText>
    </View>
  );
}

/** Shows the progress and the refusals of a `useBulkRun` result. */
export default function BulkRunDialog({run, stopRun, closeRun}) {
  const {t} = useTranslation('lists', {keyPrefix: 'bulk'});
  const {title, totalCount, doneCount, refusals, isRunning} = run;
  const remainingCount = totalCount - doneCount - refusals.length;
  return (
    <AppDialog
      hasList
      title={title}
      isDismissable={!isRunning}
      closeLabel={t(isRunning ? 'stop' : 'close')}
      onClose={isRunning ? stopRun : closeRun}>
      <ProgressBar
        value={totalCount - remainingCount}
        max={totalCount}
        tone={refusals.length > 0 ? 'warning' : 'success'}
      />
      <AppText role="status">
        {joinDetails(
          t('done', {
            doneCount: formatQty(doneCount),
            totalCount: formatQty(totalCount),
          }),
          refusals.length > 0 &&
            t('refused', {qty: formatQty(refusals.length)}),
          !isRunning &&
            remainingCount > 0 &&
            t('notStarted', {qty: formatQty(remainingCount)}),
        )}
      </AppText>
      {refusals.length > 0 && (
        <FlatList
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          data={refusals}
          renderItem={renderRefusal}
          style={styles.list}
        />
      )}
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  list: {flexGrow: 0, maxHeight: 320},
  refusal: {paddingVertical: 8, borderTopWidth: 1, borderColor: colors.border},
  name: {fontWeight: '700'},
});
