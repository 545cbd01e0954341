import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import StatusChip from '../../../components/base/StatusChip.jsx';
import {retireSession, selectEnrolment} from '../../../redux/auth/authSlice.js';

export default function LockChip() {
  const {t} = useTranslation('badges');
  const dispatch = useDispatch();
  return (
    useSelector(selectEnrolment) && (
      <StatusChip
        icon="lock-outline"
        label={t('lock')}
        onPress={() => dispatch(retireSession())}
      />
    )
  );
}
