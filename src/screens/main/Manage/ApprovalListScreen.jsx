import {useTranslation} from 'react-i18next';
import RecordListScreen from '../../../components/records/RecordListScreen.jsx';
import ApprovalCard from './ApprovalCard.jsx';
import {MENU_ICONS} from './menuIcons.js';

export default function ApprovalListScreen() {
  const {t} = useTranslation('manage', {keyPrefix: 'approvals'});
  return (
    <RecordListScreen
      isSearchable={false}
      title={t('title')}
      url="/stock-txns"
      filters={['held', 'declined'].map(status => ({
        value: status,
        label: t(status),
        params: {status},
      }))}
      renderRecord={receipt => <ApprovalCard receipt={receipt} />}
      empty={{
        icon: MENU_ICONS.approvals,
        title: t('empty'),
        message: t('emptyHint'),
      }}
    />
  );
}
