import { registerRootComponent } from 'expo';
import { createBrowserPlatform } from '../../app/platform/browser/createBrowserPlatform.js';
import { createConsoleServices } from '../../app/services/console/createConsoleServices.js';
import { ConsoleApp } from '../../console/ConsoleApp.js';
import { emulateSystemFonts } from '../stand-ins/emulateSystemFonts.js';

emulateSystemFonts();

// Browser tests share one build among servers on free ports, and name theirs in SOROTTA_API_URL.
const apiUrl = globalThis.SOROTTA_API_URL ?? `http://${window.location.hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;
const services = createConsoleServices({ platform: createBrowserPlatform(), apiUrl });
services.start();

registerRootComponent(() => <ConsoleApp services={services} />);
