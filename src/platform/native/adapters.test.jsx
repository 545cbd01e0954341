/* eslint-env jest, node */
// The real adapters. The sound and image picker libraries run too, on mocked native modules.
import {fireEvent, render, screen} from '@testing-library/react-native';
import {NativeModules, Platform, TextInput} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {Camera} from 'react-native-vision-camera';
import CameraPreview from './CameraPreview.jsx';
import WedgeInput, {releaseInputFocus} from './WedgeInput.jsx';

jest.mock('react-native-blob-util', () => ({
  fs: {dirs: {CacheDir: '/cache'}, writeFile: jest.fn()},
}));
jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  useCameraDevice: () => ({hasTorch: false}),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: options => ({
    ...options,
    currentResolution: {width: 1920, height: 1080},
  }),
}));

const platformDescriptors = Object.getOwnPropertyDescriptors(Platform);

function setPlatform(name, version) {
  Object.defineProperties(Platform, {
    OS: {value: name},
    Version: {value: version},
  });
}

afterEach(() => {
  Object.defineProperties(Platform, platformDescriptors);
  jest.useRealTimers();
});

test('each tone is a different WAV file, which restarts when it is played', async () => {
  const calls = [];
  const pathsByKey = {};
  NativeModules.RNSound = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    setCategory: jest.fn(),
    getDirectories: () => ({}),
    prepare(path, key, options, callback) {
      pathsByKey[key] = path;
      setImmediate(() => callback(null, {}));
    },
    stop(key, callback) {
      calls.push(`stop ${pathsByKey[key]}`);
      callback();
    },
    play: key => calls.push(`play ${pathsByKey[key]}`),
  };

  await require('./sound.js').createTonePlayer()('refused');

  expect(calls).toEqual([
    'stop /cache/tone-refused.wav',
    'play /cache/tone-refused.wav',
  ]);
  const durationsMs = BlobUtil.fs.writeFile.mock.calls.map(([, bytes]) => {
    const file = Buffer.from(bytes);
    expect(file.toString('latin1')).toMatch(/^RIFF[^]{4}WAVEfmt [^]{20}data/);
    expect(file.readUInt32LE(40)).toBe(file.length - 44);
    return Math.round((1000 * file.readUInt32LE(40)) / file.readUInt32LE(28));
  });
  expect(durationsMs).toEqual([80, 460, 400]);
});

test('a chosen image becomes an upload body, and a refused camera an error code', async () => {
  NativeModules.ImagePicker = {
    launchImageLibrary: (options, callback) =>
      callback({assets: [{uri: 'file:///a.jpg', fileSize: 7}]}),
    launchCamera: (options, callback) => callback({errorCode: 'permission'}),
  };
  const images = require('./images.js');

  expect(await images.chooseImage()).toEqual({
    size: 7,
    body: {uri: 'file:///a.jpg'},
  });
  await expect(images.takePhoto()).rejects.toMatchObject({
    code: 'PHOTO_PERMISSION_DENIED',
  });
});

test('the hidden input avoids smart punctuation and takes a line break as text', () => {
  const onScan = jest.fn();
  render(<WedgeInput onScan={onScan} />);
  const input = screen.UNSAFE_getByType('TextInput');

  fireEvent.changeText(input, '3/4"--A\n');

  expect(input.props.keyboardType).toBe('ascii-capable');
  expect(onScan.mock.calls).toEqual([[{value: '3/4"--A'}]]);
});

test.each([
  [29, false],
  [30, true],
])(
  'at Android API level %i, the hidden input takes focus during a calendar: %s',
  (apiLevel, takesFocus) => {
    jest.useFakeTimers();
    render(<WedgeInput onScan={jest.fn()} />);
    const {focus} = screen.UNSAFE_getByType(TextInput).instance;
    setPlatform('android', apiLevel);
    function pollFocus() {
      focus.mockClear();
      jest.advanceTimersByTime(100);
      return focus.mock.calls.length > 0;
    }

    const restoreFocus = releaseInputFocus();
    expect(pollFocus()).toBe(takesFocus);
    restoreFocus();
    expect(pollFocus()).toBe(true);
  },
);

test.each([
  ['android', [540, 1260], [940, 960]],
  ['ios', [1260, 540], [960, 940]],
])(
  'on %s, the camera ignores a nearer code that its preview crops away',
  (name, hiddenCentre, visibleCentre) => {
    const onCodes = jest.fn();
    render(<CameraPreview onCodes={onCodes} />);
    setPlatform(name, 30);
    const {onLayout, outputs, orientationSource} =
      screen.UNSAFE_getByType(Camera).props;
    const buildBarcode = (rawValue, [x, y]) => ({
      rawValue,
      format: 'code-128',
      boundingBox: {left: x - 50, right: x + 50, top: y - 50, bottom: y + 50},
    });

    onLayout({nativeEvent: {layout: {width: 360, height: 180}}});
    outputs[0].onBarcodeScanned([
      buildBarcode('HIDDEN', hiddenCentre),
      buildBarcode('VISIBLE', visibleCentre),
    ]);

    expect(orientationSource).toBe('interface');
    expect(onCodes.mock.calls).toEqual([
      [[{value: 'VISIBLE', symbology: 'code-128'}]],
    ]);
  },
);
