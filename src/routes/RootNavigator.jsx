import {createBadgeError} from '@aisleworks/domain/features/sharedDevices/badges.js';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {memo, useContext, useState} from 'react';
import {Portal} from 'react-native-paper';
import {useDispatch, useSelector} from 'react-redux';
import ConfirmProvider from '../components/base/ConfirmProvider.jsx';
import ErrorBoundary from '../components/layout/ErrorBoundary.jsx';
import ScannerProvider from '../components/scan/ScannerProvider.jsx';
import useScannedBadge from '../hooks/scan/useScannedBadge.js';
import {useCancelQuestion} from '../hooks/session/useConfirm.js';
import useIsSessionChanging from '../hooks/session/useIsSessionChanging.js';
import useModuleEntries, {
  ModulesContext,
} from '../hooks/session/useModuleEntries.js';
import useRetainedValue, {
  RetainedValuesContext,
  useRetainedValues,
} from '../hooks/session/useRetainedValue.js';
import {
  useWarehouseSubscription,
  WarehouseContext,
} from '../hooks/session/useWarehouse.js';
import i18n from '../locales/i18n.js';
import {retireSession, selectEnrolment} from '../redux/auth/authSlice.js';
import {selectProtocolError} from '../redux/syncSlice.js';
import FirstSyncScreen from '../screens/auth/FirstSyncScreen.jsx';
import LockScreen from '../screens/auth/LockScreen.jsx';
import SignInScreen from '../screens/auth/SignInScreen.jsx';
import UpdateScreen from '../screens/auth/UpdateScreen.jsx';
import {joinDetails} from '../utils/format.js';
import {colors} from '../utils/theme.js';
import {showErrorToast} from '../utils/toasts.js';
import FocusedWarehouseProvider from './FocusedWarehouseProvider.jsx';
import IdleLock from './IdleLock.jsx';
import LayoutProvider from './LayoutProvider.jsx';
import {LINKING} from './linking.js';
import MenuLayout from './MenuLayout.jsx';
import modules from './modules.js';

const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: {...DefaultTheme.colors, background: colors.background},
};
const DOCUMENT_TITLE = {
  formatter: options => joinDetails(options?.title, i18n.t('appName')),
};
const HOME_STATE = {routes: [{name: 'Home'}]};

function renderScreenLayout({navigation, children}) {
  return (
    <ErrorBoundary
      onRecover={() => navigation.canGoBack() && navigation.goBack()}>
      <FocusedWarehouseProvider>{children}</FocusedWarehouseProvider>
    </ErrorBoundary>
  );
}

function renderStackLayout({state, navigation, children}) {
  return (
    <MenuLayout routes={state.routes} navigation={navigation}>
      {children}
    </MenuLayout>
  );
}

function MainStack({startsAtHome}) {
  // The browser's Back button can leave a screen while its question is open.
  const cancelQuestion = useCancelQuestion();
  const navigationRef = useNavigationContainerRef();
  const lastNavigation = useRetainedValue('navigation', () => ({}));
  const hasRetainedInput = [...useContext(RetainedValuesContext).values()].some(
    value => value.isDirty,
  );
  const defaultState = startsAtHome ? HOME_STATE : undefined;

  function handleStateChange() {
    lastNavigation.state = navigationRef.getRootState();
    cancelQuestion();
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      linking={LINKING}
      onReady={handleStateChange}
      onStateChange={handleStateChange}
      documentTitle={DOCUMENT_TITLE}
      initialState={hasRetainedInput ? lastNavigation.state : defaultState}>
      <ScannerProvider>
        <Stack.Navigator
          initialRouteName="Home"
          screenOptions={{headerShown: false}}
          layout={renderStackLayout}
          screenLayout={renderScreenLayout}>
          {useModuleEntries('screens').map(({name, component}) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
      </ScannerProvider>
    </NavigationContainer>
  );
}

const MemoizedMainStack = memo(MainStack);

/** On an enrolled device, a badge that is scanned on any screen ends the session and asks for its PIN. */
function useSignedOutScreen() {
  const dispatch = useDispatch();
  const enrolment = useSelector(selectEnrolment);
  const badge = useScannedBadge(() => {
    if (enrolment) {
      dispatch(retireSession());
    } else {
      showErrorToast(createBadgeError('DEVICE_NOT_ENROLLED'));
    }
    return Boolean(enrolment);
  });
  return enrolment ? (
    <LockScreen badge={badge} deviceName={enrolment.name} />
  ) : (
    <SignInScreen />
  );
}

/** The token selects the signed-out or the signed-in screens, which need the warehouse's replica. */
export default function RootNavigator() {
  const isSignedIn = useSelector(state => Boolean(state.auth.token));
  const warehouseContext = useWarehouseSubscription();
  const retainedValues = useRetainedValues();
  const needsUpdate = Boolean(useSelector(selectProtocolError));
  const isSessionChanging = useIsSessionChanging();
  const isReady =
    isSignedIn &&
    !isSessionChanging &&
    !needsUpdate &&
    Boolean(warehouseContext?.warehouse);
  // The browser's URL is restored after a reload, but not after a change of user or warehouse.
  const [startsAtHome, setStartsAtHome] = useState(false);
  if (!isReady && !startsAtHome) {
    setStartsAtHome(true);
  }
  const WaitingScreen = needsUpdate ? UpdateScreen : FirstSyncScreen;
  const signedOutScreen = useSignedOutScreen();
  const entryScreen = isSignedIn ? <WaitingScreen /> : signedOutScreen;
  return (
    <ModulesContext value={modules}>
      <WarehouseContext value={warehouseContext}>
        <RetainedValuesContext value={retainedValues}>
          <LayoutProvider isNarrow={!isReady}>
            <IdleLock>
              <Portal.Host key={isReady}>
                <ConfirmProvider>
                  {isReady ? (
                    <MemoizedMainStack startsAtHome={startsAtHome} />
                  ) : (
                    entryScreen
                  )}
                </ConfirmProvider>
              </Portal.Host>
            </IdleLock>
          </LayoutProvider>
        </RetainedValuesContext>
      </WarehouseContext>
    </ModulesContext>
  );
}
