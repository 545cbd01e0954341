import './configureZod.js';
import platform from '../src/platform/web/index.js';
import {mountApp} from './mountApp.jsx';

mountApp(platform);
