import {getUserName} from '@aisleworks/domain/common/users.js';
import {useTranslation} from 'react-i18next';
import Badge from '../../../components/base/Badge.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import {
  createCreatedAtColumn,
  getValueLabels,
} from '../../../components/lists/columns.jsx';
import {createChoiceFilter} from '../../../components/lists/commonFilters.js';
import {describeRoles} from '../../../utils/describeRoles.js';
import MasterListScreen from '../Manage/MasterListScreen.jsx';

export default function UserListScreen() {
  const {t} = useTranslation();
  const roleColumn = {
    name: 'role',
    valueLabels: getValueLabels('roles'),
    isSortable: true,
  };
  const activeColumn = {
    name: 'active',
    label: t('fields.status'),
    width: 110,
    valueLabels: {true: t('record.active'), false: t('manage:users.inactive')},
    isSortable: true,
  };
  const getCardProps = account => ({
    title: getUserName(account),
    subtitle: account.name && account.email,
    trailing: !account.active && (
      <Badge icon="account-off-outline" label={t('manage:users.inactive')} />
    ),
    children: (
      <KeyValueRow
        label={account.warehouseName}
        value={describeRoles(account)}
      />
    ),
  });
  return (
    <MasterListScreen
      collection="users"
      formScreen="UserForm"
      columns={[
        {name: 'email', type: 'code', width: 240, isSortable: true},
        {name: 'name', isSortable: true},
        {...roleColumn, width: 240, render: describeRoles},
        {name: 'warehouseName', isSortable: true, isSecondary: true},
        activeColumn,
        createCreatedAtColumn(),
      ]}
      filters={[roleColumn, activeColumn].map(createChoiceFilter)}
      getCardProps={getCardProps}
    />
  );
}
