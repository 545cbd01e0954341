import {findFleetUnit} from '@aisleworks/domain/stock/availability.js';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/AppButton.jsx';
import AppText from '../../../components/AppText.jsx';
import Badge from '../../../components/Badge.jsx';
import Card from '../../../components/Card.jsx';
import useWarehouse from '../../../hooks/useWarehouse.js';
import UnitCard from './UnitCard.jsx';

/** A draft `line` of a check-out or, with `onEditCondition`, of a check-in. */
function ScannedUnitCard({line, onRemove, onEditCondition}) {
  const {t} = useTranslation('rentals');
  const unit = findFleetUnit(useWarehouse().state, line);
  const actions = (
    <>
      <AppButton
        isCompact
        variant="outline"
        label={t('common:remove')}
        onPress={() => onRemove(line)}
      />
      {onEditCondition && (
        <AppButton
          isCompact
          variant="outline"
          label={t('checkIn.noteCondition')}
          onPress={() => onEditCondition(line)}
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
      {line.conditionNote ? (
        <AppText>{t('checkIn.condition', {note: line.conditionNote})}</AppText>
      ) : null}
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
