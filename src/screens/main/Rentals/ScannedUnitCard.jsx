import {RETURN_CHARGE_FIELDS} from '@aisleworks/domain/features/rentals/rentalIn.js';
import {findFleetUnit} from '@aisleworks/domain/ledger/availability.js';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import AppText from '../../../components/base/AppText.jsx';
import Badge from '../../../components/base/Badge.jsx';
import Card from '../../../components/base/Card.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import useMoneyFormatter from '../../../hooks/session/useMoneyFormatter.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import UnitCard from './UnitCard.jsx';

/** A draft `line` of a check-out or, with `hasCondition`, of a check-in. */
function ScannedUnitCard({rowKey, line, hasCondition, onPress}) {
  const {t} = useTranslation('rentals');
  const {state} = useWarehouse();
  const formatAmount = useMoneyFormatter();
  const unit = findFleetUnit(state, line);
  const bin = state.get('bins', line.toBinId);
  const actions = (
    <>
      <AppButton
        isCompact
        variant="outline"
        label={t('common:remove')}
        onPress={() => onPress(rowKey, 'remove')}
      />
      {hasCondition && (
        <AppButton
          isCompact
          variant="outline"
          label={t('checkIn.noteCondition')}
          onPress={() => onPress(rowKey, 'condition')}
        />
      )}
    </>
  );
  // A unit can leave the fleet while it is in a stored draft.
  if (!unit) {
    return <Card title={line.lotOrSerial} actions={actions} />;
  }
  return (
    <UnitCard unit={unit} actions={actions}>
      {bin && <AppText>{t('checkIn.destination', {code: bin.code})}</AppText>}
      {line.conditionNote ? (
        <AppText>{t('checkIn.condition', {note: line.conditionNote})}</AppText>
      ) : null}
      {RETURN_CHARGE_FIELDS.filter(field => line[field] > 0).map(field => (
        <KeyValueRow
          key={field}
          label={t(`charges.${field}.label`)}
          value={formatAmount(line[field])}
        />
      ))}
      {line.needsRepair ? (
        <Badge
          tone="warning"
          icon="wrench-outline"
          label={t('checkIn.needsRepair')}
        />
      ) : null}
    </UnitCard>
  );
}

export default memo(ScannedUnitCard);
