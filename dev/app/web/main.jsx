import '../../../web/configureZod.js';
import {createRoot} from 'react-dom/client';
import platform from '../../../src/platform/web/index.js';
import {mountApp} from '../../../web/mountApp.jsx';
import {FAKE_PRINTER_ALIAS} from '../devApi.js';
import {createFakeCamera} from '../../fakes/fakeCamera.jsx';
import {createFakeNetwork} from '../../fakes/fakeNetwork.js';
import {createFakePrinterSocket} from './fakePrinterSocket.js';
import {createFakeScanner} from '../../fakes/fakeScanner.js';
import DevPanel from './DevPanel.jsx';
import './devPage.css';

const fakes = {
  scanner: createFakeScanner(platform.WedgeInput),
  camera: createFakeCamera(),
  network: createFakeNetwork(),
};

// For browser tests and the console.
window.devFakes = fakes;

mountApp({
  ...platform,
  WedgeInput: fakes.scanner.WedgeInput,
  camera: fakes.camera.camera,
  printing: {
    createSocket: createFakePrinterSocket,
    defaultPrinter: {name: 'Dock 1', address: FAKE_PRINTER_ALIAS},
  },
});

createRoot(document.getElementById('dev-panel')).render(
  <DevPanel fakes={fakes} />,
);
