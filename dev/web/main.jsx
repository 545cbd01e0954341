import platform from '../../src/platform/web/index.js';
import {mountApp} from '../../web/mountApp.jsx';

mountApp(platform);
