import {warehouseInputSchema} from '@aisleworks/domain/features/warehouses/warehouses.js';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import AppButton from '../../../components/base/AppButton.jsx';
import SectionTitle from '../../../components/base/SectionTitle.jsx';
import AddressFields from '../../../components/form/AddressFields.jsx';
import TextField from '../../../components/form/TextField.jsx';
import RecordActions from '../../../components/records/RecordActions.jsx';
import RecordFormScreen from '../../../components/records/RecordFormScreen.jsx';
import useSession from '../../../hooks/session/useSession.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {selectWarehouse} from '../../../redux/auth/authSlice.js';
import TimeZoneField from './TimeZoneField.jsx';

export default function WarehouseFormScreen({route}) {
  const {t} = useTranslation('manage');
  const dispatch = useDispatch();
  const {isOnline} = useSession();
  const {warehouse} = useWarehouse();
  const id = route.params?.id;
  const isCurrent = id === warehouse.id;
  return (
    <RecordFormScreen
      title={t(id ? 'warehouses.edit' : 'warehouses.new')}
      url="/warehouses"
      id={id}
      schema={warehouseInputSchema}
      defaultValues={{name: '', timeZone: warehouse.timeZone}}>
      {({form, record}) => (
        <>
          <TextField name="name" label={t('common:fields.name')} />
          <TimeZoneField />
          <SectionTitle>{t('warehouses.deliveryAddress')}</SectionTitle>
          <AddressFields name="address" />
          {record && (
            <RecordActions
              url="/warehouses"
              record={record}
              name={record.name}
              deleteMessage={!isCurrent && t('warehouses.deleteMessage')}>
              {!isCurrent && (
                <AppButton
                  isCompact
                  variant="outline"
                  icon="swap-horizontal"
                  label={t('warehouses.switch')}
                  disabled={form.dirty || !isOnline}
                  onPress={() => dispatch(selectWarehouse(id))}
                />
              )}
            </RecordActions>
          )}
        </>
      )}
    </RecordFormScreen>
  );
}
