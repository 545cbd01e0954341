import {getUserName} from '@aisleworks/domain/common/users.js';
import {useTranslation} from 'react-i18next';
import Badge from '../../../components/base/Badge.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import MasterListScreen from '../Manage/MasterListScreen.jsx';

export default function UserListScreen() {
  const {t} = useTranslation();
  const getCardProps = account => ({
    title: getUserName(account),
    subtitle: account.name && account.email,
    trailing: !account.active && (
      <Badge icon="account-off-outline" label={t('manage:users.inactive')} />
    ),
    children: (
      <KeyValueRow
        label={account.warehouseName}
        value={t(`roles.${account.role}`)}
      />
    ),
  });
  return (
    <MasterListScreen
      collection="users"
      formScreen="UserForm"
      getCardProps={getCardProps}
    />
  );
}
