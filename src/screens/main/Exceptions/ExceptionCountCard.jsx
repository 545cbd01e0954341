import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Badge from '../../../components/base/Badge.jsx';
import Card from '../../../components/base/Card.jsx';
import useWorkCounts from '../../../hooks/records/useWorkCounts.js';
import useSession from '../../../hooks/session/useSession.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {formatQty} from '../../../utils/format.js';
import {EXCEPTIONS_ICON} from './ExceptionListScreen.jsx';

/** Leads from Home to the open exceptions, while there are any. */
export default function ExceptionCountCard() {
  const {t} = useTranslation('exceptions');
  const navigation = useNavigation();
  const {state} = useWarehouse();
  const workCounts = useWorkCounts();
  // The replica does not say which approvals a supervisor may decide.
  const count = useSession().isPermitted('manage')
    ? state.list('stockExceptions').length
    : workCounts.exceptions;
  return count > 0 ? (
    <Card
      tone="warning"
      title={t('title')}
      trailing={
        <Badge tone="warning" icon={EXCEPTIONS_ICON} label={formatQty(count)} />
      }
      onPress={() => navigation.navigate('Exceptions')}
    />
  ) : null;
}
