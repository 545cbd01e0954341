import {useFormikContext} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import useWarehouse from '../../hooks/session/useWarehouse.js';
import {blockTaps} from '../../utils/tapBlocking.js';
import {colors, metrics} from '../../utils/theme.js';
import AppButton from '../base/AppButton.jsx';
import AppDialog from '../base/AppDialog.jsx';
import AppText from '../base/AppText.jsx';
import Icon from '../base/Icon.jsx';
import Touchable from '../base/Touchable.jsx';
import {describeConflict} from './describeConflict.js';

function ConflictChoice({description, selectedSide = 'local', onSelect}) {
  const {t} = useTranslation();
  return (
    <View role="radiogroup" aria-label={description.label} style={styles.group}>
      <AppText variant="label">{description.label}</AppText>
      {['local', 'remote'].map(side => (
        <Touchable
          key={side}
          role="radio"
          aria-label={`${t(`merge.${side}`)}: ${description[side]}`}
          aria-checked={side === selectedSide}
          style={[styles.option, side === selectedSide && styles.selected]}
          onPress={() => onSelect(side)}>
          <Icon
            name={side === selectedSide ? 'radiobox-marked' : 'radiobox-blank'}
          />
          <AppText color={colors.muted}>{t(`merge.${side}`)}</AppText>
          <AppText variant="strong" style={styles.value}>
            {description[side]}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

/**
 * Asks before the form is merged with `storedRecord`. Calls `onClose` with the keys of the
 * `conflicts` in which the user chose the stored value, or with null.
 */
export default function MergeDialog({conflicts, storedRecord, onClose}) {
  const {t} = useTranslation();
  const {values} = useFormikContext();
  const {currency} = useWarehouse().company;
  const [sidesByKey, setSidesByKey] = useState({});

  function confirmMerge() {
    blockTaps();
    onClose(
      Object.keys(sidesByKey).filter(key => sidesByKey[key] === 'remote'),
    );
  }

  return (
    <AppDialog
      title={t('merge.title')}
      isDismissable={false}
      closeLabel={t('form.keepEditing')}
      onClose={() => onClose(null)}
      actions={
        <AppButton isCompact label={t('merge.save')} onPress={confirmMerge} />
      }>
      <AppText>
        {conflicts.length > 0
          ? t('merge.conflicts', {count: conflicts.length})
          : t('merge.message')}
      </AppText>
      {conflicts.map(conflict => (
        <ConflictChoice
          key={conflict.key}
          description={describeConflict(
            conflict,
            {local: values, remote: storedRecord},
            currency,
          )}
          selectedSide={sidesByKey[conflict.key]}
          onSelect={side =>
            setSidesByKey({...sidesByKey, [conflict.key]: side})
          }
        />
      ))}
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  group: {gap: 5},
  option: {
    minHeight: metrics.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: metrics.gap,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: {borderColor: colors.emphasis},
  value: {flex: 1, textAlign: 'right'},
});
