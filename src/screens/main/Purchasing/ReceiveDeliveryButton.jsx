import {foldCase} from '@aisleworks/domain/common/codes.js';
import {useNavigation} from '@react-navigation/native';
import {sortBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import ChoiceDialog from '../../../components/base/ChoiceDialog.jsx';
import DialogButton from '../../../components/base/DialogButton.jsx';
import {getDraftKey} from '../../../hooks/scan/useStoredDraft.js';
import useSession from '../../../hooks/session/useSession.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {DELIVERY_TASK_NAME} from './ReceiveDeliveryScreen.jsx';

/** Suppliers with unconfirmed scans come first. */
function SupplierChoiceDialog({onClose}) {
  const {t} = useTranslation('receive');
  const navigation = useNavigation();
  const {user} = useSession();
  const {state} = useWarehouse();
  const drafts = useSelector(({queue}) => queue.drafts);
  const options = state
    .list('suppliers')
    .filter(supplier => !supplier.deleted)
    .map(({id, name}) => ({
      value: id,
      label: name,
      description:
        drafts[getDraftKey(user, DELIVERY_TASK_NAME, id)] &&
        t('scan:unconfirmed'),
    }));
  return (
    <ChoiceDialog
      title={t('unordered.chooseSupplier')}
      options={sortBy(options, [
        option => !option.description,
        option => foldCase(option.label),
      ])}
      emptyMessage={t('unordered.noSuppliers')}
      onChoose={({value}) =>
        navigation.navigate('ReceiveDelivery', {id: value})
      }
      onClose={onClose}
    />
  );
}

export default function ReceiveDeliveryButton() {
  const {t} = useTranslation('receive');
  return (
    <DialogButton
      isCompact
      variant="outline"
      label={t('unordered.title')}
      renderDialog={onClose => <SupplierChoiceDialog onClose={onClose} />}
    />
  );
}
