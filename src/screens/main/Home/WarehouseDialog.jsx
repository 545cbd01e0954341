import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import ChoiceDialog from '../../../components/base/ChoiceDialog.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {selectWarehouse} from '../../../redux/auth/authSlice.js';

export default function WarehouseDialog({onClose}) {
  const {t} = useTranslation('home');
  const dispatch = useDispatch();
  const {warehouse} = useWarehouse();
  return (
    <ChoiceDialog
      title={t('account.switchWarehouse')}
      url="/warehouses"
      value={warehouse.id}
      buildOption={record => ({label: record.name})}
      onChoose={option => dispatch(selectWarehouse(option.value))}
      onClose={onClose}
    />
  );
}
