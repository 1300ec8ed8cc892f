// The entry of a release build. Debug builds start from dev/app/phone.ts.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import app from './app.json';
import { nativePlatform } from './src/platform/native';
import { createApp } from './src/shell/createApp';

/** The API_URL build setting, without which a release does not bundle. */
declare const __API_URL__: string;

const App = createApp(nativePlatform(__API_URL__));
AppRegistry.registerComponent(app.name, () => App);
