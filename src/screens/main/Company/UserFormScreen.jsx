import {getUserName} from '@aisleworks/domain/common/users.js';
import {userInputSchema} from '@aisleworks/domain/features/company/company.js';
import {losesApiKeys} from '@aisleworks/domain/features/integrations/apiKeys.js';
import {useTranslation} from 'react-i18next';
import Notice from '../../../components/base/Notice.jsx';
import AccessFields from '../../../components/form/AccessFields.jsx';
import CheckboxField from '../../../components/form/CheckboxField.jsx';
import FieldRow from '../../../components/form/FieldRow.jsx';
import TextField from '../../../components/form/TextField.jsx';
import ModuleSlot from '../../../components/layout/ModuleSlot.jsx';
import RecordActions from '../../../components/records/RecordActions.jsx';
import RecordFormScreen from '../../../components/records/RecordFormScreen.jsx';
import useSession from '../../../hooks/session/useSession.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';

export default function UserFormScreen({route}) {
  const {t} = useTranslation('manage');
  const {user} = useSession();
  const {warehouse} = useWarehouse();
  const id = route.params?.id;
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
          {record && values.email?.trim().toLowerCase() !== record.email && (
            <Notice
              tone="warning"
              message={t(
                id === user.id ? 'users.ownEmailWarning' : 'users.emailWarning',
              )}
            />
          )}
          <AccessFields
            warehouseName={record?.warehouseName ?? warehouse.name}
          />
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
              <ModuleSlot
                name="userSections"
                account={record}
                losesAccess={losesApiKeys(record, values)}
              />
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
