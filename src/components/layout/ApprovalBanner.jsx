import {memo, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import useWarehouse from '../../hooks/session/useWarehouse.js';
import {isAboveThreshold} from '../../redux/queue/queueDependencies.js';
import {
  selectUndecidedEntries,
  updateEntries,
} from '../../redux/queue/queueSlice.js';
import {describeTransaction} from '../../utils/describeStock.js';
import {hideToast} from '../../utils/toasts.js';
import Notice from '../base/Notice.jsx';

function ApprovalNotice({transaction}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {title} = describeTransaction(useWarehouse().state, transaction);
  // The toast that reported the action as saved may still be showing.
  useEffect(hideToast, [transaction.id]);
  return (
    <Notice
      tone="warning"
      title={t('actionAwaitsApproval', {action: title})}
      message={t('aboveThreshold')}
      action={{
        label: t('understood'),
        onPress: () =>
          dispatch(updateEntries({[transaction.id]: {isApprovalSeen: true}})),
      }}
      style={styles.banner}
    />
  );
}

/** Tells the user on every screen that their count or adjustment did not post, until they acknowledge it. */
function ApprovalBanner() {
  const entry = useSelector(state =>
    selectUndecidedEntries(state).find(
      other =>
        isAboveThreshold(other) &&
        !other.isApprovalSeen &&
        other.user.id === state.auth.user?.id,
    ),
  );
  return entry ? <ApprovalNotice transaction={entry.transaction} /> : null;
}

export default memo(ApprovalBanner);

const styles = StyleSheet.create({banner: {borderRadius: 0}});
