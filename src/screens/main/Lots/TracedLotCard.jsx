import {RECONCILIATION_SIGNS} from '@aisleworks/domain/features/lots/reconciliation.js';
import {useTranslation} from 'react-i18next';
import Badge from '../../../components/base/Badge.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import {
  formatQty,
  formatQtyChange,
  formatQtyWithUnit,
} from '../../../utils/format.js';
import LotCard from './LotCard.jsx';

/** A lot of a trace with its reconciliation: what came in, what went out and what is left. */
export default function TracedLotCard({lot, ...cardProps}) {
  const {t} = useTranslation('lots');
  return (
    <LotCard lot={lot} {...cardProps}>
      {Object.entries(RECONCILIATION_SIGNS).map(([name, sign]) => (
        <KeyValueRow
          key={name}
          label={t(`totals.${name}`)}
          value={lot[name] !== 0 && formatQtyChange(sign * lot[name])}
        />
      ))}
      <KeyValueRow
        isEmphasized
        label={t('totals.qtyOnHand')}
        value={formatQtyWithUnit(lot.qtyOnHand, lot.uom)}
      />
      {lot.qtyUnaccounted === 0 ? (
        <Badge tone="success" icon="check" label={t('trace.reconciled')} />
      ) : (
        <Badge
          tone="danger"
          icon="alert-outline"
          label={t('trace.unaccounted', {qty: formatQty(lot.qtyUnaccounted)})}
        />
      )}
    </LotCard>
  );
}
