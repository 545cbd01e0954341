import {planRentalDay} from '@aisleworks/domain/features/rentals/dayPlan.js';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import SectionTitle from '../../../components/base/SectionTitle.jsx';
import CardList from '../../../components/layout/CardList.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import ScanPanel from '../../../components/scan/ScanPanel.jsx';
import useScanNavigation from '../../../hooks/scan/useScanNavigation.js';
import useSession from '../../../hooks/session/useSession.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import PickUpCard from '../Rentals/PickUpCard.jsx';
import UnitCard from '../Rentals/UnitCard.jsx';
import BookingButtons from './BookingButtons.jsx';

const LIST_NAMES = ['pickUps', 'dueUnits', 'endangeredBookings'];

/** Today's pick-ups and returns, and the later bookings that lack units, as the device holds them. */
export default function RentalDayScreen({navigation}) {
  const {t} = useTranslation('bookings');
  const {state, today} = useWarehouse();
  const {isPermitted} = useSession();
  const scan = useScanNavigation();
  const plan = planRentalDay(state, today);
  const rows = LIST_NAMES.filter(name => plan[name].length > 0).flatMap(
    name => [{id: name, title: t(`day.${name}`)}, ...plan[name]],
  );

  function renderRow(row) {
    const createOpener = screen => () =>
      navigation.navigate(screen, {id: row.id});
    if (row.title) {
      return <SectionTitle>{row.title}</SectionTitle>;
    }
    return row.serial ? (
      <UnitCard unit={row} onPress={createOpener('RentalUnit')} />
    ) : (
      <PickUpCard
        booking={row}
        tone={row.shortQty > 0 ? 'danger' : undefined}
        onPress={createOpener('RentalBooking')}
        actions={
          isPermitted('rent') &&
          row.startDate <= today && (
            <AppButton
              isCompact
              label={t('rentals:checkOut.title')}
              onPress={createOpener('PickUp')}
            />
          )
        }
      />
    );
  }

  return (
    <Screen
      hasList
      worksOffline
      title={t('title')}
      subtitle={t('views.RentalDay')}
      toolbar={<ScanPanel scan={scan} prompt={t('day.prompt')} />}
      footer={<BookingButtons screens={['Bookings']} />}>
      <CardList
        records={rows}
        renderRecord={renderRow}
        empty={{icon: 'calendar-check-outline', title: t('day.empty')}}
      />
    </Screen>
  );
}
