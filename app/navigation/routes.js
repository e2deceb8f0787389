import { routes as captureRoutes } from '../screens/capture/routes.js';
import { routes as caseRoutes } from '../screens/case/routes.js';
import { routes as documentsRoutes } from '../screens/documents/routes.js';
import { routes as familyRoutes } from '../screens/family/routes.js';
import { routes as formRoutes } from '../screens/form/routes.js';
import { routes as guideRoutes } from '../screens/guide/routes.js';
import { routes as homeRoutes } from '../screens/home/routes.js';
import { routes as itineraryRoutes } from '../screens/itinerary/routes.js';
import { routes as lettersRoutes } from '../screens/letters/routes.js';
import { routes as messagesRoutes } from '../screens/messages/routes.js';
import { routes as planRoutes } from '../screens/plan/routes.js';
import { routes as remindersRoutes } from '../screens/reminders/routes.js';
import { routes as reviewRoutes } from '../screens/review/routes.js';
import { routes as screenerRoutes } from '../screens/screener/routes.js';
import { routes as sendRoutes } from '../screens/send/routes.js';
import { routes as settingsRoutes } from '../screens/settings/routes.js';
import { routes as syncRoutes } from '../screens/sync/routes.js';

/**
 * @typedef {object} Route
 * @property {string} name
 * @property {() => import('react').ComponentType} getComponent Loads the screen's module on first use.
 * @property {object} [options] React Navigation screen options.
 */

/**
 * @template [Params=undefined]
 * @typedef {import('@react-navigation/native-stack').NativeStackScreenProps<{ Screen: Params }, 'Screen'>} ScreenProps
 */

/** @type {Route[]} */
export const APP_ROUTES = [
  ...captureRoutes,
  ...caseRoutes,
  ...documentsRoutes,
  ...familyRoutes,
  ...formRoutes,
  ...guideRoutes,
  ...homeRoutes,
  ...itineraryRoutes,
  ...lettersRoutes,
  ...messagesRoutes,
  ...planRoutes,
  ...remindersRoutes,
  ...reviewRoutes,
  ...screenerRoutes,
  ...sendRoutes,
  ...settingsRoutes,
  ...syncRoutes,
];
