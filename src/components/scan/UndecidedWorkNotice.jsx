import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import useSession from '../../hooks/session/useSession.js';
import {selectOpenEntries} from '../../redux/queue/queueSlice.js';
import Notice from '../base/Notice.jsx';
import useUndecidedStatus from './useUndecidedStatus.js';

/** Warns against scanning goods again while an earlier transaction on the order `refId` is undecided. */
export default function UndecidedWorkNotice({refId}) {
  const {t} = useTranslation('scan', {keyPrefix: 'undecided'});
  const navigation = useNavigation();
  const status = useUndecidedStatus(refId);
  const {isPermitted} = useSession();
  const isQueued = useSelector(
    state =>
      Boolean(status) &&
      selectOpenEntries(state).some(
        ({transaction}) => transaction.refId === refId,
      ),
  );
  const screen = isQueued ? 'Queue' : isPermitted('manage') && 'Exceptions';
  return status ? (
    <Notice
      tone="warning"
      title={t(status)}
      message={t('message', {context: status})}
      action={
        screen && {label: t('view'), onPress: () => navigation.navigate(screen)}
      }
    />
  ) : null;
}
