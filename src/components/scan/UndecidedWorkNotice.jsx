import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Notice from '../base/Notice.jsx';
import useUndecidedStatus from './useUndecidedStatus.js';

/** Warns against scanning goods again while an earlier transaction on the order `refId` is undecided. */
export default function UndecidedWorkNotice({refId}) {
  const {t} = useTranslation('scan', {keyPrefix: 'undecided'});
  const navigation = useNavigation();
  const status = useUndecidedStatus(refId);
  return status ? (
    <Notice
      tone="warning"
      title={t(status)}
      message={t('message', {context: status})}
      action={{label: t('view'), onPress: () => navigation.navigate('Queue')}}
    />
  ) : null;
}
