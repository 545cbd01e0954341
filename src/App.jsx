import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider} from 'react-native-paper';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import EmptyState from './components/base/EmptyState.jsx';
import ErrorBoundary from './components/layout/ErrorBoundary.jsx';
import Icon from './components/base/Icon.jsx';
import QueryStatus from './components/base/QueryStatus.jsx';
import TapBlocker from './components/base/TapBlocker.jsx';
import ToastHost from './components/base/ToastHost.jsx';
import {ServicesContext} from './hooks/session/useServices.js';
import './locales/i18n.js';
import {getRuntimeServices} from './redux/runtimeServices.js';
import {createAppServices} from './redux/store.js';
import RootNavigator from './routes/RootNavigator.jsx';
import {colors, paperTheme} from './utils/theme.js';

const PAPER_SETTINGS = {icon: props => <Icon {...props} />};

function ServicesLoader({platform, createServices}) {
  const {t} = useTranslation();
  const [attemptCount, setAttemptCount] = useState(0);
  const [{services, error}, setResult] = useState({});

  useEffect(() => {
    setResult({});
    getRuntimeServices(platform, createServices).then(
      createdServices => setResult({services: createdServices}),
      failure => setResult({error: failure}),
    );
  }, [platform, createServices, attemptCount]);

  useEffect(() => services?.retainSyncLoop(), [services]);

  // A scan is answered before its draft is stored.
  useEffect(
    () =>
      services &&
      platform.preventUnload?.(() => !services.isSliceStored('queue')),
    [platform, services],
  );

  if (error) {
    const action = {
      label: t('retry'),
      onPress: () => setAttemptCount(attemptCount + 1),
    };
    return (
      <EmptyState
        icon="database-alert-outline"
        title={t('storageUnreadable.title')}
        message={t('storageUnreadable.message')}
        action={action}
      />
    );
  }
  return services ? (
    <ServicesContext value={services}>
      <Provider store={services.store}>
        <ErrorBoundary>
          <RootNavigator />
        </ErrorBoundary>
      </Provider>
    </ServicesContext>
  ) : (
    <QueryStatus query={{}} />
  );
}

/** `platform` holds the adapters of src/platform/native or src/platform/web. */
export default function App({platform, createServices = createAppServices}) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar barStyle="light-content" />
        <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
          <ServicesLoader platform={platform} createServices={createServices} />
        </PaperProvider>
        <ToastHost />
        <TapBlocker />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, overflow: 'hidden', backgroundColor: colors.background},
});
