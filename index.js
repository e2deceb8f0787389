import { registerRootComponent } from 'expo';
import { App } from './App.js';
import { createDevicePlatform } from './app/platform/device/createDevicePlatform.js';
import { createServices } from './app/services/createServices.js';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
}

const platform = createDevicePlatform({ bugsnagApiKey: process.env.EXPO_PUBLIC_BUGSNAG_API_KEY });
const services = createServices({ platform, apiUrl });
services.start();

registerRootComponent(() => <App services={services} />);
