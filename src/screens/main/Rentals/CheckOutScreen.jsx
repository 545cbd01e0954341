import {
  checkOutTask,
  listActiveCustomers,
} from '@aisleworks/domain/features/rentals/tasks.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../../../components/base/Card.jsx';
import Notice from '../../../components/base/Notice.jsx';
import ScanTaskScreen from '../../../components/scan/ScanTaskScreen.jsx';
import useScanTask from '../../../hooks/scan/useScanTask.js';
import {describeUnitCount} from '../../../utils/describeStock.js';
import {getErrorMessage} from '../../../utils/errorMessages.js';
import CheckOutDialog from './CheckOutDialog.jsx';
import HandoverButton from './HandoverButton.jsx';
import PickUpCard from './PickUpCard.jsx';
import useQueuedCheckout from './useQueuedCheckout.js';
import useUnitTaskProps from './useUnitTaskProps.jsx';

/** A walk-in check-out, or the pick-up of `booking`. */
export default function CheckOutScreen({navigation, booking}) {
  const {t} = useTranslation('rentals');
  const scan = useScanTask(checkOutTask, {
    name: booking ? 'pickUp' : 'checkOut',
    refId: booking?.id,
  });
  const [isConfirming, setIsConfirming] = useState(false);
  const [lastCheckout, setLastCheckout] = useState(null);
  const queueEntry = useQueuedCheckout(lastCheckout?.id);
  const {state, draft} = scan.context;

  async function confirmCheckOut(values) {
    const terms = {...values, customerId: (booking ?? values).customerId};
    const {name} = state.get('customers', terms.customerId);
    const title = t('checkOut.confirmed', {name});
    scan.extendDraft({terms});
    if (await scan.confirmDraft(terms, title)) {
      setLastCheckout({id: draft.id, lines: draft.lines, title});
    }
  }

  function openQueue() {
    setLastCheckout(null);
    navigation.navigate('Queue');
  }

  function renderHeader() {
    if (queueEntry?.syncState === 'rejected') {
      // The screen's banner shows an unseen rejection.
      return (
        queueEntry.rejection.isSeen && (
          <Notice
            tone="danger"
            title={t('checkOut.rejected')}
            message={getErrorMessage(queueEntry.rejection)}
            action={{label: t('scan:undecided.view'), onPress: openQueue}}
          />
        )
      );
    }
    if (listActiveCustomers(state).length === 0) {
      return (
        <Notice
          message={t('checkOut.noCustomers')}
          action={{
            label: t('checkOut.newCustomer'),
            onPress: () => navigation.navigate('CustomerForm'),
          }}
        />
      );
    }
    if (lastCheckout && draft.lines.length === 0) {
      return (
        <Card
          tone="success"
          title={lastCheckout.title}
          subtitle={describeUnitCount(lastCheckout.lines)}
          actions={<HandoverButton checkoutId={lastCheckout.id} />}
        />
      );
    }
    return booking && <PickUpCard booking={booking} draftLines={draft.lines} />;
  }

  const screenProps = useUnitTaskProps(scan, {
    name: 'checkOut',
    isEligible: unit =>
      unit.state === 'available' &&
      (!booking || booking.lines.some(line => line.itemId === unit.itemId)),
    onConfirm: () => setIsConfirming(true),
  });
  return (
    <>
      <ScanTaskScreen {...screenProps} renderHeader={renderHeader} />
      {isConfirming && (
        <CheckOutDialog
          booking={booking}
          initialTerms={draft.terms}
          onSubmit={confirmCheckOut}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
