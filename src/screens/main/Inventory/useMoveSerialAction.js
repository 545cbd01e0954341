import {MANUAL_BIN_KINDS} from '@aisleworks/domain/ledger/bins.js';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {confirmTransaction} from '../../../redux/queue/queueActions.js';

/**
 * When the count `scan` has refused a serial that is recorded in another bin, returns the Notice
 * action that transfers it to the counted bin and counts it. Undo transfers it back.
 */
export default function useMoveSerialAction(scan) {
  const {t} = useTranslation('inventory');
  const dispatch = useDispatch();
  const {state, draft} = scan.context;
  const error = scan.outcome?.error;
  if (error?.code !== 'SERIAL_IN_STOCK') {
    return undefined;
  }
  const {sku, lotOrSerial} = error.details;
  const balance = state
    .find('balances', 'lotOrSerial', lotOrSerial)
    .find(({itemId}) => state.get('items', itemId).sku === sku);

  async function moveSerial() {
    const {itemId, binId: recordedBinId} = balance;
    const stock = {lotOrSerial, qty: 1};
    const transferSerial = (fromBinId, toBinId) =>
      dispatch(
        confirmTransaction({
          type: 'transfer',
          lines: [{...stock, itemId, fromBinId, toBinId}],
        }),
      );
    scan.setOutcome(null);
    try {
      await transferSerial(recordedBinId, draft.binId);
      scan.applyResolution({
        ...stock,
        kind: 'item',
        item: state.get('items', itemId),
        revertEffect: () => transferSerial(draft.binId, recordedBinId),
      });
    } catch (transferError) {
      scan.reportError(transferError);
    }
  }

  return MANUAL_BIN_KINDS.includes(state.get('bins', balance?.binId)?.kind)
    ? {label: t('Count.moveHere'), onPress: moveSerial}
    : undefined;
}
