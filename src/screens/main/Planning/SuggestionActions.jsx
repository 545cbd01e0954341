import {purchaseOrderInputSchema} from '@aisleworks/domain/features/purchasing/purchaseOrders.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppButton from '../../../components/base/AppButton.jsx';
import Icon from '../../../components/base/Icon.jsx';
import Touchable from '../../../components/base/Touchable.jsx';
import FormDialog from '../../../components/form/FormDialog.jsx';
import PartnerField from '../../../components/form/PartnerField.jsx';
import useSession from '../../../hooks/session/useSession.js';
import {formatQty} from '../../../utils/format.js';
import {metrics} from '../../../utils/theme.js';

const supplierSchema = purchaseOrderInputSchema.pick({supplierId: true});

/** Selects or drafts the suggestion of `row`. An item without a supplier asks for one. */
export default function SuggestionActions({
  row,
  isSelected,
  isDrafting,
  onToggle,
  onDraft,
}) {
  const {t} = useTranslation('planning');
  const disabled = !useSession().isOnline || isDrafting;
  const [isChoosingSupplier, setIsChoosingSupplier] = useState(false);
  const draftOrder = supplierId => onDraft({itemIds: [row.itemId], supplierId});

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
        <FormDialog
          title={t('chooseSupplier', {name: row.name})}
          schema={supplierSchema}
          initialValues={{supplierId: ''}}
          submitLabel={t('draft.create')}
          onSubmit={({supplierId}) => draftOrder(supplierId)}
          onClose={() => setIsChoosingSupplier(false)}>
          <PartnerField kind="supplier" />
        </FormDialog>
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
