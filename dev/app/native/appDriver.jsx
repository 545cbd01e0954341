/* eslint-env jest */
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {Profiler} from 'react';
import {Linking} from 'react-native';
import App from '../../../src/App.jsx';
import WedgeInput from '../../../src/platform/native/WedgeInput.jsx';
import {createFakeCamera} from '../../fakes/fakeCamera.jsx';
import {createMemoryStorage} from '../../fakes/memoryStorage.js';
import {TEST_LOGINS} from '../../testing/testLogins.js';

/** The test renderer accepts text anywhere, and the testing library's own check of it throws in 13.3.3. */
function reportBareStrings({type, children}) {
  for (const child of children ?? []) {
    if (typeof child !== 'string') {
      reportBareStrings(child);
    } else if (type !== 'Text') {
      console.error(`The string "${child}" is a child of ${type}, not of Text`);
    }
  }
}

/** Renders the app with the native WedgeInput and fakes for the adapters that need native code. */
export function renderApp() {
  const platform = {
    WedgeInput,
    storage: createMemoryStorage(),
    deviceName: 'Test phone',
    camera: createFakeCamera().camera,
    haptics: {
      signalError: jest.fn(),
      signalSuccess: jest.fn(),
      signalCompletion: jest.fn(),
    },
    playTone: jest.fn(),
    files: {chooseSpreadsheet: jest.fn(), saveFile: jest.fn()},
    copyText: jest.fn(),
    printing: {createSocket: jest.fn()},
    subscribeToNetwork: () => () => {},
  };
  Linking.openURL.mockResolvedValue();
  let view = null;
  view = render(
    <Profiler
      id="app"
      onRender={() => view && reportBareStrings(view.toJSON())}>
      <App platform={platform} />
    </Profiler>,
  );
  return platform;
}

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', {name, disabled: false}));
}

export async function fillField(label, value) {
  fireEvent.changeText(await screen.findByLabelText(label), value);
}

export async function signIn(server, role) {
  const code = server.waitForCode();
  await fillField('Server address', server.url);
  await fillField('E-mail address', TEST_LOGINS[role].email);
  await pressButton('Send code');
  await fillField('Code', await waitFor(() => code));
  await pressButton('Sign in');
  await screen.findAllByLabelText('Account');
}

/** Signing out also cancels the timers of the query cache, which would outlive the test. */
export async function signOut() {
  await pressButton('Account');
  await pressButton('Sign out');
  await screen.findByText('Send code');
}

/** Types `value` into the hidden input key by key, and then Enter, as a keyboard-wedge sled does. */
export function scanCode(value) {
  const input = screen.UNSAFE_getByType(WedgeInput).findByType('TextInput');
  for (let length = 1; length <= value.length; length += 1) {
    fireEvent.changeText(input, value.slice(0, length));
  }
  fireEvent(input, 'submitEditing', {nativeEvent: {text: value}});
}
