import {getEnrolmentError} from '@aisleworks/domain/features/rentals/enrolment.js';
import {findFleetUnit} from '@aisleworks/domain/ledger/availability.js';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import useSession from '../../../hooks/session/useSession.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import EnrolDialog from './EnrolDialog.jsx';

/** Opens a serial's rental unit, or enrols the serial when that is possible. */
export default function FleetSerialButton({item, lotOrSerial}) {
  const {t} = useTranslation('rentals');
  const navigation = useNavigation();
  const {isOnline, isPermitted} = useSession();
  const {state, warehouse} = useWarehouse();
  const [isEnrolling, setIsEnrolling] = useState(false);
  const stock = {itemId: item.id, lotOrSerial};
  const unit = findFleetUnit(state, stock);
  const canEnrol =
    isPermitted('rent') &&
    !getEnrolmentError(state, {
      itemId: item.id,
      serial: lotOrSerial,
      warehouseId: warehouse.id,
    });
  return (
    <>
      {unit && (
        <AppButton
          isCompact
          variant="outline"
          icon="calendar-clock-outline"
          label={t('unit.title')}
          onPress={() => navigation.navigate('RentalUnit', {id: unit.id})}
        />
      )}
      {canEnrol && (
        <AppButton
          isCompact
          variant="outline"
          icon="calendar-plus-outline"
          label={t('enrol.title')}
          disabled={!isOnline}
          onPress={() => setIsEnrolling(true)}
        />
      )}
      {isEnrolling && (
        <EnrolDialog stocks={[stock]} onClose={() => setIsEnrolling(false)} />
      )}
    </>
  );
}
