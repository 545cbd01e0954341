// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import App from './src/App.jsx';
import platform from './src/platform/native/index.js';

function NativeApp() {
  return <App platform={platform} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
