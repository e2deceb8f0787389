import { registerRootComponent } from 'expo';
import { createBrowserPlatform } from '../app/platform/browser/createBrowserPlatform.js';
import { createConsoleServices } from '../app/services/console/createConsoleServices.js';
import { ConsoleApp } from './ConsoleApp.js';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL was not set when the console was built');
}

const services = createConsoleServices({ platform: createBrowserPlatform(), apiUrl });
services.start();

registerRootComponent(() => <ConsoleApp services={services} />);
