import {getLotId} from '@aisleworks/domain/common/codes.js';
import {listEndangeredDemands} from '@aisleworks/domain/features/rentals/dayPlan.js';
import {getUnitFreeDay} from '@aisleworks/domain/features/rentals/fleet.js';
import {
  isUnitOut,
  isUnitOverdue,
  listCoverageWarnings,
} from '@aisleworks/domain/features/rentals/units.js';
import {getLotRestriction} from '@aisleworks/domain/ledger/availability.js';
import {findSerialBalance} from '@aisleworks/domain/ledger/tracking.js';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from '../../../components/base/AppText.jsx';
import Badge from '../../../components/base/Badge.jsx';
import Card from '../../../components/base/Card.jsx';
import DueDateText from '../../../components/base/DueDateText.jsx';
import RestrictionBadge from '../../../components/base/RestrictionBadge.jsx';
import StatusBadge from '../../../components/base/StatusBadge.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {describeLot} from '../../../utils/describeStock.js';
import {formatDate, joinDetails} from '../../../utils/format.js';

const getUnitStock = ({itemId, serial}) => ({itemId, lotOrSerial: serial});

export function findUnitBin(state, unit) {
  return state.get('bins', findSerialBalance(state, getUnitStock(unit))?.binId);
}

/** The badges of a hold on `unit`, of a booking that it endangers, and of a warranty or subscription that ends. */
export function UnitWarnings({unit}) {
  const {t} = useTranslation('rentals');
  const {state, today} = useWarehouse();
  const [endangeredDemand] =
    getUnitFreeDay(unit, today) === Infinity
      ? listEndangeredDemands(state, unit.itemId, today)
      : [];
  return (
    <>
      {endangeredDemand && (
        <Badge
          tone="danger"
          icon="calendar-alert"
          label={t('neededFor', {number: endangeredDemand.number})}
        />
      )}
      <RestrictionBadge
        code={getLotRestriction(
          state.get('lots', getLotId(getUnitStock(unit))),
          today,
        )}
      />
      {listCoverageWarnings(unit, today).map(({field, date, hasEnded}) => (
        <Badge
          key={field}
          tone={hasEnded ? 'danger' : 'warning'}
          icon="shield-alert-outline"
          label={t(`coverage.${field}.${hasEnded ? 'ended' : 'ending'}`, {
            date: formatDate(date),
          })}
        />
      ))}
    </>
  );
}

/** A unit with its state, its customer or bin, and its warnings. Other props go to the Card. */
export default function UnitCard({unit, children, ...cardProps}) {
  const {t} = useTranslation('rentals');
  const {state, today} = useWarehouse();
  const item = state.get('items', unit.itemId);
  const bin = findUnitBin(state, unit);
  const isOverdue = isUnitOverdue(unit, today);
  return (
    <Card
      title={item.name}
      subtitle={describeLot(item, getUnitStock(unit))}
      trailing={<StatusBadge status={isOverdue ? 'overdue' : unit.state} />}
      tone={isOverdue ? 'danger' : undefined}
      {...cardProps}>
      <View>
        <AppText>
          {isUnitOut(unit)
            ? joinDetails(unit.customerName, t(`types.${unit.rentalType}`))
            : t('inBin', {code: bin?.code})}
        </AppText>
        <DueDateText date={unit.dueDate} />
      </View>
      <UnitWarnings unit={unit} />
      {children}
    </Card>
  );
}
