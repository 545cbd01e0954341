import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppButton from '../../../components/AppButton.jsx';
import ChoiceDialog from '../../../components/ChoiceDialog.jsx';
import Icon from '../../../components/Icon.jsx';
import Touchable from '../../../components/Touchable.jsx';
import useSession from '../../../hooks/useSession.js';
import {formatQty} from '../../../utils/format.js';
import {metrics} from '../../../utils/theme.js';

/** Selects or drafts the suggestion of `row`. An item without a supplier asks for one. */
export default function SuggestionActions({
  row,
  isSelected,
  isDrafting,
  onToggle,
  onDraft,
}) {
  const {t} = useTranslation('planning');
  const navigation = useNavigation();
  const disabled = !useSession().isOnline || isDrafting;
  const [isChoosingSupplier, setIsChoosingSupplier] = useState(false);
  const draftOrder = supplierId => onDraft({itemIds: [row.itemId], supplierId});

  function addSupplier() {
    setIsChoosingSupplier(false);
    navigation.navigate('SupplierForm');
  }

  return (
    <>
      {!row.needsSupplier && (
        <Touchable
          role="checkbox"
          aria-label={t('select', {sku: row.sku})}
          aria-checked={isSelected}
          disabled={disabled}
          style={styles.checkbox}
          onPress={() => onToggle(row.itemId)}>
          <Icon
            name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
          />
        </Touchable>
      )}
      <AppButton
        isCompact
        variant="outline"
        label={t(`draft.${row.supplyType}`, {qty: formatQty(row.suggestedQty)})}
        disabled={disabled}
        style={styles.button}
        onPress={() =>
          row.needsSupplier ? setIsChoosingSupplier(true) : draftOrder()
        }
      />
      {isChoosingSupplier && (
        <ChoiceDialog
          title={t('chooseSupplier')}
          url="/suppliers"
          toOption={supplier => ({label: supplier.name})}
          emptyMessage={t('noSuppliers')}
          actions={
            <AppButton
              isCompact
              icon="plus"
              label={t('newSupplier')}
              onPress={addSupplier}
            />
          }
          onChoose={({value}) => draftOrder(value)}
          onClose={() => setIsChoosingSupplier(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    width: metrics.touchTarget,
    minHeight: metrics.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  button: {flexBasis: 0},
});
