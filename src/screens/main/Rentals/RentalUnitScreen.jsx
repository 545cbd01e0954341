import {
  COVERAGE_FIELDS,
  isUnitOut,
} from '@aisleworks/domain/features/rentals/units.js';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import SectionTitle from '../../../components/base/SectionTitle.jsx';
import CardList from '../../../components/layout/CardList.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import WriteButton from '../../../components/records/WriteButton.jsx';
import ReplicaRecordLoader from '../../../components/scan/ReplicaRecordLoader.jsx';
import ScanPanel from '../../../components/scan/ScanPanel.jsx';
import usePagedList from '../../../hooks/records/usePagedList.js';
import useScanNavigation from '../../../hooks/scan/useScanNavigation.js';
import useSession from '../../../hooks/session/useSession.js';
import {closeScreen} from '../../../utils/closeScreen.js';
import {formatDate} from '../../../utils/format.js';
import LotHistoryCard from '../Lots/LotHistoryCard.jsx';
import HandoverButton from './HandoverButton.jsx';
import UnitActionDialog from './UnitActionDialog.jsx';
import UnitCard from './UnitCard.jsx';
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
  const historyQuery = usePagedList(`${getUnitUrl(unit)}/history`);
  const [openAction, setOpenAction] = useState(null);
  const footerActions = ACTIONS_BY_STATE[unit.state];

  const cardActions = (
    <>
      <AppButton
        isCompact
        variant="outline"
        label={t('actions.renew')}
        disabled={!isOnline}
        onPress={() => setOpenAction('renew')}
      />
      {isUnitOut(unit) ? (
        <HandoverButton checkoutId={unit.checkoutId} />
      ) : (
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
      )}
    </>
  );

  return (
    <Screen
      hasList
      worksOffline
      title={t('unit.title')}
      subtitle={unit.serial}
      toolbar={<ScanPanel scan={scan} prompt={t('scanPrompt')} />}
      footer={footerActions.map(action => (
        <AppButton
          key={action}
          variant={action === footerActions.at(-1) ? 'primary' : 'outline'}
          label={t(`actions.${action}`)}
          disabled={!isOnline && !OFFLINE_ACTIONS.includes(action)}
          onPress={() => setOpenAction(action)}
        />
      ))}>
      <CardList
        query={historyQuery}
        header={
          <>
            <UnitCard unit={unit} actions={cardActions}>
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
            </UnitCard>
            <SectionTitle>{t('unit.history')}</SectionTitle>
          </>
        }
        renderRecord={entry => (
          <LotHistoryCard
            entry={entry}
            actions={
              entry.type === 'rentalOut' &&
              entry.txnId !== unit.checkoutId && (
                <HandoverButton checkoutId={entry.txnId} />
              )
            }
          />
        )}
      />
      {openAction && (
        <UnitActionDialog
          unit={unit}
          action={openAction}
          onClose={() => setOpenAction(null)}
        />
      )}
    </Screen>
  );
}

export default function RentalUnitScreen({route}) {
  const {t} = useTranslation('rentals');
  return (
    <ReplicaRecordLoader
      title={t('unit.title')}
      collection="rentalUnits"
      id={route.params?.id}>
      {unit => <RentalUnit key={unit.id} unit={unit} />}
    </ReplicaRecordLoader>
  );
}
