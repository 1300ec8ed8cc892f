// The entry of a debug build, named in SceneDelegate.swift and MainApplication.kt.
import 'react-native-get-random-values';
import { AppRegistry, TurboModuleRegistry, type TurboModule } from 'react-native';
import app from '../../apps/mobile/app.json';
import { nativePlatform } from '../../apps/mobile/src/platform/native';
import { createDevApp } from './createDevApp';

/** The API_URL build setting. */
declare const __API_URL__: string | null;

interface SourceCode extends TurboModule {
  getConstants(): { scriptURL: string };
}

/** `npm run dev` serves the API from the computer that this bundle came from. */
function apiBesideMetro() {
  const { scriptURL } = TurboModuleRegistry.getEnforcing<SourceCode>('SourceCode').getConstants();
  return `http://${new URL(scriptURL).hostname}:4000`;
}

const App = createDevApp(nativePlatform(__API_URL__ ?? apiBesideMetro()));
AppRegistry.registerComponent(app.name, () => App);
