import {useTranslation} from 'react-i18next';
import RecordListScreen from '../../../components/lists/RecordListScreen.jsx';
import ReturnOrderCard from './ReturnOrderCard.jsx';

/** Searches the server's orders of any age for a return of `kind`. */
export default function ReturnSearchScreen({kind}) {
  const {t} = useTranslation('returns');
  return (
    <RecordListScreen
      title={t(`${kind.name}.title`)}
      subtitle={t('allOrders')}
      url={kind.url}
      params={{status: kind.statuses.join()}}
      searchLabel={t('common:searchOrders')}
      renderRecord={order => <ReturnOrderCard kind={kind} order={order} />}
      empty={{icon: kind.icon, title: t(`${kind.name}.noOrders`)}}
    />
  );
}
