import { createNavigationContainerRef } from '@react-navigation/native';
import { registerRootComponent } from 'expo';
import { NativeModules, Platform } from 'react-native';
import { App } from '../App.js';
import { createServices } from '../app/services/createServices.js';
import { createFakeBilling } from './stand-ins/createFakeBilling.js';
import { emulateFontScale } from './stand-ins/emulateFontScale.js';
import { emulateSystemFonts } from './stand-ins/emulateSystemFonts.js';

const DEFAULT_API_PORT = '3000';
const isBrowser = Platform.OS === 'web';

// The API runs on the machine that serves the bundle, so a phone on the same network needs no setting.
function getApiUrl() {
  const { hostname } = isBrowser ? window.location : new URL(NativeModules.SourceCode.getConstants().scriptURL);
  return (
    process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT}`
  );
}

// The device adapters throw when a browser evaluates them, so each platform requires only its own.
const platform = isBrowser
  ? require('./stand-ins/createPreviewPlatform.js').createPreviewPlatform()
  : require('../app/platform/device/createDevicePlatform.js').createDevicePlatform();

if (isBrowser) {
  emulateFontScale();
  emulateSystemFonts();
}

// Browser tests share one build among servers on free ports, and name theirs in SOROTTA_API_URL.
const apiUrl = globalThis.SOROTTA_API_URL ?? getApiUrl();
const services = createServices({ platform, apiUrl, createBilling: createFakeBilling });
services.start();

// For browser tests and the developer's console.
const navigationRef = createNavigationContainerRef();
globalThis.sorotta = { services, navigationRef };

registerRootComponent(() => <App services={services} navigationRef={navigationRef} />);
