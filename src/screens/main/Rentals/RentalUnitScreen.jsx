import {
  COVERAGE_FIELDS,
  isUnitOut,
  isUnitOverdue,
} from '@aisleworks/domain/features/rentals/units.js';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import ButtonRow from '../../../components/base/ButtonRow.jsx';
import DueDateText from '../../../components/base/DueDateText.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import Permitted from '../../../components/base/Permitted.jsx';
import StatusBadge from '../../../components/base/StatusBadge.jsx';
import RecordLinkRow from '../../../components/pages/RecordLinkRow.jsx';
import RecordPage from '../../../components/pages/RecordPage.jsx';
import {
  buildCustomerLink,
  buildItemLink,
} from '../../../components/pages/subjects.js';
import WriteButton from '../../../components/records/WriteButton.jsx';
import {createReplicaScreen} from '../../../components/scan/createReplicaScreen.jsx';
import useScanNavigation from '../../../hooks/scan/useScanNavigation.js';
import useSession from '../../../hooks/session/useSession.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {closeScreen} from '../../../utils/closeScreen.js';
import {formatDate} from '../../../utils/format.js';
import HandoverButton from './HandoverButton.jsx';
import UnitActionDialog from './UnitActionDialog.jsx';
import UnitCard, {findUnitBin, UnitWarnings} from './UnitCard.jsx';
import UnitHistory from './UnitHistory.jsx';
import {getUnitUrl} from './unitUrl.js';

/** The footer's actions in each state. The last one is the unit's next step. */
const ACTIONS_BY_STATE = {
  available: ['startRepair', 'checkOut'],
  rented: ['extend', 'checkIn'],
  loaned: ['extend', 'checkIn'],
  repair: ['finishRepair'],
};

const OFFLINE_ACTIONS = ['checkOut', 'checkIn'];

function RentalUnit({unit}) {
  const {t} = useTranslation('rentals');
  const navigation = useNavigation();
  const {isOnline} = useSession();
  const scan = useScanNavigation();
  const {state, today} = useWarehouse();
  const item = state.get('items', unit.itemId);
  const bin = findUnitBin(state, unit);
  const [openAction, setOpenAction] = useState(null);
  const footerActions = ACTIONS_BY_STATE[unit.state];

  const secondaryActions = (
    <ButtonRow>
      <Permitted permission="rent">
        <AppButton
          isCompact
          variant="outline"
          label={t('actions.renew')}
          disabled={!isOnline}
          onPress={() => setOpenAction('renew')}
        />
      </Permitted>
      {isUnitOut(unit) ? (
        <HandoverButton checkoutId={unit.checkoutId} />
      ) : (
        <Permitted permission="rent">
          <WriteButton
            isCompact
            variant="outline"
            label={t('remove.button')}
            request={{method: 'DELETE', url: getUnitUrl(unit)}}
            question={{
              title: t('remove.title', {serial: unit.serial}),
              message: t('remove.message'),
              confirmLabel: t('common:remove'),
              isDestructive: true,
            }}
            successMessage={t('remove.confirmed', {serial: unit.serial})}
            onSuccess={() => closeScreen(navigation)}
          />
        </Permitted>
      )}
    </ButtonRow>
  );

  return (
    <RecordPage
      worksOffline
      title={t('unit.title')}
      subtitle={unit.serial}
      scanProps={{scan, prompt: t('scanPrompt')}}
      subject={buildItemLink(item)}
      caption={unit.dueDate ? <DueDateText date={unit.dueDate} /> : item.sku}
      badge={
        <ButtonRow>
          <UnitWarnings unit={unit} />
          <StatusBadge
            status={isUnitOverdue(unit, today) ? 'overdue' : unit.state}
          />
        </ButtonRow>
      }
      details={
        <>
          <KeyValueRow
            label={t('common:fields.conditionNote')}
            value={unit.conditionNote}
          />
          {COVERAGE_FIELDS.map(field => (
            <KeyValueRow
              key={field}
              label={t(`common:fields.${field}`)}
              value={formatDate(unit[field]) ?? t('common:form.none')}
            />
          ))}
        </>
      }
      links={
        isUnitOut(unit) ? (
          <>
            <RecordLinkRow {...buildCustomerLink(unit)} />
            <RecordLinkRow
              screen="RentalBooking"
              id={unit.bookingId}
              label={t('bookings:booking')}
              value={state.get('rentalBookings', unit.bookingId)?.number}
            />
          </>
        ) : (
          <RecordLinkRow
            screen="Bin"
            id={bin?.id}
            label={t('items:bin')}
            value={bin?.code}
          />
        )
      }
      renderPhoneSummary={rows => <UnitCard unit={unit}>{rows}</UnitCard>}
      secondaryActions={secondaryActions}
      actionPermission="rent"
      actions={footerActions.map(action => (
        <AppButton
          key={action}
          variant={action === footerActions.at(-1) ? 'primary' : 'outline'}
          label={t(`actions.${action}`)}
          disabled={!isOnline && !OFFLINE_ACTIONS.includes(action)}
          onPress={() => setOpenAction(action)}
        />
      ))}>
      <UnitHistory unit={unit} />
      {openAction && (
        <UnitActionDialog
          unit={unit}
          action={openAction}
          onClose={() => setOpenAction(null)}
        />
      )}
    </RecordPage>
  );
}

export default createReplicaScreen(
  {titleKey: 'rentals:unit.title', collection: 'rentalUnits'},
  unit => <RentalUnit key={unit.id} unit={unit} />,
);
