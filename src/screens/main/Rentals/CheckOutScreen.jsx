import {
  checkOutTask,
  listActiveCustomers,
} from '@aisleworks/domain/rentals/tasks.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../../../components/Card.jsx';
import Notice from '../../../components/Notice.jsx';
import useScanTask from '../../../hooks/useScanTask.js';
import {describeUnitCount} from '../../../utils/describeStock.js';
import {getErrorMessage} from '../../../utils/errorMessages.js';
import CheckOutDialog from './CheckOutDialog.jsx';
import HandoverButton from './HandoverButton.jsx';
import UnitTaskScreen from './UnitTaskScreen.jsx';
import useQueuedCheckout from './useQueuedCheckout.js';

export default function CheckOutScreen({navigation}) {
  const {t} = useTranslation('rentals');
  const scan = useScanTask(checkOutTask, {name: 'checkOut'});
  const [isConfirming, setIsConfirming] = useState(false);
  const [lastCheckout, setLastCheckout] = useState(null);
  const queueEntry = useQueuedCheckout(lastCheckout?.id);
  const {state, draft} = scan.context;

  async function confirmCheckOut(terms) {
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
      return (
        <Notice
          tone="danger"
          title={t('checkOut.rejected')}
          message={getErrorMessage(queueEntry.rejection)}
          action={{label: t('scan:undecided.view'), onPress: openQueue}}
        />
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
    return (
      lastCheckout &&
      draft.lines.length === 0 && (
        <Card
          tone="success"
          title={lastCheckout.title}
          subtitle={describeUnitCount(lastCheckout.lines)}
          actions={<HandoverButton checkoutId={lastCheckout.id} />}
        />
      )
    );
  }

  return (
    <UnitTaskScreen
      name="checkOut"
      scan={scan}
      isEligible={unit => unit.state === 'available'}
      header={renderHeader()}
      onConfirm={() => setIsConfirming(true)}>
      {isConfirming && (
        <CheckOutDialog
          initialTerms={draft.terms}
          onSubmit={confirmCheckOut}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </UnitTaskScreen>
  );
}
