import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';

/** The footer of a pick step. Its `key` must be the step's, which cancels a press that was meant for the previous one. */
export default function StepButtons({scan, step, listSteps, onShort}) {
  const {t} = useTranslation('fulfilment');

  function enterQuantity() {
    const context = scan.getContext();
    const {bin, itemId, lotOrSerial, suggestedLotQty} =
      listSteps(context).find(({key}) => key === step.key) ?? {};
    if (!bin) {
      return;
    }
    try {
      scan.task.getLineFields(context, {itemId});
      scan.setEditor({
        asksLot: true,
        item: context.state.get('items', itemId),
        stock: {lotOrSerial, qty: suggestedLotQty},
      });
    } catch (error) {
      scan.reportError(error);
    }
  }

  return (
    <>
      <AppButton
        variant="outline"
        label={t('pick.short')}
        onPress={() => onShort(step)}
      />
      <AppButton
        label={t('scan:enterQuantity')}
        disabled={!step.bin}
        onPress={enterQuantity}
      />
    </>
  );
}
