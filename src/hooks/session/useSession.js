import {hasPermission} from '@aisleworks/domain/common/roles.js';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {selectUser} from '../../redux/auth/authSlice.js';
import {selectIsOnline} from '../../redux/syncSlice.js';

export default function useSession() {
  const user = useSelector(selectUser);
  const isOnline = useSelector(selectIsOnline);
  return useMemo(
    () => ({
      user,
      isOnline,
      isPermitted: permission => hasPermission(user, permission),
    }),
    [user, isOnline],
  );
}
