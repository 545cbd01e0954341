import {useContext, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import useLayout from '../../hooks/session/useLayout.js';
import useWarehouse from '../../hooks/session/useWarehouse.js';
import {formatDate, formatQty} from '../../utils/format.js';
import {metrics} from '../../utils/theme.js';
import AppDialog from '../base/AppDialog.jsx';
import KeyValueRow from '../base/KeyValueRow.jsx';
import QuantityStrip from '../base/QuantityStrip.jsx';
import Touchable from '../base/Touchable.jsx';
import {OutlookContext} from './OutlookProvider.jsx';
import PromiseBadge from './PromiseBadge.jsx';
import ServiceBadge from './ServiceBadge.jsx';

const FIGURE_NAMES = ['onHand', 'reservedQty', 'availableQty', 'incomingQty'];

/** The promise of an edited `line`, which opens its item's stock figures. */
export default function LineAvailability({line}) {
  const {t} = useTranslation();
  const {isDense} = useLayout();
  const {state} = useWarehouse();
  const {outlooksByItemId, promisesByLineId} = useContext(OutlookContext);
  const [isOpen, setIsOpen] = useState(false);
  const outlook = outlooksByItemId[line.itemId];
  const promise = promisesByLineId[line.id];
  if (state.get('items', line.itemId)?.kind === 'service') {
    return <ServiceBadge />;
  }
  return promise ? (
    <>
      <Touchable
        style={!isDense && styles.touchTarget}
        onPress={() => setIsOpen(true)}>
        <PromiseBadge promise={promise} />
      </Touchable>
      {isOpen && (
        <AppDialog
          title={line.itemName}
          closeLabel={t('close')}
          onClose={() => setIsOpen(false)}>
          <QuantityStrip
            values={FIGURE_NAMES.map(name => [
              t(`lines.figures.${name}`),
              outlook[name],
            ])}
          />
          {outlook.supply.map(({date, qty}, index) => (
            <KeyValueRow
              key={index}
              label={t('lines.freeOn', {date: formatDate(date)})}
              value={formatQty(qty)}
            />
          ))}
        </AppDialog>
      )}
    </>
  ) : null;
}

const styles = StyleSheet.create({
  touchTarget: {minHeight: metrics.touchTarget, justifyContent: 'center'},
});
