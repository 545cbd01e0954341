import {useNavigation} from '@react-navigation/native';
import {memo, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {isUnseenRejection} from '../../redux/queue/queueDependencies.js';
import {selectUndecidedEntries} from '../../redux/queue/queueSlice.js';
import {getErrorMessage} from '../../utils/errorMessages.js';
import {joinDetails} from '../../utils/format.js';
import {hideToast} from '../../utils/toasts.js';
import Notice from '../base/Notice.jsx';

/** Tells the user on every screen that the server rejected their action, until they have seen it. */
function RejectionBanner() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const entry = useSelector(state =>
    selectUndecidedEntries(state).find(other =>
      isUnseenRejection(other, state.auth.user),
    ),
  );
  const id = entry?.transaction.id;
  const initialIdRef = useRef(id);
  // The toast that reported the action as saved may still be showing.
  useEffect(() => {
    if (id && id !== initialIdRef.current) {
      hideToast();
    }
  }, [id]);

  return entry ? (
    <Notice
      tone="danger"
      title={t('actionRejected', {
        action: joinDetails(
          t(`transactionTypes.${entry.transaction.type}`),
          entry.refNumber,
        ),
      })}
      message={getErrorMessage(entry.rejection)}
      action={{label: t('decide'), onPress: () => navigation.navigate('Queue')}}
      style={styles.banner}
    />
  ) : null;
}

export default memo(RejectionBanner);

const styles = StyleSheet.create({banner: {borderRadius: 0}});
