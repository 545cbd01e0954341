import {getRemainder} from '@aisleworks/domain/common/decimal.js';
import {isBackflushedComponent} from '@aisleworks/domain/features/production/backflush.js';
import {listVariances} from '@aisleworks/domain/features/production/workOrders.js';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import AppButton from '../../../components/base/AppButton.jsx';
import AppDialog from '../../../components/base/AppDialog.jsx';
import AppText from '../../../components/base/AppText.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import Notice from '../../../components/base/Notice.jsx';
import useStoredDraft from '../../../hooks/scan/useStoredDraft.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {describeUnitCount} from '../../../utils/describeStock.js';
import {formatQty} from '../../../utils/format.js';
import {metrics} from '../../../utils/theme.js';

/** Shows how the order differs from its plan before it is completed with `qtyCompleted`. */
export default function CompleteDialog({
  order,
  qtyCompleted,
  onConfirm,
  onClose,
}) {
  const {t} = useTranslation('production');
  const {state} = useWarehouse();
  const variances = listVariances(order, qtyCompleted).filter(
    variance =>
      variance.varianceQty > 0 ||
      !isBackflushedComponent(state, order, variance),
  );
  const unmadeQty = getRemainder(order.qtyPlanned, qtyCompleted);

  const navigation = useNavigation();
  const unconfirmedTasks = Object.entries({
    IssueComponents: useStoredDraft('issue', order.id).storedDraft,
    ReturnComponents: useStoredDraft('return', order.id).storedDraft,
  }).filter(([, draft]) => draft?.lines.length > 0);

  function openTask(screen) {
    onClose();
    navigation.navigate(screen, {id: order.id});
  }

  function renderVariance({item: {itemId, varianceQty}}) {
    return (
      <KeyValueRow
        label={state.get('items', itemId).name}
        value={t(varianceQty < 0 ? 'complete.unissued' : 'complete.extra', {
          qty: formatQty(Math.abs(varianceQty)),
        })}
      />
    );
  }

  function confirmCompletion() {
    onClose();
    onConfirm();
  }

  return (
    <AppDialog
      hasList
      title={t('complete.title', {number: order.number})}
      actions={
        <AppButton
          isCompact
          variant={unconfirmedTasks.length > 0 ? 'danger' : 'primary'}
          label={t(
            unconfirmedTasks.length > 0
              ? 'complete.withoutScans'
              : 'complete.button',
          )}
          onPress={confirmCompletion}
        />
      }
      onClose={onClose}>
      <AppText>
        {t(unmadeQty > 0 ? 'complete.short' : 'complete.message', {
          qtyCompleted: formatQty(qtyCompleted),
          qtyPlanned: formatQty(order.qtyPlanned),
        })}
      </AppText>
      {unconfirmedTasks.map(([screen, {lines}]) => (
        <Notice
          key={screen}
          tone="danger"
          message={t(`complete.unconfirmed.${screen}`, {
            units: describeUnitCount(lines, state),
          })}
          action={{
            label: t('complete.review'),
            onPress: () => openTask(screen),
          }}
        />
      ))}
      {variances.length > 0 && (
        <>
          <Notice tone="warning" message={t('complete.variance')} />
          <FlatList
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            data={variances}
            keyExtractor={variance => variance.itemId}
            renderItem={renderVariance}
            style={styles.list}
            contentContainerStyle={styles.content}
          />
        </>
      )}
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  list: {flexGrow: 0, maxHeight: 260},
  content: {gap: metrics.gap},
});
