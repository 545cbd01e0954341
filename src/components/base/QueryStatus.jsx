import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {getErrorMessage} from '../../utils/errorMessages.js';
import {colors} from '../../utils/theme.js';
import EmptyState from './EmptyState.jsx';

/** Stands in for a query without data: its error with a retry, or else a spinner. */
export default function QueryStatus({query: {error, refetch}}) {
  const {t} = useTranslation();
  if (!error) {
    return (
      <ActivityIndicator
        aria-label={t('loading')}
        size="large"
        color={colors.emphasis}
        style={styles.spinner}
      />
    );
  }
  return (
    <EmptyState
      icon={error.status === 0 ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={t(error.status === 0 ? 'needsConnection' : 'loadFailed')}
      message={getErrorMessage(error)}
      action={{label: t('retry'), onPress: refetch}}
    />
  );
}

const styles = StyleSheet.create({spinner: {flexGrow: 1, padding: 32}});
