import {userInputSchema} from '@aisleworks/domain/masterData/schemas.js';
import {getUserName} from '@aisleworks/domain/masterData/users.js';
import {ROLES} from '@aisleworks/domain/roles.js';
import {useTranslation} from 'react-i18next';
import CheckboxField from '../../../components/form/CheckboxField.jsx';
import FieldRow from '../../../components/form/FieldRow.jsx';
import SelectField from '../../../components/form/SelectField.jsx';
import TextField from '../../../components/form/TextField.jsx';
import Notice from '../../../components/Notice.jsx';
import RecordActions from '../../../components/records/RecordActions.jsx';
import RecordFormScreen from '../../../components/records/RecordFormScreen.jsx';
import useSession from '../../../hooks/useSession.js';
import useWarehouse from '../../../hooks/useWarehouse.js';

export default function UserFormScreen({route}) {
  const {t} = useTranslation('manage');
  const {user} = useSession();
  const {warehouse} = useWarehouse();
  const id = route.params?.id;
  const roleOptions = ROLES.map(role => ({
    value: role,
    label: t(`common:roles.${role}`),
    description: t(`users.roleDescriptions.${role}`),
  }));
  return (
    <RecordFormScreen
      title={t(id ? 'users.edit' : 'users.new')}
      url="/users"
      id={id}
      schema={userInputSchema}
      defaultValues={{
        email: '',
        role: 'operator',
        warehouseId: warehouse.id,
        active: true,
      }}>
      {({form: {values}, record}) => (
        <>
          <FieldRow minWidth={220}>
            <TextField
              isCode
              name="email"
              inputMode="email"
              label={t('common:fields.email')}
              hint={t('users.emailHint')}
            />
            <TextField name="name" label={t('common:fields.name')} />
          </FieldRow>
          <FieldRow minWidth={220}>
            <SelectField
              name="role"
              label={t('common:fields.role')}
              hint={t(`users.roleDescriptions.${values.role}`)}
              options={roleOptions}
            />
            <SelectField
              name="warehouseId"
              label={t('common:fields.warehouseName')}
              url="/warehouses"
              initialLabel={record?.warehouseName ?? warehouse.name}
            />
          </FieldRow>
          {record && (
            <>
              <CheckboxField
                name="active"
                label={t('common:fields.active')}
                hint={t('users.activeHint')}
              />
              {id === user.id &&
                (values.role !== user.role || !values.active) && (
                  <Notice
                    tone="warning"
                    message={t('users.ownAccessWarning')}
                  />
                )}
              <RecordActions
                url="/users"
                record={record}
                name={getUserName(record)}
                deleteMessage={id !== user.id && t('users.deleteMessage')}
              />
            </>
          )}
        </>
      )}
    </RecordFormScreen>
  );
}
