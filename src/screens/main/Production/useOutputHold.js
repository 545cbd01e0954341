import {listHeldComponents} from '@aisleworks/domain/features/production/output.js';
import {getSystemBin} from '@aisleworks/domain/ledger/bins.js';
import {uniq} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {describeLot} from '../../../utils/describeStock.js';
import {joinDetails} from '../../../utils/format.js';

function getHoldKind({state, draft}, order, quarantineId) {
  if (state.get('items', order.itemId).tracking !== 'none') {
    return 'tracked';
  }
  const binIds =
    draft.lines.length > 0
      ? draft.lines.map(line => line.toBinId)
      : [draft.binId];
  return binIds.every(id => id === quarantineId) ? 'quarantined' : 'untracked';
}

/**
 * Describes the effect of the order's held components on the output draft of `scan`, or returns null
 * without any. Untracked output cannot be held, so `quarantineOutput` redirects it to the quarantine bin.
 */
export default function useOutputHold({context, order, redirectToBin}) {
  const {t} = useTranslation('production', {keyPrefix: 'output.hold'});
  const {state, warehouseId} = context;
  const [lot, ...otherLots] = uniq(listHeldComponents(state, order));
  if (!lot) {
    return null;
  }
  const bin = getSystemBin(state, warehouseId, 'quarantine');
  const kind = getHoldKind(context, order, bin.id);
  const component = state.get('items', lot.itemId);
  const cause = t('cause', {
    component: joinDetails(
      component.sku,
      describeLot(component, {lotOrSerial: lot.lotOrSerial}),
    ),
    count: otherLots.length,
    reason: lot.holdReason,
  });
  return {
    kind,
    title: t(`${kind}.title`, {binCode: bin.code}),
    message: `${t(`${kind}.message`)} ${cause}`,
    quarantineOutput: () => redirectToBin(bin),
  };
}
